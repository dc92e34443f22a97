import { cleanUp } from './afterThisTest';

// Hashing is slow on purpose, and nearly every scene has children with the same PIN.
jest.mock('../../functions/src/core/secrets', () => {
  const secrets = jest.requireActual('../../functions/src/core/secrets');
  let usual: unknown;
  return {
    ...secrets,
    hashSecret: (secret: string) =>
      secret === require('../../dev/stage/person').CHILD_PIN
        ? (usual ??= secrets.hashSecret(secret))
        : secrets.hashSecret(secret),
  };
});

// React records a stack for each element, and Firestore for each call. Jest asks for 100 frames.
// Expo's preset finds its mocks by the stack, so this waits until the modules are loaded.
beforeAll(() => void (Error.stackTraceLimit = Number(process.env.STACK_FRAMES ?? 10)));

afterEach(async () => {
  await cleanUp();
  jest.clearAllMocks();
});
