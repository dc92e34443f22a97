import { latestById } from '../../collections';
import { nextScheduledDay, type Calendar } from '../../schedule/calendar';
import { hasSameSchedule } from '../../schedule/schedule';
import { laterDay } from '../../time/days';
import type { Chore } from '../chore';
import { skipped } from '../lifecycle';
import { isDone, isSettled, isUndone, type Occurrence } from '../occurrence';
import { vacant } from './fillSlot';
import { slotOf, type Planning } from './planning';

/** The parent's latest word on a one-off's day outranks an earlier move, or that day's skip. */
function onNewDay({ dueDate }: Chore, occurrence: Occurrence): Occurrence {
  const isOfThatDay = occurrence.kind !== 'oneOff' && occurrence.plannedDay === dueDate;
  if (isOfThatDay && occurrence.status === 'skipped')
    return { ...occurrence, status: 'withdrawn', skippedAt: null, movedTo: null };
  const isReached = isUndone(occurrence) && (isOfThatDay || occurrence.kind === 'oneOff');
  return isReached ? { ...occurrence, movedTo: null } : occurrence;
}

/** Work up to the first round's day counts as a round. Later days of the old schedule do not. */
function asRound({ chore, from }: Planning, occurrence: Occurrence): Occurrence {
  const isWork = isDone(occurrence) || isUndone(occurrence);
  const isRound = isWork && occurrence.plannedDay <= laterDay(chore.dueDate, from);
  return isRound ? { ...occurrence, kind: 'afterDone' } : occurrence;
}

/** Sunday's is done on Monday, and the series moves to Saturdays: this Saturday is skipped. */
function skipsForWorkDoneAhead(
  planning: Planning,
  before: Calendar,
  calendar: Calendar,
  existing: readonly Occurrence[],
): Occurrence[] {
  const { from, now } = planning;
  const plannedDay = nextScheduledDay(calendar, from);
  if (plannedDay === null || plannedDay === nextScheduledDay(before, from)) return [];
  if (existing.some((one) => one.plannedDay === plannedDay && isSettled(one))) return [];

  const stranded = existing.filter(
    (one) =>
      isDone(one) &&
      one.plannedDay > from &&
      nextScheduledDay(calendar, one.plannedDay) !== one.plannedDay,
  );
  return stranded.map((one) => {
    const first = vacant(planning, { ...slotOf(one), plannedDay, carriedThrough: plannedDay });
    // That day may have been planned before, and someone's tick for it may be waiting on a phone.
    const { holderIds, doneSteps, rejections } =
      existing.find(({ id }) => id === first.id) ?? first;
    return skipped({ ...first, holderIds, doneSteps, rejections }, now);
  });
}

/** The few cases in which a new schedule changes what people decided. Planning then does the rest. */
export function followEdit(
  planning: Planning,
  before: Chore,
  existing: readonly Occurrence[],
): readonly Occurrence[] {
  const { chore } = planning;
  if (hasSameSchedule(before, chore)) return existing;
  if (chore.repeat === 'none') return existing.map((one) => onNewDay(chore, one));
  if (before.repeat === 'afterDone') return existing;
  if (chore.repeat === 'afterDone') return existing.map((one) => asRound(planning, one));
  return latestById(existing, skipsForWorkDoneAhead(planning, before, chore, existing));
}
