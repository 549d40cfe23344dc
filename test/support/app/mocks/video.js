const player = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
};

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player) }));
