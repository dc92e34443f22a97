import { FOR_EVER } from '../chores/lookups';
import { sortBy, union } from '../collections';
import { daysFrom } from '../schedule/calendar';
import { addDays, type Day } from '../time/days';
import { endOfDay, instantOf } from '../time/zones';
import type { EventTerms } from './commands';
import { EVERYONE, type EventLookups, type EventRule } from './event';

/** One time that an event happens. */
export interface EventDay {
  event: EventRule;
  /** The day on which it starts. */
  day: Day;
}

/** An event that ends at midnight does not reach into the next day. */
function daysAfterStart({ extraDays, endTime }: EventTerms): number {
  return endTime === '00:00' ? extraDays - 1 : extraDays;
}

export function lastDayOf({ event, day }: EventDay): Day {
  return addDays(day, daysAfterStart(event));
}

/** The times that are not over before this day. It ends only if the series does. */
export function* eventDaysFrom(event: EventRule, from: Day): Generator<EventDay> {
  for (const day of daysFrom(event, addDays(from, -daysAfterStart(event)))) {
    if (!event.skippedDays.includes(day)) yield { event, day };
  }
}

/** Those that touch these days, both ends included, in the order in which they start. */
export function eventDaysIn(events: readonly EventRule[], from: Day, through: Day): EventDay[] {
  const found: EventDay[] = [];
  for (const event of events) {
    for (const one of eventDaysFrom(event, from)) {
      if (one.day > through) break;
      found.push(one);
    }
  }
  return sortBy(
    found,
    ({ day }) => day,
    ({ event }) => event.startTime ?? '',
    ({ event }) => event.title,
  );
}

/** Null for an event that lasts all day. */
export function timesOf(
  { event, day }: EventDay,
  timeZone: string,
): { start: Date; end: Date } | null {
  if (event.startTime === null || event.endTime === null) return null;
  const start = instantOf(day, event.startTime, timeZone);
  const end = instantOf(addDays(day, event.extraDays), event.endTime, timeZone);
  // London skips from 01:00 to 02:00 on 28 March 2027, so 01:30 to 02:15 would start at 02:30.
  return { start, end: end > start ? end : start };
}

export function eventLookupsOf(event: EventRule, today: Day, timeZone: string): EventLookups {
  const { memberIds, createdBy, createdByChild } = event;
  const [next] = eventDaysFrom(event, today);
  const lastStart = event.repeat === 'none' ? event.dueDate : event.lastDay;
  return {
    audienceIds:
      memberIds.length === 0 ? [EVERYONE] : union(memberIds, createdByChild ? [createdBy] : []),
    endsOn: lastStart === null ? FOR_EVER : lastDayOf({ event, day: lastStart }),
    nextDay: next?.day ?? null,
    advanceAt: next ? endOfDay(lastDayOf(next), timeZone) : null,
    isOver: !next,
  };
}
