jest.mock('react-native-webrtc', () => ({ registerGlobals() {}, RTCView: 'RTCView' }));
