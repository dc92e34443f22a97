import { CHILD_PIN, type Person } from '../../dev/stage/person';
import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { paths } from '../../domain/paths';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { openBoard } from '../../functions/src/family/boards';
import { switchProfile } from '../../functions/src/family/switchProfile';
import { feedOf } from '../support/calendar';
import { livedInHome, tracesOf } from '../support/livedInHome';
import { allow, privateStage, stepsNamed, writeAll } from '../support/scenes';

const stage = privateStage();

const serverOnly = ['pins', 'receipts', 'feedCopies', 'calendarTokens', 'codes', 'purchases'];

type Family = Awaited<ReturnType<typeof livedInHome>>;

const wordsOf = ({ id }: Person) => `Words of ${id.slice(0, 8)}`;

async function makeOwnThings(person: Person, { jo, nana }: Family) {
  const { id, householdId } = person;
  const title = wordsOf(person);
  await person.saveChore([person], {
    choreId: 'their-own',
    repeat: 'weekly',
    title,
    notes: title,
    steps: [{ id: 'one', title }],
  });
  for (const dueDate of ['2027-01-20', '2027-02-20'])
    await person.saveEvent([person], { title, place: title, notes: title, dueDate });
  await jo.send('saveTwoHomes', { memberId: id, from: '2027-03-01', awayDays: [0] });
  await writeAll(stage, paths.readMarkers(householdId, FAMILY_CHAT_ID), [{ id }]);

  const wish = { listId: await person.saveList({ type: 'wish', name: title }), itemId: 'wish' };
  const [{ id: sharedWithLinkId }] = await stage.database.list(paths.familyLinks);
  await jo.send('saveList', { listId: wish.listId, sharedWithLinkId });
  await person.send('addListItem', { ...wish, text: title });
  await nana.send('claimWish', { ...wish, listHouseholdId: householdId });
  await person.send('deleteListItems', { listId: wish.listId, itemIds: [wish.itemId] });
}

/** Leaves their id in what is Mia's, which stays. */
async function shareWithMia(person: Person, { jo, mia }: Family) {
  await person.saveEvent([person, mia], { dueDate: '2027-01-20' });
  await person.saveEvent([mia]);
  const work = person.occurrence(await person.saveChore([person], { steps: stepsNamed('A', 'B') }));
  await person.send('tickStep', { ...work, stepId: 'A', done: true });
  await jo.send('reassignOccurrence', { ...work, assigneeId: mia.id });
  const memberIds = [person.id, mia.id];
  await jo.call(openBoard, { memberIds });
  await jo.send('createBoardCode', { memberIds });
}

async function actAsParent(parent: Person, { jo, mia, nana }: Family) {
  const work = mia.occurrence(await jo.saveChore([mia], { requiresApproval: true }));
  await mia.send('tickChore', work);
  await parent.send('reviewChore', { ...work, verdict: 'reject' });
  await parent.invite('child', 'Teen');
  await parent.call(openBoard, { memberIds: [mia.id] });
  await parent.call(switchProfile, { memberId: mia.id, pin: CHILD_PIN });
  await jo.send('previewDeparture', { memberId: parent.id });

  const [{ id: sharedWithLinkId }] = await stage.database.list(paths.familyLinks);
  const wish = { listId: await nana.saveList({ type: 'wish', sharedWithLinkId }), itemId: 'tea' };
  await nana.send('addListItem', { ...wish, text: 'Tea' });
  await parent.send('claimWish', { ...wish, listHouseholdId: nana.householdId });
  const uncle = await stage.createHome({ displayName: 'Uncle' });
  await parent.send('requestLink', await uncle.send('createLinkCode', {}));
}

async function homeFullOf(name: 'jo' | 'alex' | 'sam') {
  const family = await livedInHome(stage);
  const person = family[name];
  await allow(family.jo, family.sam, 'assignChores');
  await makeOwnThings(person, family);
  await shareWithMia(person, family);
  if (name === 'sam') await person.saveGoal('1', { title: wordsOf(person) });
  else await actAsParent(person, family);
  for (const subscriber of [person, family.mia]) await feedOf(subscriber);

  // A new collection has to be put to use above, or the sweep would prove nothing about it.
  const stored = (await tracesOf(stage, person.householdId)).join();
  const collections = [...Object.keys(paths), ...serverOnly];
  expect(collections.filter((collection) => !stored.includes(`/${collection}/`))).toEqual([]);
  return family;
}

test('no collection holds an erased child’s id, name or words', async () => {
  const { jo, sam } = await homeFullOf('sam');
  await jo.send('removeMember', { memberId: sam.id, eraseHistory: true });
  expect(await tracesOf(stage, sam.id, '"Sam', wordsOf(sam), 'their-own')).toEqual([]);
});

test('no collection holds the id, name or words of a co-parent who deleted their account', async () => {
  const { alex } = await homeFullOf('alex');
  await alex.call(deleteAccount, { householdIdsToDelete: [] });
  expect(await tracesOf(stage, alex.id, alex.email, '"Alex', wordsOf(alex), 'their-own')).toEqual(
    [],
  );
});

test('no collection holds anything of an owner who deleted their account, or of their household', async () => {
  const { jo, sam, mia, alex } = await homeFullOf('jo');
  await jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] });
  expect(
    await tracesOf(stage, jo.id, jo.email, '"Jo"', wordsOf(jo), jo.householdId, sam.id, mia.id),
  ).toEqual([]);
  expect(await stage.database.get(paths.users, alex.id)).toMatchObject({ householdIds: [] });
});
