jest.mock('react-native-volume-manager', () => ({
  VolumeManager: {
    getVolume: async () => ({ volume: 0.5 }),
    setVolume: jest.fn(),
    addVolumeListener: jest.fn(() => ({ remove() {} })),
  },
}));
