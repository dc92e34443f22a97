import type { Household } from '../family/household';
import { addDays } from '../time/days';
import { HOUR, MINUTE, after, before } from '../time/durations';
import { dayAt, instantOf, timeAt } from '../time/zones';

const STALE_AFTER = 3 * HOUR;

interface Remindable {
  dueAt: Date;
  reminderOffsetsMin: number[];
}

/** The first reminder that is still ahead. Those that have passed are never made up for. */
export function nextReminderAt({ dueAt, reminderOffsetsMin }: Remindable, now: Date): Date | null {
  const ahead = reminderOffsetsMin.filter((minutes) => before(dueAt, minutes * MINUTE) > now);
  return ahead.length === 0 ? null : before(dueAt, Math.max(...ahead) * MINUTE);
}

/** The latest reminder whose time has come. */
export function latestReminderAt(
  { dueAt, reminderOffsetsMin }: Remindable,
  now: Date,
): Date | null {
  const passed = reminderOffsetsMin.filter((minutes) => before(dueAt, minutes * MINUTE) <= now);
  return passed.length === 0 ? null : before(dueAt, Math.min(...passed) * MINUTE);
}

export type QuietHours = Pick<Household, 'quietStart' | 'quietEnd' | 'timeZone'>;

/** When the present quiet hours end, or null if it is not quiet now. */
export function quietUntil({ quietStart, quietEnd, timeZone }: QuietHours, now: Date): Date | null {
  if (quietStart === null || quietEnd === null) return null;
  const time = timeAt(now, timeZone);
  const hasStarted = time >= quietStart;
  const endsToday = time < quietEnd;
  const spansMidnight = quietStart > quietEnd;
  const isQuiet = spansMidnight ? hasStarted || endsToday : hasStarted && endsToday;
  if (!isQuiet) return null;
  const end = instantOf(addDays(dayAt(now, timeZone), endsToday ? 0 : 1), quietEnd, timeZone);
  // In the hour that a clock change repeats, the end may have passed already.
  return end > now ? end : null;
}

/** Quiet hours do not count: held from 21:30 until 07:00, a reminder is stale after 10:00. */
export function isStale(dueSince: Date, quietHours: QuietHours, now: Date): boolean {
  return now > after(quietUntil(quietHours, dueSince) ?? dueSince, STALE_AFTER);
}

/** Through an edit, a reminder stays if it is due or quiet hours hold it. It is checked as it is sent. */
export function keepingWaiting(
  earlier: Date | null,
  next: Date | null,
  quietHours: QuietHours,
  now: Date,
): Date | null {
  if (earlier === null || earlier > (quietUntil(quietHours, now) ?? now)) return next;
  return next !== null && next < earlier ? next : earlier;
}
