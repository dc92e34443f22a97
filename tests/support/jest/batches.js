const { globSync } = require('fast-glob');
const { mkdirSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');

// Jest loads all modules anew for each test file, which takes longer than most files' tests.
// A batch is one file to Jest, and holds each of ours as a `describe`.

const root = path.resolve(__dirname, '../../..');
const batchesFolder = path.join(root, 'tests/lib');

function filesOf({ testMatch }) {
  const patterns = testMatch.map((pattern) => pattern.replace('<rootDir>/', ''));
  return globSync(patterns, { cwd: root }).sort();
}

function splitBy(pattern, files) {
  const matches = (file) => pattern.test(readFileSync(path.join(root, file), 'utf8'));
  return [files.filter(matches), files.filter((file) => !matches(file))];
}

const deal = (files, count) =>
  Array.from({ length: count }, (_, hand) => files.filter((_, index) => index % count === hand));

/** In the order in which they start. */
function arrange({ node, phone, ...others }) {
  // The emulator's locks span households, so tests that share a project had better take turns.
  const [sharing, apart] = splitBy(/sharedStage\(/, phone);
  const middle = Math.ceil(apart.length / 2);
  // A batch takes ten seconds to warm up, so there are only as many as keep four workers busy.
  const [early, alsoEarly, late, alsoLate, ...most] = deal(node, 9);
  return [
    // This one compiles the app for all that follow, while the other workers test the server.
    ['phone', sharing],
    ['node', most.flat()],
    ['node', early],
    ['node', alsoEarly],
    ['phone', apart.slice(0, middle)],
    ['phone', apart.slice(middle)],
    ['node', late],
    ['node', alsoLate],
    ...Object.entries(others),
  ];
}

/** A file that mocks a module runs by itself, as its mock would hold for the whole batch. */
function planBatches(projects) {
  const [joined, single] = [{}, []];
  for (const project of projects) {
    const [mocking, plain] = splitBy(/jest\.mock\(/, filesOf(project));
    joined[project.displayName] = plain;
    single.push(...mocking.map((file) => [project.displayName, [file]]));
  }
  return [...arrange(joined), ...single];
}

exports.writeBatches = (projects) => {
  rmSync(batchesFolder, { recursive: true, force: true });
  mkdirSync(batchesFolder);
  for (const [index, [project, files]] of planBatches(projects).entries()) {
    writeFileSync(
      path.join(batchesFolder, `${String(index + 1).padStart(2, '0')}.${project}.js`),
      files.map((file) => `describe('${file}', () => void require('../../${file}'));\n`).join(''),
    );
  }
};
