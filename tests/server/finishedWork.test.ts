import { parentAndTwoChildren, privateStage, waitUntil, type ChoreFields } from '../support/scenes';
import { choreOf } from '../support/stored';

const stage = privateStage();

describe('a one-off for Sam and Mia is listed as Mia’s alone', () => {
  async function oneOff(fields: ChoreFields = {}) {
    const { jo, sam, mia } = await parentAndTwoChildren(stage);
    const choreId = await jo.saveChore([sam, mia], fields);
    const placements = async () => (await choreOf(jo, choreId)).placements;
    return { jo, sam, mia, choreId, placements };
  }

  test('once Sam has done his', async () => {
    const { sam, mia, choreId, placements } = await oneOff();
    await sam.tick(choreId);
    expect(await placements()).toEqual([{ assigneeId: mia.id, dueDate: '2027-02-01' }]);
  });

  test('once Sam’s is skipped', async () => {
    const { jo, sam, mia, choreId, placements } = await oneOff();
    await jo.send('deleteOccurrence', sam.occurrence(choreId));
    expect(await placements()).toEqual([{ assigneeId: mia.id, dueDate: '2027-02-01' }]);
  });

  test('while her winning tick waits for approval', async () => {
    const { mia, choreId, placements } = await oneOff({
      sharing: 'firstCome',
      requiresApproval: true,
    });
    await mia.tick(choreId);
    expect(await placements()).toEqual([{ assigneeId: mia.id, dueDate: '2027-02-01' }]);
  });

  test('after her winning tick has finished it', async () => {
    const { mia, choreId, placements } = await oneOff({ sharing: 'firstCome' });
    await mia.tick(choreId);
    expect(await placements()).toEqual([{ assigneeId: mia.id, dueDate: '2027-02-01' }]);
  });
});

test('an ended series is archived once the day that was moved to March is done', async () => {
  const { jo, sam } = await parentAndTwoChildren(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'daily', lastDay: '2027-02-02' });
  const monday = sam.occurrence(choreId);
  await jo.send('rescheduleOccurrence', { ...monday, dueDate: '2027-03-20' });
  await waitUntil(stage, '2027-02-05T09:00Z');
  await sam.send('tickChore', monday);
  await waitUntil(stage, '2027-02-05T10:00Z');
  expect((await choreOf(jo, choreId)).archived).toBe(true);
});
