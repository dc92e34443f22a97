import { sortBy, without } from '../../collections';
import type { Household } from '../../family/household';
import type { Day } from '../../time/days';
import { instantOf, type Time } from '../../time/zones';
import { isAway } from '../absence';
import type { Chore } from '../chore';
import { isDone, isSettled, isUndone, type Occurrence, type Slot } from '../occurrence';

export interface Planning {
  /** Its `assigneeIds` are all active members. */
  chore: Chore;
  household: Pick<Household, 'timeZone' | 'absences'>;
  /** Those involved in the chore who are still members. */
  activeIds: readonly string[];
  /** The days in which a calendar repeat gets occurrences. */
  from: Day;
  through: Day;
  /** The `queueAfter` of the latest turn before `from`. */
  queue: readonly string[];
  now: Date;
}

export function slotOf(occurrence: Occurrence): Slot {
  const { kind, plannedFor, plannedDay, opensOn, carriedThrough, queueAfter } = occurrence;
  return { kind, plannedFor, plannedDay, opensOn, carriedThrough, queueAfter };
}

/** By the wall clock, as a stored instant is out of date when the time zone has just changed. */
export function isPast({ household, now }: Planning, day: Day, time: Time): boolean {
  return instantOf(day, time, household.timeZone) <= now;
}

export function atHomeOn({ chore, household }: Planning, day: Day): string[] {
  return chore.assigneeIds.filter((id) => !isAway(household.absences, id, day));
}

/** Whoever has waited longest. Those who have never had a turn go first, in the order picked. */
export function nextInTurn(candidates: readonly string[], queue: readonly string[]): string[] {
  return sortBy(candidates, (id) => queue.indexOf(id)).slice(0, 1);
}

export function afterTurn(queue: readonly string[], memberId: string): string[] {
  return [...without(queue, memberId), memberId];
}

/** A first-come race takes no more runners once it has been won, or skipped for all. */
export function isRaceOver(race: readonly Occurrence[]): boolean {
  return race.some(isDone) || (race.some(isSettled) && !race.some(isUndone));
}
