import { logger } from 'firebase-functions/logger';

/** For a test that makes the server log a failure: keeps it out of the output, and returns it. */
export function captureServerLog() {
  const messages: string[] = [];
  for (const level of ['warn', 'error'] as const)
    jest.spyOn(logger, level).mockImplementation((message) => void messages.push(message));
  return messages;
}

afterEach(() => jest.restoreAllMocks());
