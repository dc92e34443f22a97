import { groupBy, union } from '../../collections';
import { scheduledDayBefore, scheduledDays, type Calendar } from '../../schedule/calendar';
import { addDays, type Day } from '../../time/days';
import { isChangedByHand, isDone, isSettled, isWithdrawn, type Occurrence } from '../occurrence';
import {
  afterTurn,
  atHomeOn,
  hasSlot,
  isPast,
  isRaceOver,
  nextInTurn,
  raceMovedTo,
  slotOf,
  type Planning,
  type WantedSlot,
} from './planning';

/** Whether it stays whatever the schedule says: it is done, changed by hand, sent back, or due. */
function holdsItsDay(planning: Planning, occurrence: Occurrence): boolean {
  const { kind, plannedDay, plannedFor, givenTo, reviewedBy, dueTime } = occurrence;
  if (isSettled(occurrence)) return true;
  if (kind !== 'calendar' || !hasSlot(occurrence)) return false;
  if (plannedDay < planning.from || isPast(planning, plannedDay, dueTime)) return true;
  const isDecided = isChangedByHand(occurrence) || reviewedBy !== null;
  return isDecided && planning.activeIds.includes(givenTo ?? plannedFor);
}

/**
 * The occurrences that hold their day, less those withdrawn from a race that is over. Mia is away
 * on 1 February, and Sam wins that day's race. Cancelling her trip gives her nothing to do.
 */
export function holdersOf(planning: Planning, occurrences: readonly Occurrence[]): Occurrence[] {
  const isOut = (one: Occurrence): boolean =>
    isWithdrawn(one) &&
    one.sharing !== 'each' &&
    isRaceOver(occurrences.filter(({ plannedDay }) => plannedDay === one.plannedDay));
  return occurrences.filter((one) => holdsItsDay(planning, one) && !isOut(one));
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
  const isOpenRace = held.every((one) => one.sharing === 'firstCome' && !isSettled(one));
  if (sharing === 'firstCome' && !isOpenRace) return [];

  // A series that changes hands starts for the newcomer on the first day that nobody else has had.
  const hasChangedHands = held.some(({ plannedFor }) => !assigneeIds.includes(plannedFor));
  const hadIt = assigneeIds.filter((id) =>
    existing.some((one) => one.plannedFor === id && hasSlot(one)),
  );
  return hasChangedHands ? hadIt : union(hadIt, atHome);
}

/**
 * Who goes to the back of the queue for a day that is not dealt again. A chore becomes a rota on
 * the evening of 1 February. If only Sam had that day, it was his turn. If Mia had it too, nobody's.
 */
function heldTurn(held: Occurrence[]): string | undefined {
  const turns = held.filter(
    ({ sharing }) => sharing === 'turns' || (sharing === 'each' && held.length === 1),
  );
  return (turns.find(isDone) ?? turns[0])?.plannedFor;
}

export function calendarSlots(
  planning: Planning,
  calendar: Calendar,
  occurrences: readonly Occurrence[],
): WantedSlot[] {
  const { chore, from, through } = planning;
  const scheduled = scheduledDays(calendar, from, through);
  const byDay = groupBy(occurrences, ({ plannedDay }) => plannedDay);
  let queue = [...planning.queue];

  return union(scheduled, [...byDay.keys()])
    .sort()
    .flatMap((plannedDay) => {
      const existing = byDay.get(plannedDay) ?? [];
      const held = holdersOf(planning, existing);
      if (plannedDay < from) return held.map(slotOf);

      const dealt = scheduled.includes(plannedDay)
        ? dealDay(planning, plannedDay, existing, held, queue)
        : [];
      const people = union(
        held.map(({ plannedFor }) => plannedFor),
        dealt,
      );
      const whoseTurn = chore.sharing === 'turns' && (dealt[0] ?? heldTurn(held));
      if (whoseTurn) queue = afterTurn(queue, whoseTurn);

      const previous = scheduledDayBefore(calendar, plannedDay);
      return people.map((plannedFor): WantedSlot => {
        const own = existing.find((one) => one.plannedFor === plannedFor);
        // A day that is not dealt again stays shared as it was.
        const { sharing } = own && held.includes(own) ? own : chore;
        return {
          kind: 'calendar',
          plannedFor,
          plannedDay,
          sharing,
          movedTo: sharing === 'firstCome' ? raceMovedTo(existing) : (own?.movedTo ?? null),
          opensOn: previous && addDays(previous, 1),
          queueAfter: plannedFor === whoseTurn ? queue : null,
        };
      });
    });
}
