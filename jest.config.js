const { logicProject, phoneProject } = require('./test/support/jest-project');

/** What draws screens or calls native modules runs as both phones. The rest needs to run once. */
const ON_BOTH_PHONES = '<rootDir>/test/(acceptance|screens|ui|phone)/';

module.exports = {
  testTimeout: 120_000,
  // Each screen test file loads React Native anew, and one process would grow to 3 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [
    ...['ios', 'android'].map((platform) => ({
      ...phoneProject(platform),
      testMatch: [`${ON_BOTH_PHONES}**/*.test.{ts,tsx}`],
    })),
    {
      ...logicProject(),
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [ON_BOTH_PHONES],
    },
  ],
};
