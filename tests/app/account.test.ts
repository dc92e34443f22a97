import { PASSWORD } from '../../dev/stage/stage';
import { signInWithPassword } from '../../src/data/server/auth';
import { eventually } from '../support/eventually';
import { outcomeOf } from '../support/outcomes';
import { Phone } from '../support/phone/phone';
import { phoneStage } from '../support/scenes';
import { codeMailedTo, householdOf } from '../support/stored';

const stage = phoneStage();

async function afterWrongPassword() {
  const { email } = await stage.createHome();
  const phone = await Phone.signedOut(stage);
  await phone.fill({ 'E-mail': ` ${email!.toUpperCase()} `, Password: 'not this one' });
  await phone.press('Sign in');
  return phone;
}

test('a wrong password is told inline', async () => {
  const phone = await afterWrongPassword();
  await phone.see('The e-mail address or the password is wrong.');
});

test('a sign-in at the second try survives a restart', async () => {
  const phone = await afterWrongPassword();
  await phone.see(/password is wrong/);
  await phone.fill({ Password: PASSWORD });
  await phone.press('Sign in');
  await phone.see('Hi, Jo!');
  await phone.restart();
  await phone.press('All chores');
  await phone.see('No chores yet');
});

test('a sign-in that hangs spins, and then offers to try again', async () => {
  const { email } = await stage.createHome();
  const phone = await Phone.signedOut(stage);
  phone.wire.set('silent');
  await phone.fill({ 'E-mail': email!, Password: PASSWORD });
  await phone.press('Sign in');
  await eventually(() =>
    expect(phone.screen.getAllByRole('button', { busy: true })).toHaveLength(1),
  );
  await phone.see('Try again');
  phone.wire.set('up');
  await phone.press('Try again');
  await phone.see('Hi, Jo!');
});

test('a forgotten password is reset by code', async () => {
  const email = (await stage.createHome()).email!;
  const phone = await Phone.signedOut(stage);
  await phone.fill({ 'E-mail': email });
  await phone.press('I forgot my password', 'Send code');
  await phone.fill({
    Code: await eventually(() => codeMailedTo(stage, email)),
    'New password': 'a better password',
  });
  await phone.press('Continue');
  await phone.see('Hi, Jo!');

  const { backend } = (await Phone.unboxed(stage)).services;
  const attempt = (password: string) => outcomeOf(signInWithPassword(backend, { email, password }));
  expect(await attempt(PASSWORD)).toBe('wrongPassword');
  expect(await attempt('a better password')).toBe('done');
});

test('a parent changes the household’s name, currency and time zone', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Household', 'Currency');
  await phone.fill({ 'Household name': 'Casa', Search: ' REAL' });
  await phone.press(/^BRL/, 'Time zone');
  await phone.fill({ Search: 'são paulo' });
  await phone.press('America/Sao Paulo', 'Save');
  await eventually(async () =>
    expect(await householdOf(jo)).toMatchObject({
      name: 'Casa',
      currency: 'BRL',
      timeZone: 'America/Sao_Paulo',
    }),
  );
});
