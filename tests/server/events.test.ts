import { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { changesBetween } from '../../domain/edits/changes';
import { EVERYONE, type EventRule } from '../../domain/events/event';
import { limits } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import {
  allow,
  familyOfFour,
  parentAndChild,
  parentAndTwoChildren,
  privateStage,
  writeAll,
} from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = privateStage();

test.each([
  [{ endTime: '16:00' }, 'eventEndsTooEarly'],
  [{ endTime: '10:00', extraDays: 1 }, 'done'],
  [{ extraDays: 61 }, 'eventTooLong'],
  [{ repeat: 'weekly', lastDay: '2027-01-01' }, 'endsBeforeStart'],
] as const)('an event with %j is %s', async (fields, outcome) => {
  expect(await outcomeOf((await stage.createHome()).saveEvent([], fields))).toBe(outcome);
});

test('a child who may assign chores edits their own events, and no others', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await allow(jo, sam, 'assignChores');
  expect(await outcomeOf(sam.send('deleteEvent', await sam.saveEvent([sam])))).toBe('done');
  expect(await outcomeOf(sam.send('deleteEvent', await jo.saveEvent([sam])))).toBe('notPermitted');
});

test('two parents’ edits of one event both hold', async () => {
  const { jo, alex, sam, mia } = await familyOfFour(stage);
  const event = await jo.saveEvent([sam]);
  await jo.send('saveEvent', { ...event, place: 'The park' });
  await alex.send('saveEvent', { ...event, memberIds: { added: [mia.id] } });
  expect(await storedIn(jo, paths.events)).toMatchObject([
    { place: 'The park', memberIds: [sam.id, mia.id] },
  ]);
});

/** What the editor sends when these people are left picked. */
function picking(opened: EventRule, people: Person[]) {
  const memberIds = people.map(({ id }) => id);
  return { eventId: opened.id, ...changesBetween({ memberIds: opened.memberIds }, { memberIds }) };
}

test('two parents who each step out of an event do not show it to the children', async () => {
  const { jo, alex } = await familyOfFour(stage);
  await jo.saveEvent([jo, alex], { title: 'Fetch Sam’s new bike' });
  const [opened] = await storedIn(jo, paths.events);
  await jo.send('saveEvent', picking(opened, [alex]));
  expect(await outcomeOf(alex.send('saveEvent', picking(opened, [jo])))).toBe('pickSomeone');
});

test('an event that is made the whole family’s is so, whoever was added meanwhile', async () => {
  const { jo, alex, sam, mia } = await familyOfFour(stage);
  await jo.saveEvent([sam]);
  const [opened] = await storedIn(jo, paths.events);
  await alex.send('saveEvent', picking(opened, [sam, mia]));
  await jo.send('saveEvent', picking(opened, []));
  expect(await storedIn(jo, paths.events)).toMatchObject([{ audienceIds: [EVERYONE] }]);
});

test('a day that the other parent has changed cannot be changed into a second event', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  const replaces = { ...(await jo.saveEvent([sam], { repeat: 'weekly' })), day: '2027-02-08' };
  await jo.saveEvent([sam], { dueDate: '2027-02-09', replaces });
  expect(await outcomeOf(alex.saveEvent([sam], { dueDate: '2027-02-10', replaces }))).toBe(
    'eventDayGone',
  );
});

test('a removed child’s own events go, and shared ones stay for the others', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  await jo.saveEvent([sam]);
  await jo.saveEvent([sam, mia]);
  await jo.send('removeMember', { memberId: sam.id });
  expect(await storedIn(jo, paths.events)).toMatchObject([{ memberIds: [mia.id] }]);
});

test.each([
  ['2027-02-03T23:00Z', '2027-02-01'],
  ['2027-02-04T00:00Z', '2027-02-08'],
])('at %s, the next start of a weekly three-day event is %s', async (time, nextDay) => {
  const jo = await stage.createHome();
  await jo.saveEvent([], { repeat: 'weekly', extraDays: 2 });
  stage.setTime(time);
  await stage.runJob('advanceEvents');
  expect(await storedIn(jo, paths.events)).toMatchObject([{ nextDay }]);
});

test('only coming events count towards the limit', async () => {
  const jo = await stage.createHome();
  const fill = (isOver: boolean) =>
    writeAll(
      stage,
      paths.events(jo.householdId),
      range(limits.comingEvents).map((index) => ({ id: `event-${index}`, isOver })),
    );
  await fill(true);
  expect(await outcomeOf(jo.saveEvent([]))).toBe('done');
  await fill(false);
  expect(await outcomeOf(jo.saveEvent([]))).toBe('eventLimit');
});
