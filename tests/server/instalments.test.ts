import type { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { Transaction } from '../../functions/src/database/transaction';
import { outcomeOf } from '../support/outcomes';
import {
  givePhone,
  parentAndChild,
  parentAndTwoChildren,
  privateStage,
  type ChoreFields,
} from '../support/scenes';
import { diaryOf, itemsOf, pushesTo } from '../support/stored';
import { sharedWish } from '../support/wishScenes';

const stage = privateStage();

afterEach(() => jest.restoreAllMocks());

/** So that a small family needs as many commits as the largest. */
function shrinkCommits(writes = 4) {
  jest.spyOn(Transaction.prototype, 'isFull', 'get').mockImplementation(function (
    this: Transaction,
  ) {
    return this['writes'].length >= writes;
  });
}

/** As if the server stopped after the first commit. */
function cutOffFollowUp() {
  jest.spyOn(Transaction.prototype, 'beforeReply').mockReturnValueOnce();
}

async function catchUp() {
  stage.setTime('2027-02-01T10:00Z');
  await stage.runJob('finishFollowUps');
}

async function diaryAfter(edit: ChoreFields) {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const choreId = await jo.saveChore([sam, mia], { repeat: 'weekly', dueDate: '2027-02-07' });
  await sam.tick(choreId, '2027-02-07');
  await jo.saveChore([sam, mia], { choreId, ...edit });
  return diaryOf(jo, choreId);
}

test.each<[string, ChoreFields]>([
  ['a rota', { repeat: 'weekly', dueDate: '2027-02-06', sharing: 'turns' }],
  ['a later series, after work done ahead', { repeat: 'weekly', dueDate: '2027-03-20' }],
  ['a one-off', { repeat: 'none', dueDate: '2027-03-21' }],
  ['a round', { repeat: 'afterDone', repeatEvery: 3, dueDate: '2027-03-21', sharing: 'turns' }],
])('a series becomes %s in many commits as it does in one', async (_name, edit) => {
  const inOne = await diaryAfter(edit);
  shrinkCommits();
  expect(await diaryAfter(edit)).toEqual(inOne);
});

describe('a plan that is cut off', () => {
  async function halfPlanned() {
    const { jo, sam } = await parentAndTwoChildren(stage);
    shrinkCommits();
    cutOffFollowUp();
    return { jo, choreId: await jo.saveChore([sam], { repeat: 'weekly' }) };
  }

  test('has its nearest days, and gets the rest from the job', async () => {
    const { jo, choreId } = await halfPlanned();
    expect((await diaryOf(jo, choreId)).at(-1)).toBe('2027-02-22 Sam open');
    await catchUp();
    expect(await diaryOf(jo, choreId)).toHaveLength(9);
  });

  test('is not finished once its chore is deleted', async () => {
    const { jo, choreId } = await halfPlanned();
    await jo.send('deleteChore', { choreId });
    await catchUp();
    expect(await diaryOf(jo, choreId)).toEqual([]);
  });
});

describe('a far day that is changed while an edit is half written', () => {
  /** Sam's chore is on Mondays, and 22 March is skipped. */
  async function halfRenamed() {
    const { jo, sam, mia } = await parentAndTwoChildren(stage);
    await jo.saveChore([sam], { choreId: 'cat', repeat: 'weekly' });
    await jo.send('deleteOccurrence', sam.occurrence('cat', '2027-03-22'));
    shrinkCommits(2);
    cutOffFollowUp();
    await jo.send('saveChore', { choreId: 'cat', title: 'Feed the dog' });
    return { jo, sam, mia, lastDay: sam.occurrence('cat', '2027-03-29') };
  }

  test('is moved', async () => {
    const { jo, lastDay } = await halfRenamed();
    await jo.send('rescheduleOccurrence', { ...lastDay, dueDate: '2027-03-30' });
    expect(await diaryOf(jo, 'cat')).toContain('2027-03-30 Sam open');
  });

  test('is given away', async () => {
    const { jo, mia, lastDay } = await halfRenamed();
    await jo.send('reassignOccurrence', { ...lastDay, assigneeId: mia.id });
    expect(await diaryOf(jo, 'cat')).toContain('2027-03-29 Mia open');
  });

  test('is brought back', async () => {
    const { jo, sam } = await halfRenamed();
    await jo.send('restoreOccurrence', sam.occurrence('cat', '2027-03-22'));
    expect(await diaryOf(jo, 'cat')).toContain('2027-03-22 Sam open');
  });
});

test.each([
  ['added again', { done: false }],
  ['brought back by Undo', { done: true, restoresId: 'milk' }],
])('Clear ticked, when it is cut off, spares what is %s meanwhile', async (_how, fields) => {
  const { jo } = await parentAndTwoChildren(stage);
  const listId = await jo.saveList();
  const itemIds = ['bread', 'eggs', 'milk'];
  for (const itemId of itemIds)
    await jo.send('addListItem', { listId, itemId, text: itemId, done: true });
  shrinkCommits(2);
  cutOffFollowUp();
  await jo.send('deleteListItems', { listId, itemIds, onlyTicked: true });
  await jo.send('addListItem', { listId, itemId: 'more-milk', text: 'milk', ...fields });
  await catchUp();
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'milk', done: fields.done }]);
});

