const mockGrantPermission = async () => ({ status: 'granted' });
const mockPlayer = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), seekTo: async () => {} };
const mockRecorder = {
  uri: 'file:///cache/clip.m4a',
  prepareToRecordAsync: async () => {},
  record() {},
  stop: () => new Promise((resolve) => setTimeout(resolve, 100)),
};

jest.mock('react-native-pdf', () => 'Pdf');

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: mockGrantPermission,
    requestCameraPermissionsAsync: mockGrantPermission,
  },
}));

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  createAudioPlayer: jest.fn(() => mockPlayer),
  useAudioPlayer: () => mockPlayer,
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 1 }),
  useAudioRecorder: () => mockRecorder,
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  getRecordingPermissionsAsync: mockGrantPermission,
  requestRecordingPermissionsAsync: mockGrantPermission,
}));
