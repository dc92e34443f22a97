import { outcomeOf } from '../support/outcomes';
import { parentAndChild, privateStage, waitUntil, type ChoreFields } from '../support/scenes';
import { choreOf, diaryOf, occurrencesOf, rotaOf, stillToDoIn } from '../support/stored';

const stage = privateStage();

test.each<[string, ChoreFields, string[]]>([
  ['every two months', { repeat: 'everyFewMonths', repeatEvery: 2 }, ['2027-02-01', '2027-04-01']],
  [
    'on Tuesday and Friday of every fourth week',
    { repeat: 'everyFewWeeks', repeatEvery: 4, repeatDays: [2, 5] },
    ['2027-02-02', '2027-02-05', '2027-03-02', '2027-03-05', '2027-03-30', '2027-04-02'],
  ],
  [
    'on the first and the last Saturday',
    { repeat: 'monthlyByWeekday', repeatDays: [6], repeatWeeks: [1, -1] },
    ['2027-02-06', '2027-02-27', '2027-03-06', '2027-03-27'],
  ],
  [
    'daily until Wednesday',
    { repeat: 'daily', lastDay: '2027-02-03' },
    ['2027-02-01', '2027-02-02', '2027-02-03'],
  ],
])('a chore can repeat %s', async (_name, schedule, days) => {
  const jo = await stage.createHome();
  const occurrences = await occurrencesOf(jo, await jo.saveChore([jo], schedule));
  expect(occurrences.map(({ dueDate }) => dueDate)).toEqual(days);
});

test('a yearly chore that is done comes round again next year', async () => {
  const jo = await stage.createHome();
  const choreId = await jo.saveChore([jo], { repeat: 'everyFewMonths', repeatEvery: 12 });
  await jo.tick(choreId);
  await waitUntil(stage, '2027-12-03T09:00Z');
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Jo approved', '2028-02-01 Jo open']);
});

test('a series that would end before its first day is refused', async () => {
  const jo = await stage.createHome();
  expect(
    await outcomeOf(
      jo.saveChore([jo], { repeat: 'chosenDays', repeatDays: [5], lastDay: '2027-02-04' }),
    ),
  ).toBe('noDaysLeft');
});

describe('a daily chore that ends on Wednesday', () => {
  async function untilWednesday() {
    const { jo, sam } = await parentAndChild(stage);
    return {
      jo,
      sam,
      choreId: await jo.saveChore([sam], { repeat: 'daily', lastDay: '2027-02-03' }),
    };
  }

  test('is active to the end of Wednesday', async () => {
    const { jo, choreId } = await untilWednesday();
    await waitUntil(stage, '2027-02-03T23:59Z');
    expect((await choreOf(jo, choreId)).archived).toBe(false);
  });

  test('is archived on Thursday', async () => {
    const { jo, choreId } = await untilWednesday();
    await waitUntil(stage, '2027-02-04T00:00Z');
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });

  test('leaves its last miss still to do', async () => {
    const { jo } = await untilWednesday();
    await waitUntil(stage, '2027-02-06T09:00Z');
    expect(await stillToDoIn(jo)).toEqual(['2027-02-03 Sam missed']);
  });

  test('lets Sam try again when its last day is sent back after the end', async () => {
    const { jo, sam, choreId } = await untilWednesday();
    await waitUntil(stage, '2027-02-06T09:00Z');
    await sam.tick(choreId, '2027-02-03');
    await jo.send('reviewChore', { ...sam.occurrence(choreId, '2027-02-03'), verdict: 'reject' });
    expect(await sam.tick(choreId, '2027-02-03')).toMatchObject({ status: 'submitted' });
  });

  test('runs on when its end is taken away', async () => {
    const { jo, choreId } = await untilWednesday();
    await jo.send('saveChore', { choreId, lastDay: null });
    expect(await occurrencesOf(jo, choreId)).toHaveLength(61);
  });

  test('loses Wednesday when it is made to end on Tuesday', async () => {
    const { jo, choreId } = await untilWednesday();
    await jo.send('saveChore', { choreId, lastDay: '2027-02-02' });
    expect(await rotaOf(jo, choreId, 4)).toBe('S S - -');
  });
});
