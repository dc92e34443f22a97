const { TestEnvironment } = require('jest-environment-node');
const vm = require('node:vm');

// By default, a sandbox intercepts each use of a global, even `Object` or `Math`. One with a plain
// global object is just as separate, and runs a quarter faster. Jest has no setting for it.
const { createContext } = vm;
vm.createContext = (globalObject = vm.constants.DONT_CONTEXTIFY, options) =>
  createContext(globalObject, options);

module.exports = TestEnvironment;
