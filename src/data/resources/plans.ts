import { COOKBOOK_ID, type Cookbook, type Dinner } from '../../../domain/dinners/dinner';
import { EVERYONE, type FamilyEvent } from '../../../domain/events/event';
import { paths } from '../../../domain/paths';
import type { Day } from '../../../domain/time/days';
import { forMembers, forParents } from '../live/access';
import { documentSource, querySource, type Filter, type Query, type Source } from '../live/source';

/** Firestore takes up to 30 values here, and a household has at most 20 members. */
function seenBy(memberIds: string[]): Filter<FamilyEvent> {
  return ['audienceIds', 'array-contains-any', [...memberIds, EVERYONE]];
}

/** Whose events to read. Null is everyone's, which only a parent may ask for. */
export type EventAudience = string[] | null;

function eventsQuery(
  householdId: string,
  audience: EventAudience,
  ...where: Filter<FamilyEvent>[]
): Query<FamilyEvent> {
  return {
    path: paths.events(householdId),
    access: audience ? forMembers(householdId) : forParents(householdId),
    where: audience ? [seenBy(audience), ...where] : where,
  };
}

/** Those that happen from today up to this day. A birthday months ahead costs no read. */
export function comingEventsSource(
  householdId: string,
  audience: EventAudience,
  through: Day,
): Source<FamilyEvent[]> {
  return {
    ...querySource(eventsQuery(householdId, audience, ['nextDay', '<=', through])),
    cacheKey: `coming events ${householdId} ${audience ? 'some' : 'all'}`,
  };
}

/** Those whose rule spans any of these days, past or ahead. */
export function eventsSource(
  householdId: string,
  audience: EventAudience,
  from: Day,
  through: Day,
): Source<FamilyEvent[]> {
  const query = eventsQuery(
    householdId,
    audience,
    ['endsOn', '>=', from],
    ['dueDate', '<=', through],
  );
  // In this order, the index scan starts after all that was over before.
  return querySource({ ...query, oldestFirstBy: 'endsOn' });
}

export function dinnersSource(householdId: string, from: Day, through: Day): Source<Dinner[]> {
  return querySource({
    path: paths.dinners(householdId),
    access: forMembers(householdId),
    where: [
      ['day', '>=', from],
      ['day', '<=', through],
    ],
  });
}

export function comingDinnersSource(
  householdId: string,
  today: Day,
  through: Day,
): Source<Dinner[]> {
  return {
    ...dinnersSource(householdId, today, through),
    cacheKey: `coming dinners ${householdId}`,
  };
}

export function cookbookSource(householdId: string): Source<Cookbook | null> {
  return documentSource(paths.cookbooks(householdId), COOKBOOK_ID, forMembers(householdId));
}
