import { randomUUID } from 'node:crypto';
import { Refusal } from '../../domain/refusal';
import { eventually } from './eventually';

/** `done`, or the reason for the refusal. */
export async function outcomeOf(work: Promise<unknown>) {
  try {
    await work;
    return 'done';
  } catch (error) {
    if (error instanceof Refusal) return error.details.reason;
    throw error;
  }
}

/** As a phone does, tries again under the same id when the emulator gives up on a lock. */
async function untilAnswered(attempt: (clientId: string) => Promise<unknown>) {
  const clientId = randomUUID();
  return eventually(() => outcomeOf(attempt(clientId)), 60_000);
}

/** Starts all at once, and returns their outcomes in alphabetical order. */
export async function race(...attempts: ((clientId: string) => Promise<unknown>)[]) {
  return (await Promise.all(attempts.map(untilAnswered))).sort();
}
