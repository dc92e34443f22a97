import { union } from '../../collections';
import type { Chore } from '../chore';
import { FOR_EVER } from '../lookups';
import { isSettled, type Occurrence, type Slot } from '../occurrence';
import { holdsItsDay } from './calendarSlots';
import { isRaceOver, slotOf, type Planning } from './planning';

/** Each person's one occurrence. A series that becomes a one-off brings those of that day along. */
function ownOccurrences(
  { dueDate }: Chore,
  occurrences: readonly Occurrence[],
): Map<string, Occurrence> {
  const ofThatDay = occurrences.filter(({ plannedDay }) => plannedDay === dueDate);
  const oneOffs = occurrences.filter(({ kind }) => kind === 'oneOff');
  return new Map([...ofThatDay, ...oneOffs].map((one) => [one.plannedFor, one]));
}

function whoDoesIt({ sharing, assigneeIds }: Chore, own: Occurrence[]): string[] {
  if (sharing === 'each') return assigneeIds;
  if (isRaceOver(own)) return [];
  return sharing === 'turns' ? assigneeIds.slice(0, 1) : assigneeIds;
}

export function oneOffSlots(planning: Planning, occurrences: readonly Occurrence[]): Slot[] {
  const { chore, activeIds } = planning;
  const byPerson = ownOccurrences(chore, occurrences);
  const own = [...byPerson.values()];
  // Work that was given away stays with its holder when the giver leaves the household.
  const held = own.filter(
    (one) => isSettled(one) || (one.givenTo !== null && !activeIds.includes(one.plannedFor)),
  );

  const people = union(
    held.map(({ plannedFor }) => plannedFor),
    whoDoesIt(chore, own),
  );
  const slots = people.map((plannedFor): Slot => ({
    kind: 'oneOff',
    plannedFor,
    plannedDay: byPerson.get(plannedFor)?.plannedDay ?? chore.dueDate,
    opensOn: null,
    carriedThrough: FOR_EVER,
    queueAfter: null,
  }));
  const fromItsSeries = occurrences.filter(
    (one) => !own.includes(one) && holdsItsDay(planning, one),
  );
  return [...slots, ...fromItsSeries.map(slotOf)];
}
