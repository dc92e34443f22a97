import { Person } from '../../dev/stage/person';
import { routineDueNext, stepsLeft } from '../../domain/chores/steps';
import { range } from '../../domain/collections';
import { outcomeOf, race } from '../support/outcomes';
import {
  givePhone,
  parentAndTwoChildren,
  privateStage,
  stepsNamed,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { ledgerOf, occurrenceOf, pushesTo } from '../support/stored';

const stage = privateStage();

async function routine(fields: ChoreFields = {}) {
  const family = await parentAndTwoChildren(stage);
  const { jo, sam } = family;
  const choreId = await jo.saveChore([sam], {
    repeat: 'daily',
    steps: stepsNamed('Wash', 'Dress', 'Eat'),
    ...fields,
  });
  const work = sam.occurrence(choreId);

  async function doSteps(person: Person, ...stepIds: string[]) {
    for (const stepId of stepIds) await person.send('tickStep', { ...work, stepId, done: true });
  }
  const left = async (day = '2027-02-01') =>
    stepsLeft(await occurrenceOf(sam, choreId, day)).map(({ id }) => id);
  const status = async () => (await occurrenceOf(sam, choreId, '2027-02-01')).status;
  return { ...family, choreId, work, doSteps, left, status };
}

test('the last step, in any order, pays the routine once', async () => {
  const { sam, doSteps } = await routine();
  await doSteps(sam, 'Eat', 'Wash', 'Wash');
  expect(await ledgerOf(sam)).toEqual([]);
  await doSteps(sam, 'Dress', 'Dress', 'Eat');
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('tomorrow starts afresh', async () => {
  const { sam, doSteps, left } = await routine();
  await doSteps(sam, 'Wash');
  expect(await left('2027-02-02')).toEqual(['Wash', 'Dress', 'Eat']);
});

test('the last two steps, from two devices at once, pay once', async () => {
  const { jo, sam, doSteps } = await routine();
  await doSteps(sam, 'Wash');
  await race(
    () => doSteps(sam, 'Dress'),
    () => doSteps(jo, 'Eat'),
  );
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('a step can be undone', async () => {
  const { sam, work, doSteps, left } = await routine();
  await doSteps(sam, 'Wash', 'Dress');
  await sam.send('tickStep', { ...work, stepId: 'Wash', done: false });
  expect(await left()).toEqual(['Wash', 'Eat']);
});

test('a step of a routine that has paid cannot', async () => {
  const { sam, work, doSteps } = await routine();
  await doSteps(sam, 'Wash', 'Dress', 'Eat');
  expect(await outcomeOf(sam.send('tickStep', { ...work, stepId: 'Eat', done: false }))).toBe(
    'alreadyReviewed',
  );
});

test('next week’s steps cannot be done today', async () => {
  const { sam, choreId } = await routine();
  const step = { ...sam.occurrence(choreId, '2027-02-08'), stepId: 'Wash', done: true };
  expect(await outcomeOf(sam.send('tickStep', step))).toBe('tooEarlyToTick');
});

test('a half-done routine still has its one reminder', async () => {
  const { sam, doSteps } = await routine({ reminderOffsetsMin: [30] });
  await givePhone(sam);
  await doSteps(sam, 'Wash');
  stage.setTime('2027-02-01T17:30Z');
  await stage.runJob('sendReminders');
  expect(await pushesTo(sam)).toEqual(['Feed the cat / Due today at 18:00']);
});

describe('once a routine waits for approval', () => {
  async function submitted() {
    const scene = await routine({ requiresApproval: true });
    await scene.doSteps(scene.sam, 'Wash', 'Eat', 'Dress');
    return scene;
  }

  test('a rejection clears every step', async () => {
    const { jo, work, left } = await submitted();
    await jo.send('reviewChore', { ...work, verdict: 'reject' });
    expect(await left()).toEqual(['Wash', 'Dress', 'Eat']);
  });

  test('taking it back clears the step that was done last', async () => {
    const { sam, work, left } = await submitted();
    await sam.send('takeBackTick', work);
    expect(await left()).toEqual(['Dress']);
  });

  test('an earlier step’s Undo, arriving late from another device, leaves it waiting', async () => {
    const { sam, work, status } = await submitted();
    await sam.send('tickStep', { ...work, stepId: 'Wash', done: false });
    expect(await status()).toBe('submitted');
  });

  test('undoing that step takes it back', async () => {
    const { sam, work, left } = await submitted();
    await sam.send('tickStep', { ...work, stepId: 'Dress', done: false });
    expect(await left()).toEqual(['Dress']);
  });
});

describe('after an edit halfway', () => {
  async function edited() {
    const scene = await routine();
    await scene.doSteps(scene.sam, 'Wash', 'Dress');
    await scene.jo.send('saveChore', {
      choreId: scene.choreId,
      steps: stepsNamed('Eat', 'Shoes', 'Dress'),
    });
    return scene;
  }

  test('the steps that remain keep their progress', async () => {
    expect(await (await edited()).left()).toEqual(['Eat', 'Shoes']);
  });

  test('a step that was removed is refused', async () => {
    const { sam, doSteps } = await edited();
    expect(await outcomeOf(doSteps(sam, 'Wash'))).toBe('stepGone');
  });
});

describe('given to a sibling halfway, a routine', () => {
  async function givenAway() {
    const scene = await routine();
    await scene.doSteps(scene.sam, 'Wash');
    await scene.jo.send('reassignOccurrence', { ...scene.work, assigneeId: scene.mia.id });
    return scene;
  }

  test('starts afresh for them', async () => {
    expect(await (await givenAway()).left()).toEqual(['Wash', 'Dress', 'Eat']);
  });

  test('goes to a parent if the first child had finished it offline', async () => {
    const { sam, choreId, doSteps } = await givenAway();
    await doSteps(sam, 'Dress', 'Eat');
    expect(await occurrenceOf(sam, choreId)).toMatchObject({
      status: 'submitted',
      assigneeId: sam.id,
    });
  });
});

test('steps that arrive days late go to a parent', async () => {
  const { sam, doSteps, status } = await routine();
  await waitUntil(stage, '2027-02-04T09:00Z');
  await doSteps(sam, 'Wash', 'Dress', 'Eat');
  expect(await status()).toBe('submitted');
});

test.each([
  ['thirteen steps', range(13).map(String), 'tooMany'],
  ['one id twice', ['Wash', 'Wash'], 'invalidInput'],
])('a routine with %s is refused', async (_name, titles, reason) => {
  expect(await outcomeOf(routine({ steps: stepsNamed(...titles) }))).toBe(reason);
});

test('a Morning left undone does not open again once Bedtime is finished', async () => {
  const { jo, sam, choreId } = await routine({ dueTime: '08:00' });
  const bedtime = await jo.saveChore([sam], { dueTime: '19:30', steps: stepsNamed('Bath') });
  await sam.send('tickChore', sam.occurrence(bedtime));
  const todays = [await occurrenceOf(sam, choreId), await occurrenceOf(sam, bedtime)];
  expect(routineDueNext(todays, new Date('2027-02-01T07:00Z'))).toBe(todays[0]);
  expect(routineDueNext(todays, new Date('2027-02-01T19:40Z'))).toBeUndefined();
});
