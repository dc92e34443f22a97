import type { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { followUpsPath } from '../../functions/src/core/followUps';
import { tracesOf } from '../support/livedInHome';
import { allow, familyOfFour, givePhone, parentAndChild, privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { choreOf, occurrencesOf, pushesTo, storedIn } from '../support/stored';

const stage = privateStage();

const erase = (parent: Person, child: Person) =>
  parent.send('removeMember', { memberId: child.id, eraseHistory: true });

test('the chores of a child who was removed earlier are erased too', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { title: 'Eczema cream', repeat: 'monthly', dueDate: '2027-12-01' });
  await jo.send('removeMember', { memberId: sam.id });
  await erase(jo, sam);
  expect(await tracesOf(stage, 'Eczema')).toEqual([]);
});

test('the notes go even if a parent once did the chore for them', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { notes: 'Behind the knees', repeat: 'weekly' });
  await jo.send('reassignOccurrence', { ...sam.occurrence(choreId), assigneeId: jo.id });
  await jo.send('tickChore', sam.occurrence(choreId));
  await erase(jo, sam);
  expect(await tracesOf(stage, 'knees')).toEqual([]);
});

describe('work that an erased child shared', () => {
  async function erasedAfterSharing() {
    const { jo, sam, mia } = await familyOfFour(stage);
    await allow(jo, sam, 'assignChores');
    await sam.tick(await sam.saveChore([sam, mia], { sharing: 'firstCome' }));
    const choreId = await jo.saveChore([sam, mia], { repeat: 'weekly', sharing: 'turns' });
    await jo.send('reassignOccurrence', { ...sam.occurrence(choreId), assigneeId: mia.id });
    await mia.send('tickChore', sam.occurrence(choreId));
    await erase(jo, sam);
    return { sam, mia, choreId };
  }

  test('no longer holds their id', async () => {
    const { sam } = await erasedAfterSharing();
    expect(await tracesOf(stage, sam.id)).toEqual([]);
  });

  test('stays in the sibling’s history, with its pay', async () => {
    const { mia, choreId } = await erasedAfterSharing();
    const [given] = await occurrencesOf(mia, choreId);
    expect(await storedIn(mia, paths.ledger)).toMatchObject([
      { memberId: mia.id, amount: '1.00', refId: given.id },
    ]);
  });
});

test('erasing a child leaves other people’s chores', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const choreId = await jo.saveChore([mia], { repeat: 'monthly', dueDate: '2027-12-01' });
  await erase(jo, sam);
  expect(await choreOf(jo, choreId)).toMatchObject({ archived: false });
});

describe('when a child in debt deletes their account', () => {
  async function deletedInDebt() {
    const jo = await stage.createHome();
    const teen = await jo.invite('child', 'Teen');
    await givePhone(jo);
    await jo.credit(teen, '-12.50');
    await teen.call(deleteAccount, { householdIdsToDelete: [] });
    return jo;
  }

  test('the parents get a push with the balance', async () => {
    expect(await pushesTo(await deletedInDebt())).toEqual([
      'Teen deleted their Chorelark account / Their balance was -£12.50.',
    ]);
  });

  test('the parents get a mail too', async () => {
    const jo = await deletedInDebt();
    expect((await stage.inbox()).mail).toMatchObject([
      { to: jo.email, text: expect.stringContaining('-£12.50') },
    ]);
  });

  test('a mail that cannot be sent for a week is dropped, and the child’s name with it', async () => {
    captureServerLog();
    jest
      .spyOn(stage.server.gateways.mailer, 'send')
      .mockRejectedValue(new Error('No such mailbox'));
    await deletedInDebt();
    stage.setTime('2027-02-08T09:00Z');
    await stage.runJob('finishFollowUps');
    expect(await stage.database.list(followUpsPath)).toEqual([]);
  });
});
