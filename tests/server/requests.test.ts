import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import { givePhone, parentAndChild, parentAndTwoChildren, privateStage } from '../support/scenes';
import { pushesTo, storedIn, walletOf } from '../support/stored';

const stage = privateStage();

const price = { amount: '5', unit: 'money' } as const;
const film = { rewardId: 'film', title: 'Film', ...price };
const newsOf = async (child: Person) =>
  (await walletOf(child)).news.map(({ title, status }) => `${title} ${status}`);

describe('a reward that is asked for', () => {
  async function asked() {
    const { jo, sam, mia } = await parentAndTwoChildren(stage);
    await jo.credit(sam, '20');
    await jo.send('saveReward', film);
    return { jo, sam, mia, request: await sam.send('askForReward', film) };
  }

  test('cannot be asked for again, even under a new title', async () => {
    const { jo, sam } = await asked();
    await jo.send('saveReward', { ...film, title: 'Cinema' });
    expect(await outcomeOf(sam.send('askForReward', film))).toBe('alreadyRequested');
  });

  test('is still open to a sibling', async () => {
    const { jo, mia } = await asked();
    await jo.credit(mia, '5');
    expect(await outcomeOf(mia.send('askForReward', film))).toBe('done');
  });

  test('is news once declined, until it is asked for again', async () => {
    const { jo, sam, request } = await asked();
    await jo.send('reviewRequest', { ...request, verdict: 'reject' });
    expect(await newsOf(sam)).toEqual(['Film declined']);
    await sam.send('askForReward', film);
    expect(await newsOf(sam)).toEqual([]);
  });
});

describe('a wish that is asked for', () => {
  const wish = { listId: 'wishes', itemId: 'kite' };

  async function asked() {
    const family = await parentAndChild(stage);
    const { jo, sam } = family;
    await givePhone(sam);
    await jo.credit(sam, '20');
    await sam.saveList({ listId: 'wishes', type: 'wish' });
    await sam.send('addListItem', { ...wish, text: 'Kite', target: price });
    return { ...family, request: await sam.send('askForWish', wish) };
  }

  describe.each<[string, (family: Awaited<ReturnType<typeof asked>>) => Promise<void>]>([
    [
      'repriced',
      ({ jo }) => jo.send('editListItem', { ...wish, target: { ...price, amount: '9' } }),
    ],
    ['ticked', ({ jo }) => jo.send('editListItem', { ...wish, done: true })],
    ['deleted', ({ jo }) => jo.send('deleteListItems', { ...wish, itemIds: ['kite'] })],
    ['deleted with its list', ({ jo }) => jo.send('deleteList', wish)],
  ])('and then %s', (_name, change) => {
    test('can no longer be approved', async () => {
      const family = await asked();
      await change(family);
      expect(
        await outcomeOf(family.jo.send('reviewRequest', { ...family.request, verdict: 'approve' })),
      ).toBe('requestSettled');
    });

    test('is news to the child', async () => {
      const family = await asked();
      await change(family);
      expect(await newsOf(family.sam)).toEqual(['Kite withdrawn']);
      expect(await pushesTo(family.sam)).toEqual([
        'Kite / It has changed, so it is no longer asked for.',
      ]);
    });
  });

  test('still waits after it is renamed', async () => {
    const { sam } = await asked();
    await sam.send('editListItem', { ...wish, text: 'Red kite' });
    expect(await storedIn(sam, paths.spendRequests)).toMatchObject([{ status: 'waiting' }]);
  });

  test('has one waiting request after a delete, an Undo and another ask', async () => {
    const { sam } = await asked();
    const restored = { ...wish, itemId: 'kite-again' };
    await sam.send('deleteListItems', { ...wish, itemIds: ['kite'] });
    await sam.send('addListItem', { ...restored, text: 'Kite', target: price });
    await sam.send('askForWish', restored);
    expect(await storedIn(sam, paths.spendRequests, { status: 'waiting' })).toHaveLength(1);
  });
});
