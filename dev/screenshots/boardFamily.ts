import { routineFor } from '../../domain/chores/starterRoutines';
import { starters, type StarterName } from '../../domain/chores/starters';
import type { TypedInput } from '../../domain/commands';
import { addDays } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { translatorFor } from '../../domain/words/translator';
import { PARENT_PIN } from '../demo/logins';
import { HOME_ZONE } from '../stage/person';
import { Stage } from '../stage/stage';
import { language } from './inEnglish';

const children = [
  { name: 'Leo', face: '🦁', age: '3to5', stepsDone: 1, chores: ['tidyToys', 'shoesAway'] },
  { name: 'Sam', face: '🦊', age: '6to8', stepsDone: 3, chores: ['feedPet', 'read'] },
  { name: 'Mia', face: '🐰', age: '9to12', stepsDone: 2, chores: ['practiseMusic', 'homework'] },
  { name: 'Ada', face: '🦄', age: '13up', stepsDone: 6, chores: ['walkDog', 'doLaundry'] },
] as const;

const t = translatorFor(language);

function starterChore(name: StarterName): Partial<TypedInput<'saveChore'>> {
  return { title: t(`chores.starters.${name}`), picture: starters[name].picture };
}

/** Six people at breakfast, after three days on which the children did their mornings. */
export async function seedBoardFamily(stage: Stage, email: string): Promise<void> {
  const { today } = stage;
  const atBreakfast = (daysAgo: number, time = '07:00'): void =>
    stage.setTime(instantOf(addDays(today, -daysAgo), time, HOME_ZONE));
  atBreakfast(3);
  const jo = await stage.createHome({ email, rewardMode: 'both' });
  const alex = await jo.invite('parent', 'Alex');
  await jo.buyPremium();

  for (const [place, { name, face, age, stepsDone, chores }] of children.entries()) {
    // Members are listed in the order in which they joined.
    atBreakfast(3, `07:0${place}`);
    const child = await jo.addChild(name);
    await jo.send('updateProfile', { memberId: child.id, face, showsPictures: true });
    const morning = routineFor('morning', age, t);
    const choreId = await jo.saveChore([child], morning);
    for (const daysAgo of [2, 1, 0]) {
      await child.tick(choreId);
      atBreakfast(daysAgo);
    }
    for (const { id: stepId } of morning.steps.slice(0, stepsDone))
      await child.send('tickStep', { ...child.occurrence(choreId), stepId, done: true });
    await jo.saveChore([child], { ...routineFor('bedtime', age, t), repeat: 'none' });
    for (const chore of chores) await jo.saveChore([child], starterChore(chore));
    if (age === '13up')
      await jo.saveChore([child], {
        ...starterChore('washCar'),
        isOptional: true,
        rewardAmount: '4',
      });
  }

  for (const [parent, face, chores] of [
    [jo, '🐻', ['packLunch', 'cookDinner', 'waterPlants', 'sortRecycling']],
    [alex, '🦉', ['emptyDishwasher', 'takeOutBins', 'sweepFloor']],
  ] as const) {
    await parent.send('updateProfile', { memberId: parent.id, face });
    await parent.send('setPin', { memberId: parent.id, pin: PARENT_PIN });
    for (const choreId of chores)
      await jo.saveChore([parent], { ...starterChore(choreId), choreId });
    await parent.tick(chores[0]);
  }
  await jo.saveEvent([], { title: 'Swimming', picture: '🏊' });
  await jo.saveList({}, ['Milk', 'Bananas', 'Cat food']);
  await jo.send('saveDinner', { day: today, title: 'Pancakes' });
  stage.setTime(null);
}
