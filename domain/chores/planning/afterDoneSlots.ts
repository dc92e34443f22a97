import { sortBy } from '../../collections';
import { addDays, laterDay, type Day } from '../../time/days';
import { dayAt } from '../../time/zones';
import { firstDayHome } from '../absence';
import type { Chore } from '../chore';
import { hasLapsed, isFinished, isSentBack, isSettled, type Occurrence } from '../occurrence';
import {
  afterTurn,
  atHomeOn,
  isPast,
  nextInTurn,
  slotOf,
  type Planning,
  type WantedSlot,
} from './planning';

type AfterDone = Extract<Chore, { repeat: 'afterDone' }>;

/** Whether the next one counts from this one. */
export function endsARound(occurrence: Occurrence): boolean {
  const { kind, status } = occurrence;
  return (
    kind === 'afterDone' && (status === 'approved' || status === 'skipped' || hasLapsed(occurrence))
  );
}

function endedAt({ completedAt, skippedAt, dueAt }: Occurrence): Date {
  return completedAt ?? skippedAt ?? dueAt;
}

/** Whether an undone one stays as it is: it was changed by hand or sent back, or is due. */
function isUnderWay(planning: Planning, occurrence: Occurrence): boolean {
  const { assigneeIds, dueDate, dueTime } = planning.chore;
  const { plannedFor, plannedDay, givenTo, movedTo } = occurrence;
  if (isFinished(occurrence)) return false;
  if (givenTo !== null) return true;
  const hasBegun = isSentBack(occurrence) || isPast(planning, plannedDay, dueTime);
  return (
    assigneeIds.includes(plannedFor) && (movedTo !== null || (plannedDay >= dueDate && hasBegun))
  );
}

/**
 * Passes over days that are done or skipped, as a round there could take their id. A daily chore's
 * 3 February is skipped, and it then repeats after it was done, from the 3rd: it starts on the 4th.
 */
function firstFreeDay(day: Day, occurrences: readonly Occurrence[]): Day {
  const isUsed = occurrences.some((one) => one.plannedDay === day && isSettled(one));
  return isUsed ? firstFreeDay(addDays(day, 1), occurrences) : day;
}

function nextRound(planning: Planning, chore: AfterDone, occurrences: Occurrence[]): WantedSlot[] {
  const { timeZone, absences } = planning.household;
  const ended = occurrences.filter(endsARound);
  const last = ended.at(-1);
  const endedOn = last ? dayAt(endedAt(last), timeZone) : null;
  const earliest = [
    chore.dueDate,
    planning.from,
    ...(endedOn ? [addDays(endedOn, chore.repeatEvery)] : []),
    ...ended.map((one) => addDays(one.plannedDay, 1)),
  ].reduce(laterDay);
  const plannedDay = firstFreeDay(earliest, occurrences);
  if (chore.lastDay !== null && plannedDay > chore.lastDay) return [];

  const queue = ended.reduce<string[]>(
    (before, one) => afterTurn(one.queueAfter ?? before, one.plannedFor),
    [],
  );
  const atHome = atHomeOn(planning, firstDayHome(absences, chore.assigneeIds, plannedDay));
  return nextInTurn(atHome.length > 0 ? atHome : chore.assigneeIds, queue).map((plannedFor) => ({
    kind: 'afterDone',
    plannedFor,
    plannedDay,
    sharing: chore.sharing,
    movedTo: null,
    opensOn: endedOn && addDays(endedOn, 1),
    queueAfter: afterTurn(queue, plannedFor),
  }));
}

/** One occurrence is undone at a time. */
export function afterDoneSlots(
  planning: Planning,
  chore: AfterDone,
  occurrences: readonly Occurrence[],
): WantedSlot[] {
  const inOrder = sortBy(occurrences, ({ plannedDay }) => plannedDay);
  const rounds = inOrder.filter(({ kind }) => kind === 'afterDone');
  const current =
    rounds.find(({ status }) => status === 'submitted') ??
    rounds.find((one) => isUnderWay(planning, one));
  return current ? [slotOf(current)] : nextRound(planning, chore, inOrder);
}
