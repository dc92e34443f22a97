import type { Person } from '../../dev/stage/person';
import { omit, range, union } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { eventsIn } from '../support/calendar';
import { privateStage, writeAll } from '../support/scenes';
import { choreOf, diaryOf, occurrenceOf, stillToDoIn, storedIn } from '../support/stored';
import {
  changeChore,
  changeOccurrence,
  format1Family,
  freshlyUpgraded,
  upgradedFamily,
} from '../support/upgradeScenes';

// Each block has a stage of its own, as a project slows with every family that it has held.

const fieldsOf = (document: object) => Object.keys(document).sort().join(' ');
const replanEverything = (parent: Person) =>
  parent.send('saveTrip', {
    absenceId: 'far-off',
    memberId: null,
    from: '2027-08-01',
    through: '2027-08-02',
  });

describe('what is stored', () => {
  const stage = privateStage();

  test('every occurrence has exactly the fields of a new one', async () => {
    const { jo, sam } = await upgradedFamily(stage);
    const upgraded = await storedIn(jo, paths.occurrences);
    const made = await occurrenceOf(sam, await jo.saveChore([sam]));
    expect(union(upgraded.map(fieldsOf))).toEqual([fieldsOf(made)]);
  });

  test.each(['none', 'daily', 'weekly', 'everyFewDays'] as const)(
    'every chore with the repeat %s has exactly the fields of a new one',
    async (repeat) => {
      const { jo, sam } = await upgradedFamily(stage);
      const upgraded = (await storedIn(jo, paths.chores)).filter((one) => one.repeat === repeat);
      const made = await choreOf(jo, await jo.saveChore([sam], { repeat }));
      expect(union(upgraded.map(fieldsOf))).toEqual([fieldsOf(made)]);
    },
  );

  test('every occurrence keeps its id and all that it said', async () => {
    const { jo } = await format1Family(stage);
    const before = await storedIn(jo, paths.occurrences);
    await stage.runJob('upgradeData');
    const kept = (await storedIn(jo, paths.occurrences)).filter(
      ({ status }) => status !== 'skipped',
    );
    expect(kept).toMatchObject(before.map((one) => omit(one, ['isOneOff', 'tickedAs'])));
  });

  test('replanning changes nothing, but for the turns after days away', async () => {
    const { jo } = await freshlyUpgraded(stage);
    const work = async () =>
      (await storedIn(jo, paths.occurrences))
        .filter(({ sharing, dueDate }) => sharing !== 'turns' || dueDate < '2027-01-22')
        .map((one) => omit(one, ['queueAfter']));
    const before = await work();
    await replanEverything(jo);
    expect(await work()).toEqual(before);
  });

  test('replanning changes no chore', async () => {
    const { jo } = await upgradedFamily(stage);
    const chores = async () =>
      (await storedIn(jo, paths.chores)).map((one) => omit(one, ['planVersion', 'plannedThrough']));
    const before = await chores();
    await replanEverything(jo);
    expect(await chores()).toEqual(before);
  });

  test('a history of several pages is converted to its end', async () => {
    const { jo } = await freshlyUpgraded(stage, async ({ sam }) => {
      const done = await occurrenceOf(sam, 'feed-cat', '2026-12-29');
      const history = range(450)
        .map((days) => addDays('2025-01-01', days))
        .map((dueDate) => ({
          ...done,
          dueDate,
          id: sam.occurrence('feed-cat', dueDate).occurrenceId,
        }));
      await writeAll(stage, paths.occurrences(sam.householdId), history);
    });
    const stored = await storedIn(jo, paths.occurrences, { choreId: 'feed-cat' });
    expect(union(stored.map(({ kind }) => kind))).toEqual(['calendar']);
  });

  test('weekdays left over from an earlier repeat do not join a fortnightly chore', async () => {
    const { jo } = await freshlyUpgraded(stage, ({ jo }) =>
      changeChore(jo, 'walk-dog', { repeat: 'everyFewWeeks', repeatDays: [1, 3] }),
    );
    expect(await choreOf(jo, 'walk-dog')).toMatchObject({ repeatEvery: 2, repeatDays: [] });
  });

  test('a chore on chosen days keeps them', async () => {
    const { jo } = await freshlyUpgraded(stage, ({ jo }) =>
      changeChore(jo, 'walk-dog', { repeat: 'chosenDays', repeatDays: [1, 4] }),
    );
    expect(await choreOf(jo, 'walk-dog')).toMatchObject({ repeatDays: [1, 4] });
  });

  test('a chore’s week starts when the household’s does', async () => {
    const { jo } = await freshlyUpgraded(stage, ({ jo }) =>
      stage.database.collection(paths.households).doc(jo.householdId).update({ weekStart: 6 }),
    );
    expect((await choreOf(jo, 'walk-dog')).weekStart).toBe(6);
  });

  test('Mia, who once walked the dog, is still involved in it', async () => {
    const { jo, sam, mia } = await upgradedFamily(stage);
    expect((await choreOf(jo, 'walk-dog')).involvedIds).toEqual([jo.id, sam.id, mia.id]);
  });

  test('a one-off is the same event in Sam’s calendar', async () => {
    const { sam } = await upgradedFamily(stage);
    const { url } = await sam.send('getCalendarFeed', { memberId: sam.id });
    const events = eventsIn((await renderFeed(stage.run, url))!);
    expect(events.find(({ summary }) => summary === 'Sweep the porch')?.uid).toBe(
      `sweep-porch_${sam.id}@${sam.householdId}.chorelark`,
    );
  });
});

