import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { balanceOf, ledgerOf } from '../support/stored';

const stage = phoneStage();

async function samsWalletWith(amount: string) {
  const { jo, sam } = await parentAndChild(stage);
  await jo.credit(sam, amount);
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Sam');
  await phone.see('Birthday present');
  return { jo, sam, phone };
}

async function payOutWithLostReply() {
  const scene = await samsWalletWith('5');
  await scene.phone.press('Pay out');
  await scene.phone.fill({ 'Amount (GBP)': '2' });
  scene.phone.wire.repliesToLose = 1;
  await scene.phone.press('Save');
  await scene.phone.see(/^This needs a connection/);
  return scene;
}

test('pressing Save again after a lost reply pays once', async () => {
  const { sam, phone } = await payOutWithLostReply();
  await phone.press('Save');
  await phone.see('History');
  expect(await ledgerOf(sam)).toEqual(['manual 5.00', 'payout -2.00']);
});

test('changing the amount after a lost reply says that the first was saved', async () => {
  const { sam, phone } = await payOutWithLostReply();
  await phone.fill({ 'Amount (GBP)': '1' });
  await phone.press('Save');
  await phone.see(/^Your earlier try was saved/);
  expect(await balanceOf(sam)).toBe('3.00');
});

test('Correct fills in the opposite entry', async () => {
  const { sam, phone } = await samsWalletWith('5');
  await phone.press('Correct Birthday present', 'Save');
  await phone.see('Correction: Birthday present');
  expect(await balanceOf(sam)).toBe('0.00');
});

test('a corrected entry says by whom, and cannot be corrected again', async () => {
  const { phone } = await samsWalletWith('5');
  await phone.press('Correct Birthday present', 'Save');
  await phone.see('Corrected by Jo');
  expect(phone.offers('Correct Birthday present')).toBe(false);
});

test('a debit goes below zero only after a yes', async () => {
  const { sam, phone } = await samsWalletWith('1');
  await phone.press('Take away');
  await phone.fill({ 'Amount (GBP)': '3', Reason: 'Broken vase' });
  await phone.press('Save');
  await phone.answer('Cancel');
  await phone.press('Save');
  await phone.answer('Take away');
  await phone.see('-£2.00');
  expect(await ledgerOf(sam)).toEqual(['manual -3.00', 'manual 1.00']);
});
