import { addDays } from '../../domain/time/days';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, phoneStage } from '../support/scenes';
import { balanceOf, ledgerOf } from '../support/stored';

const stage = phoneStage();

async function childWithChore() {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam]);
  return { jo, sam, choreId, phone: await Phone.of(sam) };
}

test('a tick whose reply is lost is resent after a restart, and pays once without an error', async () => {
  const { sam, phone } = await childWithChore();
  phone.wire.repliesToLose = Infinity;
  await phone.press('Feed the cat, for Sam');
  await phone.see('£1.00');
  await phone.restart();
  phone.wire.repliesToLose = 0;
  await phone.see('Approved');
  await phone.synced();
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
  expect(phone.screen.queryAllByRole('alert')).toHaveLength(0);
});

test('a tick on a chore that was deleted meanwhile reaches a parent', async () => {
  const { jo, sam, choreId, phone } = await childWithChore();
  const parents = await Phone.of(jo);
  phone.goOffline();
  await phone.press('Feed the cat, for Sam');
  await jo.send('deleteChore', { choreId });
  phone.goOnline();
  await parents.see('Changed meanwhile');
  await parents.press('Approve Feed the cat for Sam');
  await eventually(async () => expect(await ledgerOf(sam)).toEqual(['reward 1.00']));
});

test('a tick whose reward was cut meanwhile says so, with the chore’s name', async () => {
  const { jo, choreId, phone } = await childWithChore();
  phone.goOffline();
  await phone.press('Feed the cat, for Sam');
  await jo.send('saveChore', { choreId, rewardAmount: '0.25' });
  phone.goOnline();
  await phone.see('Feed the cat: the reward was changed from £1.00 to £0.25.');
});

test('a tick that is refused names its chore, and later ticks still go', async () => {
  const { jo, sam, phone } = await childWithChore();
  const raceId = await jo.saveChore([sam, jo], { title: 'Bins', sharing: 'firstCome' });
  await phone.see('Bins');
  phone.goOffline();
  await phone.press('Bins, for Sam', 'Feed the cat, for Sam');
  await jo.tick(raceId);
  phone.goOnline();
  await phone.see(/^Bins: Someone else got there first/);
  await phone.synced();
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('a cold start on a network that hangs shows the last data, which can be ticked', async () => {
  const { sam, phone } = await childWithChore();
  phone.wire.set('silent');
  await phone.restart();
  await phone.press('Feed the cat, for Sam');
  await phone.see('Waiting to send');
  await phone.see(/^Offline/);
  phone.wire.set('up');
  await eventually(async () => expect(await ledgerOf(sam)).toEqual(['reward 1.00']));
});

test('offline, tomorrow is there', async () => {
  const { jo, sam, phone } = await childWithChore();
  await jo.saveChore([sam], { title: 'Pack the bag', dueDate: addDays(stage.today, 1) });
  await eventually(() => expect(phone.storage.dump()).toContain('Pack the bag'));
  phone.goOffline();
  await phone.restart();
  await phone.press('Tomorrow');
  await phone.see('Pack the bag');
  expect(phone.shows('Not on this phone yet')).toBe(false);
});

test('offline, a day that was never loaded says so', async () => {
  const { phone } = await childWithChore();
  await eventually(() => expect(phone.storage.dump()).toContain('Feed the cat'));
  phone.goOffline();
  await phone.restart();
  await phone.press('Yesterday');
  await phone.see('Not on this phone yet');
  expect(phone.shows('No chores for this day')).toBe(false);
});

test('offline, a household that was never opened leads back to one that was', async () => {
  const jo = await stage.createHome();
  await jo.createHome({ name: 'The cabin' });
  const phone = await Phone.of(jo);
  await phone.press('Switch household');
  await phone.see('The cabin');
  phone.goOffline();
  await phone.press('The cabin');
  await phone.see('Not on this phone yet');
  await phone.press('Home');
  await phone.see('Hi, Jo!');
});

test('a parent who is made a child keeps no one else’s ledger on the phone', async () => {
  const { jo, sam, alex } = await familyOfFour(stage);
  await jo.credit(sam, '5');
  const phone = await Phone.of(alex);
  await phone.press('Wallet', 'Sam');
  await phone.see('Birthday present');
  await phone.press('Back');
  await jo.send('setRole', { memberId: alex.id, role: 'child' });
  await eventually(() => expect(phone.storage.dump()).not.toContain('Birthday present'));
});

test('signing out warns of waiting ticks, and wipes the member’s data', async () => {
  const { sam, phone } = await childWithChore();
  phone.goOffline();
  await phone.press('Feed the cat, for Sam', 'Family', 'Settings', 'Sign out');
  expect(await phone.answer('Sign out')).toContain('One tick or edit has not been sent yet');
  await phone.see('Chorelark');
  await eventually(() => expect(phone.storage.dump()).not.toContain(sam.id));
});

test('the phone is not handed over while a tick still waits', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await Promise.all([jo.saveChore([sam]), jo.send('setPin', { memberId: jo.id, pin: '9999' })]);
  const phone = await Phone.of(jo);
  phone.goOffline();
  await phone.press('Feed the cat, for Sam', 'Hand the phone over', 'Sam');
  await phone.fill({ 'PIN for Sam': '1234' });
  await phone.press('Let’s go');
  await phone.see(/^Some changes on this phone are not sent yet/);
});

test('the last charts stay readable offline, with their spoken summary', async () => {
  const { jo, sam, choreId, phone } = await childWithChore();
  await jo.buyPremium();
  await sam.tick(choreId);
  await phone.press('Charts');
  await phone.see('Completion rate');
  phone.goOffline();
  await phone.restart();
  await phone.press('Charts');
  await phone.see('These are the last figures that this phone loaded.');
  expect(phone.shows('100% in all: 1 of 1 chore')).toBe(true);
});

test('two rewards that were cut meanwhile are both told of', async () => {
  const { jo, sam, choreId, phone } = await childWithChore();
  const homeworkId = await jo.saveChore([sam], { title: 'Homework' });
  await phone.see('Homework');
  phone.goOffline();
  await phone.press('Feed the cat, for Sam', 'Homework, for Sam');
  for (const id of [choreId, homeworkId])
    await jo.send('saveChore', { choreId: id, rewardAmount: '0.25' });
  phone.goOnline();
  await phone.see(/^Feed the cat: the reward/);
  await eventually(async () => expect(await balanceOf(sam)).toBe('0.50'));
  await phone.press('Dismiss');
  await phone.see(/^Homework: the reward/);
});
