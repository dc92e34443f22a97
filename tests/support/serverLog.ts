import { logger } from 'firebase-functions/logger';
import { afterThisTest } from './afterThisTest';

/** For a test that makes the server log a failure: keeps it out of the output, and returns it. */
export function captureServerLog() {
  const messages: string[] = [];
  for (const level of ['warn', 'error'] as const) {
    const log = jest.spyOn(logger, level).mockImplementation((message) => messages.push(message));
    afterThisTest(() => log.mockRestore());
  }
  return messages;
}
