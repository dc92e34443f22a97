import { after, before, MINUTE } from '../time/durations';
import { dayAt, instantOf } from '../time/zones';
import type { EventRule } from './event';
import { eventDaysFrom, timesOf, type EventDay } from './eventDays';

/** What the reminder of an all-day event counts back from. */
const ALL_DAY_TIME = '09:00';
const STALE_AFTER = 15 * MINUTE;

type EventReminder = EventDay & { at: Date };

function* remindersOf(event: EventRule, timeZone: string, now: Date): Generator<EventReminder> {
  const { reminderMinutes, startTime } = event;
  if (reminderMinutes === null) return;
  for (const one of eventDaysFrom(event, dayAt(now, timeZone)))
    yield {
      ...one,
      at: before(instantOf(one.day, startTime ?? ALL_DAY_TIME, timeZone), reminderMinutes * MINUTE),
    };
}

export function nextEventReminderAt(event: EventRule, timeZone: string, now: Date): Date | null {
  for (const { at } of remindersOf(event, timeZone, now)) if (at > now) return at;
  return null;
}

/** The latest reminder whose time has come. Null if the event has begun, or moved meanwhile. */
export function latestEventReminder(
  event: EventRule,
  timeZone: string,
  now: Date,
): EventReminder | null {
  let latest: EventReminder | null = null;
  for (const reminder of remindersOf(event, timeZone, now)) {
    if (reminder.at > now) break;
    latest = reminder;
  }
  if (!latest || latest.day < dayAt(now, timeZone)) return null;
  const times = timesOf(latest, timeZone);
  return times && now > after(times.start, STALE_AFTER) ? null : latest;
}
