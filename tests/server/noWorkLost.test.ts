import fc from 'fast-check';
import { SECOND } from '../../domain/time/durations';
import { ChoreLife } from '../support/choreLife/choreLife';
import { choreLives, stepKinds } from '../support/choreLife/steps';
import { parentAndTwoChildren, privateStage } from '../support/scenes';

const stage = privateStage();

// For a longer search: SEED=7 LIVES=500 npm run with-emulators -- "jest noWorkLost"
const seed = Number(process.env.SEED ?? 2027);
const numRuns = Number(process.env.LIVES ?? 12);

test(
  'no mix of edits, trips, zone changes and late ticks loses work or pays it twice',
  async () => {
    const start = stage.now;
    const carriedOut: string[] = [];
    await fc.assert(
      fc.asyncProperty(choreLives, async (story) => {
        stage.setTime(start);
        const life = new ChoreLife(stage, await parentAndTwoChildren(stage));
        await life.live(story);
        carriedOut.push(...life.carriedOut);
      }),
      { seed, numRuns, unbiased: true },
    );
    // A step that is always refused would prove nothing.
    expect(new Set(carriedOut)).toEqual(new Set(stepKinds));
  },
  numRuns * 20 * SECOND,
);
