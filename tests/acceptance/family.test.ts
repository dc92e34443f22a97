import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, sharedStage } from '../support/scenes';
import { codeMailedTo, householdOf, ledgerOf, memberOf } from '../support/stored';

const stage = sharedStage();

async function shownCode(phone: Phone) {
  await phone.see(/^\w{4}-\w{4}$/);
  return phone.texts().find((text) => /^\w{4}-\w{4}$/.test(text))!;
}

test('a co-parent opens an invite link, signs up by code, joins and approves a chore', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.tick(await jo.saveChore([sam], { requiresApproval: true }));
  const owners = await Phone.of(jo);
  await owners.press('Family', 'Invite', 'Make a code');
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`chorelark://join/${await shownCode(owners)}`);

  const email = `${randomUUID()}@example.com`;
  const phone = await Phone.signedOut(stage);
  await phone.see(/^You have an invite/);
  await phone.restart();
  await phone.press('E-mail me a code instead');
  await phone.see('Sign in with a code');
  await phone.fill({ 'E-mail': email });
  await phone.press('Send code');
  await phone.fill({ Code: await eventually(() => codeMailedTo(stage, email)) });
  await phone.press('Continue');
  await phone.fill({ 'Your name': 'Alex' });
  await phone.press('Join household', 'Approve Feed the cat for Sam');

  await eventually(async () => expect(await ledgerOf(sam)).toEqual(['reward 1.00']));
});

test('a child pairs a phone and ticks a chore', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam]);
  const parents = await Phone.of(jo);
  await parents.press('Family', 'Sam', 'Set up their phone', 'Make a code');
  const phone = await Phone.signedOut(stage);
  await phone.press('This is a child’s phone');
  await phone.fill({ 'Pairing code': await shownCode(parents), 'The child’s PIN': '1234' });
  await phone.press('Continue', 'Feed the cat, for Sam');
  await phone.see('£1.00');
});

test('a parent hands the phone to a child, and takes it back with their own PIN', async () => {
  const phone = await Phone.of((await parentAndChild(stage)).jo);
  await phone.press('Hand the phone over', 'Set a PIN');
  await phone.fill({ 'New PIN': '9999' });
  await phone.press('Save', 'Sam');
  await phone.fill({ 'PIN for Sam': '1234' });
  await phone.press('Let’s go');
  await phone.see('Hi, Sam!');
  expect(phone.offers('Add chore')).toBe(false);

  await phone.press('Hand the phone over', 'Jo');
  await phone.fill({ 'PIN for Jo': '1234' });
  await phone.press('Let’s go');
  await phone.see('That PIN is wrong.');
  await phone.fill({ 'PIN for Jo': '9999' });
  await phone.press('Let’s go');
  await phone.see('Hi, Jo!');
});

test.each(['is removed', 'loses the household'])(
  'a member who %s with a list open is told, and their cache is wiped',
  async (fate) => {
    const { jo, alex } = await familyOfFour(stage);
    await jo.saveList({}, ['Secret cake']);
    const phone = await Phone.of(alex);
    await phone.press('Lists', 'Groceries');
    await phone.see('Secret cake');
    expect(phone.storage.dump()).toContain('Secret cake');
    await (fate === 'is removed'
      ? jo.send('removeMember', { memberId: alex.id })
      : jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] }));

    await phone.see('You are no longer in that household.');
    await phone.see('Your households');
    await eventually(() => expect(phone.storage.dump()).not.toMatch(/Secret cake|Sam/));
  },
);

test('a lost phone signs itself out when a parent says so', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const [parents, lost] = [await Phone.of(jo), await Phone.of(sam)];
  await parents.press('Family', 'Sam', 'Sign out: Their own phone');
  await parents.answer('Sign out');
  await lost.see('This phone has been signed out. Ask a parent.');
  expect(lost.storage.dump()).not.toContain('Sam');
});

test('a permission takes effect on the other phone without a restart', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const [parents, childs] = [await Phone.of(jo), await Phone.of(sam)];
  await parents.press('Family', 'Sam', 'Add and edit chores');
  await childs.see('Add a chore');
});

test('an account switches between its households', async () => {
  const jo = await stage.createHome();
  const atCabin = await jo.createHome({ name: 'The cabin' });
  await atCabin.saveChore([atCabin], { title: 'Chop wood' });
  const phone = await Phone.of(jo);
  expect(phone.shows('Chop wood')).toBe(false);
  await phone.press('Switch household', 'The cabin');
  await phone.see('Chop wood');
});

test('an owner who deletes their account is offered a transfer first', async () => {
  const { jo, alex } = await familyOfFour(stage);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Delete account', 'Delete my account');
  expect(await phone.answer('Cancel')).toContain('Home will be deleted too');
  await phone.press('Make Alex the owner');
  await phone.answer('Hand over');
  await phone.seeNo(/^You own Home/);
  await phone.press('Delete my account');
  await phone.answer('Delete');

  await phone.see('Your account has been deleted.');
  expect((await householdOf(alex)).ownerId).toBe(alex.id);
  expect(await memberOf(jo)).toBeNull();
});

test('two families link by a code, and unlinking closes an open shared list', async () => {
  const [jo, nana] = [await stage.createHome(), await stage.createHome({ name: 'Nana’s' })];
  await jo.saveList({}, ['Jam']);
  const [ours, theirs] = [await Phone.of(jo), await Phone.of(nana)];
  await ours.press('Family', 'Linked families', 'Make a link code', 'Make a code');
  await theirs.press('Family', 'Linked families', 'Enter their code');
  await theirs.fill({ 'Link code': await shownCode(ours) });
  await theirs.press('Ask to link');
  await ours.press('Close', 'Accept');
  await ours.see('Linked');
  await ours.press('Back', 'Lists', 'Groceries', 'Edit list', 'Nana’s', 'Save');
  await theirs.press('Back', 'Lists', 'Groceries');
  await theirs.see('Jam');

  await ours.press('Back', 'Family', 'Linked families', 'Unlink');
  await ours.answer('Unlink');
  await theirs.see('That list has been deleted, or is no longer shared.');
  await eventually(() => expect(theirs.storage.dump()).not.toContain('Jam'));
});
