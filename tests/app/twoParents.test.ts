import { paths } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, linkedFamilies, phoneStage } from '../support/scenes';
import { choreOf, householdOf, itemsOf, memberOf, storedIn } from '../support/stored';

// In each test Jo has a sheet open while Alex changes another field of the same thing.
const stage = phoneStage();

async function save(phone: Phone) {
  await phone.press('Save');
  await phone.seeNo('Save');
}

test('changing a chore’s title keeps its new reward', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  const choreId = await jo.saveChore([sam]);
  const phone = await Phone.of(jo);
  await phone.press('Feed the cat', 'Edit chore');
  await phone.fill({ Title: 'Feed the cats' });
  await alex.send('saveChore', { choreId, rewardAmount: '3' });
  await save(phone);
  expect(await choreOf(jo, choreId)).toMatchObject({
    title: 'Feed the cats',
    rewardAmount: '3.00',
  });
});

test('adding someone to a chore does not put back a child who was taken off it', async () => {
  const { jo, alex, sam, mia } = await familyOfFour(stage);
  const choreId = await jo.saveChore([sam, alex]);
  const phone = await Phone.of(jo);
  await phone.press('Feed the cat', 'Edit chore', 'Mia');
  await alex.send('saveChore', { choreId, assigneeIds: { removed: [sam.id] } });
  await save(phone);
  expect((await choreOf(jo, choreId)).assigneeIds).toEqual([alex.id, mia.id]);
});

test('renaming a list does not share it again', async () => {
  const { jo, linkId } = await linkedFamilies(stage);
  const alex = await jo.invite('parent', 'Alex');
  const listId = await jo.saveList({ sharedWithLinkId: linkId });
  const phone = await Phone.of(jo);
  await phone.press('Lists', 'Groceries', 'Edit list');
  await phone.fill({ Name: 'Food' });
  await alex.send('saveList', { listId, sharedWithLinkId: null });
  await save(phone);
  expect(await storedIn(jo, paths.lists)).toMatchObject([{ name: 'Food', sharedWithLinkId: null }]);
});

test('renaming a wish keeps its new price', async () => {
  const { jo, alex } = await familyOfFour(stage);
  const listId = await jo.saveList({ type: 'wish', name: 'Birthday' }, ['Kite']);
  const [kite] = await itemsOf(jo, listId);
  const phone = await Phone.of(jo);
  await phone.press('Lists', 'Wishes', 'Birthday', 'Edit Kite');
  await phone.fill({ Item: 'Red kite' });
  await alex.send('editListItem', {
    listId,
    itemId: kite.id,
    target: { amount: '9', unit: 'money' },
  });
  await save(phone);
  await phone.synced();
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'Red kite', targetCost: '9.00' }]);
});

test('renaming a chat does not put back a child who was removed', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  await jo.send('saveChatGroup', { groupId: 'plans', name: 'Plans', memberIds: [alex.id, sam.id] });
  const phone = await Phone.of(jo);
  await phone.press('Chats', 'Plans', 'Edit chat');
  await phone.fill({ Name: 'Surprise' });
  await alex.send('saveChatGroup', { groupId: 'plans', memberIds: { removed: [sam.id] } });
  await save(phone);
  const chat = await stage.database.get(paths.chatGroups(jo.householdId), 'plans');
  expect(chat).toMatchObject({ name: 'Surprise', memberIds: [jo.id, alex.id] });
});

test('renaming the household keeps its new currency', async () => {
  const { jo, alex } = await familyOfFour(stage);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Household');
  await phone.fill({ 'Household name': 'The cabin' });
  await alex.send('updateHousehold', { currency: 'EUR' });
  await eventually(() => expect(phone.storage.dump()).toContain('EUR'));
  await save(phone);
  expect(await householdOf(jo)).toMatchObject({ name: 'The cabin', currency: 'EUR' });
});

test('turning quiet hours on does not restart automatic payout', async () => {
  const { jo, alex } = await familyOfFour(stage);
  await jo.buyPremium();
  await jo.send('savePreferences', { autoPayoutDay: 6 });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Advanced', 'Quiet hours');
  await alex.send('savePreferences', { autoPayoutDay: null });
  await save(phone);
  expect(await householdOf(jo)).toMatchObject({
    quietStart: '20:00',
    quietEnd: '07:00',
    autoPayoutDay: null,
  });
});

test('changing a child’s colour keeps their new name', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Sam', 'Name and face', 'Green');
  await alex.send('updateProfile', { memberId: sam.id, displayName: 'Sammy' });
  await save(phone);
  expect(await memberOf(sam)).toMatchObject({ displayName: 'Sammy', avatarColor: 'green' });
});

test('raising an allowance keeps its new payday', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  const memberId = sam.id;
  await jo.send('saveAllowance', {
    memberId,
    amount: '2',
    unit: 'money',
    period: 'weekly',
    weekday: 6,
    dayOfMonth: 1,
  });
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Sam', 'Allowance');
  await phone.fill({ 'Amount (GBP)': '3' });
  await alex.send('saveAllowance', { memberId, weekday: 3 });
  await save(phone);
  expect(await storedIn(jo, paths.allowances)).toMatchObject([{ amount: '3.00', weekday: 3 }]);
});

async function editingReward() {
  const { jo, alex } = await familyOfFour(stage);
  await jo.send('saveReward', { rewardId: 'film', title: 'Film', amount: '2', unit: 'money' });
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Rewards', 'Film');
  await phone.fill({ Title: 'Cinema' });
  return { jo, alex, phone };
}

test('renaming a reward keeps its new price', async () => {
  const { jo, alex, phone } = await editingReward();
  await alex.send('saveReward', { rewardId: 'film', amount: '8' });
  await save(phone);
  expect(await storedIn(jo, paths.rewards)).toMatchObject([{ title: 'Cinema', amount: '8.00' }]);
});

test('saving a reward that was deleted meanwhile says so', async () => {
  const { alex, phone } = await editingReward();
  await alex.send('deleteReward', { rewardId: 'film' });
  await phone.press('Save');
  await phone.see('That reward is no longer on offer.');
});

test('a change whose reply was lost can be set back', async () => {
  const { jo, phone } = await editingReward();
  phone.wire.repliesToLose = 1;
  await phone.press('Save');
  await phone.see(/we got no answer/);
  await phone.fill({ Title: 'Film' });
  await phone.press('Save');
  await phone.see(/^Your earlier try was saved/);
  await save(phone);
  expect(await storedIn(jo, paths.rewards)).toMatchObject([{ title: 'Film' }]);
});

test('changing who goes on a trip keeps its new last day', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  const [from, through] = [addDays(stage.today, 3), addDays(stage.today, 9)];
  await jo.send('saveTrip', { absenceId: 'trip', memberId: null, from, through: from });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Away', 'Everyone', 'Sam');
  await alex.send('saveTrip', { absenceId: 'trip', through });
  await save(phone);
  expect((await householdOf(jo)).absences).toMatchObject([{ memberId: sam.id, through }]);
});

test('saving two homes untouched keeps the new pattern', async () => {
  const { jo, alex, sam } = await familyOfFour(stage);
  const pattern = { memberId: sam.id, from: stage.today };
  await jo.send('saveTwoHomes', { ...pattern, awayDays: [3] });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Away', 'Sam');
  await phone.see('Next week');
  await alex.send('saveTwoHomes', { ...pattern, awayDays: [4, 5] });
  await save(phone);
  expect((await householdOf(jo)).absences).toMatchObject([{ ...pattern, awayDays: [4, 5] }]);
});
