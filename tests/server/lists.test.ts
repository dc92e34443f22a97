import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import { privateStage } from '../support/scenes';
import { itemsOf, storedIn } from '../support/stored';

const stage = privateStage();

async function listWithMilk() {
  const jo = await stage.createHome();
  const milk = { listId: await jo.saveList(), itemId: 'milk' };
  await jo.send('addListItem', { ...milk, text: 'Milk' });
  return { jo, milk, listId: milk.listId };
}

test('a tick and a rename of one item both survive', async () => {
  const { jo, milk, listId } = await listWithMilk();
  await jo.send('editListItem', { ...milk, done: true });
  await jo.send('editListItem', { ...milk, text: 'Oat milk' });
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'Oat milk', done: true }]);
});

test('a delete wins over a later edit', async () => {
  const { jo, milk, listId } = await listWithMilk();
  await jo.send('deleteListItems', { listId, itemIds: ['milk'] });
  await jo.send('editListItem', { ...milk, done: true });
  expect(await itemsOf(jo, listId)).toEqual([]);
});

test('items without a position go to the end', async () => {
  const jo = await stage.createHome();
  expect(await itemsOf(jo, await jo.saveList({}, ['One', 'Two', 'Three']))).toMatchObject([
    { text: 'One' },
    { text: 'Two' },
    { text: 'Three' },
  ]);
});

test('a full list takes another item once one is deleted', async () => {
  const { jo, listId } = await listWithMilk();
  await stage.database
    .collection(paths.lists(jo.householdId))
    .doc(listId)
    .update({ itemCount: 1000 });
  const addJam = () => outcomeOf(jo.send('addListItem', { listId, itemId: 'jam', text: 'Jam' }));
  expect(await addJam()).toBe('itemLimit');
  await jo.send('deleteListItems', { listId, itemIds: ['milk'] });
  expect(await addJam()).toBe('done');
});

test('deleting a list deletes its items', async () => {
  const { jo, listId } = await listWithMilk();
  await jo.send('deleteList', { listId });
  expect(await itemsOf(jo, listId)).toEqual([]);
});

describe('a free household with three shopping lists', () => {
  async function ownerOfThreeLists() {
    const jo = await stage.createHome();
    for (const name of ['One', 'Two', 'Three']) await jo.saveList({ name });
    return jo;
  }

  test('is refused a fourth', async () => {
    const jo = await ownerOfThreeLists();
    expect(await outcomeOf(jo.saveList())).toBe('freeListLimit');
  });

  test('gets no fourth by changing a task list’s type', async () => {
    const jo = await ownerOfThreeLists();
    await jo.saveList({ listId: await jo.saveList({ type: 'task' }), type: 'shopping' });
    expect(await storedIn(jo, paths.lists, { type: 'shopping' })).toHaveLength(3);
  });
});
