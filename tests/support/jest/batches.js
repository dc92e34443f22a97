const { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');

// Jest loads all modules anew for each test file, which takes longer than most files' tests.
// A batch is one file to Jest, and holds each of ours as a `describe`.

const testsFolder = path.resolve(__dirname, '../..');
const batchesFolder = path.join(testsFolder, 'lib');

const filesIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(testsFolder, folder), { recursive: true })
      .filter((name) => /\.test\.tsx?$/.test(name))
      .map((name) => `${folder}/${name}`),
  );

function splitBy(pattern, files) {
  const matches = (file) => pattern.test(readFileSync(path.join(testsFolder, file), 'utf8'));
  return [files.filter(matches), files.filter((file) => !matches(file))];
}

const deal = (files, count) =>
  Array.from({ length: count }, (_, hand) => files.filter((_, index) => index % count === hand));

/** In the order in which they start. */
function planBatches() {
  const [mocking, phone] = splitBy(/jest\.mock\(/, filesIn('acceptance', 'app'));
  // The emulator's locks span households, so tests that share a project had better take turns.
  const [sharing, apart] = splitBy(/sharedStage\(/, phone);
  const middle = Math.ceil(apart.length / 2);
  // A batch takes ten seconds to warm up, so there are only as many as keep four workers busy.
  const [early, alsoEarly, late, alsoLate, ...most] = deal(filesIn('domain', 'rules', 'server'), 9);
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
    ['android', [...filesIn('android'), 'acceptance/spec.test.ts']],
    ...mocking.map((file) => ['phone', [file]]),
  ];
}

exports.writeBatches = () => {
  rmSync(batchesFolder, { recursive: true, force: true });
  mkdirSync(batchesFolder);
  for (const [index, [project, files]] of planBatches().entries()) {
    writeFileSync(
      path.join(batchesFolder, `${String(index + 1).padStart(2, '0')}.${project}.js`),
      files.map((file) => `describe('${file}', () => void require('../${file}'));\n`).join(''),
    );
  }
};
