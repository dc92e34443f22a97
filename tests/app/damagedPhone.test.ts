import { setTimeout as sleep } from 'node:timers/promises';
import { withoutCharacterAt } from '../support/damage';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();

/** Sam has ticked offline. Then a character is cut from the middle of each row whose key matches. */
async function restartedWithDamage(key: RegExp) {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { requiresApproval: true });
  const phone = await Phone.of(sam);
  phone.goOffline();
  await phone.press('Feed the cat, for Sam');
  phone.closeApp();
  await sleep(100);

  const rows = [...phone.storage.rows].filter(([name]) => key.test(name));
  expect(rows).not.toEqual([]);
  for (const [name, row] of rows)
    phone.storage.rows.set(name, withoutCharacterAt(row, Math.floor(row.length / 3)));

  await phone.reboot();
  phone.goOnline();
  phone.openApp();
  return phone;
}

test.each([
  ['the cache', /\/cache\//],
  ['the phone’s own settings', /\/phone$/],
  ['the sign-in', /^firebase:authUser/],
])('with damage to %s, Today opens and the waiting tick goes', async (_kind, key) => {
  const phone = await restartedWithDamage(key);
  await phone.synced();
  await phone.see('Waiting for approval');
});

test('with damage to the outbox, Today opens and says that work was lost', async () => {
  const phone = await restartedWithDamage(/\/outbox\//);
  await phone.see(/^Some ticks or list edits were damaged/);
  expect(await phone.isChecked('Feed the cat, for Sam')).toBe(false);
});

test('with damage to every row of format 1, the phone is still signed in', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.unboxed(stage);
  await phone.signInAs(jo);
  for (const key of ['phone', `outbox/${jo.id}`, `cache/${jo.id}/users/${jo.id}`])
    phone.storage.rows.set(`chorelark/v1/${key}`, '1 {"cut":');
  phone.openApp();
  await phone.see(/^Some ticks or list edits were damaged/);
  await phone.see('Hi, Jo!');
});
