import { paths } from '../../domain/paths';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { joinHousehold } from '../../functions/src/family/admission';
import { outcomeOf } from '../support/outcomes';
import { familyOfFour, givePhone, parentAndChild, privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import {
  balanceOf,
  choreOf,
  householdOf,
  ledgerOf,
  memberOf,
  occurrencesOf,
  storedIn,
} from '../support/stored';

const stage = privateStage();

/** Every document in the project, whatever its collection, and every sign-in. */
async function everythingStored() {
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${stage.projectId}/databases/(default)/documents`;
  const response = await fetch(`${documentsUrl}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const { users } = await stage.server.auth.listUsers();
  return [...(await response.json()), ...users].map((record) => JSON.stringify(record));
}

async function tracesOf(...needles: (string | null)[]) {
  return (await everythingStored()).filter((record) =>
    needles.some((needle) => needle && record.includes(needle)),
  );
}

/** A family that has used every feature, and the family that it is linked with. */
async function livedInHome() {
  const sent = { send: async () => 'sent' as const };
  stage.server.gateways.pushSenders = { ios: sent, android: sent };
  const family = await familyOfFour(stage);
  const { jo, sam, alex } = family;
  const nana = await stage.createHome({ displayName: 'Nana' });
  const linkId = await jo.linkWith(nana);
  await nana.saveList({ sharedWithLinkId: linkId });
  await nana.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [], linkId });
  await jo.buyPremium();
  await jo.send('saveReward', { rewardId: 'film', title: 'Film', amount: '1', unit: 'money' });
  await jo.send('createPairingCode', { memberId: sam.id });
  await alex.send('createInvite', { role: 'child' });
  await stage.server.auth.createUser({ uid: sam.id });
  await nana.say('Hello', 'shared');

  for (const person of [jo, alex, sam]) {
    const memberId = person.id;
    await givePhone(person);
    await person.send('setPin', { memberId, pin: '2468' });
    await person.send('getCalendarFeed', { memberId });
    await person.saveList({ type: 'wish' }, ['A kite']);
    await jo.send('startChallenge', {
      memberId,
      targetCount: 1,
      lastDay: '2027-02-07',
      bonusAmount: '1',
      unit: 'money',
    });
    await jo.send('saveAllowance', {
      memberId,
      amount: '1',
      unit: 'money',
      period: 'weekly',
      weekday: 1,
      dayOfMonth: 1,
    });
    await person.tick(await jo.saveChore([person], { repeat: 'monthly' }));
    await person.send('askForReward', { rewardId: 'film' });
    await person.say(`Words of ${memberId}`);
    if (person.email) await person.say(`Words of ${memberId}`, 'shared', nana.householdId);
  }
  return { ...family, nana };
}

describe('when the owner deletes their account', () => {
  test('they must confirm that the household goes', async () => {
    const jo = await stage.createHome();
    expect(await outcomeOf(jo.call(deleteAccount, { householdIdsToDelete: [] }))).toBe(
      'confirmHouseholdDeletion',
    );
    expect((await memberOf(jo)).active).toBe(true);
  });

  test('nothing of the household or its child profiles is left in Firestore or Auth', async () => {
    const { jo, sam, mia, alex } = await livedInHome();
    const before = (await tracesOf(jo.householdId)).join();
    // A new collection has to be put to use above, or this sweep would prove nothing about it.
    expect(Object.keys(paths).filter((name) => !before.includes(`/${name}/`))).toEqual([
      'readMarkers',
    ]);

    await jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] });
    expect(await tracesOf(jo.householdId, jo.id, jo.email, sam.id, mia.id)).toEqual([]);
    expect(await stage.database.get(paths.users, alex.id)).toMatchObject({ householdIds: [] });
  });

  test('a deletion that is cut off halfway is finished by the job', async () => {
    const { jo, sam } = await livedInHome();
    captureServerLog();
    const outage = jest.spyOn(stage.database, 'deleteAll').mockRejectedValue(new Error('Cut off'));
    await jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] });
    outage.mockRestore();
    expect(await outcomeOf(sam.send('getCalendarFeed', { memberId: sam.id }))).toBe('notMember');
    expect(await tracesOf(jo.householdId)).not.toEqual([]);

    stage.setTime('2027-02-01T09:05Z');
    await stage.runJob('finishFollowUps');
    expect(await tracesOf(jo.householdId, jo.id, sam.id)).toEqual([]);
  });

  test('a household that they handed over stays', async () => {
    const { jo, alex } = await familyOfFour(stage);
    await jo.send('transferOwnership', { memberId: alex.id });
    await jo.call(deleteAccount, { householdIdsToDelete: [] });
    expect((await householdOf(alex)).ownerId).toBe(alex.id);
    expect((await memberOf(alex)).role).toBe('owner');
    expect(await memberOf(jo)).toBeNull();
  });
});

