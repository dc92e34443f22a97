import { sortBy } from '../../collections';
import { addDays, laterDay } from '../../time/days';
import { dayAt } from '../../time/zones';
import { firstDayHome } from '../absence';
import type { Chore } from '../chore';
import { FOR_EVER } from '../lookups';
import { hasLapsed, isFinished, type Occurrence, type Slot } from '../occurrence';
import { afterTurn, atHomeOn, isPast, nextInTurn, slotOf, type Planning } from './planning';

type AfterDone = Extract<Chore, { repeat: 'afterDone' }>;

/** Whether the next one counts from this one. */
export function endsARound(occurrence: Occurrence): boolean {
  return (
    occurrence.status === 'approved' || occurrence.status === 'skipped' || hasLapsed(occurrence)
  );
}

function endedAt({ completedAt, skippedAt, dueAt }: Occurrence): Date {
  return completedAt ?? skippedAt ?? dueAt;
}

/** Whether an undone one stays as it is: it was changed by hand, or is due. */
function isUnderWay(planning: Planning, occurrence: Occurrence): boolean {
  const { assigneeIds, dueDate } = planning.chore;
  const { plannedFor, plannedDay, dueTime, givenTo, movedTo } = occurrence;
  if (isFinished(occurrence)) return false;
  if (givenTo !== null) return true;
  const isDue = plannedDay >= dueDate && isPast(planning, plannedDay, dueTime);
  return assigneeIds.includes(plannedFor) && (movedTo !== null || isDue);
}

/** `plannedFrom` is the day on which the last round ended, so planning again gives the same day. */
function nextRound(planning: Planning, chore: AfterDone, ended: Occurrence[]): Slot[] {
  const { timeZone, absences } = planning.household;
  const last = ended.at(-1);
  const endedOn = last ? dayAt(endedAt(last), timeZone) : null;
  const plannedDay = [
    chore.dueDate,
    chore.plannedFrom,
    ...(endedOn ? [addDays(endedOn, chore.repeatEvery)] : []),
    ...ended.map((one) => addDays(one.plannedDay, 1)),
  ].reduce(laterDay);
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
    opensOn: endedOn && addDays(endedOn, 1),
    carriedThrough: FOR_EVER,
    queueAfter: afterTurn(queue, plannedFor),
  }));
}

/** One occurrence is undone at a time. */
export function afterDoneSlots(
  planning: Planning,
  chore: AfterDone,
  occurrences: readonly Occurrence[],
): Slot[] {
  const ended = sortBy(occurrences.filter(endsARound), endedAt, ({ plannedDay }) => plannedDay);
  const current =
    occurrences.find(({ status }) => status === 'submitted') ??
    sortBy(occurrences, ({ plannedDay }) => plannedDay).find((one) => isUnderWay(planning, one));

  const next: Slot[] = current
    ? [{ ...slotOf(current), kind: 'afterDone', carriedThrough: FOR_EVER }]
    : nextRound(planning, chore, ended);
  return [...ended.map(slotOf), ...next];
}
