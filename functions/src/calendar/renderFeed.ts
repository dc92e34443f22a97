import ical, { foldLines, ICalEvent, type ICalEventData } from 'ical-generator';
import { sortBy } from '../../../domain/collections';
import type { EventRule } from '../../../domain/events/event';
import { eventDaysIn, lastDayOf, type EventDay } from '../../../domain/events/eventDays';
import { limits } from '../../../domain/limits';
import { translatorFor, type Translate } from '../../../domain/words/translator';
import { localeOf } from '../core/locale';
import { todayIn, type Run } from '../core/scope';
import { feedContents } from './feedCopies';
import { asText, choreEntry, eventEntry } from './feedEntries';
import { startFetch, type FeedFetch } from './feedFetch';

/** How soon a calendar is asked to come back. */
const REFRESH_SECONDS = 6 * 60 * 60;

/** A calendar must hold at least one component, so an empty one gets this. */
const UTC_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
];

function calendarText(memberName: string, events: ICalEventData[], t: Translate): string {
  const name = t('calendar.name', { name: asText(memberName).replace(/[\s\\;,]+/g, ' ') });
  const calendar = ical({ name, prodId: '//Chorelark//Chores//EN', ttl: REFRESH_SECONDS });
  // One at a time, as folding a whole calendar takes twenty times its size in memory.
  const entries = events.map((event) => foldLines(new ICalEvent(event, calendar).toString()));
  const ending = [...(events.length === 0 ? UTC_ZONE : []), 'END:VCALENDAR', ''];
  return (
    calendar.toString().replace(/END:VCALENDAR\s*$/, '') + entries.join('') + ending.join('\r\n')
  );
}

/** Past the limit, the days that are over give way, and then those furthest ahead. */
function listedEventDays(fetch: FeedFetch, events: EventRule[]): EventDay[] {
  const days = eventDaysIn(events, fetch.from, fetch.through);
  if (days.length <= limits.feedEventDays) return days;
  const today = todayIn(fetch);
  return days.filter((one) => lastDayOf(one) >= today).slice(0, limits.feedEventDays);
}

/** The feed at this URL path, or null if its token is unknown or has been reset. */
export async function renderFeed(run: Run, path: string): Promise<string | null> {
  const fetch = await startFetch(run, path);
  if (!fetch) return null;
  const { household, member, through, now } = fetch;
  const { chores, events } = await feedContents(fetch);

  const t = translatorFor(localeOf(member).language);
  const listedChores = sortBy(
    chores.filter(({ dueDate }) => dueDate <= through),
    ({ dueDate }) => dueDate,
    ({ id }) => id,
  );
  const entries = [
    ...listedChores.map((chore) => choreEntry(chore, household.id, t)),
    ...listedEventDays(fetch, events).map((one) => eventEntry(one, household.timeZone)),
  ];
  return calendarText(
    member.displayName,
    entries.map((entry) => ({ ...entry, stamp: now })),
    t,
  );
}
