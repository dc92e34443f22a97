import { paths } from '../../domain/paths';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { joinHousehold } from '../../functions/src/family/admission';
import { livedInHome, tracesOf } from '../support/livedInHome';
import { outcomeOf } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage } from '../support/scenes';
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

describe('when the owner deletes their account', () => {
  test('they must confirm that the household goes', async () => {
    const jo = await stage.createHome();
    expect(await outcomeOf(jo.call(deleteAccount, { householdIdsToDelete: [] }))).toBe(
      'confirmHouseholdDeletion',
    );
    expect((await memberOf(jo)).active).toBe(true);
  });

  test('a deletion that is cut off halfway is finished by the job', async () => {
    const { jo, sam } = await livedInHome(stage);
    captureServerLog();
    const outage = jest.spyOn(stage.database, 'deleteAll').mockRejectedValue(new Error('Cut off'));
    await jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] });
    outage.mockRestore();
    expect(await outcomeOf(sam.send('getCalendarFeed', { memberId: sam.id }))).toBe('notMember');
    expect(await tracesOf(stage, jo.householdId)).not.toEqual([]);

    stage.setTime('2027-02-01T09:05Z');
    await stage.runJob('finishFollowUps');
    expect(await tracesOf(stage, jo.householdId, jo.id, sam.id)).toEqual([]);
  });

  test('no device is left on record, even if the rest of the deletion is cut off', async () => {
    const { jo } = await parentAndChild(stage);
    captureServerLog();
    const outage = jest.spyOn(stage.database, 'deleteAll').mockRejectedValue(new Error('Cut off'));
    await jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] });
    outage.mockRestore();
    expect(await storedIn(jo, paths.devices)).toEqual([]);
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

test('a co-parent’s deletion leaves others’ ledgers', async () => {
  const { sam, alex } = await livedInHome(stage);
  await alex.credit(sam, '10');
  await alex.call(deleteAccount, { householdIdsToDelete: [] });
  expect(await balanceOf(sam)).toBe('13.00');
  expect(await ledgerOf(sam)).toEqual([
    'allowance 1.00',
    'bonus 1.00',
    'manual 10.00',
    'reward 1.00',
  ]);
});

test('a deletion also reaches a household that the person had left', async () => {
  const { alex } = await familyOfFour(stage);
  await alex.send('leaveHousehold', {});
  await alex.call(deleteAccount, { householdIdsToDelete: [] });
  expect(await memberOf(alex)).toBeNull();
});

test('a removed child comes off the record of a phone that a sibling has held too', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const phone = stage.database.collection(paths.devices(jo.householdId)).doc(mia.deviceId!);
  await phone.update({ memberIds: [mia.id, sam.id] });
  await jo.send('removeMember', { memberId: sam.id });
  expect(await storedIn(jo, paths.devices)).toMatchObject([{ memberIds: [mia.id] }]);
});

test('a child profile cannot delete itself', async () => {
  const { sam } = await livedInHome(stage);
  expect(await outcomeOf(sam.call(deleteAccount, { householdIdsToDelete: [] }))).toBe(
    'notPermitted',
  );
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
