import isEqual from 'fast-deep-equal';
import type { Occurrence } from '../../../domain/chores/occurrence';
import type { FamilyEvent } from '../../../domain/events/event';
import { latestEventReminder, nextEventReminderAt } from '../../../domain/events/eventReminders';
import { paths } from '../../../domain/paths';
import { latestReminderAt, nextReminderAt } from '../../../domain/reminders/timing';
import { instantOf } from '../../../domain/time/zones';
import { todayIn, type HouseholdScope } from '../core/scope';
import { toChore, toToday } from '../push/destinations';
import { phrase } from '../push/notice';
import type { Remindable, ReminderKey, ReminderKind } from './reminder';

/** By the wall clock, as the stored instant is the former zone's until replanning comes to it. */
function inPresentZone({ household }: HouseholdScope, occurrence: Occurrence): Occurrence {
  const { dueDate, dueTime } = occurrence;
  return { ...occurrence, dueAt: instantOf(dueDate, dueTime, household.timeZone) };
}

function isDueByFormerZone(scope: HouseholdScope, occurrence: Occurrence): boolean {
  const isReplanned = isEqual(occurrence.dueAt, inPresentZone(scope, occurrence).dueAt);
  return !isReplanned && isEqual(occurrence.remindAt, latestReminderAt(occurrence, scope.now));
}

const chores: ReminderKind<Occurrence> = {
  path: paths.occurrences,
  nextAt: (scope, occurrence) => nextReminderAt(inPresentZone(scope, occurrence), scope.now),
  reminderOf(scope, occurrence) {
    const { id, title, status, assigneeId, dueDate, dueTime } = occurrence;
    const at = latestReminderAt(inPresentZone(scope, occurrence), scope.now);
    if (at === null || status !== 'open' || isDueByFormerZone(scope, occurrence)) return null;
    return {
      key: { kind: 'chore', id, at },
      title,
      when: phrase('notices.due', {
        day: { kind: 'day', day: dueDate, today: todayIn(scope) },
        time: { kind: 'time', time: dueTime },
      }),
      destination: toChore(occurrence),
      memberIds: [assigneeId],
    };
  },
};

const events: ReminderKind<FamilyEvent> = {
  path: paths.events,
  nextAt: ({ household, now }, event) => nextEventReminderAt(event, household.timeZone, now),
  reminderOf(scope, event) {
    const { id, householdId, title, startTime, place, memberIds } = event;
    const latest = latestEventReminder(event, scope.household.timeZone, scope.now);
    if (latest === null) return null;
    const day = { kind: 'day', day: latest.day, today: todayIn(scope) } as const;
    const start =
      startTime === null
        ? phrase('events.isOn', { day })
        : phrase('events.startsAt', { day, time: { kind: 'time', time: startTime } });
    return {
      key: { kind: 'event', id, at: latest.at },
      title,
      when: { kind: 'lines', lines: place ? [start, place] : [start] },
      destination: toToday(householdId),
      memberIds,
    };
  },
};

export const reminderKinds: Record<ReminderKey['kind'], ReminderKind<Remindable>> = {
  chore: chores,
  event: events,
};
