import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { confirmSignInCode } from '../../functions/src/accounts/confirmSignInCode';
import { requestSignInCode } from '../../functions/src/accounts/signInCodes';
import { outcomeOf } from '../support/outcomes';
import { givePhone, parentAndChild, privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { codeMailedTo, storedIn } from '../support/stored';

const stage = privateStage();
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function mailedCode() {
  await requestSignInCode(stage.run, { email: ` ${email.toUpperCase()} ` }, 'home');
  return codeMailedTo(stage, email);
}

async function confirm(code: string, callerId: string | null = null) {
  return decodeJwt(
    (await confirmSignInCode(stage.run, { email, code }, { uid: callerId, network: 'home' })).token,
  ).uid;
}

test('a code makes a confirmed account for a new address', async () => {
  const uid = await confirm(await mailedCode());
  expect(await stage.server.auth.getUserByEmail(email)).toMatchObject({ uid, emailVerified: true });
});

test('neither the code nor the address is stored', async () => {
  const code = await mailedCode();
  const stored = await stage.database.list('signInCodes');
  expect(stored).toHaveLength(1);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`"${code}"|${email}`));
});

test('an address that is attached to a child profile resets nothing of the child’s', async () => {
  const { sam } = await parentAndChild(stage);
  await stage.server.auth.createUser({ uid: sam.id, email, emailVerified: true });
  const reset = { email, code: await mailedCode(), newPassword: 'a new password' };
  expect(await outcomeOf(confirmSignInCode(stage.run, reset, { uid: null, network: 'home' }))).toBe(
    'notPermitted',
  );
});

test('a code works once', async () => {
  const code = await mailedCode();
  await confirm(code);
  expect(await outcomeOf(confirm(code))).toBe('signInCodeExpired');
});

test('a code lasts ten minutes', async () => {
  const code = await mailedCode();
  stage.setTime('2027-02-01T09:10Z');
  expect(await outcomeOf(confirm(code))).toBe('signInCodeExpired');
});

test('five wrong tries spoil a code', async () => {
  const code = await mailedCode();
  const wrong = code === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 5; tries += 1)
    expect(await outcomeOf(confirm(wrong))).toBe('signInCodeWrong');
  expect(await outcomeOf(confirm(code))).toBe('signInCodeExpired');
});

test('an address is sent five codes an hour', async () => {
  for (let sends = 0; sends < 5; sends += 1) await mailedCode();
  expect(await outcomeOf(mailedCode())).toBe('tooManySignInCodes');
  stage.setTime('2027-02-01T10:00Z');
  expect(await outcomeOf(mailedCode())).toBe('done');
});

test('someone who is signed in to their unconfirmed account keeps it', async () => {
  const { uid } = await stage.server.auth.createUser({ email, password: 'my own password' });
  expect(await confirm(await mailedCode(), uid)).toBe(uid);
});

test('an account that someone else registered for the address is replaced', async () => {
  const squatter = await stage.server.auth.createUser({ email, password: 'the squatter’s' });
  expect(await confirm(await mailedCode())).not.toBe(squatter.uid);
  await expect(stage.server.auth.getUser(squatter.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a new password stops pushes to the account’s phones', async () => {
  const jo = await stage.createHome({ email });
  await givePhone(jo);
  await confirmSignInCode(
    stage.run,
    { email, code: await mailedCode(), newPassword: 'a better password' },
    { uid: null, network: 'home' },
  );
  expect(await storedIn(jo, paths.deviceTokens)).toEqual([]);
});

test('an unconfirmed account cannot create a household', async () => {
  const { uid } = await stage.server.auth.createUser({ email });
  expect(await outcomeOf(new Person(stage, uid, email, '').createHome())).toBe('emailNotConfirmed');
});

test('a mail outage is told to the person', async () => {
  captureServerLog();
  stage.server.gateways.mailer = { send: () => Promise.reject(new Error('No route')) };
  expect(await outcomeOf(mailedCode())).toBe('mailNotSent');
});
