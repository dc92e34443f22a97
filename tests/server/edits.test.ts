import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import {
  allow,
  familyOfFour,
  linkedFamilies,
  parentAndChild,
  privateStage,
} from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = privateStage();

test('an edit is checked as a whole, with what is stored', async () => {
  const jo = await stage.createHome();
  await jo.send('saveTrip', {
    absenceId: 'trip',
    memberId: null,
    from: '2027-03-01',
    through: '2027-03-03',
  });
  expect(await outcomeOf(jo.send('saveTrip', { absenceId: 'trip', from: '2027-03-05' }))).toBe(
    'endsBeforeStart',
  );
});

test('two parents cannot each remove one of a chore’s last two people', async () => {
  const { jo, alex, sam, mia } = await familyOfFour(stage);
  const choreId = await jo.saveChore([sam, mia]);
  await alex.send('saveChore', { choreId, assigneeIds: { removed: [sam.id] } });
  expect(
    await outcomeOf(jo.send('saveChore', { choreId, assigneeIds: { removed: [mia.id] } })),
  ).toBe('pickSomeone');
});

test('an edit of every field does not bring a deleted reward back', async () => {
  const jo = await stage.createHome();
  const edit = {
    rewardId: 'deleted',
    title: 'Film',
    amount: '1',
    unit: 'money',
    mustExist: true,
  } as const;
  expect(await outcomeOf(jo.send('saveReward', edit))).toBe('rewardGone');
});

test('an edit does not restart an allowance that was stopped meanwhile', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const price = { memberId: sam.id, amount: '2', unit: 'money' } as const;
  await jo.send('saveAllowance', { ...price, period: 'weekly', weekday: 6, dayOfMonth: 1 });
  await jo.send('stopAllowance', { memberId: sam.id });
  expect(await outcomeOf(jo.send('saveAllowance', { ...price, mustExist: true }))).toBe(
    'allowanceGone',
  );
});

test('renaming a shared chat keeps the other family in it', async () => {
  const { jo, nana, linkId } = await linkedFamilies(stage);
  await jo.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [], linkId });
  await jo.send('saveChatGroup', { groupId: 'shared', name: 'Grown-ups' });
  expect(await storedIn(jo, paths.chatGroups, { linkId })).toMatchObject([
    { name: 'Grown-ups', memberIds: [nana.id, jo.id] },
  ]);
});

test('a child cannot change one field of a parent’s chore', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await allow(jo, sam, 'assignChores');
  const choreId = await jo.saveChore([sam]);
  expect(await outcomeOf(sam.send('saveChore', { choreId, rewardAmount: '99' }))).toBe(
    'notPermitted',
  );
});
