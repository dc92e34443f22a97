import { SECOND } from '../../../domain/time/durations';

/** How long a spinner turns before the app offers to try again. */
export const PATIENCE = 15 * SECOND;

const LONGEST_BACK_OFF = 30 * SECOND;

export class Timeout extends Error {}

export function shortestBackOff(failures: number): number {
  return Math.min(SECOND * 2 ** failures, LONGEST_BACK_OFF) / 2;
}

/** Doubles with each failure, and is spread so that phones do not all come back at once. */
export function backOff(failures: number): number {
  return shortestBackOff(failures) * (1 + Math.random());
}

/** Firebase's own time-outs leave out the wait for a token, which hangs along with the network. */
export function withTimeout<Result>(work: Promise<Result>, duration = PATIENCE): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Timeout('No answer in time')), duration);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
