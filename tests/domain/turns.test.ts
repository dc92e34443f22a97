import fc from 'fast-check';
import type { Absence } from '../../domain/chores/absence';
import { sharings, type Chore } from '../../domain/chores/chore';
import { ticked } from '../../domain/chores/lifecycle';
import type { Occurrence } from '../../domain/chores/occurrence';
import { planOccurrences } from '../../domain/chores/planning/plan';
import { addDays, utcMidnight } from '../../domain/time/days';
import { after, HOUR } from '../../domain/time/durations';
import { dayAt } from '../../domain/time/zones';
import { dayWithin, seeded, series } from './arbitraries';

const people = ['ann', 'ben', 'cat', 'dev'];
const order = fc.shuffledSubarray(people, { minLength: 2 });

function turnsChore(fields: Partial<Chore>) {
  return {
    id: 'dishes',
    sharing: 'turns',
    dueTime: '18:00',
    reminderOffsetsMin: [],
    deletedDays: [],
    ...fields,
  } as Chore;
}

function plan(
  chore: Chore,
  absences: Absence[],
  now: Date,
  days: number,
  existing: Occurrence[] = [],
) {
  const from = dayAt(now, 'UTC');
  return planOccurrences(
    { chore, household: { timeZone: 'UTC', absences }, from, through: addDays(from, days), now },
    existing,
  );
}

test('with nobody away, turns differ by at most one over any span', () => {
  fc.assert(
    fc.property(series, order, dayWithin(300), fc.nat(90), (schedule, assigneeIds, from, days) => {
      const { occurrences } = plan(
        turnsChore({ ...schedule, assigneeIds }),
        [],
        utcMidnight(from),
        days,
      );
      const counts = assigneeIds.map(
        (id) => occurrences.filter(({ assigneeId }) => assigneeId === id).length,
      );
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    }),
    seeded,
  );
});

const absence = fc.oneof(
  fc.record({
    id: fc.constant('trip'),
    kind: fc.constant('trip'),
    memberId: fc.constantFrom(null, ...people),
    from: dayWithin(50),
    through: dayWithin(60),
  }),
  fc.record({
    id: fc.constant('homes'),
    kind: fc.constant('twoHomes'),
    memberId: fc.constantFrom(...people),
    from: dayWithin(50),
    awayDays: fc.uniqueArray(fc.nat(13)),
  }),
);

const edits = fc.array(
  fc.record({
    schedule: series,
    assigneeIds: order,
    dueTime: fc.constantFrom('07:00', '18:00'),
    absences: fc.array(absence, { maxLength: 3 }),
    hoursLater: fc.nat(40),
    ticks: fc.array(fc.nat(6), { maxLength: 2 }),
  }),
  { minLength: 2, maxLength: 8 },
);

test('under any mix of edits, ticks and days away, no date has two turns', () => {
  fc.assert(
    fc.property(edits, (steps) => {
      let now = new Date('2027-02-10T00:00Z');
      let occurrences: Occurrence[] = [];
      for (const { schedule, absences, hoursLater, ticks, ...fields } of steps) {
        now = after(now, hoursLater * HOUR);
        const planned = plan(
          turnsChore({ ...schedule, ...fields }),
          absences,
          now,
          14,
          occurrences,
        ).occurrences;
        occurrences = planned.map((occurrence, index) =>
          ticks.includes(index) ? ticked(occurrence, now) : occurrence,
        );
        expect(new Set(occurrences.map(({ dueDate }) => dueDate)).size).toBe(occurrences.length);
      }
    }),
    seeded,
  );
});

test('planning a second time changes nothing', () => {
  fc.assert(
    fc.property(
      series,
      order,
      fc.constantFrom(...sharings),
      fc.array(absence),
      (schedule, assigneeIds, sharing, absences) => {
        const chore = turnsChore({ ...schedule, assigneeIds, sharing });
        const now = new Date('2027-02-01T19:00Z');
        const first = plan(chore, absences, now, 20);
        expect(plan(chore, absences, now, 20, first.occurrences)).toMatchObject({
          toWrite: [],
          toDelete: [],
        });
      },
    ),
    seeded,
  );
});
