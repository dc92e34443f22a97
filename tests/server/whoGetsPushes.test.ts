import type { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { deviceTokenId } from '../../domain/reminders/notification';
import { claimDeviceToken } from '../../functions/src/push/claimDeviceToken';
import { givePhone, parentAndChild, privateStage, writeAll } from '../support/scenes';
import { actAs, familyWithPins, switchTo } from '../support/signIns';
import { pushesTo, storedIn } from '../support/stored';

const stage = privateStage();

async function remindAtSix(parent: Person, assignee: Person, title = 'Feed the cat') {
  stage.setTime('2027-02-01T09:00Z');
  await parent.saveChore([assignee], { title, reminderOffsetsMin: [0] });
  stage.setTime('2027-02-01T18:00Z');
  await stage.runJob('sendReminders');
}

describe('a parent’s phone in a child’s hands', () => {
  async function handedToSam() {
    const family = await familyWithPins(stage);
    const { jo, alex, sam } = family;
    await jo.send('saveChatGroup', { groupId: 'parents', name: 'Parents', memberIds: [alex.id] });
    const joAtTheCabin = await jo.createHome({ name: 'The cabin' });
    const endpointId = await givePhone(jo);
    await givePhone(joAtTheCabin);
    const asSam = await switchTo(jo.signIn, sam, '1234', endpointId);
    return {
      ...family,
      joAtTheCabin,
      asSam,
      passTo: (next: Person, pin: string) => switchTo(asSam, next, pin, endpointId),
    };
  }

  test('hears nothing from the parents’ chat', async () => {
    const { jo, alex } = await handedToSam();
    await alex.say('I have the bike', 'parents');
    expect(await pushesTo(jo)).toEqual([]);
  });

  test('gets none of the parent’s reminders', async () => {
    const { jo } = await handedToSam();
    await remindAtSix(jo, jo);
    expect(await pushesTo(jo)).toEqual([]);
  });

  test('gets no news of the parent’s other household', async () => {
    const { jo, joAtTheCabin } = await handedToSam();
    await remindAtSix(joAtTheCabin, joAtTheCabin);
    expect(await pushesTo(jo)).toEqual([]);
  });

  test('gets the reminders of whichever child holds it', async () => {
    const { jo, sam, mia, passTo } = await handedToSam();
    await passTo(mia, '1234');
    await remindAtSix(jo, sam);
    await remindAtSix(jo, mia, 'Piano');
    expect(await pushesTo(jo)).toEqual(['Piano / Due today at 18:00']);
  });

  test('hears the parents’ chat again once it is taken back', async () => {
    const { jo, alex, passTo } = await handedToSam();
    await passTo(jo, '9999');
    await alex.say('I have the bike', 'parents');
    expect(await pushesTo(jo)).toEqual(['Alex in Parents / I have the bike']);
  });

  test('is no longer the child’s once it is taken back', async () => {
    const { jo, sam, asSam, passTo } = await handedToSam();
    await passTo(jo, '9999');
    expect(await actAs(asSam, sam)).toBe('signInEnded');
  });
});

test('the reminders of a child with no phone reach the parents, even if the child turned them off', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await givePhone(jo);
  await sam.send('setNotification', { kind: 'reminders', isOn: false });
  await remindAtSix(jo, sam);
  expect(await pushesTo(jo)).toEqual(['Sam: Feed the cat / Due today at 18:00']);
});

describe('a flood of push tokens', () => {
  async function flooded(count: number) {
    const { jo, sam } = await parentAndChild(stage);
    const tokens = range(count).map((index) => ({
      id: `flood-${index}`,
      memberId: sam.id,
      platform: 'ios',
      token: `flood-${index}`,
      endpointId: 'flood',
    }));
    await writeAll(stage, paths.deviceTokens(jo.householdId), tokens);
    return { jo, sam, tokens };
  }

  test('is sent ten pushes', async () => {
    const { jo, sam } = await flooded(1000);
    await remindAtSix(jo, sam);
    expect((await stage.inbox()).pushes).toHaveLength(10);
  });

  test('is cut to ten by its triggers', async () => {
    const { jo, tokens } = await flooded(150);
    for (const { id } of tokens)
      await claimDeviceToken(stage.run, { householdId: jo.householdId, tokenId: id });
    expect(await storedIn(jo, paths.deviceTokens)).toHaveLength(10);
  });
});

test('an eleventh push token replaces the oldest', async () => {
  const jo = await stage.createHome();
  for (const letter of 'kjihgfedcba') await givePhone(jo, letter);
  await claimDeviceToken(stage.run, {
    householdId: jo.householdId,
    tokenId: deviceTokenId(jo.id, 'a'),
  });
  expect((await storedIn(jo, paths.deviceTokens)).map(({ token }) => token).join('')).toBe(
    'abcdefghij',
  );
});
