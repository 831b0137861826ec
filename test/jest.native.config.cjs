// Packages that publish JSX, Flow or ES modules for React Native.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@hookform/',
  '@react-native',
  '@react-navigation/',
  '@reduxjs/',
  'exifreader/',
  'immer/',
  'lucide-react-native/',
  'react-native',
  'react-redux/',
  'standard-navigation/',
  'uuid/',
];

// Android repeats what can differ by platform: every route, the main flow, modals and adapters.
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ['**/*.test.js'],
  android: ['**/{routes,mainFlow,releaseEntry,modals}.test.js', '**/services/*.test.js'],
};

const createProject = (platform) => ({
  displayName: platform,
  rootDir: `${__dirname}/..`,
  roots: ['<rootDir>/test/native'],
  testMatch: TEST_PATTERNS_BY_PLATFORM[platform],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/support/mockSafeArea.js',
    '<rootDir>/test/native/support/removeNodeGlobals.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/unmountAfterEach.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
});

// Renders the app on each phone's own code path, against the real server.
module.exports = {
  rootDir: '..',
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/native/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/native/support/stopServer.mjs',
  // Jest's default is a single worker on two cores.
  maxWorkers: 2,
  testTimeout: 120_000,
};
