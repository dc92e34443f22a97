import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { Person } from '../../dev/stage/person';
import { profileClaimsOf } from '../../domain/family/claims';
import type { SignIn } from '../../functions/src/core/scope';
import { runCommand } from '../../functions/src/dispatch/runCommand';
import { pairPhone, switchProfile } from '../../functions/src/family/phones';
import { pinsPath } from '../../functions/src/family/pins';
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

test('a phone goes from parent to child to sibling, and back', async () => {
  const { jo, sam, mia } = await familyWithPins();
  const asMia = await switchTo(await switchTo(jo.signIn, sam, '1234'), mia, '1234');
  expect(asMia).toMatchObject({ uid: mia.id, handedOverBy: jo.id });
  expect(await switchTo(asMia, jo, '9999')).toEqual(jo.signIn);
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
  expect([await actAs(onAlexsPhone, sam), await actAs(sam.signIn, sam)]).toEqual([
    'notMember',
    'done',
  ]);
});

describe('wrong PINs', () => {
  async function guessWrong(parent: Person, child: Person, times: number) {
    let details;
    for (let tries = 0; tries < times; tries += 1)
      details = await switchTo(parent.signIn, child, '0000').catch((refusal) => refusal.details);
    return details;
  }

  test('lock for five minutes after five, and then for ten', async () => {
    const { jo, sam } = await familyWithPins();
    expect(await guessWrong(jo, sam, 5)).toMatchObject({ reason: 'pinLocked', minutes: 5 });
    expect(await outcomeOf(switchTo(jo.signIn, sam, '1234'))).toBe('pinLocked');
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

  test('needs the PIN, and then works once', async () => {
    const { code } = await pairingCode();
    expect([
      await outcomeOf(pair(code, '0000')),
      await outcomeOf(pair(code, '1234')),
      await outcomeOf(pair(code, '1234')),
    ]).toEqual(['pinWrong', 'done', 'codeUsed']);
  });

  test('lasts ten minutes', async () => {
    const { code } = await pairingCode();
    stage.setTime('2027-02-01T09:10Z');
    expect(await outcomeOf(pair(code, '1234'))).toBe('codeExpired');
  });

  test('lets a new phone in while a lost one stays shut out', async () => {
    const { jo, sam, code } = await pairingCode();
    const lost = await pair(code, '1234');
    await jo.send('signOutPhones', { memberId: sam.id });
    const replacement = await pair(
      await jo.send('createPairingCode', { memberId: sam.id }),
      '1234',
    );
    expect([await actAs(lost, sam), await actAs(replacement, sam)]).toEqual(['notMember', 'done']);
  });
});
