import { HOME_ZONE } from '../../dev/stage/person';
import { addDays, weekdayOf } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { Phone } from '../support/phone/phone';
import { parentAndChild, sendAway, phoneStage } from '../support/scenes';
import { itemsOf } from '../support/stored';

const stage = phoneStage();

/** The week began two days ago. Sam fed the cat on its first day only, and is away tomorrow. */
async function weekSoFar() {
  stage.setTime(instantOf(addDays(stage.today, -2), '12:00', HOME_ZONE));
  const { jo, sam } = await parentAndChild(stage, { weekStart: weekdayOf(stage.today) });
  await sam.tick(await jo.saveChore([sam], { repeat: 'daily' }));
  await jo.saveEvent([sam], { dueDate: addDays(stage.today, -3) });
  stage.setTime(null);
  await sendAway(jo, sam, addDays(stage.today, 1), addDays(stage.today, 1));
  const phone = await Phone.of(jo);
  await phone.press('The week');
  return phone;
}

test('one tap shows what was done and missed this week, and who is away', async () => {
  const phone = await weekSoFar();
  await phone.see('Chores: 1 done, 1 missed');
  await phone.loaded();
  expect(
    phone
      .texts()
      .filter((text) => /^(Done:|Missed:|To do:|Away)/.test(text))
      .slice(0, 4),
  ).toEqual(['Done: Feed the cat', 'Missed: Feed the cat', 'To do: Feed the cat', 'Away']);
});

test('the week before has an event that is over', async () => {
  const phone = await weekSoFar();
  await phone.press('The week before');
  await phone.see('Football');
  await phone.press('The week after');
  await phone.seeNo('Football');
});

test('an earlier dinner is suggested, and one tap puts its ingredients on the shopping list', async () => {
  const jo = await stage.createHome();
  const listId = await jo.saveList({}, ['Milk']);
  const phone = await Phone.of(jo);
  await phone.press('The week', 'Dinner on Monday');
  await phone.fill({ Dinner: 'Pancakes', Ingredients: 'Eggs\nmilk' });
  await phone.press('Save', 'The week after');
  await phone.seeNo('Pancakes');
  await phone.press('Dinner on Friday');
  await phone.fill({ Dinner: 'pan' });
  await phone.press('Pancakes', 'Save', 'Add the ingredients of Pancakes to the shopping list');
  await phone.synced();
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'Milk' }, { text: 'Eggs' }]);
});
