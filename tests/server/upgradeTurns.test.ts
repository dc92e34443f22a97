import type { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { privateStage, waitUntil } from '../support/scenes';
import { diaryOf, occurrenceOf, occurrencesOf } from '../support/stored';
import { changeChore, freshlyUpgraded, upgradedFamily } from '../support/upgradeScenes';

const stage = privateStage();

/** The initials of those who lay the table in these days. */
async function tableRota(parent: Person, from: string, through: string) {
  return (await diaryOf(parent, 'lay-table'))
    .map((line) => line.split(' '))
    .filter(([day, , status]) => day >= from && day <= through && status !== 'skipped')
    .map(([, name]) => name[0])
    .join(' ');
}

async function eraseTurns(parent: Person, from: string, through: string) {
  const stored = stage.database.collection(paths.occurrences(parent.householdId));
  for (const { id, dueDate } of await occurrencesOf(parent, 'lay-table')) {
    if (dueDate >= from && dueDate <= through) await stored.doc(id).delete();
  }
}

const rename = (parent: Person) =>
  parent.send('saveChore', { choreId: 'lay-table', title: 'Set the table' });

test('the rota is as the family last saw it', async () => {
  const { jo } = await upgradedFamily(stage);
  expect(await tableRota(jo, '2027-01-08', '2027-02-09')).toBe('M S M M S S S M S');
});

test('a deleted turn is skipped for Sam, whose it was', async () => {
  const { sam } = await upgradedFamily(stage);
  expect((await occurrenceOf(sam, 'lay-table', '2027-01-10')).status).toBe('skipped');
});

test('the next extension goes on from Mia’s turn, which was the last', async () => {
  const { jo } = await upgradedFamily(stage);
  await waitUntil(stage, '2027-01-10T09:00Z');
  expect(await tableRota(jo, '2027-03-05', '2027-03-11')).toBe('S M S');
});

describe('the next edit', () => {
  test('keeps the rota up to the trip', async () => {
    const { jo } = await upgradedFamily(stage);
    await rename(jo);
    expect(await tableRota(jo, '2027-01-08', '2027-01-21')).toBe('M S M');
  });

  test('evens out the runs of turns that days away had caused', async () => {
    const { jo } = await upgradedFamily(stage);
    await rename(jo);
    expect(await tableRota(jo, '2027-01-08', '2027-02-09')).toBe('M S M S M S M S M');
  });

  test('keeps the rota when it comes weeks later', async () => {
    const { jo } = await upgradedFamily(stage);
    stage.setTime('2027-02-02T09:00Z');
    await rename(jo);
    expect(await tableRota(jo, '2027-02-03', '2027-02-12')).toBe('S M S M');
  });

  test('leaves Mia the next turn that she was shown, although she had the last', async () => {
    const { jo } = await freshlyUpgraded(stage, () => stage.setTime('2027-01-24T09:00Z'));
    await rename(jo);
    expect(await tableRota(jo, '2027-01-19', '2027-01-28')).toBe('M M S');
  });

  test('keeps a new rota that starts with whoever was picked second', async () => {
    const { jo } = await freshlyUpgraded(stage, async ({ jo }) => {
      await eraseTurns(jo, '2026-12-29', '2027-01-07');
      await changeChore(jo, 'lay-table', { deletedDays: [] });
      stage.setTime('2027-01-11T09:00Z');
    });
    await rename(jo);
    expect(await tableRota(jo, '2027-01-08', '2027-01-21')).toBe('M S M');
  });

  test('takes no turn for a deleted day that the schedule has since left', async () => {
    const { jo } = await freshlyUpgraded(stage, ({ jo }) =>
      changeChore(jo, 'lay-table', {
        deletedDays: [
          { day: '2027-01-10', assigneeId: null },
          { day: '2027-01-14', assigneeId: null },
        ],
      }),
    );
    await rename(jo);
    expect(await tableRota(jo, '2027-01-08', '2027-01-21')).toBe('M S M');
  });
});
