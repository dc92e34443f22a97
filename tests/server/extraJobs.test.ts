import { paths } from '../../domain/paths';
import { getCharts } from '../../functions/src/premium/getCharts';
import { parentAndChild, privateStage, waitUntil, type ChoreFields } from '../support/scenes';
import { choreOf, diaryOf, stillToDoIn, storedIn } from '../support/stored';

const stage = privateStage();

async function extraJob(fields: ChoreFields = {}) {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { ...fields, isOptional: true });
  return { jo, sam, choreId, monday: sam.occurrence(choreId) };
}

test('an extra job adds to what was earned, and not to a streak', async () => {
  const { jo, sam, monday } = await extraJob();
  await sam.send('tickChore', monday);
  expect(await storedIn(jo, paths.tallies)).toMatchObject([{ done: 0, money: 100 }]);
});

test('a tick that is taken back leaves the tally even, though its chore became extra meanwhile', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { requiresApproval: true });
  await sam.tick(choreId);
  await jo.send('saveChore', { choreId, isOptional: true });
  await sam.send('takeBackTick', sam.occurrence(choreId));
  expect(await storedIn(jo, paths.tallies)).toMatchObject([{ done: 0 }]);
});

describe('an extra job that nobody took up', () => {
  async function lapsedJob(fields?: ChoreFields) {
    const scene = await extraJob(fields);
    await waitUntil(stage, '2027-02-03T09:00Z');
    return scene;
  }

  test.each(['none', 'weekly'] as const)(
    'is not still to do when it repeats “%s”',
    async (repeat) => {
      const { jo } = await lapsedJob({ repeat });
      expect(await stillToDoIn(jo)).toEqual([]);
    },
  );

  test('is no part of the completion rate', async () => {
    const { jo, sam } = await lapsedJob();
    await jo.buyPremium();
    const { lines } = await sam.call(getCharts);
    expect(lines[0].figures[7]).toMatchObject({ done: 0, due: 0 });
  });

  test('frees its place among the active chores', async () => {
    const { jo, choreId } = await lapsedJob();
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });

  test('takes a tick that was made offline', async () => {
    const { sam, monday } = await lapsedJob();
    expect(await sam.send('tickChore', monday)).toMatchObject({ status: 'submitted' });
  });

  test('is not made active by a tick that is taken back', async () => {
    const { jo, sam, choreId, monday } = await lapsedJob();
    await sam.send('tickChore', monday);
    await sam.send('takeBackTick', monday);
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });

  test('is offered again if it repeats after it was done', async () => {
    const { jo, choreId } = await lapsedJob({ repeat: 'afterDone', repeatEvery: 7 });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam missed', '2027-02-08 Sam open']);
  });
});
