jest.mock('react-native-webrtc', () => ({ registerGlobals() {}, RTCView: 'RTCView' }));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
