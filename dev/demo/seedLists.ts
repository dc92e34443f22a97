import type { TypedInput } from '../../domain/commands';
import { Person } from '../stage/person';
import type { DemoFamily } from './demoFamily';

type Item = Omit<TypedInput<'addListItem'>, 'listId'>;

async function fillList(
  person: Person,
  list: Partial<TypedInput<'saveList'>>,
  items: Item[],
): Promise<string> {
  const listId = await person.saveList(list);
  for (const item of items) await person.send('addListItem', { ...item, listId });
  return listId;
}

function costing(amount: string): Pick<Item, 'target'> {
  return { target: { amount, unit: 'money' } };
}

async function seedShopping({ jo }: DemoFamily, linkId: string): Promise<void> {
  const listId = await fillList(jo, { name: 'Groceries' }, [
    { itemId: 'bread', text: 'Bread', aisle: 'bakery', done: true },
    { itemId: 'milk', text: 'Milk', aisle: 'dairy' },
    { itemId: 'bananas', text: 'Bananas', aisle: 'produce' },
    { itemId: 'cat-food', text: 'Cat food' },
    { itemId: 'pasta', text: 'Pasta', aisle: 'cupboard' },
    { itemId: 'carrots', text: 'Carrots', aisle: 'produce' },
    { itemId: 'cheddar', text: 'Cheddar', aisle: 'dairy' },
    { itemId: 'chicken', text: 'Chicken', aisle: 'meat' },
  ]);
  // Last week's, which are suggested on typing "ch".
  await jo.send('deleteListItems', { listId, itemIds: ['cheddar', 'chicken'] });
  await jo.saveList({ name: 'Sunday lunch', sharedWithLinkId: linkId }, [
    'Potatoes',
    'Apples for the crumble',
  ]);
}

async function seedWishes({ jo, sam, mia, nana }: DemoFamily, linkId: string): Promise<void> {
  const samsId = await fillList(
    jo,
    { type: 'wish', name: 'Sam’s wishes', ownerMemberId: sam.id, sharedWithLinkId: linkId },
    [
      { itemId: 'stickers', text: 'Dinosaur stickers', ...costing('2.50') },
      {
        itemId: 'red-scooter',
        text: 'Red scooter',
        url: 'https://toys.example/red-scooter',
        ...costing('45'),
      },
    ],
  );
  await nana.send('claimWish', {
    listId: samsId,
    listHouseholdId: jo.householdId,
    itemId: 'red-scooter',
  });

  const miasId = await fillList(mia, { type: 'wish', name: 'Mia’s wishes' }, [
    { itemId: 'watercolours', text: 'Watercolour set', ...costing('12') },
    { itemId: 'headphones', text: 'Headphones', ...costing('35') },
  ]);
  await jo.send('claimWish', { listId: miasId, itemId: 'watercolours' });

  const cousin = await jo.addChild('Ben');
  await cousin.saveList({ type: 'wish', name: 'Ben’s summer wishes' }, ['Snorkel']);
  await jo.send('removeMember', { memberId: cousin.id });
}

export async function seedLists(family: DemoFamily, linkId: string): Promise<void> {
  await seedShopping(family, linkId);
  await seedWishes(family, linkId);
  await family.alex.saveList({ type: 'task', name: 'Packing for the coast' }, [
    'Wellies',
    'Bucket and spade',
    'Card games',
  ]);
}
