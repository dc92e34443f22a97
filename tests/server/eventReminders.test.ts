import type { TypedInput } from '../../domain/commands';
import { paths } from '../../domain/paths';
import { keepQuiet, runnerOf } from '../support/reminderScenes';
import { givePhone, parentAndChild, parentAndTwoChildren, privateStage } from '../support/scenes';
import { pushesTo, storedIn } from '../support/stored';

const stage = privateStage();
const runAt = runnerOf(stage, ['advanceEvents', 'sendReminders']);

/** Sam has football on Mondays at 17:00, and no phone. */
async function football(fields: Partial<TypedInput<'saveEvent'>> = {}) {
  const { jo, sam } = await parentAndChild(stage);
  await givePhone(jo);
  return {
    jo,
    sam,
    event: await jo.saveEvent([sam], { repeat: 'weekly', reminderMinutes: 60, ...fields }),
  };
}

test('each day of a series is reminded of once, with its place', async () => {
  const { jo } = await football({ place: 'The park' });
  await runAt('2027-02-01T16:00Z', '2027-02-01T16:01Z', '2027-02-08T16:00Z');
  expect(await pushesTo(jo)).toEqual(
    Array(2).fill('Sam: Football / Starts today at 17:00\nThe park'),
  );
});

test('a parent hears of the whole family’s event once', async () => {
  const { jo } = await football({
    memberIds: [],
    startTime: null,
    endTime: null,
    dueDate: '2027-02-03',
    reminderMinutes: 24 * 60,
  });
  await runAt('2027-02-02T09:00Z');
  expect(await pushesTo(jo)).toEqual(['Football / All day tomorrow']);
});

test('a parent hears of each child with no phone who is going', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  await givePhone(jo);
  await jo.saveEvent([sam, mia], { reminderMinutes: 60 });
  await runAt('2027-02-01T16:00Z');
  expect(await pushesTo(jo)).toEqual(['Mia and Sam: Football / Starts today at 17:00']);
});

test('a chore’s and an event’s reminders arrive as one', async () => {
  const { jo, sam } = await football();
  await jo.saveChore([sam], { reminderOffsetsMin: [120] });
  await runAt('2027-02-01T16:00Z');
  expect(await pushesTo(jo)).toEqual(['2 reminders / Sam: Feed the cat\nSam: Football']);
});

test('a day that is deleted just as its reminder falls due has none', async () => {
  const { jo, event } = await football();
  stage.setTime('2027-02-01T16:00:20Z');
  await jo.send('deleteEventDay', { ...event, day: '2027-02-01' });
  await runAt('2027-02-01T16:01Z');
  expect(await pushesTo(jo)).toEqual([]);
});

test('a reminder that quiet hours hold outlasts an edit', async () => {
  const { jo, event } = await football();
  await keepQuiet(jo, '15:00', '16:30');
  await runAt('2027-02-01T16:00Z');
  await jo.send('saveEvent', { ...event, title: 'Match' });
  await runAt('2027-02-01T16:30Z');
  expect(await pushesTo(jo)).toEqual(['Sam: Match / Starts today at 17:00']);
});

test('one that they hold outlasts a change of that day alone', async () => {
  const { jo, sam, event } = await football();
  await keepQuiet(jo, '15:00', '16:30');
  await runAt('2027-02-01T16:00Z');
  const replaces = { ...event, day: '2027-02-01' };
  await jo.saveEvent([sam], { title: 'Match', reminderMinutes: 60, replaces });
  await runAt('2027-02-01T16:30Z');
  expect(await pushesTo(jo)).toEqual(['Sam: Match / Starts today at 17:00']);
});

test('one that they hold outlasts a new time zone, and comes when they end there', async () => {
  const { jo } = await football({ dueDate: '2027-02-02', reminderMinutes: 24 * 60 });
  await keepQuiet(jo, '16:00', '20:00');
  await runAt('2027-02-01T17:00Z');
  await jo.send('updateHousehold', { timeZone: 'Europe/Paris' });
  await runAt('2027-02-01T18:59Z');
  expect(await pushesTo(jo)).toEqual([]);
  await runAt('2027-02-01T19:00Z');
  expect(await pushesTo(jo)).toEqual(['Sam: Football / Starts tomorrow at 17:00']);
});

test('one that they hold until the event is under way is dropped', async () => {
  const { jo } = await football();
  await keepQuiet(jo, '15:00', '17:30');
  await runAt('2027-02-01T16:00Z', '2027-02-01T17:30Z');
  expect(await pushesTo(jo)).toEqual([]);
});

test('a new time zone keeps the reminder an hour before', async () => {
  const { jo } = await football();
  await jo.send('updateHousehold', { timeZone: 'America/New_York' });
  expect(await storedIn(jo, paths.events)).toMatchObject([
    { remindAt: new Date('2027-02-01T21:00Z') },
  ]);
});
