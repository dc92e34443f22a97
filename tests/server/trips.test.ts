import {
  parentAndChild,
  parentAndTwoChildren,
  privateStage,
  sendAway,
  waitUntil,
} from '../support/scenes';
import { choreOf, diaryOf, occurrenceOf } from '../support/stored';

const stage = privateStage();

describe('a one-off under a trip', () => {
  async function wednesdayUnderATrip() {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], { dueDate: '2027-02-03' });
    await sendAway(jo, sam, '2027-02-02', '2027-02-10');
    return { jo, sam, choreId };
  }

  test('keeps the date that the parent gave it', async () => {
    const { jo, choreId } = await wednesdayUnderATrip();
    expect((await choreOf(jo, choreId)).dueDate).toBe('2027-02-03');
  });

  test('is back on its own day when the trip is corrected', async () => {
    const { jo, sam, choreId } = await wednesdayUnderATrip();
    await sendAway(jo, sam, '2027-02-09', '2027-02-10');
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-03 Sam open']);
  });

  test('is back on its own day when the trip is deleted', async () => {
    const { jo, choreId } = await wednesdayUnderATrip();
    await jo.send('deleteAbsence', { absenceId: 'trip' });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-03 Sam open']);
  });
});

test('a past trip over a missed one-off opens it on the first day back', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam]);
  await waitUntil(stage, '2027-02-05T09:00Z');
  await sendAway(jo, sam, '2027-02-01', '2027-02-04');
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-05 Sam open']);
});

test('of a one-off for both, Mia’s waits for her first day back', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const choreId = await jo.saveChore([sam, mia]);
  await sendAway(jo, mia, '2027-02-01', '2027-02-03');
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam open', '2027-02-04 Mia open']);
});

test('a first-come one-off stays on its day for whoever is home', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const choreId = await jo.saveChore([sam, mia], { sharing: 'firstCome' });
  await sendAway(jo, mia, '2027-02-01', '2027-02-03');
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam open']);
});

test.each(['none', 'daily', 'afterDone'] as const)(
  'a change of zone to Sydney and back at 01:21 leaves an 08:00 chore that repeats “%s” as it was',
  async (repeat) => {
    stage.setTime('2027-02-01T01:21Z');
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], {
      repeat,
      dueTime: '08:00',
      reminderOffsetsMin: [10],
    });
    await jo.send('updateHousehold', { timeZone: 'Australia/Sydney' });
    await jo.send('updateHousehold', { timeZone: 'Europe/London' });
    expect(await occurrenceOf(sam, choreId)).toMatchObject({
      status: 'open',
      dueAt: new Date('2027-02-01T08:00Z'),
      remindAt: new Date('2027-02-01T07:50Z'),
    });
  },
);
