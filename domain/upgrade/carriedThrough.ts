import { DAYS_OF_GRACE, FOR_EVER } from '../chores/lookups';
import type { Occurrence } from '../chores/occurrence';
import { nextScheduledDay } from '../schedule/calendar';
import { addDays, earlierDay, type Day } from '../time/days';
import { dayAt } from '../time/zones';
import type { Upgrading } from './upgrading';

/** Format 1 put a missed one-off away. Bringing back every one would flood Today. */
const MISSES_REVIVED_DAYS = 30;

function isWorthReviving({ chore, household, now }: Upgrading, miss: Occurrence): boolean {
  const oldest = addDays(dayAt(now, household.timeZone), -MISSES_REVIVED_DAYS);
  // A chore that is still active could never finish while a part of it lay hidden.
  return chore.assigneeIds.includes(miss.assigneeId) && (miss.dueDate >= oldest || !chore.archived);
}

/** The stored days count too, as the schedule may have been another at the time. */
function nextRepeat({ chore, occurrences }: Upgrading, day: Day): Day | null {
  const scheduled = chore.repeat === 'afterDone' ? null : nextScheduledDay(chore, addDays(day, 1));
  const stored = occurrences.map(({ plannedDay }) => plannedDay).filter((one) => one > day);
  const days = scheduled ? [scheduled, ...stored] : stored;
  return days.length > 0 ? days.reduce(earlierDay) : null;
}

export function carriedThrough(upgrading: Upgrading, occurrence: Occurrence): Day | null {
  const { chore, activeIds } = upgrading;
  const { kind, status, assigneeId, plannedDay } = occurrence;
  if (chore.deleted || !activeIds.includes(assigneeId)) return null;
  if (kind === 'oneOff' && chore.repeat === 'none')
    return status !== 'missed' || isWorthReviving(upgrading, occurrence) ? FOR_EVER : null;

  const next = nextRepeat(upgrading, plannedDay);
  return next ? addDays(next, -1) : addDays(plannedDay, DAYS_OF_GRACE);
}
