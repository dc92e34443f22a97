const Sequencer = require('@jest/test-sequencer').default;

module.exports = class InOrderOfName extends Sequencer {
  sort(tests) {
    return tests.toSorted((one, other) => one.path.localeCompare(other.path));
  }
};
