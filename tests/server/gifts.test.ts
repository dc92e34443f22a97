import { paths } from '../../domain/paths';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { outcomeOf, race } from '../support/outcomes';
import { givePhone, privateStage } from '../support/scenes';
import { itemsOf, pushesTo, storedIn } from '../support/stored';
import { sharedWish } from '../support/wishScenes';

const stage = privateStage();

const DELETED = 'Kite / This wish has been deleted. You were going to get it.';
const BOUGHT = 'Kite / This wish has been bought. You were going to get it.';

async function withWish() {
  const scene = await sharedWish(stage);
  const { jo, listId } = scene;
  const claims = () => stage.database.list(paths.claims(jo.householdId, listId));
  return { ...scene, alex: await jo.invite('parent', 'Alex'), claims };
}

async function claimedBy(buyer: 'nana' | 'alex') {
  const scene = await withWish();
  await scene[buyer].send('claimWish', scene.kite);
  return scene;
}

type Change = (scene: Awaited<ReturnType<typeof withWish>>) => Promise<unknown>;

test('two adults who claim at once leave one buyer', async () => {
  const { jo, nana, kite } = await withWish();
  expect(
    await race(
      (clientId) => jo.send('claimWish', kite, clientId),
      (clientId) => nana.send('claimWish', kite, clientId),
    ),
  ).toEqual(['done', 'wishClaimed']);
});

test('a claim changes nothing that a child can read', async () => {
  const { jo, nana, kite, listId } = await withWish();
  const readable = () => Promise.all([storedIn(jo, paths.lists), itemsOf(jo, listId)]);
  const before = await readable();
  await nana.send('claimWish', kite);
  expect(await readable()).toEqual(before);
});

test('only the buyer gives a claim up', async () => {
  const { jo, nana, kite, claims } = await claimedBy('nana');
  expect(await outcomeOf(jo.send('releaseWish', kite))).toBe('notPermitted');
  await nana.send('releaseWish', kite);
  expect(await claims()).toEqual([]);
});

test.each(['claimWish', 'releaseWish'] as const)(
  '%s answers a parent alike for their own claimed and unclaimed wishes',
  async (name) => {
    const { jo, alex } = await withWish();
    const listId = await jo.saveList({ type: 'wish' }, ['Scarf', 'Book']);
    const wishes = (await itemsOf(jo, listId)).map(({ id }) => ({ listId, itemId: id }));
    await alex.send('claimWish', wishes[0]);
    for (const wish of wishes) expect(await outcomeOf(jo.send(name, wish))).toBe('notPermitted');
  },
);

test.each(['editListItem', 'addListItem', 'deleteListItems'] as const)(
  'a linked parent’s %s is refused on a wish list',
  async (name) => {
    const { nana, kite } = await withWish();
    const input = { ...kite, done: true, text: 'Socks', itemIds: ['kite'] };
    expect(await outcomeOf(nana.send(name, input))).toBe('notPermitted');
  },
);

test('a wish that was bought cannot be claimed', async () => {
  const { sam, nana, kite } = await withWish();
  await sam.send('editListItem', { ...kite, done: true });
  expect(await outcomeOf(nana.send('claimWish', kite))).toBe('itemGone');
});

test.each<[string, string, Change]>([
  [
    'the wish is deleted',
    DELETED,
    ({ sam, listId }) => sam.send('deleteListItems', { listId, itemIds: ['kite'] }),
  ],
  ['its list is deleted', DELETED, ({ sam, listId }) => sam.send('deleteList', { listId })],
  [
    'its owner is erased',
    DELETED,
    ({ jo, sam }) => jo.send('removeMember', { memberId: sam.id, eraseHistory: true }),
  ],
  ['it is ticked', BOUGHT, ({ sam, kite }) => sam.send('editListItem', { ...kite, done: true })],
])('the buyer alone is told when %s', async (_name, news, change) => {
  const scene = await claimedBy('nana');
  const people = [scene.nana, scene.jo, scene.sam];
  for (const person of people) await givePhone(person);
  await change(scene);
  expect(await Promise.all(people.map((person) => pushesTo(person)))).toEqual([[news], [], []]);
});

test('the buyer is told when the child buys it with their own money', async () => {
  const { jo, sam, nana, kite } = await claimedBy('nana');
  await givePhone(nana);
  await jo.credit(sam, '20');
  await jo.send('reviewRequest', { ...(await sam.send('askForWish', kite)), verdict: 'approve' });
  expect(await pushesTo(nana)).toEqual([BOUGHT]);
});

test.each<[string, 'nana' | 'alex', Change]>([
  ['the families unlink', 'nana', ({ jo, linkId }) => jo.send('unlink', { linkId })],
  [
    'the list is unshared',
    'nana',
    ({ jo, listId }) => jo.send('saveList', { listId, sharedWithLinkId: null }),
  ],
  [
    'the buyer’s household is deleted',
    'nana',
    ({ nana }) => nana.call(deleteAccount, { householdIdsToDelete: [nana.householdId] }),
  ],
  [
    'the buyer is removed',
    'alex',
    ({ jo, alex }) => jo.send('removeMember', { memberId: alex.id }),
  ],
  [
    'the buyer is made a child',
    'alex',
    ({ jo, alex }) => jo.send('setRole', { memberId: alex.id, role: 'child' }),
  ],
  [
    'the buyer deletes their account',
    'alex',
    ({ alex }) => alex.call(deleteAccount, { householdIdsToDelete: [] }),
  ],
])('a claim ends when %s', async (_name, buyer, change) => {
  const scene = await claimedBy(buyer);
  await change(scene);
  expect(await scene.claims()).toEqual([]);
});

test('a claim made at home outlasts a link', async () => {
  const { jo, linkId, claims } = await claimedBy('alex');
  await jo.send('unlink', { linkId });
  expect(await claims()).toHaveLength(1);
});

test('a claim follows its buyer’s name', async () => {
  const { nana, claims } = await claimedBy('nana');
  await nana.send('updateProfile', { memberId: nana.id, displayName: 'Granny' });
  expect(await claims()).toMatchObject([{ buyerName: 'Granny' }]);
});
