import { paths } from '../../domain/paths';
import { emptyWallet } from '../../domain/wallet/wallet';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, phoneStage, writeAll } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { balanceOf, itemsOf, ledgerOf } from '../support/stored';

const stage = phoneStage();

/** The server fails whenever it adds to Mia's wallet, until that is mended. */
async function withBrokenWallet() {
  captureServerLog();
  const { jo, sam, mia } = await familyOfFour(stage);
  await jo.saveChore([mia], { title: 'Homework' });
  await jo.saveChore([sam]);
  const setBalance = (money: string) =>
    writeAll(stage, paths.wallets(jo.householdId), [{ ...emptyWallet(mia.id), money }]);
  await setBalance('not a number');
  const phone = await Phone.of(jo);
  return { jo, sam, mia, phone, mend: () => setBalance('0.00') };
}

test('half an emoji in an item holds up no tick', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam]);
  const listId = await jo.saveList();
  const phone = await Phone.of(jo);
  await phone.press('Lists', 'Groceries');
  await phone.fill({ 'Add an item': 'milk \ud83d' });
  await phone.press('Add', 'Back', 'Today', 'Feed the cat, for Sam');
  await phone.synced();
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'milk' }]);
  expect(await balanceOf(sam)).toBe('1.00');
});

test('a tick that the server fails holds up no other', async () => {
  const { sam, phone } = await withBrokenWallet();
  await phone.press('Homework, for Mia', 'Feed the cat, for Sam');
  await eventually(async () => expect(await balanceOf(sam)).toBe('1.00'));
});

test('a tick that the server fails blocks no hand-over', async () => {
  const { jo, phone } = await withBrokenWallet();
  await jo.send('setPin', { memberId: jo.id, pin: '9999' });
  await phone.press('Homework, for Mia', 'Hand the phone over', 'Sam');
  await phone.fill({ 'PIN for Sam': '1234' });
  await phone.press('Let’s go');
  await phone.see('Hi, Sam!');
});

test('a tick that was set aside is paid after Retry', async () => {
  const { mia, phone, mend } = await withBrokenWallet();
  await phone.press('Homework, for Mia');
  await phone.see(/Tick: Homework/);
  await mend();
  await phone.press('Retry');
  await phone.synced();
  expect(await ledgerOf(mia)).toEqual(['reward 1.00']);
});

test('a tick that was set aside is undone by Discard', async () => {
  const { phone } = await withBrokenWallet();
  await phone.press('Homework, for Mia', 'Discard');
  await phone.answer('Discard');
  await phone.synced();
  await eventually(async () => expect(await phone.isChecked('Homework, for Mia')).toBe(false));
});

test('a form says that the fault was the server’s', async () => {
  const { jo, mia, phone } = await withBrokenWallet();
  await mia.tick(await jo.saveChore([mia], { title: 'Piano', requiresApproval: true }));
  await phone.press('Approve Piano for Mia');
  await phone.see('Something went wrong on our side. Try again in a while.');
});
