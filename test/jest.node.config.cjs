// Domain, store and server tests run as native ES modules, exactly as the server does.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/native/', '<rootDir>/test/e2e/'],
  // Loads the server once for each worker. The default runner's sandbox loads it for each file,
  // which more than doubles the CPU time.
  runner: '<rootDir>/test/support/StaggeredRunner.js',
  // Jest's default is a single worker on two cores.
  maxWorkers: 2,
};
