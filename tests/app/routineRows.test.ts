import { HOME_ZONE, Person } from '../../dev/stage/person';
import { instantOf } from '../../domain/time/zones';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage, stepsNamed } from '../support/scenes';
import { occurrenceOf } from '../support/stored';

const stage = phoneStage();

async function twoRoutines() {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], {
    title: 'Morning',
    dueTime: '08:00',
    requiresApproval: true,
    steps: stepsNamed('Wash', 'Dress', 'Eat'),
  });
  await jo.saveChore([sam], {
    title: 'Bedtime',
    dueTime: '19:00',
    steps: stepsNamed('Bath', 'Story'),
  });
  return { jo, sam, morning: () => occurrenceOf(sam, choreId, stage.today) };
}

async function atBreakfast(person: Person) {
  const phone = await Phone.of(person);
  phone.wakeAt(instantOf(stage.today, '07:30', HOME_ZONE).toISOString());
  await phone.see('0/3');
  return phone;
}

test('at breakfast a child’s Morning lies open, and Bedtime is folded', async () => {
  const phone = await atBreakfast((await twoRoutines()).sam);
  await phone.see('Wash');
  expect(phone.shows('Bath')).toBe(false);
});

test('a parent unfolds a child’s routine, and ticks and unticks its steps', async () => {
  const { jo, sam, morning } = await twoRoutines();
  const phone = await atBreakfast(jo);
  expect(phone.shows('Wash')).toBe(false);
  await phone.press('Steps of Morning, for Sam', 'Wash, for Sam', 'Eat, for Sam');
  await phone.see('2/3');
  await phone.press('Wash, for Sam');
  await eventually(async () =>
    expect((await morning()).doneSteps).toEqual([{ stepId: 'Eat', by: sam.id }]),
  );
});

test('the last step is cheered like any tick, and the steps stay in place', async () => {
  const { sam, morning } = await twoRoutines();
  const phone = await atBreakfast(sam);
  const stars = () => phone.screen.queryAllByText('⭐', { includeHiddenElements: true }).length;
  await phone.press('Wash, for Sam', 'Dress, for Sam');
  await phone.see('2/3');
  expect(stars()).toBe(0);
  await phone.press('Eat, for Sam');
  await eventually(async () => expect((await morning()).status).toBe('submitted'));
  expect(stars()).toBe(1);
  expect(await phone.isChecked('Eat, for Sam')).toBe(true);
});

test('the page of one day’s routine shows its progress, and takes ticks', async () => {
  const phone = await Phone.of((await twoRoutines()).jo);
  await phone.press('Morning', 'Dress, for Sam');
  await phone.see('Steps done: 1 of 3');
});

test('the page of a routine lists its steps', async () => {
  const phone = await Phone.of((await twoRoutines()).jo);
  await phone.press('All chores');
  await phone.see('2 of 15 free chores');
  await phone.press('Bedtime');
  await phone.see('Story');
});
