import { Person } from '../../dev/stage/person';
import { routineFor } from '../../domain/chores/starterRoutines';
import { sortBy } from '../../domain/collections';
import { limits } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { translatorFor } from '../../domain/words/translator';
import { Phone } from '../support/phone/phone';
import {
  fillWithChores,
  parentAndChild,
  parentAndTwoChildren,
  phoneStage,
  stepsNamed,
} from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = phoneStage();

async function choresSavedOn(phone: Phone, parent: Person) {
  await phone.press('Save');
  await phone.seeNo('Save');
  return sortBy(
    await storedIn(parent, paths.chores),
    ({ title }) => title,
    ({ assigneeIds }) => assigneeIds.length,
  );
}

test('five taps give three children a morning and a bedtime for their ages', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage, { rewardMode: 'both' });
  const leo = await jo.addChild('Leo');
  const phone = await Phone.of(jo);
  await phone.press('Add routines', 'Leo is 3–5', 'Morning', 'Bedtime');
  const terms = { repeat: 'daily', requiresApproval: false, rewardUnit: 'points' };
  const older = expect.arrayContaining([sam.id, mia.id]);
  expect(await choresSavedOn(phone, jo)).toMatchObject([
    { ...terms, title: 'Bedtime', assigneeIds: [leo.id], steps: { length: 5 } },
    { ...terms, title: 'Bedtime', assigneeIds: older, steps: { length: 6 } },
    { ...terms, title: 'Morning', assigneeIds: [leo.id], steps: { length: 4 } },
    { ...terms, title: 'Morning', assigneeIds: older, steps: { length: 5 } },
  ]);
});

test('a single chore goes to the children of its age', async () => {
  const { jo, mia } = await parentAndTwoChildren(stage);
  const phone = await Phone.of(jo);
  await phone.press('Add routines', 'Mia is 13+', 'Wash the car');
  expect(await choresSavedOn(phone, jo)).toMatchObject([{ assigneeIds: [mia.id] }]);
});

test('a later sibling joins the routine that is there, even when the free plan is full', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  await fillWithChores(jo, limits.freeChores - 1);
  await jo.saveChore([sam], {
    ...routineFor('morning', '6to8', translatorFor('en')),
    rewardAmount: '0.75',
  });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Mia', 'Pick starter chores', 'Morning');
  expect((await choresSavedOn(phone, jo)).filter(({ title }) => title === 'Morning')).toMatchObject(
    [{ assigneeIds: [sam.id, mia.id], rewardAmount: '0.75' }],
  );
});

test('a routine with steps of its own is left to the child who has it', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  await jo.saveChore([sam], { title: 'Morning', repeat: 'daily', steps: stepsNamed('Inhaler') });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Mia', 'Pick starter chores', 'Morning');
  expect((await choresSavedOn(phone, jo)).map(({ assigneeIds }) => assigneeIds).sort()).toEqual(
    [[sam.id], [mia.id]].sort(),
  );
});

test('a starter that the child already has is marked', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { title: 'Make the bed' });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Sam', 'Pick starter chores');
  await phone.see('Has it already');
  expect((await phone.control('Make the bed')).props.accessibilityHint).toBe('Has it already');
});

test('starters for nobody are not saved', async () => {
  const { jo } = await parentAndChild(stage);
  const phone = await Phone.of(jo);
  await phone.press('Add routines', 'Morning', 'Sam', 'Save');
  await phone.see('Pick at least one person.');
});

test('a starter that was picked in another language is known, and a sibling joins it', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const german = routineFor('morning', '6to8', translatorFor('de'));
  await jo.saveChore([sam], german);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Mia', 'Pick starter chores', 'Morning');
  expect(await choresSavedOn(phone, jo)).toMatchObject([
    { title: german.title, assigneeIds: [sam.id, mia.id] },
  ]);
});
