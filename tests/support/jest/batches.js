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

/** `deal(files, 3, 2)` gives three of every five files to one batch, and two to another. */
function deal(files, ...shares) {
  const turns = shares.flatMap((share, batch) => Array(share).fill(batch));
  return shares.map((_, batch) =>
    files.filter((_, index) => turns[index % turns.length] === batch),
  );
}

/**
 * In the order in which they start. A batch takes ten seconds to warm up, so there are only as many
 * as let four workers finish together.
 */
function arrange({ node, phone, ...others }) {
  // The emulator's locks span households, so tests that share a project had better take turns.
  const [sharing, apart] = splitBy(/sharedStage\(/, phone);
  const [firstPhones, morePhones, lastPhones] = deal(apart, 2, 5, 3);
  const [staged, unstaged] = splitBy(/privateStage\(/, node);
  return [
    // This one compiles the app for all that follow, while the other workers test the server.
    ['phone', [...sharing, ...firstPhones]],
    ...[...deal(staged, 4, 3), unstaged].map((files) => ['node', files]),
    ['phone', morePhones],
    ['phone', lastPhones],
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
