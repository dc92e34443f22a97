import ical, { type ICalEventData } from 'ical-generator';
import { DAYS_AHEAD } from '../../../domain/chores/planning/plan';
import { EVERYONE, isEventFor } from '../../../domain/events/event';
import { eventDaysIn } from '../../../domain/events/eventDays';
import { paths } from '../../../domain/paths';
import { addDays } from '../../../domain/time/days';
import { inPresentFormat } from '../../../domain/upgrade/format1';
import { translatorFor, type Translate } from '../../../domain/words/translator';
import { localeOf } from '../core/locale';
import { todayIn, type Run } from '../core/scope';
import { asText, choreEntry, eventEntry, listedStatuses } from './feedEntries';
import { feedTokensPath, tokenInPath } from './feedTokens';

const DAYS_BACK = 30;
/** Each fetch reads every event, so calendars are asked to come back only four times a day. */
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
  const text = ical({
    name,
    prodId: '//Chorelark//Chores//EN',
    ttl: REFRESH_SECONDS,
    events,
  }).toString();
  const ending = [...(events.length === 0 ? UTC_ZONE : []), 'END:VCALENDAR', ''];
  return text.replace(/END:VCALENDAR\s*$/, ending.join('\r\n'));
}

/** The feed at this URL path, or null if its token is unknown or has been reset. */
export async function renderFeed({ database, now }: Run, path: string): Promise<string | null> {
  const token = tokenInPath(path);
  const feed = token === null ? null : await database.get(feedTokensPath, token);
  if (!feed) return null;
  const [household, member] = await Promise.all([
    database.get(paths.households, feed.householdId),
    database.get(paths.members(feed.householdId), feed.memberId),
  ]);
  if (!household || !member?.active) return null;

  const today = todayIn({ household, now });
  const [from, through] = [addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD)];
  const [occurrences, events] = await Promise.all([
    database.list(paths.occurrences(household.id), (query) =>
      query
        .where('assigneeId', '==', member.id)
        .where('status', 'in', listedStatuses)
        .where('dueDate', '>=', from)
        .where('dueDate', '<=', through),
    ),
    database.list(paths.events(household.id), (query) =>
      query
        .where('audienceIds', 'array-contains-any', [member.id, EVERYONE])
        .where('endsOn', '>=', from)
        .where('dueDate', '<=', through)
        .orderBy('endsOn'),
    ),
  ]);

  const t = translatorFor(localeOf(member).language);
  const theirs = events.filter((event) => isEventFor(event, member.id));
  const entries = [
    ...occurrences.flatMap((occurrence) => choreEntry(inPresentFormat(occurrence), t) ?? []),
    ...eventDaysIn(theirs, from, through).map((one) => eventEntry(one, household.timeZone)),
  ];
  return calendarText(
    member.displayName,
    entries.map((entry) => ({ ...entry, stamp: now })),
    t,
  );
}
