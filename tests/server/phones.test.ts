import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { pinsPath } from '../../functions/src/family/pins';
import { outcomeOf, race } from '../support/outcomes';
import { parentAndChild, privateStage } from '../support/scenes';
import { actAs, familyWithPins, switchTo } from '../support/signIns';
import { storedIn } from '../support/stored';

const stage = privateStage();

test('a parent needs a PIN of their own before handing the phone over', async () => {
  const { jo, sam } = await parentAndChild(stage);
  expect(await outcomeOf(switchTo(jo.signIn, sam, '1234'))).toBe('parentPinNeeded');
});

describe('a phone that a parent handed to a child', () => {
  async function handedToSam() {
    const family = await familyWithPins(stage);
    return { ...family, asSam: await switchTo(family.jo.signIn, family.sam, '1234') };
  }

  test('goes on to a sibling', async () => {
    const { jo, mia, asSam } = await handedToSam();
    expect(await switchTo(asSam, mia, '1234')).toMatchObject({ uid: mia.id, handedOverBy: jo.id });
  });

  test('comes back to the parent from a sibling', async () => {
    const { jo, mia, asSam } = await handedToSam();
    const asMia = await switchTo(asSam, mia, '1234');
    expect(await switchTo(asMia, jo, '9999')).toMatchObject({ uid: jo.id, deviceId: null });
  });
});

test('a hand-over that is tried again after a lost reply leaves one record', async () => {
  const { jo, sam } = await familyWithPins(stage);
  await switchTo(jo.signIn, sam, '1234', 'jos-phone');
  const { deviceId } = await switchTo(jo.signIn, sam, '1234', 'jos-phone');
  const handedOver = (await storedIn(jo, paths.devices)).filter(
    ({ kind }) => kind === 'handedOver',
  );
  expect(handedOver).toMatchObject([{ id: deviceId }]);
});

test('the right PIN does not lead to the other parent', async () => {
  const { jo, sam, alex } = await familyWithPins(stage);
  expect(await outcomeOf(switchTo(await switchTo(jo.signIn, sam, '1234'), alex, '9999'))).toBe(
    'notPermitted',
  );
});

test('on a child’s own phone no PIN leads to a parent', async () => {
  const { jo, sam } = await familyWithPins(stage);
  expect(await outcomeOf(switchTo(sam.signIn, jo, '9999'))).toBe('notPermitted');
});

test('removing a parent ends the sign-ins that they handed over', async () => {
  const { jo, sam, alex } = await familyWithPins(stage);
  const onAlexsPhone = await switchTo(alex.signIn, sam, '1234');
  await jo.send('removeMember', { memberId: alex.id });
  expect(await actAs(onAlexsPhone, sam)).toBe('signInEnded');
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
    const { jo, sam } = await familyWithPins(stage);
    expect(await guessWrong(jo, sam, 5)).toMatchObject({ reason: 'pinLocked', minutes: 5 });
  });

  test('keep the right PIN out while the lock lasts', async () => {
    const { jo, sam } = await familyWithPins(stage);
    await guessWrong(jo, sam, 5);
    expect(await outcomeOf(switchTo(jo.signIn, sam, '1234'))).toBe('pinLocked');
  });

  test('lock for ten minutes after five more', async () => {
    const { jo, sam } = await familyWithPins(stage);
    await guessWrong(jo, sam, 5);
    stage.setTime('2027-02-01T09:05Z');
    expect(await guessWrong(jo, sam, 5)).toMatchObject({ reason: 'pinLocked', minutes: 10 });
  });

  test('lock for a day at most', async () => {
    const { jo, sam } = await familyWithPins(stage);
    await stage.database
      .collection(pinsPath(jo.householdId))
      .doc(sam.id)
      .update({ wrongTries: 99 });
    expect(await guessWrong(jo, sam, 1)).toMatchObject({ minutes: 1440 });
  });

  test('are all counted when they come in parallel', async () => {
    const { jo, sam } = await familyWithPins(stage);
    await guessWrong(jo, sam, 3);
    const guess = () => switchTo(jo.signIn, sam, '0000');
    expect(await race(guess, guess)).toEqual(['pinLocked', 'pinWrong']);
  });

  test('are forgotten when a parent resets the PIN', async () => {
    const { jo, sam } = await familyWithPins(stage);
    await guessWrong(jo, sam, 5);
    await jo.send('setPin', { memberId: sam.id, pin: '4321' });
    expect((await switchTo(jo.signIn, sam, '4321')).uid).toBe(sam.id);
  });
});
