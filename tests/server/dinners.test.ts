import { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { COOKBOOK_ID } from '../../domain/dinners/dinner';
import { limits } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { privateStage } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = privateStage();

const dishesOf = async (person: Person) => (await storedIn(person, paths.cookbooks))[0].dishes;

test('a dinner keeps its ingredients, however it is typed the next time', async () => {
  const jo = await stage.createHome();
  await jo.send('saveDinner', { day: '2027-02-01', title: 'Crêpes', ingredients: 'Eggs\nMilk' });
  await jo.send('deleteDinner', { day: '2027-02-01' });
  await jo.send('saveDinner', { day: '2027-02-09', title: ' crepes' });
  expect(await dishesOf(jo)).toEqual([{ title: 'crepes', ingredients: 'Eggs\nMilk' }]);
});

test('past the limit, the dish that was had longest ago is forgotten', async () => {
  const jo = await stage.createHome();
  const dishes = range(limits.dishes).map((index) => ({ title: `Dish ${index}`, ingredients: '' }));
  await stage.database
    .collection(paths.cookbooks(jo.householdId))
    .doc(COOKBOOK_ID)
    .set({ id: COOKBOOK_ID, dishes });
  await jo.send('saveDinner', { day: '2027-02-01', title: 'Soup' });
  expect(await dishesOf(jo)).toEqual([{ title: 'Soup', ingredients: '' }, ...dishes.slice(0, -1)]);
});
