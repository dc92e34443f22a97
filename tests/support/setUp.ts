import { cleanUp } from './afterThisTest';

// Hashing is slow on purpose, and nearly every scene uses the same few PINs.
jest.mock('../../functions/src/core/secrets', () => {
  const { remembered } = require('./remembered');
  const secrets = jest.requireActual('../../functions/src/core/secrets');
  return {
    ...secrets,
    hashSecret: remembered(secrets.hashSecret),
    matchesSecret: remembered(secrets.matchesSecret),
  };
});

// React records a stack for each element, and Firestore for each call. Jest asks for 100 frames.
// Expo's preset finds its mocks by the stack, so this waits until the modules are loaded.
beforeAll(() => void (Error.stackTraceLimit = Number(process.env.STACK_FRAMES ?? 10)));

afterEach(async () => {
  await cleanUp();
  jest.clearAllMocks();
});
