import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { positionAt } from '../../domain/lists/position';
import { receiptsPath } from '../../functions/src/core/receipts';
import { itemsSource } from '../../src/data/resources/lists';
import { eventually } from '../support/eventually';
import { HeadlessPhone } from '../support/phone/headlessPhone';
import { familyOfFour, phoneStage } from '../support/scenes';
import { itemsOf, storedIn } from '../support/stored';

const stage = phoneStage();

const step = fc.record({
  phone: fc.nat(1),
  action: fc.constantFrom(
    'add',
    'add',
    'tick',
    'rename',
    'move',
    'delete',
    'drop',
    'reconnect',
    'loseReply',
    'restart',
    'pause',
  ),
  pick: fc.nat(20),
});

test('two phones that edit one list through drops, restarts and lost replies end up equal to the server', async () => {
  const { jo, alex } = await familyOfFour(stage);
  await jo.buyPremium();
  const { householdId } = jo;
  const phones = [await HeadlessPhone.of(jo), await HeadlessPhone.of(alex)];

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 30 }),
    async (steps) => {
      const listId = await jo.saveList({ type: 'task' }, ['Bread']);
      const source = itemsSource(householdId, listId);
      const receiptsBefore = (await storedIn(jo, receiptsPath)).length;
      const expectedIds = new Set((await itemsOf(jo, listId)).map(({ id }) => id));
      let editCount = 0;
      for (const phone of phones) await phone.watch(source);

      for (const { action, pick, ...rest } of steps) {
        const phone = phones[rest.phone];
        const editor = phone.listEditor(householdId, listId, 'task');
        const shown = () => phone.shownItems(householdId, listId, 'task');
        const item = shown()[pick % shown().length];
        const edits = {
          add: () => editor.add(`Item ${pick}`),
          tick: () => editor.edit(item, { done: !item.done }),
          rename: () => editor.edit(item, { text: `Name ${pick}` }),
          move: () => editor.edit(item, { position: positionAt(shown(), item.id, 0) }),
          delete: () => editor.remove(item),
        };
        if (action === 'drop') phone.goOffline();
        else if (action === 'reconnect') phone.goOnline();
        else if (action === 'loseReply') phone.wire.repliesToLose = 1;
        else if (action === 'pause') await sleep(100);
        else if (action === 'restart') await phone.restart().then(() => phone.watch(source));
        else if (item || action === 'add') {
          edits[action]();
          editCount += 1;
          if (action === 'add') expectedIds.add(shown().at(-1)!.id);
          if (action === 'delete') expectedIds.delete(item.id);
        }
      }

      for (const phone of phones) {
        phone.goOffline();
        phone.goOnline();
        await phone.synced();
      }
      const stored = await itemsOf(jo, listId);
      await eventually(() =>
        expect(phones.map((phone) => phone.shownItems(householdId, listId))).toEqual([
          stored,
          stored,
        ]),
      );
      expect(new Set(stored.map(({ id }) => id))).toEqual(expectedIds);
      // Each edit that the server applies leaves one receipt.
      expect(await storedIn(jo, receiptsPath)).toHaveLength(receiptsBefore + editCount);
      expect(phones.flatMap(({ refusals }) => refusals)).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 3, endOnFailure: true });
}, 180_000);

test('an edit that is sent while its list is closed is still there when the list next opens offline', async () => {
  const jo = await stage.createHome();
  const list = [jo.householdId, await jo.saveList()] as const;
  const phone = await HeadlessPhone.of(jo);
  await phone.watch(itemsSource(...list));
  phone.goOffline();
  phone.listEditor(...list).add('Milk');
  await phone.restart();
  phone.goOnline();
  await phone.synced();
  phone.goOffline();
  await phone.restart();
  expect(phone.shownItems(...list)).toMatchObject([{ text: 'Milk' }]);
});

test('a waiting Undo does not double an item that an earlier Undo found still there', async () => {
  const jo = await stage.createHome();
  const listId = await jo.saveList({ type: 'task' });
  const milk = { listId, text: 'Milk' };
  await jo.send('addListItem', { ...milk, itemId: 'first' });
  await jo.send('addListItem', { ...milk, itemId: 'second', restoresId: 'first' });
  const phone = await HeadlessPhone.of(jo);
  await phone.watch(itemsSource(jo.householdId, listId));
  phone.goOffline();
  const input = { ...milk, itemId: 'third', restoresId: 'second' };
  phone.enqueue({ name: 'addListItem', input, subject: 'Milk' });
  expect(phone.shownItems(jo.householdId, listId, 'task')).toMatchObject([{ id: 'first' }]);
});

describe('after two phones were offline', () => {
  async function twoOfflinePhones(texts: string[]) {
    const jo = await stage.createHome();
    const list = [jo.householdId, await jo.saveList()] as const;
    for (const text of texts)
      await jo.send('addListItem', { listId: list[1], itemId: text, text, done: true });
    const phones = [];
    for (const person of [jo, await jo.invite('parent', 'Alex')]) {
      const phone = await HeadlessPhone.of(person);
      await phone.watch(itemsSource(...list));
      phone.goOffline();
      phones.push({
        ...phone.listEditor(...list),
        shown: () => phone.shownItems(...list),
        async reconnect() {
          phone.goOnline();
          await phone.synced();
        },
      });
    }
    return { first: phones[0], second: phones[1] };
  }

  test('the milk that both added is one item, which takes the later phone’s tick', async () => {
    const { first, second } = await twoOfflinePhones([]);
    first.add('Milk');
    second.add('milk');
    second.edit(second.shown()[0], { done: true });
    await first.reconnect();
    await second.reconnect();
    expect(second.shown()).toMatchObject([{ text: 'Milk', done: true }]);
  });

  test('Clear ticked spares what the other has unticked', async () => {
    const { first, second } = await twoOfflinePhones(['Milk', 'Jam']);
    second.clearTicked();
    first.edit(first.shown()[0], { done: false });
    await first.reconnect();
    await second.reconnect();
    expect(second.shown()).toMatchObject([{ text: 'Milk', done: false }]);
  });
});
