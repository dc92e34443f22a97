import isEqual from 'fast-deep-equal';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { isEventFor, type FamilyEvent } from '../../../domain/events/event';
import { dayToRemindOf, nextEventReminderAt } from '../../../domain/events/eventReminders';
import { paths } from '../../../domain/paths';
import { nextReminderAt } from '../../../domain/reminders/timing';
import { todayIn } from '../core/scope';
import { toChore, toToday } from '../push/destinations';
import { phrase } from '../push/notice';
import { bringForward, type Remindable, type ReminderKind } from './reminder';

const chores: ReminderKind<Occurrence> = {
  path: paths.occurrences,
  nextAt: ({ now }, occurrence) => nextReminderAt(occurrence, now),
  reminderOf(scope, occurrence) {
    const { id, householdId, title, assigneeId, dueDate, dueTime, dueAt } = occurrence;
    const path = paths.occurrences(householdId);
    return {
      kind: 'chore',
      title,
      when: phrase('notices.due', {
        day: { kind: 'day', day: dueDate, today: todayIn(scope) },
        time: { kind: 'time', time: dueTime },
      }),
      destination: toChore(occurrence),
      concerns: (member) => member.id === assigneeId,
      async putBack(transaction, retryAt) {
        const current = await transaction.get(path, id);
        if (current?.status === 'open' && isEqual(current.dueAt, dueAt))
          bringForward(transaction, path, current, retryAt);
      },
    };
  },
};

const events: ReminderKind<FamilyEvent> = {
  path: paths.events,
  nextAt: ({ household, now }, event) => nextEventReminderAt(event, household.timeZone, now),
  reminderOf(scope, event) {
    const { id, householdId, title, startTime, place } = event;
    const path = paths.events(householdId);
    const startDay = dayToRemindOf(event, scope.household.timeZone, scope.now);
    if (startDay === null) return null;
    const day = { kind: 'day', day: startDay, today: todayIn(scope) } as const;
    const start =
      startTime === null
        ? phrase('events.isOn', { day })
        : phrase('events.startsAt', { day, time: { kind: 'time', time: startTime } });
    return {
      kind: 'event',
      title,
      when: { kind: 'lines', lines: place ? [start, place] : [start] },
      destination: toToday(householdId),
      concerns: (member) => isEventFor(event, member.id),
      async putBack(transaction, retryAt) {
        const current = await transaction.get(path, id);
        if (current) bringForward(transaction, path, current, retryAt);
      },
    };
  },
};

export const reminderKinds: ReminderKind<Remindable>[] = [chores, events];
