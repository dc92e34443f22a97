import { ICalEventTransparency, type ICalEventData } from 'ical-generator';
import { keyOfOccurrence } from '../../../domain/chores/occurrence';
import { timesOf, type EventDay } from '../../../domain/events/eventDays';
import { addDays, utcMidnight } from '../../../domain/time/days';
import { after, MINUTE } from '../../../domain/time/durations';
import type { Translate } from '../../../domain/words/translator';
import type { FeedChore } from './feedChore';

const CHORE_LENGTH = 15 * MINUTE;

/** iCalendar text may hold no control character but a tab and an escaped line break. */
export function asText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');
}

export function choreEntry(chore: FeedChore, householdId: string, t: Translate): ICalEventData {
  const { isOneOff, title, status } = chore;
  const { choreId, plannedFor } = keyOfOccurrence(chore.id);
  // A one-off has always gone by this id, which calendars have stored.
  const id = isOneOff ? `${choreId}_${plannedFor}` : chore.id;
  const start = new Date(chore.dueAt);
  return {
    id: `${id}@${householdId}.chorelark`,
    start,
    end: after(start, CHORE_LENGTH),
    summary: asText(title),
    description: t(`calendar.statuses.${status}`),
    // A chore should not make anyone look busy.
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

/** Each day is an entry of its own. A repeat rule would pass over 29 February and short months. */
export function eventEntry({ event, day }: EventDay, timeZone: string): ICalEventData {
  const { id, householdId, title, place, notes, repeat, extraDays } = event;
  const wholeDays = {
    allDay: true,
    start: utcMidnight(day),
    end: utcMidnight(addDays(day, extraDays + 1)),
    transparency: ICalEventTransparency.TRANSPARENT,
  };
  return {
    id: `event_${repeat === 'none' ? id : `${id}_${day}`}@${householdId}.chorelark`,
    ...(timesOf({ event, day }, timeZone) ?? wholeDays),
    summary: asText(title),
    location: asText(place ?? '') || null,
    description: asText(notes ?? '') || null,
  };
}
