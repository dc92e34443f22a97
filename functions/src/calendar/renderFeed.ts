import ical, { ICalEventTransparency, type ICalEventData } from 'ical-generator';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { DAYS_AHEAD } from '../../../domain/chores/planning/plan';
import { paths } from '../../../domain/paths';
import { addDays } from '../../../domain/time/days';
import { after, MINUTE } from '../../../domain/time/durations';
import { inPresentFormat } from '../../../domain/upgrade/format1';
import { translatorFor, type Translate } from '../../../domain/words/translator';
import { localeOf } from '../core/locale';
import { todayIn, type Run } from '../core/scope';
import { feedTokensPath, tokenInPath } from './feedTokens';

const DAYS_BACK = 30;
const EVENT_LENGTH = 15 * MINUTE;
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

/** iCalendar text may hold no control character but a tab and an escaped line break. */
function asText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');
}

const listedStatuses = ['open', 'submitted', 'approved', 'missed', 'taken'] as const;

function eventOf(occurrence: Occurrence, now: Date, t: Translate): ICalEventData | null {
  const { householdId, choreId, plannedFor, title, dueAt } = occurrence;
  const status = listedStatuses.find((listed) => listed === occurrence.status);
  if (!status) return null;
  // A one-off's event has always gone by this id, which calendars have stored.
  const id = occurrence.kind === 'oneOff' ? `${choreId}_${plannedFor}` : occurrence.id;
  return {
    id: `${id}@${householdId}.chorelark`,
    stamp: now,
    start: dueAt,
    end: after(dueAt, EVENT_LENGTH),
    summary: asText(title),
    description: t(`calendar.statuses.${status}`),
    // A chore should not make anyone look busy.
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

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
  const occurrences = await database.list(paths.occurrences(household.id), (query) =>
    query
      .where('assigneeId', '==', member.id)
      .where('status', 'in', listedStatuses)
      .where('dueDate', '>=', addDays(today, -DAYS_BACK))
      .where('dueDate', '<=', addDays(today, DAYS_AHEAD)),
  );
  const t = translatorFor(localeOf(member));
  return calendarText(
    member.displayName,
    occurrences.flatMap((occurrence) => eventOf(inPresentFormat(occurrence), now, t) ?? []),
    t,
  );
}
