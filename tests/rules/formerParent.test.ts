import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import fc from 'fast-check';
import { SECOND } from '../../domain/time/durations';
import { CoParent } from '../support/formerParent/coParent';
import { Doors } from '../support/formerParent/doors';
import { keyKinds } from '../support/formerParent/keyring';
import { fullStory, linkedFromHome, stepKinds, stories } from '../support/formerParent/steps';
import { loadRules } from '../support/rules';
import { privateStage } from '../support/scenes';
import { familyWithPins } from '../support/signIns';

const stage = privateStage();

// For a longer search: SEED=7 STORIES=200 npm run with-emulators -- "jest formerParent"
const seed = Number(process.env.SEED ?? 2027);
const numRuns = Number(process.env.STORIES ?? 3);

let rules: RulesTestEnvironment;

beforeAll(async () => {
  rules = await loadRules(stage.projectId);
});

afterAll(() => rules.cleanup());

async function familyWithCoParent() {
  // Signing out elsewhere sleeps until the next whole second, which is then 1 ms away.
  stage.setTime('2027-02-01T09:00:00.999Z');
  const family = await familyWithPins(stage);
  const { jo, alex, sam } = family;
  await sam.tick(await jo.saveChore([sam]));
  const teen = await jo.invite('child', 'Teen');
  const flat = await alex.createHome({ name: 'The flat' });
  const coParent = new CoParent(stage, new Doors(rules, jo), { ...family, teen }, flat.householdId);
  return { jo, alex, coParent };
}

test(
  'whatever a co-parent did, nothing that they ever held gets them in after their removal',
  async () => {
    const carriedOut: string[] = [];
    const workedUntilRemoval: string[] = [];
    await fc.assert(
      fc.asyncProperty(stories, async (steps) => {
        const { jo, alex, coParent } = await familyWithCoParent();
        await coParent.live(steps);
        carriedOut.push(...coParent.carriedOut);
        workedUntilRemoval.push(...(await coParent.keyring.workingKeys()));

        await jo.send('removeMember', { memberId: alex.id });
        expect(await coParent.keyring.waysIn()).toEqual([]);
      }),
      { seed, numRuns, unbiased: true, examples: [[fullStory], [linkedFromHome]] },
    );
    // A step that is always refused, or a key that had ended already, would prove nothing.
    expect(new Set(carriedOut)).toEqual(new Set(stepKinds));
    expect(new Set(workedUntilRemoval)).toEqual(new Set(keyKinds));
  },
  numRuns * 20 * SECOND,
);
