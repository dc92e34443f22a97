import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { standardPreferences } from '../../domain/premium/preferences';
import { runCommand } from '../../functions/src/dispatch/runCommand';
import { getCharts } from '../../functions/src/premium/getCharts';
import { outcomeOf, race } from '../support/outcomes';
import { familyOfFour, fillWithChores, privateStage, writeAll } from '../support/scenes';
import { choreOf, householdOf, storedIn } from '../support/stored';

const stage = privateStage();

const quiet = { ...standardPreferences, quietStart: '21:00', quietEnd: '07:00' };

test('two parents who each add a chore to fourteen end up with fifteen', async () => {
  const { jo, alex } = await familyOfFour(stage);
  await fillWithChores(jo, 14);
  const saves = [jo, alex].map(
    (parent) => (choreId: string) => parent.saveChore([parent], { choreId }),
  );
  expect(await race(...saves)).toEqual(['done', 'freeChoreLimit']);
  expect(await storedIn(jo, paths.chores)).toHaveLength(15);
});

test('several chores that do not all fit are all refused', async () => {
  const jo = await stage.createHome();
  const chore = await choreOf(jo, (await fillWithChores(jo, 14))[0]);
  expect(
    await outcomeOf(
      jo.send('addChores', { chores: ['one', 'two'].map((choreId) => ({ ...chore, choreId })) }),
    ),
  ).toBe('freeChoreLimit');
  expect(await storedIn(jo, paths.chores)).toHaveLength(14);
});

test('premium stops at a thousand chores', async () => {
  const jo = await stage.createHome();
  await jo.buyPremium();
  await writeAll(
    stage,
    paths.chores(jo.householdId),
    range(1000).map((index) => ({ id: `chore-${index}`, archived: false })),
  );
  await expect(jo.saveChore([jo])).rejects.toMatchObject({
    details: { reason: 'choreLimit', limit: 1000 },
  });
});

describe('a free household that calls the server directly', () => {
  test('cannot slip paid fields into its settings', async () => {
    const jo = await stage.createHome();
    await jo.call(runCommand, {
      name: 'updateHousehold',
      clientId: 'one',
      input: { ...quiet, premiumUntil: '2099-01-01' },
    });
    expect(await householdOf(jo)).toMatchObject({ premiumUntil: null, quietStart: null });
  });

  test('gets no charts', async () => {
    const jo = await stage.createHome();
    expect(await outcomeOf(jo.call(getCharts))).toBe('premiumNeeded');
  });

  test('gets no quiet hours', async () => {
    const jo = await stage.createHome();
    expect(await outcomeOf(jo.send('savePreferences', quiet))).toBe('premiumNeeded');
  });

  test('cannot start a challenge', async () => {
    const jo = await stage.createHome();
    expect(
      await outcomeOf(
        jo.send('startChallenge', {
          memberId: jo.id,
          targetCount: 1,
          lastDay: '2027-02-07',
          bonusAmount: '1',
          unit: 'money',
        }),
      ),
    ).toBe('premiumNeeded');
  });
});

describe('after a lapse', () => {
  async function lapsedHome(choreCount: number) {
    const jo = await stage.createHome();
    await jo.buyPremium('chorelark_premium_monthly');
    await jo.send('savePreferences', { ...quiet, autoPayoutDay: 6 });
    const choreIds = await fillWithChores(jo, choreCount);
    stage.setTime('2027-03-10T09:00Z');
    return { jo, choreIds };
  }

  test('chores above the limit can still be edited', async () => {
    const { jo, choreIds } = await lapsedHome(16);
    expect(await outcomeOf(jo.saveChore([jo], { choreId: choreIds[2], title: 'Edited' }))).toBe(
      'done',
    );
  });

  test('a new chore waits until there are fewer than fifteen', async () => {
    const { jo, choreIds } = await lapsedHome(16);
    await jo.send('deleteChore', { choreId: choreIds[0] });
    expect(await outcomeOf(jo.saveChore([jo]))).toBe('freeChoreLimit');
    await jo.send('deleteChore', { choreId: choreIds[1] });
    expect(await outcomeOf(jo.saveChore([jo]))).toBe('done');
  });

  test('a preference cannot be changed', async () => {
    const { jo } = await lapsedHome(0);
    expect(await outcomeOf(jo.send('savePreferences', { ...quiet, autoPayoutDay: 0 }))).toBe(
      'premiumNeeded',
    );
  });

  test('a preference can be turned off', async () => {
    const { jo } = await lapsedHome(0);
    await jo.send('savePreferences', quiet);
    expect(await householdOf(jo)).toMatchObject({ quietStart: '21:00', autoPayoutDay: null });
  });
});
