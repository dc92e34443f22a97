import { range } from '../../domain/collections';
import type { TypedInput } from '../../domain/commands';
import { limits } from '../../domain/limits';
import type { ListType } from '../../domain/lists/list';
import { SHOPPING_MEMORY_ID } from '../../domain/lists/shoppingMemory';
import { paths } from '../../domain/paths';
import { privateStage, writeAll } from '../support/scenes';
import { itemsOf, storedIn } from '../support/stored';
import { upgradedFamily } from '../support/upgradeScenes';

const stage = privateStage();

async function listWithMilk(type: ListType = 'shopping') {
  const jo = await stage.createHome();
  const listId = await jo.saveList({ type });
  const milk = { listId, itemId: 'milk' };
  await jo.send('addListItem', { ...milk, text: 'Milk' });
  const add = (fields: Partial<TypedInput<'addListItem'>>) =>
    jo.send('addListItem', { listId, itemId: 'again', text: 'MILK', ...fields });
  return { jo, listId, milk, add };
}

test('what is added again is counted once', async () => {
  const { jo, add } = await listWithMilk();
  await add({});
  expect(await storedIn(jo, paths.lists)).toMatchObject([{ itemCount: 1 }]);
});

test('a pasted tick does not tick off what is still needed', async () => {
  const { jo, listId, add } = await listWithMilk();
  await add({ done: true });
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'Milk', done: false }]);
});

test('someone who adds milk and thinks better of it leaves the other’s milk alone', async () => {
  const { jo, listId, add } = await listWithMilk();
  await add({});
  await jo.send('deleteListItems', { listId, itemIds: ['again'] });
  expect(await itemsOf(jo, listId)).toHaveLength(1);
});

test('of two rows with one text, adding it again leaves the ticked one ticked', async () => {
  const { jo, listId, add } = await listWithMilk();
  await add({ itemId: 'bought', text: 'Mlik', done: true });
  await jo.send('editListItem', { listId, itemId: 'bought', text: 'Milk' });
  await add({});
  expect(await itemsOf(jo, listId)).toMatchObject([{ done: false }, { done: true }]);
});

test('a task list may hold the same thing twice', async () => {
  const { jo, listId, add } = await listWithMilk('task');
  await add({});
  expect(await itemsOf(jo, listId)).toHaveLength(2);
});

test('undoing Clear ticked does not double what it spared', async () => {
  const { jo, listId, add } = await listWithMilk('task');
  await jo.send('deleteListItems', { listId, itemIds: ['milk'], onlyTicked: true });
  await add({ restoresId: 'milk', done: true });
  expect(await itemsOf(jo, listId)).toMatchObject([{ id: 'milk', done: false }]);
});

test('an edit after such an Undo reaches the item that was spared', async () => {
  const { jo, listId, add } = await listWithMilk('task');
  await jo.send('deleteListItems', { listId, itemIds: ['milk'], onlyTicked: true });
  await add({ itemId: 'milk-again', restoresId: 'milk', done: true });
  await jo.send('editListItem', { listId, itemId: 'milk-again', text: 'Oat milk' });
  expect(await itemsOf(jo, listId)).toMatchObject([{ id: 'milk', text: 'Oat milk' }]);
});

test('a second Clear ticked and Undo does not double it either', async () => {
  const { jo, listId, add } = await listWithMilk('task');
  await add({ itemId: 'second', restoresId: 'milk', done: true });
  await jo.send('deleteListItems', { listId, itemIds: ['second'], onlyTicked: true });
  await add({ itemId: 'third', restoresId: 'second', done: true });
  expect(await itemsOf(jo, listId)).toMatchObject([{ id: 'milk', done: false }]);
});

test('an aisle is remembered on the household’s other lists', async () => {
  const { jo, milk } = await listWithMilk();
  await jo.send('editListItem', { ...milk, aisle: 'dairy' });
  expect(await itemsOf(jo, await jo.saveList({}, ['milk']))).toMatchObject([{ aisle: 'dairy' }]);
});

test('a corrected text is forgotten', async () => {
  const { jo, milk } = await listWithMilk();
  await jo.send('editListItem', { ...milk, text: 'Silk' });
  expect(await storedIn(jo, paths.shoppingMemory)).toMatchObject([{ items: [{ text: 'Silk' }] }]);
});

test('a slip that is corrected takes the usual aisle, and does not wipe it', async () => {
  const { jo, listId, milk, add } = await listWithMilk();
  await jo.send('editListItem', { ...milk, aisle: 'dairy' });
  await jo.send('deleteListItems', { listId, itemIds: ['milk'] });
  await add({ text: 'Mlik' });
  await jo.send('editListItem', { listId, itemId: 'again', text: 'Milk' });
  const items = [{ text: 'Milk', aisle: 'dairy' }];
  expect(await storedIn(jo, paths.shoppingMemory)).toMatchObject([{ items }]);
  expect(await itemsOf(jo, listId)).toMatchObject(items);
});

test('only the latest items are remembered', async () => {
  const { jo, add } = await listWithMilk();
  const items = range(limits.rememberedItems).map((index) => ({
    text: `Item ${index}`,
    aisle: null,
  }));
  const memory = { id: SHOPPING_MEMORY_ID, items };
  await writeAll(stage, paths.shoppingMemory(jo.householdId), [memory]);
  await add({ text: 'Tea' });
  expect(await storedIn(jo, paths.shoppingMemory)).toMatchObject([
    { items: [{ text: 'Tea' }, ...items.slice(0, -1)] },
  ]);
});

test('an item from format 1 is not added twice', async () => {
  const { jo } = await upgradedFamily(stage);
  const [{ id: listId }] = await storedIn(jo, paths.lists, { type: 'shopping' });
  const items = await itemsOf(jo, listId);
  await jo.send('addListItem', { listId, itemId: 'again', text: items[0].text.toUpperCase() });
  expect(await itemsOf(jo, listId)).toHaveLength(items.length);
});
