import { addDays, laterDay, type Day } from '../time/days';
import { after, DAY } from '../time/durations';
import { dayAt } from '../time/zones';
import { hasLapsed, isSentBack, isUndone, type Occurrence } from './occurrence';

/** For work that no repeat comes to replace. */
export const FOR_EVER: Day = '9999-12-31';

/** How long a repeat stays to do when no next one ends that: it was sent back, or was the last. */
export const DAYS_OF_GRACE = 7;

/** How long an offline phone has in which to deliver a tick for withdrawn work. */
const WITHDRAWN_KEPT_FOR = 90 * DAY;

/**
 * When Still to do lists it. A weekly chore that is left undone on Monday 1 February is there from
 * the 2nd to the 7th. If it is ticked, and sent back on the 3rd, it is there until the 10th.
 */
function toDoSpan(occurrence: Occurrence, timeZone: string): [from: Day, through: Day] | null {
  const { dueDate, carriedThrough, rejections, isOptional } = occurrence;
  const rejection = rejections.at(-1);
  const sentBackOn = rejection && dayAt(rejection.at, timeZone);
  // Its own day may be long past, and its note still has to be seen.
  if (sentBackOn && occurrence.status === 'ended') return [sentBackOn, addDays(sentBackOn, 1)];

  if (!isUndone(occurrence) || hasLapsed(occurrence) || carriedThrough === null) return null;
  if (sentBackOn && isSentBack(occurrence))
    return [sentBackOn, laterDay(carriedThrough, addDays(sentBackOn, DAYS_OF_GRACE))];
  return isOptional || carriedThrough <= dueDate ? null : [addDays(dueDate, 1), carriedThrough];
}

export function withLookups(occurrence: Occurrence, timeZone: string, now: Date): Occurrence {
  const [toDoFrom = null, toDoThrough = null] = toDoSpan(occurrence, timeZone) ?? [];
  const keptFrom = occurrence.dueAt > now ? occurrence.dueAt : now;
  // A rejection is history, which never expires.
  const expires = occurrence.status === 'withdrawn' && occurrence.rejections.length === 0;
  return {
    ...occurrence,
    isTurn: occurrence.queueAfter !== null,
    toDoFrom,
    toDoThrough,
    deleteAt: expires ? (occurrence.deleteAt ?? after(keptFrom, WITHDRAWN_KEPT_FOR)) : null,
  };
}

/** Today's own work is left out, as Today shows that anyway. */
export function isStillToDo({ toDoFrom, toDoThrough, dueDate }: Occurrence, today: Day): boolean {
  if (toDoFrom === null || toDoThrough === null) return false;
  return toDoFrom <= today && today <= toDoThrough && dueDate !== today;
}
