import { groupBy, latestById, sortBy } from '../collections';
import { daysFrom } from '../schedule/calendar';
import type { Day } from '../time/days';
import { isAway, type Absence } from './absence';
import type { Chore } from './chore';
import { isFinished, isUndone, isWithdrawn, type Occurrence } from './occurrence';
import { planOccurrences } from './planning/plan';
import type { Planning } from './planning/planning';

const DATES_SHOWN = 3;
/** Room for as many again that are done, skipped or moved. */
const DATES_PLANNED = 2 * DATES_SHOWN + 1;
const DATES_SEARCHED = 400;

export interface NextDate {
  day: Day;
  occurrences: Occurrence[];
}

/** How far a calendar repeat has to be planned for its next dates to show. */
export function horizonOf(chore: Chore, absences: readonly Absence[], today: Day): Day {
  if (chore.repeat === 'afterDone') return today;
  const atHome: Day[] = [];
  let searched = 0;
  for (const day of daysFrom(chore, today)) {
    if (chore.assigneeIds.some((id) => !isAway(absences, id, day))) atHome.push(day);
    searched += 1;
    if (atHome.length === DATES_PLANNED || searched === DATES_SEARCHED) break;
  }
  return atHome.at(-1) ?? today;
}

/** The rounds that follow if each is done on its day. */
function roundsAhead(planning: Planning, planned: Occurrence[], count: number): Occurrence[] {
  const current = planned.find((one) => !isFinished(one));
  if (!current || count === 0) return [];
  const completedAt =
    current.completedAt ?? (current.dueAt > planning.now ? current.dueAt : planning.now);
  const next = planOccurrences(
    { ...planning, chore: { ...planning.chore, plannedFrom: planning.from } },
    latestById(planned, [{ ...current, status: 'approved', completedAt }]),
  );
  return [current, ...roundsAhead(planning, next, count - 1)];
}

/** The next three days with work to do, and any before the last of them that is skipped or done. */
export function nextDates(planning: Planning, planned: Occurrence[]): NextDate[] {
  const occurrences =
    planning.chore.repeat === 'afterDone'
      ? roundsAhead(planning, planned, DATES_SHOWN + 1)
      : planned;
  return firstDates(occurrences, planning.from);
}

export function firstDates(occurrences: readonly Occurrence[], today: Day): NextDate[] {
  const ahead = occurrences.filter(
    (one) => !isWithdrawn(one) && (isUndone(one) ? one.dueDate >= today : one.dueDate > today),
  );
  const dates = [
    ...groupBy(
      sortBy(ahead, ({ dueDate }) => dueDate),
      ({ dueDate }) => dueDate,
    ),
  ].map(([day, theirs]) => ({ day, occurrences: theirs }));
  const last = dates.filter((date) => date.occurrences.some(isUndone))[DATES_SHOWN - 1];
  return last ? dates.filter(({ day }) => day <= last.day) : dates;
}
