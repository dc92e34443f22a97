import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../dev/stage/stage';
import { signInWithPassword } from '../../src/data/server/auth';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { phoneStage } from '../support/scenes';
import { codeMailedTo } from '../support/stored';

const stage = phoneStage();

let email: string;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const mailedCode = () => eventually(() => codeMailedTo(stage, email));

async function phoneOfUnconfirmedAccount() {
  await stage.server.auth.createUser({ email, password: PASSWORD });
  const phone = await Phone.signedOut(stage);
  await phone.fill({ 'E-mail': email, Password: PASSWORD });
  return phone;
}

describe('an account that is not confirmed', () => {
  test('is sent its code when it signs in by password', async () => {
    const phone = await phoneOfUnconfirmedAccount();
    await phone.press('Sign in');
    await phone.fill({ Code: await mailedCode() });
    await phone.press('Continue');
    await phone.see('Your households');
  });

  test('can be deleted', async () => {
    const phone = await phoneOfUnconfirmedAccount();
    await phone.press('Sign in', 'Delete account');
    await phone.answer('Delete');
    await phone.see('Your account has been deleted.');
    await expect(stage.server.auth.getUserByEmail(email)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('is asked for a password again when it first gets in by code', async () => {
    const phone = await phoneOfUnconfirmedAccount();
    await phone.press('E-mail me a code instead', 'Send code');
    await phone.fill({ Code: await mailedCode() });
    await phone.press('Continue');
    await phone.see(/choose your password again/);
    await phone.fill({ 'New password': 'chosen again' });
    await phone.press('Continue');
    await phone.see('Your households');
    expect(
      await signInWithPassword(phone.services.backend, { email, password: 'chosen again' }),
    ).toEqual({ isEmailConfirmed: true });
  });
});

test('a forgotten password for an unknown address makes an account only on request', async () => {
  const phone = await Phone.signedOut(stage);
  await phone.fill({ 'E-mail': email });
  await phone.press('I forgot my password', 'Send code');
  await phone.fill({ Code: await mailedCode(), 'New password': PASSWORD });
  await phone.press('Continue');
  await phone.see(/^There is no account for this address/);
  await expect(stage.server.auth.getUserByEmail(email)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  await phone.press('Create account');
  await phone.see('Your households');
});
