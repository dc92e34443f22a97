import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { forgetPhone } from '../../functions/src/accounts/signingOut';
import { pairPhone } from '../../functions/src/family/pairing';
import { outcomeOf } from '../support/outcomes';
import { givePhone, parentAndChild, privateStage } from '../support/scenes';
import { actAs, signInFrom } from '../support/signIns';
import { storedIn } from '../support/stored';

const stage = privateStage();

async function pair(code: { code: string }, pin = '1234', endpointId = 'tablet') {
  return signInFrom(await pairPhone(stage.run, { ...code, pin, endpointId }, 'one address'));
}

async function pairingCode() {
  const { jo, sam } = await parentAndChild(stage);
  const newCode = () => jo.send('createPairingCode', { memberId: sam.id });
  return { jo, sam, newCode, code: await newCode() };
}

describe('a pairing code', () => {
  test('works only with the right PIN', async () => {
    const { code } = await pairingCode();
    expect(await outcomeOf(pair(code, '0000'))).toBe('pinWrong');
    expect(await outcomeOf(pair(code))).toBe('done');
  });

  test('works for one phone', async () => {
    const { code } = await pairingCode();
    await pair(code);
    expect(await outcomeOf(pair(code, '1234', 'another'))).toBe('codeUsed');
  });

  test('gives the same device again to a phone whose reply was lost', async () => {
    const { code } = await pairingCode();
    expect(await pair(code)).toEqual(await pair(code));
  });

  test('does not bring back a phone that was signed out', async () => {
    const { jo, code } = await pairingCode();
    await jo.send('signOutDevice', { deviceId: (await pair(code)).deviceId! });
    expect(await outcomeOf(pair(code))).toBe('codeUsed');
  });

  test('lasts ten minutes', async () => {
    const { code } = await pairingCode();
    stage.setTime('2027-02-01T09:10Z');
    expect(await outcomeOf(pair(code))).toBe('codeExpired');
  });
});

describe('after all of a child’s phones are signed out', () => {
  async function replacedPhone() {
    const { jo, sam, code, newCode } = await pairingCode();
    const lost = await pair(code);
    await jo.send('signOutPhones', { memberId: sam.id });
    return { sam, lost, replacement: await pair(await newCode()) };
  }

  test('a new one gets in', async () => {
    const { sam, replacement } = await replacedPhone();
    expect(await actAs(replacement, sam)).toBe('done');
  });

  test('the lost one does not', async () => {
    const { sam, lost } = await replacedPhone();
    expect(await actAs(lost, sam)).toBe('signInEnded');
  });
});

describe('signing out one of two phones', () => {
  async function oneSignedOut() {
    const { jo, sam } = await parentAndChild(stage);
    const lost = await jo.setUpPhoneFor(sam.id);
    await givePhone(sam, 'kept');
    await givePhone(lost, 'lost');
    await jo.send('signOutDevice', { deviceId: lost.deviceId! });
    return sam;
  }

  test('leaves the other signed in', async () => {
    const sam = await oneSignedOut();
    expect(await actAs(sam.signIn, sam)).toBe('done');
  });

  test('stops only its own pushes', async () => {
    expect(await storedIn(await oneSignedOut(), paths.deviceTokens)).toMatchObject([
      { token: 'kept' },
    ]);
  });
});

test('a child’s eleventh phone ends their oldest', async () => {
  const { jo, sam, code } = await pairingCode();
  stage.setTime('2027-02-01T09:01Z');
  await Promise.all(range(9).map(() => jo.setUpPhoneFor(sam.id)));
  await pair(code);
  expect(await actAs(sam.signIn, sam)).toBe('signInEnded');
  expect(await storedIn(jo, paths.devices)).toHaveLength(10);
});

test('a phone that signs itself out leaves the list', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.call(forgetPhone, { endpointId: 'tablet' });
  expect(await storedIn(jo, paths.devices)).toEqual([]);
});
