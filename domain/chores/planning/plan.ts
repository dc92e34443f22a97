import { sortBy } from '../../collections';
import { withdrawn } from '../lifecycle';
import { withLookups } from '../lookups';
import { isSettled, isUndone, occurrenceIdOf, type Occurrence, type Slot } from '../occurrence';
import { afterDoneSlots, endsARound } from './afterDoneSlots';
import { calendarSlots } from './calendarSlots';
import { fillSlot, vacant } from './fillSlot';
import { oneOffSlots } from './oneOffSlots';
import type { Planning, WantedSlot } from './planning';

export const DAYS_AHEAD = 60;

function slotsOf(planning: Planning, existing: readonly Occurrence[]): WantedSlot[] {
  const { chore } = planning;
  if (chore.repeat === 'none') return oneOffSlots(planning, existing);
  if (chore.repeat === 'afterDone') return afterDoneSlots(planning, chore, existing);
  return calendarSlots(planning, chore, existing);
}

/** Whether two occurrences are the same piece of work, planned for different people. */
export function sharesSlot(first: Slot, second: Slot): boolean {
  const areOneOffs = first.kind === 'oneOff' && second.kind === 'oneOff';
  return areOneOffs || first.plannedDay === second.plannedDay;
}

function withoutSlot({ from }: Planning, occurrence: Occurrence): Occurrence {
  if (isSettled(occurrence) || endsARound(occurrence)) return occurrence;
  // The rota is dealt forward from a past turn, so that has to keep its queue.
  const queueAfter = occurrence.plannedDay < from ? occurrence.queueAfter : null;
  return { ...withdrawn(occurrence), carriedThrough: null, queueAfter };
}

/**
 * What a chore's occurrences should be: each of the existing ones, and any that are new. Creating,
 * editing, extending, days away, departures and a new time zone all go through here.
 */
export function planOccurrences(planning: Planning, stored: readonly Occurrence[]): Occurrence[] {
  const { chore, household, activeIds, now } = planning;
  // Work goes back to where it was planned if its new holder leaves.
  const existing = sortBy(stored, ({ id }) => id).map((one) =>
    isUndone(one) && one.givenTo !== null && !activeIds.includes(one.givenTo)
      ? { ...one, givenTo: null }
      : one,
  );
  const byId = new Map(existing.map((one) => [one.id, one]));

  const wanted = slotsOf(planning, existing).map((slot) => {
    const earlier = byId.get(occurrenceIdOf({ ...slot, choreId: chore.id }));
    return fillSlot(planning, slot, earlier ?? vacant(planning, { ...slot, carriedThrough: null }));
  });
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const others = existing
    .filter(({ id }) => !wantedIds.has(id))
    .map((one) => withoutSlot(planning, one));
  return [...wanted, ...others].map((one) => withLookups(one, household.timeZone, now));
}
