import { outcomeOf } from '../support/outcomes';
import {
  allow,
  parentAndChild,
  privateStage,
  sendAway,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { choreOf, diaryOf, occurrenceOf } from '../support/stored';

const stage = privateStage();

async function mondayMovedTo(dueDate: string, fields: ChoreFields = {}) {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'weekly', ...fields });
  const monday = sam.occurrence(choreId);
  await jo.send('rescheduleOccurrence', { ...monday, dueDate });
  return { jo, sam, choreId, monday };
}

describe('a Monday that is moved to Thursday', () => {
  test('leaves the series on Mondays', async () => {
    const { jo, choreId } = await mondayMovedTo('2027-02-04');
    expect(await diaryOf(jo, choreId, 2)).toEqual(['2027-02-04 Sam open', '2027-02-08 Sam open']);
  });

  test('stays there, and takes the new reward, when the series is edited on Wednesday', async () => {
    const { jo, sam, choreId } = await mondayMovedTo('2027-02-04');
    await waitUntil(stage, '2027-02-03T09:00Z');
    await jo.send('saveChore', { choreId, rewardAmount: '2' });
    expect(await occurrenceOf(sam, choreId, '2027-02-01')).toMatchObject({
      dueDate: '2027-02-04',
      rewardAmount: '2.00',
    });
  });

  test('is on time when it is ticked on Thursday', async () => {
    const { sam, monday } = await mondayMovedTo('2027-02-04');
    await waitUntil(stage, '2027-02-04T17:00Z');
    expect(await sam.send('tickChore', monday)).toMatchObject({ status: 'approved' });
  });

  test('waits for Sam’s return if he is then away on Thursday', async () => {
    const { jo, sam, choreId } = await mondayMovedTo('2027-02-04');
    await sendAway(jo, sam, '2027-02-04', '2027-02-05');
    expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-06 Sam open']);
  });

  test('opens on Thursday again after a rejection', async () => {
    const { jo, sam, choreId, monday } = await mondayMovedTo('2027-02-04', {
      requiresApproval: true,
    });
    await sam.send('tickChore', monday);
    await jo.send('reviewChore', { ...monday, verdict: 'reject' });
    expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-04 Sam open']);
  });
});

describe('the last day of a series, moved beyond its end,', () => {
  test('still follows a trip that is entered after that end', async () => {
    const { jo, sam, choreId } = await mondayMovedTo('2027-02-05', { lastDay: '2027-02-01' });
    await waitUntil(stage, '2027-02-03T09:00Z');
    await sendAway(jo, sam, '2027-02-05', '2027-02-06');
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-07 Sam open']);
  });

  test('ends the series when its new day is over', async () => {
    const { jo, choreId } = await mondayMovedTo('2027-02-05', { lastDay: '2027-02-01' });
    await waitUntil(stage, '2027-02-06T09:00Z');
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });
});

test('a new date for a one-off outranks an earlier move', async () => {
  const { jo, choreId } = await mondayMovedTo('2027-02-04', { repeat: 'none' });
  await jo.send('saveChore', { choreId, dueDate: '2027-02-02' });
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-02 Sam open']);
});

describe('a move is refused', () => {
  test('to a day that is over', async () => {
    expect(await outcomeOf(mondayMovedTo('2027-01-31'))).toBe('dateInPast');
  });

  test('to a day on which Sam is away', async () => {
    const { jo, sam, monday } = await mondayMovedTo('2027-02-04');
    await sendAway(jo, sam, '2027-02-06', '2027-02-06');
    expect(
      await outcomeOf(jo.send('rescheduleOccurrence', { ...monday, dueDate: '2027-02-06' })),
    ).toBe('awayThatDay');
  });

  test.each([
    ['tickChore', 'alreadyDone'],
    ['deleteOccurrence', 'dayChanged'],
  ] as const)('after %s from another phone', async (command, reason) => {
    const { jo, monday } = await mondayMovedTo('2027-02-04');
    await jo.send(command, monday);
    expect(
      await outcomeOf(jo.send('rescheduleOccurrence', { ...monday, dueDate: '2027-02-06' })),
    ).toBe(reason);
  });
});

describe('a child who may assign chores', () => {
  test.each([
    ['jo', 'notPermitted'],
    ['sam', 'done'],
  ] as const)('gets, on moving a chore that %s made, “%s”', async (maker, outcome) => {
    const family = await parentAndChild(stage);
    const { jo, sam } = family;
    await allow(jo, sam, 'assignChores');
    const work = sam.occurrence(await family[maker].saveChore([sam]));
    expect(
      await outcomeOf(sam.send('rescheduleOccurrence', { ...work, dueDate: '2027-02-06' })),
    ).toBe(outcome);
  });
});
