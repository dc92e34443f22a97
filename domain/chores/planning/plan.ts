import { withdrawn } from '../lifecycle';
import { withLookups } from '../lookups';
import { isUndone, isWithdrawn, occurrenceIdOf, type Occurrence, type Slot } from '../occurrence';
import { afterDoneSlots } from './afterDoneSlots';
import { calendarSlots } from './calendarSlots';
import { fillSlot, vacant } from './fillSlot';
import { oneOffSlots } from './oneOffSlots';
import type { Planning } from './planning';

export const DAYS_AHEAD = 60;

function slotsOf(planning: Planning, existing: readonly Occurrence[]): Slot[] {
  const { chore } = planning;
  if (chore.repeat === 'none') return oneOffSlots(planning, existing);
  if (chore.repeat === 'afterDone') return afterDoneSlots(planning, chore, existing);
  return calendarSlots(planning, chore, existing);
}

/** Whether two occurrences are the same piece of work, planned for different people. */
export function sharesSlot(first: Slot, second: Slot): boolean {
  return first.kind === 'oneOff'
    ? second.kind === 'oneOff'
    : first.plannedDay === second.plannedDay;
}

/** Whoever joins a first-come race joins it on the day that it was moved to. */
function withRacesMove(
  slot: Slot,
  occurrence: Occurrence,
  existing: readonly Occurrence[],
): Occurrence {
  const runner = existing.find(
    (one) => one.movedTo !== null && isUndone(one) && sharesSlot(slot, one),
  );
  return runner && isWithdrawn(occurrence)
    ? { ...occurrence, status: 'open', movedTo: runner.movedTo }
    : occurrence;
}

/**
 * What a chore's occurrences should be: each of the existing ones, and any that are new. Creating,
 * editing, extending, days away, departures and a new time zone all go through here.
 */
export function planOccurrences(planning: Planning, stored: readonly Occurrence[]): Occurrence[] {
  const { chore, household, activeIds, now } = planning;
  // Work goes back to where it was planned if its new holder leaves.
  const existing = stored.map((one) =>
    isUndone(one) && one.givenTo !== null && !activeIds.includes(one.givenTo)
      ? { ...one, givenTo: null }
      : one,
  );
  const byId = new Map(existing.map((one) => [one.id, one]));

  const wanted = slotsOf(planning, existing).map((slot) => {
    const earlier =
      byId.get(occurrenceIdOf({ ...slot, choreId: chore.id })) ?? vacant(planning, slot);
    return fillSlot(
      planning,
      slot,
      chore.sharing === 'firstCome' ? withRacesMove(slot, earlier, existing) : earlier,
    );
  });
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const unwanted = existing
    .filter(({ id }) => !wantedIds.has(id))
    .map((one) => ({ ...withdrawn(one), queueAfter: null }));
  return [...wanted, ...unwanted].map((one) => withLookups(one, household.timeZone, now));
}
