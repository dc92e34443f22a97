import { Linking } from 'react-native';
import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { itemsOf } from '../support/stored';
import { sharedWish } from '../support/wishScenes';

const stage = phoneStage();

async function openWishes(person: Person) {
  const phone = await Phone.of(person);
  await phone.press('Lists', 'Wishes', 'Birthday');
  await phone.see('Kite');
  return phone;
}

test('a shared wish’s price has its own family’s currency', async () => {
  const { jo, nana } = await sharedWish(stage);
  const phone = await openWishes(nana);
  await phone.see('£12.50');
  await jo.send('updateHousehold', { currency: 'EUR', keepNumbers: true });
  await phone.see('€12.50');
});

test('a wish’s old price is hidden until a change of currency has come to it', async () => {
  const { jo } = await sharedWish(stage);
  const phone = await openWishes(jo);
  await phone.see('£12.50');
  const household = stage.database.collection(paths.households).doc(jo.householdId);
  await household.update({ currency: 'EUR', priceVersion: 1 });
  await phone.seeNo(/12\.50/);
});

test('our change of currency hides no price of a linked family’s', async () => {
  const { nana } = await sharedWish(stage);
  await nana.send('updateHousehold', { currency: 'EUR' });
  const phone = await openWishes(nana);
  await phone.see('£12.50');
});

test('a former member’s wish list is marked, and the Paywall offers to delete it', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.saveList({ type: 'wish', name: 'Old wishes' });
  for (const name of ['One', 'Two']) await jo.saveList({ type: 'wish', name });
  await jo.send('removeMember', { memberId: sam.id });
  const phone = await Phone.of(jo);
  await phone.press('Lists', 'Wishes');
  await phone.see('Former member');

  await phone.press('New list');
  await phone.fill({ Name: 'Three' });
  await phone.press('Save', 'Delete “Old wishes”');
  await phone.answer('Delete');
  await phone.seeNo('Chorelark Premium');
  await phone.press('Save');
  await phone.see('This list is empty');
});

test('a linked grandparent can only claim a wish, which the parent sees and the child does not', async () => {
  const { jo, sam, nana } = await sharedWish(stage);
  const child = await openWishes(sam);
  await child.loaded();
  const before = child.texts();

  const grandparent = await openWishes(nana);
  await grandparent.press('Kite', 'I’ll get this: Kite');
  await grandparent.see('You are getting this');
  const parent = await openWishes(jo);
  await parent.see('Nana is getting this');
  expect(child.texts()).toEqual(before);
  expect(await child.isChecked('Kite')).toBe(false);
  expect(child.storage.dump()).not.toContain(nana.id);

  await grandparent.press('Not me: Kite');
  await parent.control('I’ll get this: Kite');
});

test('a buyer sees that the wish was deleted, and has it again after an Undo', async () => {
  const { sam, nana, kite } = await sharedWish(stage);
  await nana.send('claimWish', kite);
  const [grandparent, child] = [await openWishes(nana), await openWishes(sam)];
  await child.press('Edit Kite', 'Delete item');
  await grandparent.see('“Kite” has been deleted. You were going to get it.');
  await child.press('Undo');
  await grandparent.see('You are getting this');
});

test('Undo brings back no price that a change of currency has cleared', async () => {
  const { jo, sam, listId } = await sharedWish(stage);
  const phone = await openWishes(sam);
  // An open editor keeps the wish as it was.
  await phone.press('Edit Kite');
  await phone.loaded();
  await jo.send('updateHousehold', { currency: 'EUR' });
  await phone.control('Price (EUR)');
  await phone.press('Delete item', 'Undo');
  await phone.synced();
  expect(await itemsOf(sam, listId)).toMatchObject([{ text: 'Kite', targetCost: null }]);
});

test('a wish takes its price as it is added', async () => {
  const { sam, listId } = await sharedWish(stage);
  const phone = await openWishes(sam);
  await phone.fill({ 'Add an item': 'Drum', 'Price (GBP)': '7,5' });
  await phone.press('Add');
  await phone.synced();
  expect((await itemsOf(sam, listId))[1]).toMatchObject({ text: 'Drum', targetCost: '7.50' });
});

test('a wish carries a web link', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const phone = await openWishes((await sharedWish(stage)).sam);
  await phone.press('Edit Kite');
  await phone.fill({ 'Web link': 'www.shop.example/kite' });
  await phone.press('Save');
  await phone.seeNo('Edit item');
  await phone.press('Open shop.example');
  expect(openURL).toHaveBeenCalledWith('https://www.shop.example/kite');
});
