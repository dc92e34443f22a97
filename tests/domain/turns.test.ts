import fc from 'fast-check';
import { sharings, type Sharing } from '../../domain/chores/chore';
import { ticked } from '../../domain/chores/lifecycle';
import { isUndone, isWithdrawn, type Occurrence } from '../../domain/chores/occurrence';
import { range, union } from '../../domain/collections';
import { addDays, utcMidnight } from '../../domain/time/days';
import { after, HOUR } from '../../domain/time/durations';
import { choreWith, people, plan } from '../support/planning';
import { dayWithin, seeded, series } from './arbitraries';

const order = fc.shuffledSubarray(people, { minLength: 2 });
const rota = fc
  .tuple(series, order)
  .map(([schedule, assigneeIds]) => choreWith({ ...schedule, assigneeIds, sharing: 'turns' }));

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

const daysAway = fc.array(absence, { maxLength: 3 });

/** The plan after each of a run of edits, with ticks between them. */
function historyOf(sharing: fc.Arbitrary<Sharing>) {
  const edit = fc.record({
    schedule: series,
    assigneeIds: order,
    sharing,
    dueTime: fc.constantFrom('07:00', '18:00'),
    absences: daysAway,
    hoursLater: fc.nat(40),
    ticks: fc.array(fc.nat(6), { maxLength: 2 }),
  });

  return fc.array(edit, { minLength: 2, maxLength: 8 }).map((edits) => {
    let now = new Date('2027-02-10T00:00Z');
    let stored: Occurrence[] = [];
    return edits.map(({ schedule, absences, hoursLater, ticks, ...fields }) => {
      now = after(now, hoursLater * HOUR);
      const chore = choreWith({ ...schedule, ...fields });
      const planned = plan(chore, stored, { absences, now });
      stored = planned.map((one, index) =>
        // It is the server that closes a race, so none is ticked here.
        ticks.includes(index) && isUndone(one) && one.sharing !== 'firstCome'
          ? ticked(one, { id: one.assigneeId, role: 'child' }, now)
          : one,
      );
      return { chore, absences, now, planned };
    });
  });
}

test('with nobody away, turns differ by at most one over any span', () => {
  fc.assert(
    fc.property(rota, dayWithin(300), fc.nat(90), (chore, from, days) => {
      const planned = plan(chore, [], { now: utcMidnight(from), days });
      const counts = chore.assigneeIds.map(
        (id) => planned.filter(({ assigneeId }) => assigneeId === id).length,
      );
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    }),
    seeded,
  );
});

test('under any mix of edits, ticks and days away, no date has two turns', () => {
  fc.assert(
    fc.property(historyOf(fc.constant('turns')), (history) => {
      for (const { planned } of history) {
        const dates = planned.filter((one) => !isWithdrawn(one)).map(({ dueDate }) => dueDate);
        expect(dates).toEqual(union(dates));
      }
    }),
    seeded,
  );
});

test('planning a second time changes nothing', () => {
  fc.assert(
    fc.property(historyOf(fc.constantFrom(...sharings)), (history) => {
      for (const { chore, planned, ...circumstances } of history)
        expect(plan(chore, planned, circumstances)).toEqual(planned);
    }),
    seeded,
  );
});

test('extending day by day gives the same as planning at once', () => {
  fc.assert(
    fc.property(rota, daysAway, (chore, absences) => {
      const dayByDay: Occurrence[] = [];
      for (const offset of range(31)) {
        const from = addDays('2027-02-01', offset);
        const queue = dayByDay.at(-1)?.queueAfter ?? [];
        dayByDay.push(...plan(chore, [], { absences, from, queue, days: 0 }));
      }
      expect(dayByDay).toEqual(plan(chore, [], { absences, days: 30 }));
    }),
    seeded,
  );
});
