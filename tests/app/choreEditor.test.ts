import { paths } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
import { formatRelativeDay } from '../../src/i18n/format';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, phoneStage } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = phoneStage();

const inDays = (days: number) => formatRelativeDay(addDays(stage.today, days), stage.today);

async function newChore() {
  const family = await familyOfFour(stage);
  const phone = await Phone.of(family.jo);
  await phone.press('Add chore', 'More');
  await phone.fill({ Title: 'Sheets' });
  return { ...family, phone };
}

const datesShown = (phone: Phone) =>
  phone.texts().filter((text) => / · (Sam|Mia|Alex)$/.test(text));

test('the editor shows the next three turns of an after-done chore', async () => {
  const { phone } = await newChore();
  await phone.press('Mia', 'Sam', 'After it was done');
  await phone.fill({ 'How many days after it was done?': '10' });
  await eventually(() =>
    expect(datesShown(phone)).toEqual([
      'Today · Mia',
      `${inDays(10)} · Sam`,
      `${inDays(20)} · Mia`,
    ]),
  );
});

test('the dates of an edit go on from the turns so far', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  await sam.tick(await jo.saveChore([sam, mia], { repeat: 'weekly', sharing: 'turns' }));
  const phone = await Phone.of(jo);
  await phone.press('All chores', 'Feed the cat', 'Edit chore', 'Alex');
  await eventually(() =>
    expect(datesShown(phone)).toEqual([
      `${inDays(7)} · Mia`,
      `${inDays(14)} · Alex`,
      `${inDays(21)} · Sam`,
    ]),
  );
});

test('a chore can come on the first and last Saturday of each month', async () => {
  const { phone } = await newChore();
  await phone.press(
    'Sam',
    'Weekday of the month',
    'Last',
    'First',
    'Saturday',
    'Save',
    'All chores',
  );
  await phone.see('Monthly, on the first Saturday and on the last Saturday');
});

test('tapping the chosen repeat again keeps its number', async () => {
  const { phone } = await newChore();
  await phone.press('Every few days');
  await phone.fill({ 'Every how many days?': '9' });
  await phone.press('Every few days');
  expect(await phone.typed('Every how many days?')).toBe('9');
});

test('a mistake in the number of another repeat does not block saving', async () => {
  const { jo, phone } = await newChore();
  await phone.press('Sam', 'Every few days');
  await phone.fill({ 'Every how many days?': 'x' });
  await phone.press('Weekly', 'Save');
  await eventually(async () =>
    expect(await storedIn(jo, paths.chores)).toMatchObject([{ repeat: 'weekly' }]),
  );
});

test('a chore for parents alone starts with approval off', async () => {
  const { phone } = await newChore();
  await phone.press('Alex');
  expect(await phone.isChecked('Needs approval')).toBe(false);
});

test('approval that was chosen stays when someone else is picked', async () => {
  const { phone } = await newChore();
  await phone.press('Alex', 'Needs approval', 'Jo');
  expect(await phone.isChecked('Needs approval')).toBe(true);
});

test('a duplicate is a new chore on the same terms', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { rewardAmount: '2.50' });
  const phone = await Phone.of(jo);
  await phone.press('Feed the cat', 'Duplicate', 'Save');
  await phone.seeNo('Save');
  expect(await storedIn(jo, paths.chores)).toMatchObject([
    { rewardAmount: '2.50' },
    { rewardAmount: '2.50' },
  ]);
});

test('a rota that becomes after-done counts from today’s turn', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  await sam.tick(await jo.saveChore([sam, mia], { repeat: 'weekly', sharing: 'turns' }));
  const phone = await Phone.of(jo);
  await phone.press('All chores', 'Feed the cat', 'Edit chore', 'After it was done');
  await eventually(() => expect(datesShown(phone)[0]).toBe(`${inDays(2)} · Mia`));
});

test('deleting a chore asks nothing more about what was typed', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam]);
  const phone = await Phone.of(jo);
  await phone.press('Feed the cat', 'Edit chore');
  await phone.fill({ Title: 'Feed the' });
  await phone.press('Delete chore');
  await phone.answer('Delete');
  await phone.seeNo('History');
});
