import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import { samWith } from '../support/savingScenes';
import { privateStage } from '../support/scenes';
import { itemsOf, savingsOf, storedIn } from '../support/stored';

const stage = privateStage();

describe('a full goal that was made from a wish', () => {
  const wish = { listId: 'wishes', itemId: 'kite' };

  async function savedUp() {
    const { jo, sam } = await samWith(stage, '8');
    await sam.saveList({ listId: 'wishes', type: 'wish' });
    await sam.send('addListItem', {
      ...wish,
      text: 'Kite',
      target: { amount: '8', unit: 'money' },
    });
    await sam.send('saveForWish', wish);
    await sam.send('putAside', { goalId: 'kite', amount: '8' });
    return { jo, sam };
  }

  test('is not made twice', async () => {
    const { sam } = await savedUp();
    await sam.send('saveForWish', wish);
    expect(await savingsOf(sam)).toEqual(['Kite 8.00']);
  });

  test('shares one request with the wish', async () => {
    const { sam } = await savedUp();
    await sam.send('askForWish', wish);
    expect(await outcomeOf(sam.send('askForGoal', { goalId: 'kite' }))).toBe('alreadyRequested');
  });

  test('ticks the wish when it is granted', async () => {
    const { jo, sam } = await savedUp();
    const request = await sam.send('askForGoal', { goalId: 'kite' });
    await jo.send('reviewRequest', { ...request, verdict: 'approve' });
    expect(await itemsOf(sam, 'wishes')).toMatchObject([{ done: true }]);
  });

  test('follows the wish’s name and price', async () => {
    const { jo, sam } = await savedUp();
    await jo.send('editListItem', {
      ...wish,
      text: 'Small kite',
      target: { amount: '6', unit: 'money' },
    });
    expect(await savingsOf(sam)).toEqual(['Small kite 6.00']);
  });

  test('passes a new price on to the wish', async () => {
    const { sam } = await savedUp();
    await sam.send('saveGoal', { goalId: 'kite', amount: '12' });
    expect(await itemsOf(sam, 'wishes')).toMatchObject([{ targetCost: '12.00' }]);
  });

  test.each<[string, (parent: Person) => Promise<void>]>([
    ['tick', (parent) => parent.send('editListItem', { ...wish, done: true })],
    ['delete', (parent) => parent.send('deleteListItems', { ...wish, itemIds: ['kite'] })],
  ])('stays asked for when a second %s of the wish arrives late', async (_name, change) => {
    const { jo, sam } = await savedUp();
    await change(jo);
    await sam.send('askForGoal', { goalId: 'kite' });
    await change(jo);
    expect(await storedIn(sam, paths.spendRequests)).toMatchObject([{ status: 'waiting' }]);
  });

  test('keeps its savings when the wish is deleted', async () => {
    const { jo, sam } = await savedUp();
    await jo.send('deleteListItems', { ...wish, itemIds: ['kite'] });
    expect(await savingsOf(sam)).toEqual(['Kite 8.00']);
  });
});
