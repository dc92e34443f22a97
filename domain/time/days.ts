import { DateTime } from 'luxon';
import { DAY, after } from './durations';

/** A calendar day, such as `2027-01-31`. Days compare correctly as text. */
export type Day = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

/** Calendar arithmetic is done in UTC, where every day is 24 hours long. */
export function utcMidnight(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

function dayOf(midnight: Date): Day {
  return midnight.toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  return /^2\d{3}-\d{2}-\d{2}$/.test(text) && DateTime.fromISO(text, { zone: 'utc' }).isValid;
}

export function addDays(day: Day, count: number): Day {
  return dayOf(after(utcMidnight(day), count * DAY));
}

/** Clamps to the end of a shorter month. */
export function addMonths(day: Day, months: number): Day {
  return dayOf(DateTime.fromISO(day, { zone: 'utc' }).plus({ months }).toJSDate());
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to).getTime() - utcMidnight(from).getTime()) / DAY;
}

export function weekdayOf(day: Day): Weekday {
  return utcMidnight(day).getUTCDay();
}

/** The day itself if it falls on that weekday, or else the next that does. */
export function nextWeekday(day: Day, weekday: Weekday): Day {
  return addDays(day, (weekday - weekdayOf(day) + 7) % 7);
}

export function startOfWeek(day: Day, weekStart: Weekday): Day {
  return nextWeekday(addDays(day, -6), weekStart);
}

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function laterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}

export function earlierDay(first: Day, second: Day): Day {
  return first < second ? first : second;
}
