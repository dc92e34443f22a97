import { without } from '../../../domain/collections';
import type { EventRule, FamilyEvent } from '../../../domain/events/event';
import { eventLookupsOf } from '../../../domain/events/eventDays';
import { nextEventReminderAt } from '../../../domain/events/eventReminders';
import { paths } from '../../../domain/paths';
import { keepingWaiting } from '../../../domain/reminders/timing';
import { addDays } from '../../../domain/time/days';
import { todayIn, type HouseholdScope } from '../core/scope';
import { eachInATransaction, spreadJob } from '../core/spreadJob';

export function storeEvent(
  scope: HouseholdScope,
  rule: EventRule,
  earlier: FamilyEvent | null,
): void {
  const { transaction, household, now } = scope;
  const { timeZone } = household;
  const next = nextEventReminderAt(rule, timeZone, now);
  transaction.set(paths.events(household.id), {
    ...rule,
    ...eventLookupsOf(rule, todayIn(scope), timeZone),
    remindAt: keepingWaiting(earlier?.remindAt ?? null, next, household, now),
  });
}

/** With those of the last two days, as a new time zone can turn today back. */
export function recentEvents(scope: HouseholdScope): Promise<FamilyEvent[]> {
  return scope.transaction.list(paths.events(scope.household.id), (query) =>
    query.where('endsOn', '>=', addDays(todayIn(scope), -2)),
  );
}

/** For a new time zone, in which events keep their time of day. */
export async function rescheduleEvents(scope: HouseholdScope): Promise<void> {
  for (const event of await recentEvents(scope)) storeEvent(scope, event, event);
}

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
