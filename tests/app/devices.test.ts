import { functionUrl, PROJECT_ID } from '../../dev/emulators';
import { PASSWORD } from '../../dev/stage/stage';
import { paths } from '../../domain/paths';
import { confirmSignInCode } from '../../functions/src/accounts/confirmSignInCode';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { requestSignInCode } from '../../functions/src/accounts/signInCodes';
import { signInWithPassword } from '../../src/data/server/auth';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, sharedStage } from '../support/scenes';
import { codeMailedTo, storedIn } from '../support/stored';

const stage = sharedStage();

test('a child’s page says who set up each phone, and when', async () => {
  const phone = await Phone.of((await parentAndChild(stage)).jo);
  await phone.press('Family', 'Sam');
  await phone.see('Their own phone');
  expect(phone.shows(/^Set up by Jo · Today/)).toBe(true);
});

test('removing a parent first says what goes with them', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  await alex.setUpPhoneFor(sam.id);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Alex', 'Remove from household');
  expect(await phone.answer('Cancel')).toContain(
    'Phones that Alex set up are signed out: those of Sam.',
  );
});

test('a child with an account signs out everywhere else, and stays in here', async () => {
  const jo = await stage.createHome();
  const teen = await jo.invite('child', 'Teen');
  const [lost, kept] = [await Phone.of(teen), await Phone.of(teen)];
  await kept.press('Family', 'Settings', 'Sign out everywhere else');
  await kept.answer('Sign out');
  await lost.see('This phone has been signed out.');
  await kept.see('Every other phone has been signed out.');
  await kept.press('Calendar feed', 'Show link for Teen');
  await kept.see(/\.ics$/);
});

describe('after a change of password, the ID token of an old phone', () => {
  // Captured, as the Auth emulator would give a refreshed one the time of the latest sign-in.
  async function oldPhone() {
    const jo = await stage.createHome();
    const old = await Phone.unboxed(stage);
    await signInWithPassword(old.services.backend, { email: jo.email!, password: PASSWORD });
    const headers = {
      Authorization: `Bearer ${await old.services.backend.auth.currentUser!.getIdToken()}`,
      'Content-Type': 'application/json',
    };

    async function changePassword() {
      await requestSignInCode(stage.run, { email: jo.email }, jo.id);
      const code = await codeMailedTo(stage, jo.email!);
      await confirmSignInCode(
        stage.run,
        { email: jo.email, code, newPassword: 'a better one' },
        { uid: null, network: jo.id },
      );
    }
    return { householdId: jo.householdId, headers, changePassword };
  }

  test('reads nothing', async () => {
    const { householdId, headers, changePassword } = await oldPhone();
    const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents/households/${householdId}`;
    expect((await fetch(url, { headers })).status).toBe(200);
    await changePassword();
    expect((await fetch(url, { headers })).status).toBe(403);
  });

  test('invites nobody', async () => {
    const { householdId, headers, changePassword } = await oldPhone();
    const body = JSON.stringify({
      data: { name: 'createInvite', input: { role: 'parent' }, householdId, clientId: 'one' },
    });
    await changePassword();
    const reply = await fetch(functionUrl('command'), { method: 'POST', headers, body });
    expect(await reply.json()).toEqual({
      error: { status: 'UNAUTHENTICATED', message: 'Sign in again' },
    });
  });
});

test('a deleted account’s second phone is signed out', async () => {
  const { alex } = await familyOfFour(stage);
  const phone = await Phone.of(alex);
  await alex.call(deleteAccount, { householdIdsToDelete: [] });
  await phone.see('I am new here');
});

test('pairing whose reply was lost works on Try again', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const phone = await Phone.signedOut(stage);
  await phone.press('This is a child’s phone');
  await phone.fill({
    'Pairing code': (await jo.send('createPairingCode', { memberId: sam.id })).code,
    'The child’s PIN': '1234',
  });
  phone.wire.repliesToLose = 1;
  await phone.press('Continue', 'Try again');
  await phone.see('Hi, Sam!');
});

test('a child’s phone that may no longer notify gives up its push token', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam]);
  const phone = await Phone.of(sam);
  await phone.press('Turn on');
  await eventually(async () => expect(await storedIn(sam, paths.deviceTokens)).toHaveLength(1));
  phone.push.answer = 'denied';
  await phone.push.requestPermission();
  phone.setAppState('active');
  await eventually(async () => expect(await storedIn(sam, paths.deviceTokens)).toEqual([]));
});

test('a parent deletes a chat that has no parent left', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  await alex.send('saveChatGroup', { groupId: 'football', name: 'Football', memberIds: [sam.id] });
  await alex.send('leaveHousehold', {});
  const phone = await Phone.of(jo);
  await phone.press('Chats', 'Delete Football');
  await phone.answer('Delete');
  await phone.seeNo('Football');
});
