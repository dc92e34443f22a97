import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import {
  fillWithChores,
  parentAndChild,
  parentAndTwoChildren,
  privateStage,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { choreOf, diaryOf, occurrenceOf, storedIn } from '../support/stored';

const stage = privateStage();

async function skippedWednesday(fields: ChoreFields = { repeat: 'daily' }) {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], fields);
  const wednesday = sam.occurrence(choreId, '2027-02-03');
  await jo.send('deleteOccurrence', wednesday);
  return { jo, sam, choreId, wednesday, stored: () => occurrenceOf(sam, choreId, '2027-02-03') };
}

describe('a skipped Wednesday of a series', () => {
  test('can be skipped again by the other phone', async () => {
    const { jo, wednesday } = await skippedWednesday();
    expect(await outcomeOf(jo.send('deleteOccurrence', wednesday))).toBe('done');
  });

  test('is never marked missed', async () => {
    const { stored } = await skippedWednesday();
    await waitUntil(stage, '2027-02-06T09:00Z');
    expect((await stored()).status).toBe('skipped');
  });

  test('comes back with the reward that the series has by then', async () => {
    const { jo, choreId, wednesday, stored } = await skippedWednesday();
    await jo.send('saveChore', { choreId, rewardAmount: '2' });
    await jo.send('restoreOccurrence', wednesday);
    expect(await stored()).toMatchObject({ status: 'open', rewardAmount: '2.00' });
  });

  test('is late work when it is brought back on Saturday', async () => {
    const { jo, sam, wednesday } = await skippedWednesday();
    await waitUntil(stage, '2027-02-06T09:00Z');
    await jo.send('restoreOccurrence', wednesday);
    expect(await sam.send('tickChore', wednesday)).toMatchObject({ status: 'submitted' });
  });

  test('is open when the chore becomes a one-off on that day', async () => {
    const { jo, choreId } = await skippedWednesday();
    await jo.send('saveChore', { choreId, repeat: 'none', dueDate: '2027-02-03' });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-03 Sam open']);
  });
});

test('skipping Sam’s day leaves Mia hers', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const choreId = await jo.saveChore([sam, mia]);
  await jo.send('deleteOccurrence', sam.occurrence(choreId));
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Mia open', '2027-02-01 Sam skipped']);
});

describe('a skipped one-off', () => {
  const oneOff = { dueDate: '2027-02-03' };

  test('is archived', async () => {
    const { jo, choreId } = await skippedWednesday(oneOff);
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });

  test('is active again when the skip is undone', async () => {
    const { jo, choreId, wednesday } = await skippedWednesday(oneOff);
    await jo.send('restoreOccurrence', wednesday);
    expect((await choreOf(jo, choreId)).archived).toBe(false);
  });

  test('cannot come back as a sixteenth chore once Premium has lapsed', async () => {
    const { jo, wednesday } = await skippedWednesday(oneOff);
    await jo.buyPremium('chorelark_premium_monthly');
    await fillWithChores(jo, 15);
    stage.setTime('2027-03-10T09:00Z');
    expect(await outcomeOf(jo.send('restoreOccurrence', wednesday))).toBe('freeChoreLimit');
  });

  test('takes a late tick at the free limit, without becoming a sixteenth chore', async () => {
    const { jo, sam, wednesday } = await skippedWednesday(oneOff);
    await fillWithChores(jo, 15);
    expect(await sam.send('tickChore', wednesday)).toMatchObject({ status: 'submitted' });
    expect(await storedIn(jo, paths.chores, { archived: false })).toHaveLength(15);
  });
});
