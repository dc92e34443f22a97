import { upgradeHousehold } from '../../functions/src/upgrade/upgradeHousehold';
import { CAPTURED_AT, restoreFamily } from '../support/format1';
import { Phone } from '../support/phone/phone';
import { phoneStage } from '../support/scenes';
import { balanceOf, itemsOf } from '../support/stored';

// What the first release stored has to open whole in every later one.
const stage = phoneStage();

/** The family after the server's upgrade, and one of its phones on its first start, still offline. */
async function updatedPhone(holder: 'jo' | 'sam') {
  const family = await restoreFamily(stage);
  stage.setTime(CAPTURED_AT);
  // Not the job, which would also go over the households of earlier tests.
  for (const { householdId } of [family.jo, family.nana])
    await upgradeHousehold(stage.run, householdId);

  const phone = await Phone.unboxed(stage);
  phone.time = CAPTURED_AT;
  await family.restorePhone(phone.storage, holder === 'jo' ? 'parentPhone' : 'childPhone');
  await phone.signInAs(family[holder]);
  // Format 1 left the sign-in as Firebase writes it.
  const signInKey = [...phone.storage.rows.keys()].find((key) =>
    key.startsWith('firebase:authUser'),
  )!;
  phone.storage.rows.set(signInKey, JSON.stringify(phone.services.backend.auth.currentUser));
  phone.goOffline();
  await phone.reboot();
  phone.openApp();
  return { ...family, phone };
}

test('a parent’s phone opens offline on its last list, with the waiting edits', async () => {
  const { phone } = await updatedPhone('jo');
  await phone.press('Lists', 'Groceries');
  await phone.see('Cat food');
  await phone.see('Eggs');
  expect(phone.shows('Pasta')).toBe(false);
});

test('a child’s phone opens offline on Today, with the waiting tick', async () => {
  const { phone } = await updatedPhone('sam');
  expect(await phone.isChecked('Put the shoes away, for Sam')).toBe(true);
});

test('all that waited on a parent’s phone is sent', async () => {
  const { jo, mia, phone } = await updatedPhone('jo');
  await phone.see('Hi, Jo!');
  phone.goOnline();
  await phone.synced();
  const items = (await itemsOf(jo, 'groceries')).map(({ text, done }) =>
    done ? `✓ ${text}` : text,
  );
  expect(items).toEqual(['✓ Bananas', 'Cat food', '✓ Bread', 'Eggs', 'milk']);
  expect(await balanceOf(mia)).toBe('3.75');
});

test('what waited on a child’s phone is paid once, when it has been paired again', async () => {
  const { jo, sam, phone } = await updatedPhone('sam');
  await phone.see('Hi, Sam!');
  phone.goOnline();
  await phone.press('This is a child’s phone');
  stage.setTime(null);
  const { code } = await jo.send('createPairingCode', { memberId: sam.id });
  await phone.fill({ 'Pairing code': code, 'The child’s PIN': '1234' });
  await phone.press('Continue');
  await phone.synced();
  expect(await balanceOf(sam)).toBe('15.75');
});

test('a parent finds every part of the family', async () => {
  const { phone } = await updatedPhone('jo');
  await phone.see('Hi, Jo!');
  phone.goOnline();
  await phone.synced();
  await phone.press('All chores');
  await phone.see('Sweep the porch');
  await phone.press('Back', 'Challenges');
  await phone.see('3 of 10 chores');
  await phone.press('Back', 'Wallet');
  await phone.see('£15.50');
  await phone.press('Lists');
  await phone.see('Shared with Nana’s');
  await phone.press('Chats');
  await phone.see('Everyone');
  await phone.press('Family', 'Settings');
  expect(await phone.isChecked('Dark')).toBe(true);
});

test('no row of format 1 stays on the phone', async () => {
  const { phone } = await updatedPhone('jo');
  await phone.see('Hi, Jo!');
  expect(phone.storage.dump()).not.toContain('chorelark/v1');
});