describe('a co-parent’s deletion', () => {
  async function homeWithGiftFromAlex() {
    const family = await livedInHome();
    await family.alex.credit(family.sam, '10');
    return family;
  }

  test('takes their name, phone and messages', async () => {
    const { alex } = await homeWithGiftFromAlex();
    await alex.call(deleteAccount, { householdIdsToDelete: [] });
    expect(
      await tracesOf('"Alex"', alex.email, `Words of ${alex.id}`, `phone-of-${alex.id}`),
    ).toEqual([]);
  });

  test('leaves others’ ledgers', async () => {
    const { sam, alex } = await homeWithGiftFromAlex();
    await alex.call(deleteAccount, { householdIdsToDelete: [] });
    expect(await balanceOf(sam)).toBe('13.00');
    expect(await ledgerOf(sam)).toEqual([
      'allowance 1.00',
      'bonus 1.00',
      'manual 10.00',
      'reward 1.00',
    ]);
  });
});

test('a deletion also reaches a household that the person had left', async () => {
  const { alex } = await familyOfFour(stage);
  await alex.send('leaveHousehold', {});
  await alex.call(deleteAccount, { householdIdsToDelete: [] });
  expect(await memberOf(alex)).toBeNull();
});

test('a child profile cannot delete itself', async () => {
  const { sam } = await livedInHome();
  expect(await outcomeOf(sam.call(deleteAccount, { householdIdsToDelete: [] }))).toBe(
    'notPermitted',
  );
});

test('a child profile is erased by a parent', async () => {
  const { jo, sam } = await livedInHome();
  await jo.send('removeMember', { memberId: sam.id, eraseHistory: true });
  // The parent's receipt for adding the child holds the bare id, until it expires.
  expect(await tracesOf(sam.id, '"Sam"')).toEqual([expect.stringContaining(`/receipts/${jo.id}_`)]);
});

describe('a removed member', () => {
  async function childWithOverdueChores() {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], { repeat: 'daily' });
    await sam.tick(choreId);
    stage.setTime('2027-02-03T09:00Z');
    return { jo, sam, choreId };
  }

  test('loses their open chores, overdue ones too', async () => {
    const { jo, sam, choreId } = await childWithOverdueChores();
    await jo.send('removeMember', { memberId: sam.id });
    expect(await occurrencesOf(jo, choreId)).toMatchObject([{ status: 'approved' }]);
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });

  test('keeps their name in the history', async () => {
    const { jo, sam } = await childWithOverdueChores();
    await jo.send('removeMember', { memberId: sam.id });
    expect(await memberOf(sam)).toMatchObject({ displayName: 'Sam', active: false });
  });

  test('who was a child profile cannot erase that history with their last token', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('removeMember', { memberId: sam.id });
    await sam.call(deleteAccount, { householdIdsToDelete: [] });
    expect((await memberOf(sam)).displayName).toBe('Sam');
  });

  test('who was a child profile can still be erased by a parent', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('removeMember', { memberId: sam.id });
    await jo.send('removeMember', { memberId: sam.id, eraseHistory: true });
    expect(await memberOf(sam)).toBeNull();
  });

  test('who was a chat’s only parent leaves it to the owner', async () => {
    const { jo, sam, alex } = await familyOfFour(stage);
    await alex.send('saveChatGroup', {
      groupId: 'football',
      name: 'Football',
      memberIds: [sam.id],
    });
    await jo.send('removeMember', { memberId: alex.id });
    expect(await storedIn(jo, paths.chatGroups, { name: 'Football' })).toMatchObject([
      { memberIds: [sam.id, jo.id] },
    ]);
  });

  test('who was a parent leaves no code that works', async () => {
    const { jo, alex } = await familyOfFour(stage);
    const invite = await alex.send('createInvite', { role: 'parent' });
    await jo.send('removeMember', { memberId: alex.id });
    expect(await outcomeOf(alex.call(joinHousehold, { ...invite, displayName: 'Alex' }))).toBe(
      'codeWrong',
    );
  });

  test('who was a parent loses their own feed and the children’s', async () => {
    const { jo, sam, alex } = await familyOfFour(stage);
    const own = await alex.send('getCalendarFeed', { memberId: alex.id });
    const childs = await alex.send('getCalendarFeed', { memberId: sam.id });
    await jo.send('removeMember', { memberId: alex.id });
    expect(await renderFeed(stage.run, own.url)).toBeNull();
    expect(await renderFeed(stage.run, childs.url)).toBeNull();
  });
});

test('the owner cannot leave', async () => {
  const { jo } = await familyOfFour(stage);
  expect(await outcomeOf(jo.send('leaveHousehold', {}))).toBe('ownerMustTransfer');
});

test('the owner cannot be removed', async () => {
  const { jo, alex } = await familyOfFour(stage);
  expect(await outcomeOf(alex.send('removeMember', { memberId: jo.id }))).toBe('notPermitted');
});
