// Domain, store and server tests run as native ES modules, exactly as the server does.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/native/', '<rootDir>/test/e2e/'],
  transform: {},
  // Jest's default is a single worker on two cores.
  maxWorkers: 2,
  testTimeout: 120_000,
};
