const { androidProject, nodeProject, phoneProject } = require('./tests/support/jest/projects');

module.exports = {
  testTimeout: 90_000,
  // More than two cores have, as each worker spends about half its time waiting for an emulator.
  maxWorkers: 4,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{domain,rules,server}/**/*.test.ts'],
    },
    {
      ...phoneProject,
      displayName: 'phone',
      testMatch: ['<rootDir>/tests/{app,acceptance}/**/*.test.ts?(x)'],
    },
    {
      ...androidProject,
      displayName: 'android',
      testMatch: ['<rootDir>/tests/{android/*,acceptance/spec}.test.ts'],
    },
  ],
};
