import isEqual from 'fast-deep-equal';
import { without } from '../../../domain/collections';
import type { EventRule, FamilyEvent } from '../../../domain/events/event';
import { eventLookupsOf } from '../../../domain/events/eventDays';
import { nextEventReminderAt } from '../../../domain/events/eventReminders';
import { paths } from '../../../domain/paths';
import { keepingWaiting } from '../../../domain/reminders/timing';
import { addDays } from '../../../domain/time/days';
import { inInstalments } from '../core/instalments';
import { todayIn, type HouseholdScope } from '../core/scope';
import { eachInATransaction, spreadJob } from '../core/spreadJob';

function scheduled(
  scope: HouseholdScope,
  rule: EventRule,
  earlier: FamilyEvent | null,
): FamilyEvent {
  const { household, now } = scope;
  const { timeZone } = household;
  const next = nextEventReminderAt(rule, timeZone, now);
  return {
    ...rule,
    ...eventLookupsOf(rule, todayIn(scope), timeZone),
    remindAt: keepingWaiting(earlier?.remindAt ?? null, next, household, now),
  };
}

export function storeEvent(
  scope: HouseholdScope,
  rule: EventRule,
  earlier: FamilyEvent | null,
): void {
  scope.transaction.set(paths.events(scope.household.id), scheduled(scope, rule, earlier));
}

/** With those of the last two days, as a new time zone can turn today back. */
function recentEvents(scope: HouseholdScope): Promise<FamilyEvent[]> {
  return scope.transaction.list(paths.events(scope.household.id), (query) =>
    query.where('endsOn', '>=', addDays(todayIn(scope), -2)),
  );
}

/** For a new time zone, in which events keep their time of day. */
export const eventRescheduling = inInstalments('eventRescheduling', async (scope) => {
  for (const event of scope.transaction.whileThereIsRoom(await recentEvents(scope)))
    if (!isEqual(scheduled(scope, event, event), event)) storeEvent(scope, event, event);
});

export const advanceEvents = spreadJob({
  name: 'advanceEvents',
  findDue: ({ database, now }) => [
    database.everywhere<FamilyEvent>('events').where('advanceAt', '<=', now),
  ],
  work: eachInATransaction(async (scope, id) => {
    const event = await scope.transaction.get(paths.events(scope.household.id), id);
    if (event) storeEvent(scope, event, event);
  }),
});

/** An event that is left to nobody goes, or it would turn into the whole family's. */
export function takeOffEvent(scope: HouseholdScope, event: FamilyEvent, memberId: string): void {
  if (!event.memberIds.includes(memberId)) return;
  const memberIds = without(event.memberIds, memberId);
  if (memberIds.length === 0) scope.transaction.delete(paths.events(event.householdId), event.id);
  else storeEvent(scope, { ...event, memberIds }, event);
}

export const eventDeparture = inInstalments('eventDeparture', async (scope, memberId: string) => {
  const { transaction, household } = scope;
  const hasReturned = (await transaction.get(paths.members(household.id), memberId))?.active;
  if (hasReturned) return;
  for (const event of transaction.whileThereIsRoom(await recentEvents(scope)))
    takeOffEvent(scope, event, memberId);
});
