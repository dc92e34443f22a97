import { range } from '../../domain/collections';
import { confirmSignInCode } from '../../functions/src/accounts/confirmSignInCode';
import { requestSignInCode } from '../../functions/src/accounts/signInCodes';
import { networkAddressOf } from '../../functions/src/dispatch/callable';
import { outcomeOf } from '../support/outcomes';
import { privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { codeMailedTo } from '../support/stored';

const stage = privateStage();

const email = 'jo@example.com';
const ask = (network: string, address = email) =>
  outcomeOf(requestSignInCode(stage.run, { email: address }, network));
const enter = (code: string, network: string) =>
  outcomeOf(confirmSignInCode(stage.run, { email, code }, { uid: null, network }));

async function guessWrongTenTimes(network: string) {
  for (const tries of range(10)) {
    if (tries % 5 === 0) await ask(network);
    await enter((await codeMailedTo(stage, email)) === '000000' ? '111111' : '000000', network);
  }
}

async function signInFromNetwork(network: string) {
  await ask(network);
  return enter(await codeMailedTo(stage, email), network);
}

test('one network gets twenty mails an hour', async () => {
  for (const index of range(40)) await ask('café', `person-${index}@example.com`);
  expect((await stage.inbox()).mail).toHaveLength(20);
});

test('a mail that failed does not count', async () => {
  captureServerLog();
  const outage = jest
    .spyOn(stage.server.gateways.mailer, 'send')
    .mockRejectedValue(new Error('No route'));
  for (let sends = 0; sends < 5; sends += 1) await ask('home');
  outage.mockRestore();
  expect(await ask('home')).toBe('done');
});

describe('ten wrong guesses from one network', () => {
  test('shut that network out for the day', async () => {
    await guessWrongTenTimes('café');
    stage.setTime('2027-02-02T08:59Z');
    expect(await signInFromNetwork('café')).toBe('tooManyGuesses');
  });

  test('are forgotten after a day', async () => {
    await guessWrongTenTimes('café');
    stage.setTime('2027-02-02T09:00Z');
    expect(await signInFromNetwork('café')).toBe('done');
  });

  test('leave the owner a way in, even with all of that network’s mails used up', async () => {
    await guessWrongTenTimes('café');
    for (let sends = 0; sends < 5; sends += 1) await ask('café');
    expect(await signInFromNetwork('home')).toBe('done');
  });
});

test('an address takes thirty wrong guesses a day from all networks', async () => {
  for (const network of ['café', 'library', 'station']) await guessWrongTenTimes(network);
  expect(await signInFromNetwork('airport')).toBe('tooManyGuesses');
});

describe('a network address', () => {
  const addressFrom = (header: string) =>
    networkAddressOf({ rawRequest: { header: () => header } } as never);

  test('is the one that the front end saw, whatever the caller claims', () => {
    expect(addressFrom('192.0.2.1, 198.51.100.7')).toBe('198.51.100.7');
  });

  test('is the same for every IPv6 address of one home', () => {
    expect(addressFrom('2001:db8:0:1::5')).toBe(addressFrom('2001:db8:0:1:abcd::9'));
  });
});
