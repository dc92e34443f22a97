import { setTimeout as sleep } from 'node:timers/promises';

/** Tries until the check no longer throws. */
export async function eventually<Result>(check: () => Result | Promise<Result>, timeout = 30_000) {
  const deadline = Date.now() + timeout;
  for (let pause = 5; ; pause = Math.min(100, pause + 5)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(pause);
    }
  }
}
