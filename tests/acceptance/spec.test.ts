import { randomUUID } from 'node:crypto';
import { functionUrl } from '../../dev/emulators';
import { HOME_ZONE } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { HOUR, before } from '../../domain/time/durations';
import { timeAt } from '../../domain/time/zones';
import { formatRelativeDay } from '../../src/i18n/format';
import { eventsIn } from '../support/calendar';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { fillWithChores, linkedFamilies, parentAndChild, sharedStage } from '../support/scenes';
import { balanceOf, codeMailedTo, ledgerOf, occurrenceOf, storedIn } from '../support/stored';

const stage = sharedStage();

test('1. Empty start', async () => {
  const email = `${randomUUID()}@example.com`;
  const phone = await Phone.signedOut(stage);
  await phone.press('I am new here');
  await phone.fill({ 'E-mail': email, Password: 'a good password' });
  await phone.press('Create account');
  await phone.fill({ Code: await eventually(() => codeMailedTo(stage, email)) });
  await phone.press('Continue', 'Create household');
  await phone.fill({ 'Your name': 'Jo', 'Household name': 'Home' });
  await phone.see(/^GBP/);
  await phone.press('Money', 'Create household');

  await phone.see('No chores for this day');
  await phone.press('Wallet');
  await phone.see('Balances');
  await phone.see('£0.00');
});

test('2. Add child', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Add child profile');
  await phone.fill({ Name: 'Sam', PIN: '1234' });
  await phone.press('Save');
  await phone.see('Chores for Sam');
  await phone.press('Close');

  await phone.see('Child');
  const [sam] = await storedIn(jo, paths.members, { displayName: 'Sam', role: 'child' });
  expect(sam.permissions).toEqual({
    assignChores: false,
    approve: false,
    editWallet: false,
    manageLists: false,
    chat: true,
  });
});

test('3. Instant reward', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { rewardAmount: '1.50' });
  const phone = await Phone.of(sam);
  await phone.press('Feed the cat, for Sam');

  await phone.see('Approved');
  await phone.see('£1.50');
});

test('4. Approval and rejection', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { requiresApproval: true });
  await sam.tick(choreId);
  const phone = await Phone.of(jo);
  await phone.press('Review Feed the cat', 'Reject');
  await phone.fill({ 'What is left to do?': 'Fresh water too' });
  await phone.press('Send back');

  await phone.see('Fresh water too');
  expect((await occurrenceOf(sam, choreId)).status).toBe('open');
  expect(await balanceOf(sam)).toBe('0.00');
});

test('5. Missed chore', async () => {
  stage.setTime(before(new Date(), 25 * HOUR));
  const { jo, sam } = await parentAndChild(stage);
  const dueDate = stage.today;
  await jo.saveChore([sam], { dueTime: timeAt(stage.now, HOME_ZONE) });
  stage.setTime(null);
  expect((await fetch(`${functionUrl('runJob')}?name=markMissed`)).status).toBe(200);

  const phone = await Phone.of(sam);
  await phone.press(formatRelativeDay(dueDate, stage.today));
  await phone.see('Missed');
});

test('6. Free limit', async () => {
  const jo = await stage.createHome();
  await fillWithChores(jo, 15);
  const phone = await Phone.of(jo);
  await phone.press('Add chore');
  await phone.fill({ Title: 'The sixteenth' });
  await phone.press('Save');

  await phone.see('Chorelark Premium');
  expect(await storedIn(jo, paths.chores)).toHaveLength(15);
});

test('7. Premium for all', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.tick(await jo.saveChore([sam]));
  const [parents, childs] = [await Phone.of(jo), await Phone.of(sam)];
  await parents.press('Charts', 'See Premium', 'Subscribe');
  await parents.see(/^Premium is on/);

  await childs.press('Charts');
  await childs.see('Completion rate');
  expect(childs.shows('Part of Premium')).toBe(false);
});

test('8. Payout guard', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.credit(sam, '2.00');
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Sam', 'Pay out');
  await phone.fill({ 'Amount (GBP)': '3.00' });
  await phone.press('Save');

  await phone.see('There is not enough in the wallet for that.');
  expect(phone.screen.getAllByRole('alert')).toHaveLength(1);
  expect(await ledgerOf(sam)).toEqual(['manual 2.00']);
});

test('9. Calendar feed reset', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam]);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Calendar feed', 'Show link for Sam', 'Copy link');
  const oldUrl = phone.clipboard();
  expect((await fetch(oldUrl)).status).toBe(200);
  await phone.press('Reset link');
  await phone.answer('Reset');
  await phone.seeNo(oldUrl);
  await phone.press('Copy link');

  expect((await fetch(oldUrl)).status).toBe(404);
  expect(eventsIn(await (await fetch(phone.clipboard())).text())).toMatchObject([
    { summary: 'Feed the cat' },
  ]);
});

// The bench holds the five seconds. A test on a busy machine could not.
test('10. Shared list', async () => {
  const { jo, nana, linkId } = await linkedFamilies(stage);
  await jo.saveList({ sharedWithLinkId: linkId });
  const [ours, theirs] = [await Phone.of(jo), await Phone.of(nana)];
  for (const phone of [ours, theirs]) {
    await phone.press('Lists', 'Groceries');
    await phone.see('This list is empty');
  }
  await theirs.fill({ 'Add an item': 'Milk' });
  await theirs.press('Add');

  await ours.see('Milk');
  expect(ours.shows('Shared with Nana’s')).toBe(true);
  expect(theirs.shows('Shared with Home')).toBe(true);
});

test('11. Offline tick', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam]);
  const phone = await Phone.of(sam);
  phone.goOffline();
  await phone.press('Feed the cat, for Sam');
  await phone.see('Waiting to send');
  await phone.restart();
  await phone.see('Waiting to send');
  expect(await ledgerOf(sam)).toEqual([]);
  phone.goOnline();

  await phone.see('£1.00');
  await phone.seeNo('Waiting to send');
  expect(phone.shows('Approved')).toBe(true);
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});