describe('a deleted day', () => {
  const stage = privateStage();

  test('is skipped', async () => {
    const { sam } = await upgradedFamily(stage);
    expect((await occurrenceOf(sam, 'feed-cat', '2027-01-11')).status).toBe('skipped');
  });

  test('of Mia’s alone leaves Sam his', async () => {
    const { jo } = await upgradedFamily(stage);
    expect((await diaryOf(jo, 'tidy-room')).slice(4, 6)).toEqual([
      '2027-01-13 Mia skipped',
      '2027-01-13 Sam open',
    ]);
  });

  test('can be brought back', async () => {
    const { jo, sam } = await upgradedFamily(stage);
    await jo.send('restoreOccurrence', sam.occurrence('feed-cat', '2027-01-11'));
    expect((await occurrenceOf(sam, 'feed-cat', '2027-01-11')).status).toBe('open');
  });

  test('never replaces work that was done', async () => {
    const { sam } = await freshlyUpgraded(stage, ({ jo }) =>
      changeChore(jo, 'feed-cat', { deletedDays: [{ day: '2027-01-04', assigneeId: null }] }),
    );
    expect((await occurrenceOf(sam, 'feed-cat', '2027-01-04')).status).toBe('approved');
  });

  test('of a deleted series leaves nothing to show', async () => {
    const { mia } = await freshlyUpgraded(stage, ({ jo }) =>
      changeChore(jo, 'piano', { deletedDays: [{ day: '2027-01-10', assigneeId: null }] }),
    );
    expect(await occurrenceOf(mia, 'piano', '2027-01-10')).toBeNull();
  });
});

describe('undone work', () => {
  const stage = privateStage();

  const LIBRARY_BOOKS = '2026-12-31 Sam missed';
  const UNTIDY_ROOM = '2027-01-06 Sam missed';

  test('Sam still has to do the library books, his room, and what was sent back', async () => {
    const { jo } = await upgradedFamily(stage);
    expect(await stillToDoIn(jo)).toEqual([
      LIBRARY_BOOKS,
      '2027-01-05 Sam missed',
      UNTIDY_ROOM,
      '2027-01-07 Sam open',
    ]);
  });

  test('the latest miss of a deleted series is history', async () => {
    const { jo } = await freshlyUpgraded(stage, ({ jo }) =>
      changeChore(jo, 'tidy-room', { deleted: true, archived: true }),
    );
    expect(await stillToDoIn(jo)).not.toContain(UNTIDY_ROOM);
  });

  test('an earlier miss is history, although its series has been moved to a later start', async () => {
    const { jo } = await freshlyUpgraded(stage, ({ jo }) =>
      changeChore(jo, 'feed-cat', { dueDate: '2027-01-20' }),
    );
    expect(await stillToDoIn(jo)).not.toContain('2027-01-03 Sam missed');
  });

  test('a one-off that was missed 30 days ago is active again', async () => {
    const { jo } = await freshlyUpgraded(stage, () => stage.setTime('2027-01-30T09:00Z'));
    expect((await choreOf(jo, 'library-books')).archived).toBe(false);
  });

  describe.each([
    ['was missed 31 days ago', () => stage.setTime('2027-01-31T09:00Z')],
    [
      'was missed and then deleted',
      (sam: Person) => changeChore(sam, 'library-books', { deleted: true }),
    ],
    [
      'was missed by someone who has left',
      (sam: Person) =>
        stage.database
          .collection(paths.members(sam.householdId))
          .doc(sam.id)
          .update({ active: false }),
    ],
  ])('a one-off that %s', (_case, prepare) => {
    test('stays archived', async () => {
      const { jo } = await freshlyUpgraded(stage, ({ sam }) => prepare(sam));
      expect((await choreOf(jo, 'library-books')).archived).toBe(true);
    });

    test('is not to do', async () => {
      const { jo } = await freshlyUpgraded(stage, ({ sam }) => prepare(sam));
      expect(await stillToDoIn(jo)).not.toContain(LIBRARY_BOOKS);
    });
  });

  test('Sam’s tick of the missed library books goes to a parent', async () => {
    const { sam } = await freshlyUpgraded(stage, ({ sam }) =>
      changeOccurrence(sam, 'library-books', '2026-12-31', { requiresApproval: false }),
    );
    expect((await sam.tick('library-books', '2026-12-31')).status).toBe('submitted');
  });

  test('work that was ticked two days late is known to have been missed', async () => {
    const { mia } = await freshlyUpgraded(stage, ({ mia }) =>
      changeOccurrence(mia, 'piano', '2027-01-02', { completedAt: new Date('2027-01-04T18:00Z') }),
    );
    expect((await occurrenceOf(mia, 'piano', '2027-01-02')).wasMissed).toBe(true);
  });

  test('skipping the library books puts the chore away again', async () => {
    const { jo, sam } = await upgradedFamily(stage);
    await jo.send('deleteOccurrence', sam.occurrence('library-books', '2026-12-31'));
    expect((await choreOf(jo, 'library-books')).archived).toBe(true);
  });
});
