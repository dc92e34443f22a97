import { addDays } from '../../domain/time/days';
import { formatRelativeDay } from '../../src/i18n/format';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, phoneStage } from '../support/scenes';
import { ledgerOf } from '../support/stored';

const stage = phoneStage();

const inDays = (days: number) => formatRelativeDay(addDays(stage.today, days), stage.today);

/** Jo has opened Sam's turn of tomorrow, in a daily rota with Mia. */
async function tomorrowsTurn() {
  const family = await familyOfFour(stage);
  const { jo, sam, mia } = family;
  const tomorrow = addDays(stage.today, 1);
  const choreId = await jo.saveChore([sam, mia], {
    repeat: 'daily',
    sharing: 'turns',
    dueDate: tomorrow,
  });
  const phone = await Phone.of(jo);
  await phone.press('All chores', 'Feed the cat', 'Tomorrow, Sam');
  return { ...family, phone, choreId, tomorrow };
}

test('a chore’s page shows its next three dates and whose they are', async () => {
  const { phone } = await tomorrowsTurn();
  const dates = phone.screen
    .getAllByLabelText(/, (Sam|Mia)$/)
    .map(({ props }) => props.accessibilityLabel);
  expect(dates).toEqual(['Tomorrow, Sam', `${inDays(2)}, Mia`, `${inDays(3)}, Sam`]);
});

test('a day that is moved to today can be ticked today', async () => {
  const { sam, phone } = await tomorrowsTurn();
  const childs = await Phone.of(sam);
  await phone.press('Move to…');
  await phone.see('Move this one');
  await phone.press('Today', 'Move');
  await childs.press('Feed the cat, for Sam');
  await childs.see('£1.00');
});

test('a day that is given away pays whoever has it', async () => {
  const { mia, phone } = await tomorrowsTurn();
  await phone.press('Give to…', 'Mia', 'Give');
  await phone.see('In place of Sam');
  await phone.press('Mark as done');
  await eventually(async () => expect(await ledgerOf(mia)).toEqual(['reward 1.00']));
});

test('a day that is skipped can be brought back', async () => {
  const { phone } = await tomorrowsTurn();
  await phone.press('Skip');
  await phone.see('Sam · Skipped');
  await phone.press('Undo skip');
  await phone.see('To do');
});

test('a one-off that was given away and moved is in its new holder’s All chores', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const work = sam.occurrence(await jo.saveChore([sam]));
  await jo.send('reassignOccurrence', { ...work, assigneeId: mia.id });
  await jo.send('rescheduleOccurrence', { ...work, dueDate: addDays(stage.today, 10) });
  const phone = await Phone.of(mia);
  await phone.press('All chores');
  expect((await phone.control('Feed the cat')).props.accessibilityValue.text).toContain(
    `Mia ${inDays(10)}`,
  );
});
