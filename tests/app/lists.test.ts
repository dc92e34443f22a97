import { fireEvent } from '@testing-library/react-native/pure';
import { FlatList } from 'react-native';
import { eventually } from '../support/eventually';
import { turnIntoBoard } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { itemsOf } from '../support/stored';

const stage = phoneStage();

async function openList(items: string[]) {
  const jo = await stage.createHome();
  const listId = await jo.saveList({}, items);
  const phone = await Phone.of(jo);
  await phone.press('Lists', 'Groceries');
  await phone.control('Add an item');
  const stored = async () =>
    (await itemsOf(jo, listId)).map(({ text, done }) => (done ? `${text} ✓` : text));
  return { phone, stored };
}

function shownItems(phone: Phone) {
  return phone.screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel + (props.accessibilityState.checked ? ' ✓' : ''));
}

test('offline edits show throughout a restart and a reconnection, and are applied once', async () => {
  const { phone, stored } = await openList(['Bread']);
  phone.goOffline();
  await phone.fill({ 'Add an item': 'Milk' });
  await phone.press('Add');
  fireEvent(await phone.control('Edit Milk'), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });
  await phone.press('Milk');
  await phone.restart();
  await phone.press('Lists', 'Groceries');
  await phone.see('Milk');

  const seen = new Set<string>();
  const watching = setInterval(() => seen.add(shownItems(phone).join()), 5);
  phone.goOnline();
  await phone.synced().finally(() => clearInterval(watching));
  expect(seen).toEqual(new Set(['Bread,Milk ✓']));
  expect(await stored()).toEqual(['Milk ✓', 'Bread']);
});

test('a shopping list that was only seen in the overview opens with no signal', async () => {
  const jo = await stage.createHome();
  await jo.saveList({}, ['Bread']);
  const phone = await Phone.of(jo);
  await phone.press('Lists');
  await phone.see('1 to get');
  phone.goOffline();
  await phone.restart();
  await phone.press('Lists', 'Groceries');
  await phone.see('Bread');
});

test('pasted lines become one item each', async () => {
  const { phone, stored } = await openList([]);
  await phone.fill({ 'Add an item': '1. Eggs\n---\n[x] Jam\n' });
  await phone.press('Add');
  await phone.synced();
  expect(await stored()).toEqual(['Eggs', 'Jam ✓']);
  expect(await phone.typed('Add an item')).toBe('');
});

test('a paste with one line too long names it, adds nothing, and keeps the text', async () => {
  const { phone } = await openList(['Bread']);
  const pasted = `Eggs\n${'Very ripe plums '.repeat(8)}`;
  await phone.fill({ 'Add an item': pasted });
  await phone.press('Add');
  await phone.see(/Very ripe plums Very rip….*Use at most 120 characters/);
  expect(shownItems(phone)).toEqual(['Bread']);
  expect(await phone.typed('Add an item')).toBe(pasted);
});

test('clearing ticked items can be undone, and they return to their places', async () => {
  const { phone, stored } = await openList(['Bread', 'Milk', 'Jam']);
  await phone.press('Milk', 'Clear ticked');
  await phone.seeNo('Milk');
  await phone.press('Undo');
  await phone.synced();
  expect(await stored()).toEqual(['Bread', 'Milk ✓', 'Jam']);
});

test('the shopping list last used stays fresh while the app is open on Today', async () => {
  const jo = await stage.createHome();
  const listId = await jo.saveList({}, ['Bread']);
  const phone = await Phone.of(jo);
  await phone.press('Lists', 'Groceries');
  await phone.see('Bread');
  await phone.restart();
  await phone.see(/^Hi, /);
  await phone.loaded();

  await jo.send('addListItem', { listId, itemId: 'nappies', text: 'Nappies' });
  await eventually(() => expect(phone.storage.dump()).toContain('Nappies'));
  phone.goOffline();
  await phone.press('Lists', 'Groceries');
  await phone.see('Nappies');
});

test('a ticked item sinks, and adding it again brings it back', async () => {
  const { phone, stored } = await openList(['Crème fraîche', 'Bread']);
  await phone.press('Crème fraîche');
  await phone.see('In the basket');
  expect(shownItems(phone)).toEqual(['Bread', 'Crème fraîche ✓']);

  await phone.fill({ 'Add an item': ' CREME  fraiche' });
  await phone.press('Add');
  await phone.see('Needed again');
  await phone.synced();
  expect(shownItems(phone)).toEqual(['Crème fraîche', 'Bread']);
  expect(await stored()).toEqual(['Crème fraîche', 'Bread']);
});

test.each([
  ['a new item', 'Tea', 2],
  ['one that is there already', 'bread', 0],
])('%s is brought into view', async (_name, text, index) => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  const { phone } = await openList(['Bread', 'Jam']);
  await phone.fill({ 'Add an item': text });
  await phone.press('Add');
  await eventually(() => expect(scrollToIndex.mock.lastCall).toMatchObject([{ index }]));
  scrollToIndex.mockRestore();
});

test('an earlier item is suggested, and returns to its aisle with no signal', async () => {
  const { phone } = await openList(['Foil', 'Milk']);
  await phone.press('Edit Milk', 'Dairy and eggs', 'Save');
  await phone.seeNo('Edit item');
  await phone.press('By aisle', 'Milk', 'Clear ticked');
  await phone.synced();

  phone.goOffline();
  await phone.fill({ 'Add an item': 'mi' });
  await phone.press('Add Milk');
  await phone.see('Dairy and eggs');
  expect(shownItems(phone)).toEqual(['Milk', 'Foil']);
});

test('a new list opens', async () => {
  const phone = await Phone.of(await stage.createHome());
  await phone.press('Lists', 'New list');
  await phone.fill({ Name: 'Market' });
  await phone.press('Save');
  await phone.see('This list is empty');
  expect(phone.offers('Add an item')).toBe(true);
});

test('the board adds to a shopping list, also with no signal', async () => {
  const { jo } = await parentAndChild(stage);
  const listId = await jo.saveList({}, ['Bread']);
  const board = await turnIntoBoard(await Phone.of(jo));
  await board.control('Add to the shopping');
  board.goOffline();
  await board.press('Add to the shopping');
  await board.fill({ Item: 'Cereal' });
  await board.press('Add');
  await board.see('“Cereal” is on Groceries');
  board.goOnline();
  await board.synced();
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'Bread' }, { text: 'Cereal' }]);
});
