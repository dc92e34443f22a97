const os = require('node:os');
const fileByFile = require('./jest.config');
const { writeBatches } = require('./tests/support/jest/batches');

writeBatches(fileByFile.projects);

process.env.STACK_FRAMES ??= '1';
// The emulators go first, or a function's cold start can outlast the app's patience.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
// For the workers, which leave no core idle: collect garbage less often, and without helper threads.
process.execArgv.push(
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--single-threaded-gc',
);

module.exports = {
  ...fileByFile,
  // A worker starts afresh after a batch, which leaves it too much to free in the time Jest allows.
  workerIdleMemoryLimit: '150MB',
  testSequencer: '<rootDir>/tests/support/jest/inOrderOfName.js',
  projects: fileByFile.projects.map((project) => ({
    ...project,
    testMatch: [`<rootDir>/tests/lib/*.${project.displayName}.js`],
  })),
};
