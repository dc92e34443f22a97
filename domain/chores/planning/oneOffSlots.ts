import { union } from '../../collections';
import { laterDay, type Day } from '../../time/days';
import { firstDayHome } from '../absence';
import type { Chore } from '../chore';
import { isDone, isSettled, isUndone, isWithdrawn, type Occurrence } from '../occurrence';
import { holdersOf } from './calendarSlots';
import { isRaceOver, raceMovedTo, slotOf, type Planning, type WantedSlot } from './planning';

/**
 * The day in its occurrences' ids, which no edit changes. Sam's one-off for 1 February is put off
 * to the 5th, and Mia is added: both are planned for the 1st, and due on the 5th. Where format 1
 * left several such days, the latest counts.
 */
function plannedDayOf({ dueDate }: Chore, oneOffs: Occurrence[]): Day {
  return oneOffs.length > 0
    ? oneOffs.map(({ plannedDay }) => plannedDay).reduce(laterDay)
    : dueDate;
}

/** Nobody takes over a missed mark, so work whose day is over starts today for a newcomer. */
function movedTo({ chore, from }: Planning, work: Occurrence[]): Day | null {
  if (work.some(isUndone)) return raceMovedTo(work);
  return chore.dueDate < from ? from : null;
}

function whoDoesIt(planning: Planning, own: Occurrence[]): string[] {
  const { sharing, assigneeIds, dueDate } = planning.chore;
  if (sharing === 'each') return assigneeIds;
  if (own.some(isDone) || isRaceOver(own)) return [];

  const skippedIds = own.filter(isSettled).map(({ plannedFor }) => plannedFor);
  const runners = assigneeIds.filter((id) => !skippedIds.includes(id));
  if (sharing === 'turns') return runners.slice(0, 1);

  // A race is run by whoever is home first. Work that was given away waits for its holder.
  const { absences } = planning.household;
  const day = firstDayHome(absences, runners, movedTo(planning, own) ?? dueDate);
  const giverIds = own
    .filter(({ givenTo }) => givenTo !== null)
    .map(({ plannedFor }) => plannedFor);
  return runners.filter((id) => firstDayHome(absences, [id], day) === day || giverIds.includes(id));
}

export function oneOffSlots(planning: Planning, occurrences: readonly Occurrence[]): WantedSlot[] {
  const { chore, activeIds } = planning;
  const oneOffs = occurrences.filter((one) => one.kind === 'oneOff' && !isWithdrawn(one));
  const plannedDay = plannedDayOf(chore, oneOffs);
  // A series that becomes a one-off brings the work of that day along.
  const ofThatDay = occurrences.filter((one) => one.plannedDay === plannedDay);
  const own = [...new Map([...ofThatDay, ...oneOffs].map((one) => [one.plannedFor, one])).values()];
  // Work that was given away stays with its holder when the giver leaves the household.
  const held = own.filter(
    (one) => isSettled(one) || (one.givenTo !== null && !activeIds.includes(one.plannedFor)),
  );

  const people = union(
    held.map(({ plannedFor }) => plannedFor),
    whoDoesIt(planning, own),
  );
  const slots = people.map((plannedFor): WantedSlot => {
    const theirs = own.filter((one) => one.plannedFor === plannedFor);
    return {
      kind: 'oneOff',
      plannedFor,
      plannedDay: theirs[0]?.plannedDay ?? plannedDay,
      sharing: chore.sharing,
      movedTo: movedTo(planning, chore.sharing === 'firstCome' ? own : theirs),
      opensOn: null,
      queueAfter: null,
    };
  });
  const fromItsSeries = holdersOf(planning, occurrences).filter((one) => !own.includes(one));
  return [...slots, ...fromItsSeries.map(slotOf)];
}
