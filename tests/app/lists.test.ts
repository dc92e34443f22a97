import { fireEvent } from '@testing-library/react-native/pure';
import { Phone } from '../support/phone/phone';
import { sharedStage } from '../support/scenes';
import { itemsOf } from '../support/stored';

const stage = sharedStage();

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
  await phone.press('Add', 'Milk');
  fireEvent(await phone.control('Edit Milk'), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });
  await phone.restart();
  await phone.press('Lists', 'Groceries');
  await phone.see('Milk');

  const seen = new Set<string>();
  const watching = setInterval(() => seen.add(shownItems(phone).join()), 5);
  phone.goOnline();
  await phone.synced().finally(() => clearInterval(watching));
  expect(seen).toEqual(new Set(['Milk ✓,Bread']));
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
  await phone.fill({ 'Add an item': '- Eggs\n\n- Jam\n' });
  await phone.press('Add');
  await phone.synced();
  expect(await stored()).toEqual(['Eggs', 'Jam']);
  expect(await phone.typed('Add an item')).toBe('');
});

test('a paste with one line too long adds nothing, and keeps the text', async () => {
  const { phone } = await openList(['Bread']);
  const pasted = `Eggs\n${'a'.repeat(121)}`;
  await phone.fill({ 'Add an item': pasted });
  await phone.press('Add');
  await phone.see('Use at most 120 characters.');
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
