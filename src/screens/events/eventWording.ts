import type { EventRule } from '../../../domain/events/event';
import { lastDayOf, type EventDay } from '../../../domain/events/eventDays';
import { addDays, type Day } from '../../../domain/time/days';
import type { Time } from '../../../domain/time/zones';
import type { Home } from '../../context/HomeContext';
import { formatDay, formatTime } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { reminderText } from '../chores/choreWording';

export const USUAL_EVENT_PICTURE = '📅';
export const DINNER_PICTURE = '🍽️';

/** Its times, as far as they concern the day on show. */
export function timeOn(shownDay: Day, eventDay: EventDay): string {
  const { startTime, endTime } = eventDay.event;
  const start = startTime !== null && shownDay === eventDay.day && formatTime(startTime);
  const end = endTime !== null && shownDay === lastDayOf(eventDay) && formatTime(endTime);
  if (start && end) return t('events.span', { start, end });
  if (start) return t('events.from', { time: start });
  return end ? t('events.until', { time: end }) : t('events.allDay');
}

export function wholeSpanOf({ event, day }: EventDay): string {
  if (event.extraDays === 0) return `${formatDay(day, 'long')} · ${timeOn(day, { event, day })}`;
  const moment = (on: Day, time: Time | null): string =>
    [formatDay(on, 'short'), time && formatTime(time)].filter(Boolean).join(', ');
  return t('events.span', {
    start: moment(day, event.startTime),
    end: moment(addDays(day, event.extraDays), event.endTime),
  });
}

/** None for the whole family's. A board leaves out those whom it does not know. */
export function namesOn({ memberIds }: EventRule, { memberOf }: Home): string[] {
  return memberIds.flatMap((id) => memberOf(id)?.displayName ?? []);
}

export function eventReminderText(minutes: number | null): string {
  if (minutes === null) return t('events.noReminder');
  return minutes === 0 ? t('events.atStart') : reminderText(minutes);
}
