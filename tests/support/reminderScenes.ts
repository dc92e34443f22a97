import type { Person } from '../../dev/stage/person';
import type { Stage } from '../../dev/stage/stage';
import type { JobName } from '../../functions/src/dispatch/jobs';

export const DUE_AT_SIX = 'Feed the cat / Due today at 18:00';

/** Gives a function that runs the jobs at each of some times. `18:02` means 2027-02-01T18:02Z. */
export function runnerOf(stage: Stage, jobNames: JobName[]) {
  return async (...times: string[]) => {
    for (const time of times) {
      stage.setTime(time.includes('T') ? time : `2027-02-01T${time}Z`);
      for (const name of jobNames) await stage.runJob(name);
    }
  };
}

/** Quiet hours need Premium. */
export async function keepQuiet(parent: Person, quietStart: string, quietEnd: string) {
  await parent.buyPremium();
  await parent.send('savePreferences', { quietStart, quietEnd });
}