describe('a claimed wish that a cut-off Clear ticked has not come to', () => {
  async function stillListed() {
    const { jo, sam, nana, listId, kite } = await sharedWish(stage);
    await nana.send('claimWish', kite);
    await sam.send('editListItem', { ...kite, done: true });
    const isFull = jest.spyOn(Transaction.prototype, 'isFull', 'get').mockReturnValue(true);
    cutOffFollowUp();
    await sam.send('deleteListItems', { listId, itemIds: ['kite'], onlyTicked: true });
    isFull.mockRestore();
    return { sam, kite, claims: () => stage.database.list(paths.claims(jo.householdId, listId)) };
  }

  test('keeps its claim if Undo brings it back', async () => {
    const { sam, kite, claims } = await stillListed();
    const undo = { itemId: 'again', restoresId: 'kite', text: 'Kite', done: true };
    await sam.send('addListItem', { ...kite, ...undo });
    await catchUp();
    expect(await claims()).toMatchObject([{ id: 'kite', deletedWish: null, deleteAt: null }]);
  });

  test('keeps its claim if it is unticked', async () => {
    const { sam, kite, claims } = await stillListed();
    await sam.send('editListItem', { ...kite, done: false });
    await catchUp();
    expect(await claims()).toMatchObject([{ id: 'kite', deletedWish: null, deleteAt: null }]);
  });

  test('shows its buyer that the job has deleted it', async () => {
    const { claims } = await stillListed();
    await catchUp();
    expect(await claims()).toMatchObject([{ deletedWish: 'Kite' }]);
  });
});

describe('a wish that a cut-off change of currency has not come to', () => {
  const kite = { listId: 'wishes', itemId: 'kite' };
  const priced = (amount: string) => ({ ...kite, target: { amount, unit: 'money' } }) as const;
  const priceFor = async (child: Person) => (await itemsOf(child, kite.listId))[0].targetCost;

  async function stillInYen() {
    const { jo, sam } = await parentAndChild(stage, { currency: 'JPY' });
    await sam.saveList({ listId: kite.listId, type: 'wish', ownerMemberId: sam.id });
    await sam.send('addListItem', { ...priced('900'), text: 'Kite' });
    await sam.send('saveForWish', kite);
    const isFull = jest.spyOn(Transaction.prototype, 'isFull', 'get').mockReturnValue(true);
    cutOffFollowUp();
    cutOffFollowUp();
    await jo.send('updateHousehold', { currency: 'GBP' });
    isFull.mockRestore();
    expect(await priceFor(sam)).toBe('900.00');
    return { jo, sam };
  }

  test('cannot be asked for at its old number', async () => {
    const { jo, sam } = await stillInYen();
    await jo.credit(sam, '900');
    expect(await outcomeOf(sam.send('askForWish', kite))).toBe('itemGone');
  });

  test('loses its price when it is renamed', async () => {
    const { sam } = await stillInYen();
    await sam.send('editListItem', { ...kite, text: 'Red kite' });
    expect(await priceFor(sam)).toBeNull();
  });

  test('loses its price to the job', async () => {
    const { sam } = await stillInYen();
    await catchUp();
    expect(await priceFor(sam)).toBeNull();
  });

  test('keeps a price that was set meanwhile', async () => {
    const { sam } = await stillInYen();
    await sam.send('editListItem', priced('5'));
    await catchUp();
    expect(await priceFor(sam)).toBe('5.00');
  });

  test('keeps a price that its goal was given meanwhile', async () => {
    const { sam } = await stillInYen();
    await sam.saveGoal(null, { goalId: kite.itemId, amount: '5' });
    await catchUp();
    expect(await priceFor(sam)).toBe('5.00');
  });
});

describe('more reminders than a commit holds', () => {
  async function threeDue() {
    const jo = await stage.createHome();
    await givePhone(jo);
    for (const title of ['Bins', 'Cat', 'Dishes'])
      await jo.saveChore([jo], { title, reminderOffsetsMin: [0] });
    shrinkCommits(2);
    stage.setTime('2027-02-01T18:00Z');
    return jo;
  }

  test('are moved on in several', async () => {
    await threeDue();
    const commits = jest.spyOn(Transaction.prototype, 'flushWrites');
    await stage.runJob('sendReminders');
    expect(commits.mock.contexts.map((one: Transaction) => one['writes'].length)).toEqual([2, 1]);
  });

  test('arrive as one message', async () => {
    const jo = await threeDue();
    await stage.runJob('sendReminders');
    expect(await pushesTo(jo)).toEqual([expect.stringContaining('3 chores')]);
  });
});
