const mockVideoPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  replaceAsync: async () => {},
  addListener: () => ({ remove() {} }),
  status: 'readyToPlay',
};

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: () => mockVideoPlayer }));
