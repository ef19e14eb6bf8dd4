const { logicProject } = require('../test/support/jest-project');

// The checks start the stand-in themselves, so its source is compiled as for the other tests.
const { transform, transformIgnorePatterns } = logicProject();

module.exports = {
  transform,
  transformIgnorePatterns,
  testMatch: ['<rootDir>/checks/*.test.ts'],
  testTimeout: 180_000,
  maxWorkers: 1,
  verbose: true,
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  testEnvironment: 'detox/runners/jest/testEnvironment',
  reporters: ['detox/runners/jest/reporter'],
};
