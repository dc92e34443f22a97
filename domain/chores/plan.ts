import { groupBy } from '../collections';
import type { Household } from '../family/household';
import { nextReminderAt } from '../reminders/timing';
import { addDays, type Day } from '../time/days';
import { instantOf } from '../time/zones';
import { isAway } from './absence';
import { termsOf, type Chore, type DeletedDay } from './chore';
import { isDone, isUndone, occurrenceIdOf, type Occurrence } from './occurrence';
import { nextScheduledDay, scheduledDays, type Schedule, type ScheduledDay } from './schedule';

export const DAYS_AHEAD = 60;

export interface Planning {
  chore: Chore;
  household: Pick<Household, 'timeZone' | 'absences'>;
  from: Day;
  through: Day;
  now: Date;
}

export interface Plan {
  /** Every occurrence that there is once the plan is carried out. */
  occurrences: Occurrence[];
  toWrite: Occurrence[];
  toDelete: Occurrence[];
}

function assigneesOn({ chore, household }: Planning, { day, index }: ScheduledDay): string[] {
  const { assigneeIds, sharing, deletedDays } = chore;
  // Turns follow the calendar alone, so nothing that happens on one day shifts another.
  const turn = sharing === 'turns' ? index % assigneeIds.length : 0;
  const atHome = [...assigneeIds.slice(turn), ...assigneeIds.slice(0, turn)].filter(
    (id) => !isAway(household.absences, id, day),
  );
  const isDeleted = (id: string): boolean =>
    deletedDays.some((deleted) => deleted.day === day && (deleted.assigneeId ?? id) === id);
  return (sharing === 'turns' ? atHome.slice(0, 1) : atHome).filter((id) => !isDeleted(id));
}

function occurrencesOn(planning: Planning, scheduled: ScheduledDay): Occurrence[] {
  const { chore, household, now } = planning;
  const dueAt = instantOf(scheduled.day, chore.dueTime, household.timeZone);
  return assigneesOn(planning, scheduled).map((assigneeId) => {
    const key = { choreId: chore.id, assigneeId, dueDate: scheduled.day };
    return {
      id: occurrenceIdOf(key),
      householdId: chore.householdId,
      ...key,
      ...termsOf(chore),
      dueAt,
      isOneOff: chore.repeat === 'none',
      opensOn: scheduled.previousDay && addDays(scheduled.previousDay, 1),
      status: 'open',
      completedAt: null,
      reviewedBy: null,
      note: null,
      rejections: [],
      takenBy: null,
      tickedAs: null,
      remindAt: nextReminderAt({ ...chore, dueAt }, now),
    };
  });
}

/** An edit reaches only open work: any of a one-off's, and what is still ahead in a series. */
function isFixed({ chore, household, now }: Planning, occurrence: Occurrence): boolean {
  const { assigneeId, dueDate, dueAt, status, isOneOff } = occurrence;
  if (isUndone(occurrence) && isAway(household.absences, assigneeId, dueDate)) return false;
  const becomesOneOff = chore.repeat === 'none' && chore.dueDate === dueDate;
  return status !== 'open' || (!isOneOff && !becomesOneOff && dueAt <= now);
}

/** Whether a fixed occurrence already stands for the same piece of work as a wanted one. */
function standsFor(chore: Chore, fixed: Occurrence, wanted: Occurrence, isNew: boolean): boolean {
  if (fixed.assigneeId === wanted.assigneeId || chore.sharing === 'turns') return true;
  if (chore.sharing === 'firstCome') return isDone(fixed) || fixed.sharing !== 'firstCome';
  // A series that changes hands starts for the newcomer on the first day nobody else has had.
  return isNew && !wanted.isOneOff && !chore.assigneeIds.includes(fixed.assigneeId);
}

function isSame(first: unknown[], second: unknown[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The wanted occurrence with the earlier one's reviews, or the earlier one if nothing differs. */
function revised(earlier: Occurrence, wanted: Occurrence): Occurrence {
  const timing = (one: Occurrence): unknown[] => [one.dueAt, one.reminderOffsetsMin];
  const content = (one: Occurrence): unknown[] => [one.id, one.opensOn, one.isOneOff, termsOf(one)];
  const keepsTiming = isSame(timing(earlier), timing(wanted));
  if (keepsTiming && isSame(content(earlier), content(wanted))) return earlier;
  const { note, reviewedBy, rejections } = earlier;
  const remindAt = keepsTiming ? earlier.remindAt : wanted.remindAt;
  return { ...wanted, note, reviewedBy, rejections, remindAt };
}

/**
 * Works out how to get from a chore's existing occurrences to those it should have. Creating,
 * editing, extending, absences, departures and a new time zone all go through here.
 */
export function planOccurrences(planning: Planning, existing: readonly Occurrence[]): Plan {
  const { chore, from, through } = planning;
  const fixed = new Set(existing.filter((occurrence) => isFixed(planning, occurrence)));
  // A one-off is the same piece of work on whichever day it is moved to.
  const existingByDay = groupBy(existing, ({ isOneOff, dueDate }) =>
    isOneOff && chore.repeat === 'none' ? chore.dueDate : dueDate,
  );

  const planned = scheduledDays(chore, from, through)
    .flatMap((scheduled) => occurrencesOn(planning, scheduled))
    .flatMap((wanted) => {
      const sameDay = existingByDay.get(wanted.dueDate) ?? [];
      const earlier = sameDay.find(({ assigneeId }) => assigneeId === wanted.assigneeId);
      if (sameDay.some((other) => fixed.has(other) && standsFor(chore, other, wanted, !earlier)))
        return [];
      return [earlier ? revised(earlier, wanted) : wanted];
    });

  const occurrences = [...fixed, ...planned];
  const unchanged = new Set(existing);
  const keptIds = new Set(occurrences.map(({ id }) => id));
  return {
    occurrences,
    toWrite: planned.filter((occurrence) => !unchanged.has(occurrence)),
    toDelete: existing.filter(({ id }) => !keptIds.has(id)),
  };
}

/** When an edit moves a series' next day, a repeat that was done in advance counts for the new one. */
export function daysDoneInAdvance(
  before: Schedule,
  chore: Chore,
  existing: readonly Occurrence[],
  today: Day,
): DeletedDay[] {
  const day = nextScheduledDay(chore, today);
  if (chore.repeat === 'none' || day === nextScheduledDay(before, today)) return [];
  return existing
    .filter(isDone)
    .filter(({ dueDate }) => dueDate > today && nextScheduledDay(chore, dueDate) !== dueDate)
    .map(({ assigneeId }) => ({ day, assigneeId: chore.sharing === 'each' ? assigneeId : null }));
}
