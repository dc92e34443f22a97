import { Person } from '../../dev/stage/person';
import { stepsLeft } from '../../domain/chores/steps';
import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage, stepsNamed } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = phoneStage();

async function openEditor(parent: Person, ...way: string[]) {
  const phone = await Phone.of(parent);
  await phone.press(...way);

  async function save() {
    await phone.press('Save');
    await phone.seeNo('Save');
    return (await storedIn(parent, paths.chores)).map(({ steps }) => steps);
  }
  return { phone, save };
}

async function newRoutine() {
  const editor = await openEditor((await parentAndChild(stage)).jo, 'Add chore');
  await editor.phone.fill({ Title: 'Morning' });
  return editor;
}

async function openRoutine(titles: string[], button = 'Edit chore') {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { title: 'Morning', steps: stepsNamed(...titles) });
  return { jo, sam, choreId, ...(await openEditor(jo, 'Morning', button)) };
}

test('a parent renames, reorders and removes steps, and they keep their ids', async () => {
  const { phone, save } = await openRoutine(['Wash', 'Dress', 'Eat']);
  await phone.press('Edit step 3');
  await phone.fill({ 'Step 3': 'Eat up' });
  await phone.press('Move step 3 up', 'Move step 1 down', 'Edit step 2', 'Remove step 2');
  expect(await save()).toMatchObject([[{ id: 'Eat', title: 'Eat up' }, { id: 'Dress' }]]);
});

test('a new step takes an offered picture, or any emoji', async () => {
  const { phone, save } = await newRoutine();
  await phone.press('Add a step', 'More pictures', '🚲');
  await phone.fill({ 'Step 1': 'Bike' });
  await phone.press('Add a step', 'Another picture');
  await phone.fill({ 'Step 2': 'Roar', 'Type any emoji': '🦖' });
  expect(await save()).toMatchObject([
    [
      { title: 'Bike', picture: '🚲' },
      { title: 'Roar', picture: '🦖' },
    ],
  ]);
});

test('a blank row is dropped', async () => {
  const { phone, save } = await openRoutine(['Wash']);
  await phone.press('Add a step', 'Add a step');
  await phone.fill({ 'Step 3': 'Eat' });
  expect(await save()).toMatchObject([[{ title: 'Wash' }, { title: 'Eat' }]]);
});

test('each faulty step says what is wrong until it is put right', async () => {
  const { phone, save } = await newRoutine();
  await phone.press('Add a step', '🧸', 'Add a step');
  await phone.fill({ 'Step 2': 'x'.repeat(41) });
  await phone.press('Save');
  await phone.see('Fill this in.');
  await phone.see(/40 characters/);
  await phone.fill({ 'Step 2': 'Eat' });
  await phone.seeNo(/40 characters/);
  await phone.press('Edit step 1');
  await phone.fill({ 'Step 1': 'Toys' });
  expect(await save()).toMatchObject([[{ title: 'Toys', picture: '🧸' }, { title: 'Eat' }]]);
});

test('no thirteenth step is offered', async () => {
  const { phone } = await openRoutine(range(11).map((index) => `Task${index}`));
  await phone.press('Add a step');
  await phone.seeNo('Add a step');
});

test('closing asks before a typed step is lost', async () => {
  const { phone } = await openRoutine([]);
  await phone.press('Add a step');
  await phone.fill({ 'Step 1': 'Eat' });
  await phone.press('Close');
  expect(await phone.answer('Discard')).toBe('Discard what you entered?');
});

test('a duplicate of a routine has its steps, and none of its progress', async () => {
  const { jo, sam, choreId, save } = await openRoutine(['Wash', 'Dress'], 'Duplicate');
  await sam.send('tickStep', { ...sam.occurrence(choreId), stepId: 'Wash', done: true });
  await save();
  const copy = (await storedIn(jo, paths.occurrences)).find((one) => one.choreId !== choreId)!;
  expect(stepsLeft(copy)).toMatchObject(stepsNamed('Wash', 'Dress'));
});
