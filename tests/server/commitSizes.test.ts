import type { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { limits, textLimits } from '../../domain/limits';
import { newItem } from '../../domain/lists/edits';
import { paths } from '../../domain/paths';
import { largestCommitOf, sizeOfWrite } from '../support/commitSizes';
import { privateStage, writeAll, type ChoreFields } from '../support/scenes';
import { itemsOf, storedIn } from '../support/stored';

const stage = privateStage();

/** Half of what Firestore takes. */
const LARGEST_MIB = 5;

const longest = (limit: number) => '🧹'.repeat(limit);
const longId = (index: number) => String(index).padStart(64, '0');
const picture = '👩🏻‍❤️‍💋‍👨🏿';
const heaviestChore = {
  title: longest(textLimits.title),
  notes: longest(textLimits.notes),
  picture,
  reminderOffsetsMin: [0, 30, 60],
  steps: range(limits.stepsPerChore).map((index) => ({
    id: longId(index),
    title: longest(textLimits.step),
    picture,
  })),
} satisfies ChoreFields;

async function expectSmallCommits(work: () => Promise<unknown>) {
  expect(await largestCommitOf(stage, work)).toBeLessThan(LARGEST_MIB);
}

async function householdOfSize(size: number) {
  const members = [await stage.createHome()];
  await members[0].buyPremium();
  while (members.length < size) members.push(await members[0].addChild('Child'));
  return members;
}

async function countOf({ householdId }: Person, status: 'open' | 'missed') {
  const query = stage.database.where(paths.occurrences(householdId), { status });
  return (await query.count().get()).data().count;
}

test('sizes agree with the example in Firestore’s documentation', () => {
  const task = { type: 'Personal', done: false, priority: 1, description: 'Learn Cloud Firestore' };
  // The document has 147 bytes. Its two entries for `done`, of 109 each, are replaced.
  expect(sizeOfWrite('users/jeff/tasks/my_task_id', task, { ...task, done: true })).toBe(
    147 + 4 * 109,
  );
});

test('the rivals that a tick closed add no index entries', () => {
  const path = `${paths.occurrences('home')}/race`;
  const won = { closedIds: range(limits.members - 1).map(longId) };
  expect(sizeOfWrite(path, {}, won)).toBe(sizeOfWrite(path, won, won));
});

test('the largest daily routine is saved for 20 members', async () => {
  const members = await householdOfSize(limits.members);
  await expectSmallCommits(() =>
    members[0].saveChore(members, { ...heaviestChore, choreId: longId(0), repeat: 'daily' }),
  );
  expect(await countOf(members[0], 'open')).toBe(20 * 61);
});

test('as many chores as there are starters are added for 20 members', async () => {
  const members = await householdOfSize(limits.members);
  const chores = range(42).map((index) => ({
    ...heaviestChore,
    choreId: longId(index),
    assigneeIds: members.map(({ id }) => id),
    dueDate: stage.today,
    dueTime: '18:00',
    repeat: 'none' as const,
    rewardAmount: '1',
    rewardUnit: 'money' as const,
    requiresApproval: false,
  }));
  await expectSmallCommits(() => members[0].send('addChores', { chores }));
  expect(await countOf(members[0], 'open')).toBe(42 * 20);
});

test('a routine too large for one commit is edited, missed and deleted', async () => {
  const members = await householdOfSize(5);
  const [jo] = members;
  const choreId = await jo.saveChore(members, {
    ...heaviestChore,
    choreId: longId(0),
    repeat: 'daily',
  });

  stage.setTime('2027-04-04T09:00Z');
  await expectSmallCommits(() => stage.runJob('markMissed'));
  expect(await countOf(jo, 'missed')).toBe(5 * 61);
  await expectSmallCommits(() => jo.send('saveChore', { choreId, dueTime: '19:00' }));
  expect(await countOf(jo, 'open')).toBe(5 * 61);
  await expectSmallCommits(() => jo.send('deleteChore', { choreId }));
  expect(await countOf(jo, 'open')).toBe(0);
});

test('300 of the largest events follow a new time zone, and a departure', async () => {
  const [jo, sam] = await householdOfSize(2);
  await jo.saveEvent([sam], {
    title: longest(textLimits.title),
    place: longest(textLimits.listItem),
    notes: longest(textLimits.notes),
    reminderMinutes: 30,
  });
  const [event] = await storedIn(jo, paths.events);
  const others = range(limits.comingEvents - 1).map((index) => ({ ...event, id: longId(index) }));
  await writeAll(stage, paths.events(jo.householdId), others);

  await expectSmallCommits(() => jo.send('updateHousehold', { timeZone: 'Europe/Paris' }));
  expect(await storedIn(jo, paths.events, { remindAt: event.remindAt })).toEqual([]);
  await expectSmallCommits(() => jo.send('removeMember', { memberId: sam.id }));
  expect(await storedIn(jo, paths.events)).toEqual([]);
});

test('500 of the largest wishes lose their prices, and are deleted', async () => {
  const jo = await stage.createHome();
  const listId = await jo.saveList({ listId: longId(0), type: 'wish' });
  const itemIds = range(500).map(longId);
  const wish = {
    listId,
    text: longest(textLimits.listItem),
    url: 'https://example.com/'.padEnd(textLimits.webLink, '愿'),
    target: { amount: '1.00', unit: 'money' },
  } as const;
  const wishes = itemIds.map((itemId) => newItem({ ...wish, itemId }, null));
  await writeAll(stage, paths.items(jo.householdId, listId), wishes);

  await expectSmallCommits(() => jo.send('updateHousehold', { currency: 'EUR' }));
  expect((await itemsOf(jo, listId)).filter(({ targetCost }) => targetCost)).toEqual([]);
  await expectSmallCommits(() => jo.send('deleteListItems', { listId, itemIds }));
  expect(await itemsOf(jo, listId)).toEqual([]);
});
