import { range } from '../../domain/collections';
import { addDays, weekdayOf } from '../../domain/time/days';
import { outcomeOf, race } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage } from '../support/scenes';
import { occurrenceOf, occurrencesOf } from '../support/stored';

const stage = privateStage();
const daily = { repeat: 'daily', dueDate: '2027-02-01' } as const;

test('a new series runs from today to 60 days ahead, however long ago it starts', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const occurrences = await occurrencesOf(
    jo,
    await jo.saveChore([sam], { ...daily, dueDate: '2026-01-01' }),
  );
  expect(occurrences).toHaveLength(61);
  expect(occurrences[0].dueDate).toBe('2027-02-01');
  expect(occurrences[60].dueDate).toBe('2027-04-02');
});

test('a series keeps its wall-clock time when the clocks change', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], daily);
  expect((await occurrenceOf(sam, choreId, '2027-03-27')).dueAt).toEqual(
    new Date('2027-03-27T18:00Z'),
  );
  expect((await occurrenceOf(sam, choreId, '2027-03-28')).dueAt).toEqual(
    new Date('2027-03-28T17:00Z'),
  );
});

test('weekdays in Auckland are Auckland’s weekdays', async () => {
  const { jo, sam } = await parentAndChild(stage, { timeZone: 'Pacific/Auckland' });
  const occurrences = await occurrencesOf(
    jo,
    await jo.saveChore([sam], { repeat: 'weekdays', dueDate: '2027-02-06', dueTime: '07:00' }),
  );
  expect(occurrences[0]).toMatchObject({
    dueDate: '2027-02-08',
    dueAt: new Date('2027-02-07T18:00Z'),
  });
  expect(new Set(occurrences.map(({ dueDate }) => weekdayOf(dueDate)))).toEqual(
    new Set([1, 2, 3, 4, 5]),
  );
});

test('after three days down, overlapping and repeated runs leave one occurrence a day', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], daily);
  stage.setTime('2027-02-04T09:00Z');
  await race(
    () => stage.runJob('extendSeries'),
    () => stage.runJob('extendSeries'),
  );
  await stage.runJob('extendSeries');
  expect((await occurrencesOf(jo, choreId)).map(({ dueDate }) => dueDate)).toEqual(
    range(64).map((index) => addDays('2027-02-01', index)),
  );
});

test('a series that starts beyond the horizon appears when it comes within reach', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'weekly', dueDate: '2027-06-01' });
  stage.setTime('2027-04-02T09:00Z');
  await stage.runJob('extendSeries');
  expect(await occurrencesOf(jo, choreId)).toMatchObject([{ dueDate: '2027-06-01' }]);
});

test('a skipped Wednesday stays skipped through an edit and the next generation', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], daily);
  await jo.send('deleteOccurrence', sam.occurrence(choreId, '2027-02-03'));
  await jo.saveChore([sam], { ...daily, choreId, title: 'Feed the tiger' });
  stage.setTime('2027-02-02T09:00Z');
  await stage.runJob('extendSeries');
  expect((await occurrenceOf(sam, choreId, '2027-02-03')).status).toBe('skipped');
  expect((await occurrenceOf(sam, choreId, '2027-02-04')).title).toBe('Feed the tiger');
});

test('moving a series to a later hour gives no second occurrence on a day that is done', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], daily);
  await sam.tick(choreId);
  await jo.saveChore([sam], { ...daily, choreId, dueTime: '19:00' });
  expect((await occurrencesOf(jo, choreId)).slice(0, 2)).toMatchObject([
    { dueDate: '2027-02-01', dueTime: '18:00', status: 'approved' },
    { dueDate: '2027-02-02', dueTime: '19:00', status: 'open' },
  ]);
});

test('handing a series to a sibling does not make today’s work payable again', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const choreId = await jo.saveChore([sam], daily);
  await sam.tick(choreId);
  await jo.saveChore([mia], { ...daily, choreId });
  expect((await occurrencesOf(jo, choreId)).slice(0, 2)).toMatchObject([
    { dueDate: '2027-02-01', assigneeId: sam.id },
    { dueDate: '2027-02-02', assigneeId: mia.id },
  ]);
});

test('an edit leaves a series’ overdue occurrence as it was', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], daily);
  stage.setTime('2027-02-01T19:00Z');
  await jo.saveChore([sam], { ...daily, choreId, rewardAmount: '5' });
  expect((await occurrencesOf(jo, choreId)).slice(0, 2)).toMatchObject([
    { rewardAmount: '1.00' },
    { rewardAmount: '5.00' },
  ]);
});

test('deleting a series leaves only its history and submitted work', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { ...daily, requiresApproval: true });
  await sam.tick(choreId);
  await jo.send('reviewChore', { ...sam.occurrence(choreId), verdict: 'approve' });
  stage.setTime('2027-02-02T09:00Z');
  await sam.tick(choreId);
  await jo.send('deleteChore', { choreId });
  await stage.runJob('extendSeries');
  expect(await occurrencesOf(jo, choreId)).toMatchObject([
    { status: 'approved' },
    { status: 'submitted' },
  ]);
});

test('an overdue one-off moves to its new day', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam]);
  stage.setTime('2027-02-02T09:00Z');
  await jo.saveChore([sam], { choreId, dueDate: '2027-02-05' });
  expect(await occurrencesOf(jo, choreId)).toMatchObject([
    { dueDate: '2027-02-05', status: 'open' },
  ]);
});

test('moving a one-off does not hand it again to someone who has done it', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const choreId = await jo.saveChore([sam, mia]);
  await sam.tick(choreId);
  await jo.saveChore([sam, mia], { choreId, dueDate: '2027-02-05' });
  expect(await occurrencesOf(jo, choreId)).toMatchObject([
    { assigneeId: sam.id, status: 'approved' },
    { assigneeId: mia.id, dueDate: '2027-02-05' },
  ]);
});

test('a one-off may be due earlier today', async () => {
  const { jo, sam } = await parentAndChild(stage);
  expect(await outcomeOf(jo.saveChore([sam], { dueTime: '07:00' }))).toBe('done');
});

test('a one-off cannot be due yesterday', async () => {
  const { jo, sam } = await parentAndChild(stage);
  expect(await outcomeOf(jo.saveChore([sam], { dueDate: '2027-01-31' }))).toBe('dateInPast');
});

test('a new time zone keeps future chores at their wall-clock time', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'weekly' });
  await jo.send('updateHousehold', { timeZone: 'America/New_York' });
  expect((await occurrenceOf(sam, choreId, '2027-02-08')).dueAt).toEqual(
    new Date('2027-02-08T23:00Z'),
  );
});

test('a zone in which it is still yesterday adds nothing to the past', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { ...daily, dueDate: '2027-01-01' });
  await jo.send('updateHousehold', { timeZone: 'Pacific/Honolulu' });
  expect((await occurrencesOf(jo, choreId))[0].dueDate).toBe('2027-02-01');
});
