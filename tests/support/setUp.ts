import { cleanUp } from './afterThisTest';

afterEach(async () => {
  await cleanUp();
  jest.clearAllMocks();
});
