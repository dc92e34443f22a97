import { groupBy, union } from '../../collections';
import {
  nextScheduledDay,
  scheduledDayBefore,
  scheduledDays,
  type Calendar,
} from '../../schedule/calendar';
import { addDays, type Day } from '../../time/days';
import { DAYS_OF_GRACE } from '../lookups';
import {
  isChangedByHand,
  isDone,
  isSettled,
  isUndone,
  type Occurrence,
  type Slot,
} from '../occurrence';
import {
  afterTurn,
  atHomeOn,
  isPast,
  isRaceOver,
  nextInTurn,
  slotOf,
  type Planning,
} from './planning';

/** Whether it keeps its day whatever the schedule says: it is done, changed by hand, or due. */
export function holdsItsDay(planning: Planning, occurrence: Occurrence): boolean {
  const { kind, plannedDay, plannedFor, givenTo, dueTime, isTurn } = occurrence;
  if (isSettled(occurrence)) return true;
  if (kind !== 'calendar') return false;
  if (isChangedByHand(occurrence)) return planning.activeIds.includes(givenTo ?? plannedFor);
  // A turn that was withdrawn after it fell due is still that person's, so nobody inherits it.
  if (!isUndone(occurrence) && !isTurn) return false;
  return plannedDay < planning.from || isPast(planning, plannedDay, dueTime);
}

/** Who gets a scheduled day, beside those who hold it already. */
function dealDay(
  planning: Planning,
  day: Day,
  existing: Occurrence[],
  held: Occurrence[],
  queue: readonly string[],
): string[] {
  const { sharing, assigneeIds } = planning.chore;
  const atHome = atHomeOn(planning, day);
  if (sharing === 'turns') return held.length > 0 ? [] : nextInTurn(atHome, queue);
  if (sharing === 'firstCome' && isRaceOver(existing)) return [];

  // A series that changes hands starts for the newcomer on the first day that nobody else has had.
  const hasChangedHands = held.some(({ plannedFor }) => !assigneeIds.includes(plannedFor));
  const hasIt = (id: string): boolean =>
    existing.some((one) => one.plannedFor === id && isUndone(one));
  return hasChangedHands ? atHome.filter(hasIt) : atHome;
}

function spanOf(calendar: Calendar, day: Day): Pick<Slot, 'opensOn' | 'carriedThrough'> {
  const previous = scheduledDayBefore(calendar, day);
  const next = nextScheduledDay(calendar, addDays(day, 1));
  return {
    opensOn: previous && addDays(previous, 1),
    carriedThrough: next ? addDays(next, -1) : addDays(day, DAYS_OF_GRACE),
  };
}

export function calendarSlots(
  planning: Planning,
  calendar: Calendar,
  occurrences: readonly Occurrence[],
): Slot[] {
  const scheduled = scheduledDays(calendar, planning.from, planning.through);
  const byDay = groupBy(occurrences, ({ plannedDay }) => plannedDay);
  let queue = [...planning.queue];

  return union(scheduled, [...byDay.keys()])
    .sort()
    .flatMap((plannedDay) => {
      const existing = byDay.get(plannedDay) ?? [];
      const held = existing.filter((occurrence) => holdsItsDay(planning, occurrence));
      if (plannedDay < planning.from) return held.map(slotOf);

      const dealt = scheduled.includes(plannedDay)
        ? dealDay(planning, plannedDay, existing, held, queue)
        : [];
      const people = union(
        held.map(({ plannedFor }) => plannedFor),
        dealt,
      );
      const whoseTurn =
        planning.chore.sharing === 'turns' && (held.find(isDone)?.plannedFor ?? people[0]);
      if (whoseTurn) queue = afterTurn(queue, whoseTurn);

      const span = spanOf(calendar, plannedDay);
      return people.map((plannedFor): Slot => ({
        kind: 'calendar',
        plannedFor,
        plannedDay,
        ...span,
        queueAfter: plannedFor === whoseTurn ? queue : null,
      }));
    });
}
