function createManipulatorContext(uri) {
  const context = {
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({
      width: 4000,
      height: 3000,
      release: jest.fn(),
      saveAsync: () => new Promise((resolve) => setTimeout(() => resolve({ uri }), 100)),
    })),
  };
  return context;
}

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(createManipulatorContext) },
  SaveFormat: {},
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ assets: null }),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/photo.jpg' }] }),
  getPendingResultAsync: jest.fn(async () => null),
}));
