import { setTimeout as sleep } from 'node:timers/promises';
import { Person } from '../../dev/stage/person';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import {
  parentAndChild,
  parentAndTwoChildren,
  phoneStage,
  type ChoreFields,
} from '../support/scenes';
import { choreOf, householdOf, itemsOf, ledgerOf } from '../support/stored';

const stage = phoneStage();

describe('changing from yen to pounds', () => {
  async function familyInJapan(fields: ChoreFields = {}) {
    const { jo, sam } = await parentAndChild(stage, { currency: 'JPY' });
    return { jo, sam, choreId: await jo.saveChore([sam], { rewardAmount: '500', ...fields }) };
  }

  async function pickPounds(parent: Person) {
    const phone = await Phone.of(parent);
    await phone.press('Family', 'Settings', 'Household', 'Currency');
    await phone.fill({ Search: 'GBP' });
    await phone.press(/^GBP/);
    return phone;
  }

  test('is refused with the name of the child whose work waits', async () => {
    const { jo, sam, choreId } = await familyInJapan({ requiresApproval: true });
    await sam.tick(choreId);
    const phone = await pickPounds(jo);
    await phone.press('Save');
    await phone.see(/^Sam has a chore that pays money waiting for approval/);
  });

  test('says that prices will be cleared, and clears them', async () => {
    const { jo, choreId } = await familyInJapan();
    const phone = await pickPounds(jo);
    await phone.see(/Every price in money is cleared/);
    await phone.press('Save');
    await eventually(async () => expect((await choreOf(jo, choreId)).rewardAmount).toBe('0.00'));
  });

  test('keeps the numbers if the parent says so', async () => {
    const { jo, sam, choreId } = await familyInJapan();
    const phone = await pickPounds(jo);
    await phone.press('Keep the numbers');
    await phone.see(/¥5 becomes £5\.00/);
    await phone.press('Save');
    await eventually(async () => expect((await householdOf(jo)).currency).toBe('GBP'));
    expect((await sam.tick(choreId)).rewardAmount).toBe('500.00');
  });

  test('leaves a finished chore in yen', async () => {
    const { jo, sam, choreId } = await familyInJapan();
    await sam.tick(choreId);
    await jo.send('recordPayout', { memberId: sam.id, unit: 'money', amount: '500' });
    await jo.send('updateHousehold', { currency: 'GBP' });
    const phone = await Phone.of(jo);
    await phone.press('Show 1 finished');
    await phone.see(/¥500/);
    expect(phone.shows(/£500/)).toBe(false);
  });

  test.each([
    ['clears', false, null],
    ['keeps', true, '900.00'],
  ])(
    '%s a wish’s price that was typed offline, like the others',
    async (_name, keepNumbers, targetCost) => {
      const { jo, sam } = await familyInJapan();
      const listId = await sam.saveList({ type: 'wish', name: 'My wishes' });
      await sam.send('addListItem', { listId, itemId: 'kite', text: 'Kite' });
      const phone = await Phone.of(sam);
      await phone.press('Lists', 'My wishes', 'Edit Kite');
      phone.goOffline();
      await phone.fill({ Item: 'Red kite', 'Price (JPY)': '900' });
      await phone.press('Save');
      await phone.see('JP¥900');
      await jo.send('updateHousehold', { currency: 'GBP', keepNumbers });
      phone.goOnline();
      await phone.synced();
      expect(await itemsOf(sam, listId)).toMatchObject([{ text: 'Red kite', targetCost }]);
    },
  );

  test('tells a child who ticked offline that the reward is gone', async () => {
    const { jo, sam } = await familyInJapan();
    const phone = await Phone.of(sam);
    phone.goOffline();
    await phone.press('Feed the cat, for Sam');
    await jo.send('updateHousehold', { currency: 'GBP' });
    phone.goOnline();
    await phone.see(/^Feed the cat: the reward was changed from JP¥500 to /);
    expect(await ledgerOf(sam)).toEqual([]);
  });
});

test('switching to points says how many chores and allowances keep paying money', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  for (const rewardAmount of ['1', '2', '0']) await jo.saveChore([sam], { rewardAmount });
  await jo.saveChore([sam], { rewardAmount: '3', rewardUnit: 'points' });
  for (const { id: memberId } of [sam, mia])
    await jo.send('saveAllowance', {
      memberId,
      amount: '5',
      unit: 'money',
      period: 'weekly',
      weekday: 6,
      dayOfMonth: 1,
    });
  await jo.send('stopAllowance', { memberId: mia.id });

  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Household', 'Points');
  await phone.see(/^2 chores keep paying money .* 1 allowance keeps paying money/);
  await phone.press('Both');
  await phone.seeNo(/keep paying/);
});

test('Discard, answered after the save has closed the sheet, closes nothing else', async () => {
  const phone = await Phone.of(await stage.createHome());
  await phone.press('Family', 'Settings', 'Household', 'Points', 'Save', 'Close');
  await phone.seeNo('Time zone');
  await phone.answer('Discard');
  await sleep(300);
  expect(phone.offers('Contact support')).toBe(true);
});
