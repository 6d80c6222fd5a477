module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testEnvironment: 'node',
  transform: { '\\.(mjs|ts)$': 'babel-jest' },
  globalSetup: '<rootDir>/test/e2e/globalSetup.ts',
  globalTeardown: '<rootDir>/test/e2e/globalTeardown.ts',
  // Each test file runs its own Chromium.
  maxWorkers: 2,
  testTimeout: 180_000,
};
