import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { Person } from '../../dev/stage/person';
import { profileClaimsOf } from '../../domain/family/claims';
import type { SignIn } from '../../functions/src/core/scope';
import { runCommand } from '../../functions/src/dispatch/runCommand';
import { pairPhone } from '../../functions/src/family/pairing';
import { pinsPath } from '../../functions/src/family/pins';
import { switchProfile } from '../../functions/src/family/switchProfile';
import { outcomeOf, race } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage } from '../support/scenes';

const stage = privateStage();

function signInFrom({ token }: { token: string }) {
  const { uid, claims = {} } = decodeJwt<{ uid: string; claims?: object }>(token);
  return { uid, ...profileClaimsOf(claims) };
}

async function switchTo(from: SignIn, { householdId, id }: Person, pin: string) {
  return signInFrom(await switchProfile(stage.run, { householdId, memberId: id, pin }, from));
}

async function familyWithPins() {
  const family = await familyOfFour(stage);
  for (const parent of [family.jo, family.alex])
    await parent.send('setPin', { memberId: parent.id, pin: '9999' });
  return family;
}

function actAs(signIn: SignIn, { householdId }: Person) {
  return outcomeOf(
    runCommand(
      stage.run,
      {
        name: 'setNotification',
        input: { kind: 'money', isOn: false },
        householdId,
        clientId: randomUUID(),
      },
      signIn,
    ),
  );
}

test('a parent needs a PIN of their own before handing the phone over', async () => {
  const { jo, sam } = await parentAndChild(stage);
  expect(await outcomeOf(switchTo(jo.signIn, sam, '1234'))).toBe('parentPinNeeded');
});

describe('a phone that a parent handed to a child', () => {
  async function handedToSam() {
    const family = await familyWithPins();
    return { ...family, asSam: await switchTo(family.jo.signIn, family.sam, '1234') };
  }

  test('goes on to a sibling', async () => {
    const { jo, mia, asSam } = await handedToSam();
    expect(await switchTo(asSam, mia, '1234')).toMatchObject({ uid: mia.id, handedOverBy: jo.id });
  });

  test('comes back to the parent from a sibling', async () => {
    const { jo, mia, asSam } = await handedToSam();
    const asMia = await switchTo(asSam, mia, '1234');
    expect(await switchTo(asMia, jo, '9999')).toEqual(jo.signIn);
  });
});

test('the right PIN does not lead to the other parent', async () => {
  const { jo, sam, alex } = await familyWithPins();
  expect(await outcomeOf(switchTo(await switchTo(jo.signIn, sam, '1234'), alex, '9999'))).toBe(
    'notPermitted',
  );
});

test('on a child’s own phone no PIN leads to a parent', async () => {
  const { jo, sam } = await familyWithPins();
  expect(await outcomeOf(switchTo(sam.signIn, jo, '9999'))).toBe('notPermitted');
});

test('removing a parent ends the sign-ins that they handed over', async () => {
  const { jo, sam, alex } = await familyWithPins();
  const onAlexsPhone = await switchTo(alex.signIn, sam, '1234');
  await jo.send('removeMember', { memberId: alex.id });
  expect(await actAs(onAlexsPhone, sam)).toBe('notMember');
  expect(await actAs(sam.signIn, sam)).toBe('done');
});

describe('wrong PINs', () => {
  async function guessWrong(parent: Person, child: Person, times: number) {
    let details;
    for (let tries = 0; tries < times; tries += 1)
      details = await switchTo(parent.signIn, child, '0000').catch((refusal) => refusal.details);
    return details;
  }

  test('lock for five minutes after five', async () => {
    const { jo, sam } = await familyWithPins();
    expect(await guessWrong(jo, sam, 5)).toMatchObject({ reason: 'pinLocked', minutes: 5 });
  });

  test('keep the right PIN out while the lock lasts', async () => {
    const { jo, sam } = await familyWithPins();
    await guessWrong(jo, sam, 5);
    expect(await outcomeOf(switchTo(jo.signIn, sam, '1234'))).toBe('pinLocked');
  });

  test('lock for ten minutes after five more', async () => {
    const { jo, sam } = await familyWithPins();
    await guessWrong(jo, sam, 5);
    stage.setTime('2027-02-01T09:05Z');
    expect(await guessWrong(jo, sam, 5)).toMatchObject({ reason: 'pinLocked', minutes: 10 });
  });

  test('lock for a day at most', async () => {
    const { jo, sam } = await familyWithPins();
    await stage.database
      .collection(pinsPath(jo.householdId))
      .doc(sam.id)
      .update({ wrongTries: 99 });
    expect(await guessWrong(jo, sam, 1)).toMatchObject({ minutes: 1440 });
  });

  test('are all counted when they come in parallel', async () => {
    const { jo, sam } = await familyWithPins();
    await guessWrong(jo, sam, 3);
    const guess = () => switchTo(jo.signIn, sam, '0000');
    expect(await race(guess, guess)).toEqual(['pinLocked', 'pinWrong']);
  });

  test('are forgotten when a parent resets the PIN', async () => {
    const { jo, sam } = await familyWithPins();
    await guessWrong(jo, sam, 5);
    await jo.send('setPin', { memberId: sam.id, pin: '4321' });
    expect((await switchTo(jo.signIn, sam, '4321')).uid).toBe(sam.id);
  });
});

describe('a pairing code', () => {
  const pair = async (code: { code: string }, pin: string) =>
    signInFrom(await pairPhone(stage.run, { ...code, pin }, 'one address'));

  async function pairingCode() {
    const { jo, sam } = await parentAndChild(stage);
    return { jo, sam, code: await jo.send('createPairingCode', { memberId: sam.id }) };
  }

  test('works only with the right PIN', async () => {
    const { code } = await pairingCode();
    expect(await outcomeOf(pair(code, '0000'))).toBe('pinWrong');
    expect(await outcomeOf(pair(code, '1234'))).toBe('done');
  });

  test('works once', async () => {
    const { code } = await pairingCode();
    await pair(code, '1234');
    expect(await outcomeOf(pair(code, '1234'))).toBe('codeUsed');
  });

  test('lasts ten minutes', async () => {
    const { code } = await pairingCode();
    stage.setTime('2027-02-01T09:10Z');
    expect(await outcomeOf(pair(code, '1234'))).toBe('codeExpired');
  });

  describe('after a lost phone is signed out', () => {
    async function replacedPhone() {
      const { jo, sam, code } = await pairingCode();
      const lost = await pair(code, '1234');
      await jo.send('signOutPhones', { memberId: sam.id });
      const replacement = await pair(
        await jo.send('createPairingCode', { memberId: sam.id }),
        '1234',
      );
      return { sam, lost, replacement };
    }

    test('lets a new phone in', async () => {
      const { sam, replacement } = await replacedPhone();
      expect(await actAs(replacement, sam)).toBe('done');
    });

    test('does not let the lost one back in', async () => {
      const { sam, lost } = await replacedPhone();
      expect(await actAs(lost, sam)).toBe('notMember');
    });
  });
});
