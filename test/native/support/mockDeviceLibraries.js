// Import this before any adapter. The result shapes follow each library's native source.
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./memoryFileSystem.js'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: async (username, password, { service }) =>
      entries.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});
jest.mock('react-native-nitro-image', () => jest.requireActual('./sharpNitroImage.js'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  VisionCamera: { requestCameraPermission: jest.fn() },
  isScannedCode: (object) => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(() => 'objectOutput'),
  usePhotoOutput: jest.fn(),
}));
