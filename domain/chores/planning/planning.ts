import { sortBy, without } from '../../collections';
import type { Household } from '../../family/household';
import type { QuietHours } from '../../reminders/timing';
import type { Day } from '../../time/days';
import { instantOf, type Time } from '../../time/zones';
import { isAway } from '../absence';
import type { Chore } from '../chore';
import { isSettled, isUndone, isWithdrawn, type Occurrence, type Slot } from '../occurrence';

export interface Planning {
  /** Its `assigneeIds` are all active members. */
  chore: Chore;
  household: QuietHours & Pick<Household, 'dayBeforeZoneChange' | 'absences'>;
  /** Those involved in the chore who are still members. */
  activeIds: readonly string[];
  /** The days in which a calendar repeat gets occurrences. */
  from: Day;
  through: Day;
  /** The `queueAfter` of the latest turn before `from`. */
  queue: readonly string[];
  now: Date;
}

/** A slot that the schedule wants filled. Everyone in a race has the same sharing and move. */
export type WantedSlot = Omit<Slot, 'carriedThrough'> & Pick<Occurrence, 'sharing' | 'movedTo'>;

export function slotOf(occurrence: Occurrence): WantedSlot {
  const { kind, plannedFor, plannedDay, opensOn, queueAfter, sharing, movedTo } = occurrence;
  return { kind, plannedFor, plannedDay, opensOn, queueAfter, sharing, movedTo };
}

/** Work that is withdrawn for a day away keeps its slot. Work that is unwanted is given up. */
export function hasSlot(occurrence: Occurrence): boolean {
  return !isWithdrawn(occurrence) || occurrence.carriedThrough !== null;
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

/** Work that only one person is to do takes no more runners once it is won or skipped. */
export function isRaceOver(race: readonly Occurrence[]): boolean {
  return race.some((one) => isSettled(one) && one.sharing !== 'each');
}

/** Whoever joins a first-come race joins it on the day that it was moved to. */
export function raceMovedTo(race: readonly Occurrence[]): Day | null {
  return race.find((one) => isUndone(one) && one.movedTo !== null)?.movedTo ?? null;
}
