import type { CommandInput } from '../../../domain/commands';
import type { EventTerms } from '../../../domain/events/commands';
import type { Calendar } from '../../../domain/schedule/calendar';
import { addDays, daysBetween, type Day } from '../../../domain/time/days';
import { HOUR } from '../../../domain/time/durations';
import { dayAt, instantOf, timeAt, type Time } from '../../../domain/time/zones';
import { usualRepeatFields, type ScheduleValues } from '../chores/choreValues';

/** The event editor's fields, with text where text is typed. */
export interface EventValues
  extends EventTerms, ScheduleValues, Pick<CommandInput<'saveEvent'>, 'eventId' | 'replaces'> {
  repeat: Calendar['repeat'];
  place: string;
  notes: string;
}

export function valuesOfEvent(draft: CommandInput<'saveEvent'>): EventValues {
  const values = { ...usualRepeatFields, ...draft };
  return {
    ...values,
    place: draft.place ?? '',
    notes: draft.notes ?? '',
    repeatEvery: String(values.repeatEvery),
  };
}

/** The one-off that takes the place of one day of a series. */
export function valuesOfEventDay(
  eventId: string,
  series: CommandInput<'saveEvent'>,
  day: Day,
): EventValues {
  return {
    ...valuesOfEvent(series),
    eventId,
    dueDate: day,
    repeat: 'none',
    lastDay: null,
    replaces: { eventId: series.eventId, day },
  };
}

export const usualEventTimes = { startTime: '17:00', endTime: '18:00' };

export function valuesOfNewEvent(eventId: string, dueDate: Day, title: string): EventValues {
  return valuesOfEvent({
    eventId,
    replaces: null,
    title,
    picture: null,
    memberIds: [],
    ...usualEventTimes,
    extraDays: 0,
    place: null,
    notes: null,
    reminderMinutes: 60,
    dueDate,
    lastDay: null,
    repeat: 'none',
  });
}

/** Where the end goes when the start moves, so that the event keeps its length. */
export function endAfterMoving(
  { dueDate, extraDays }: EventValues,
  startTime: Time,
  endTime: Time,
  newStart: Time,
): { endTime: Time; extraDays: number } {
  const onClock = (days: number, time: Time): number =>
    instantOf(addDays(dueDate, days), time, 'UTC').getTime();
  const length = Math.max(0, onClock(extraDays, endTime) - onClock(0, startTime)) || HOUR;
  const end = new Date(onClock(0, newStart) + length);
  return { endTime: timeAt(end, 'UTC'), extraDays: daysBetween(dueDate, dayAt(end, 'UTC')) };
}
