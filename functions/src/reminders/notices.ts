import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Member } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { toChore, toToday } from '../push/destinations';
import { phrase, type Notice, type Wording } from '../push/notice';

// A push holds 4 kB in all.
const CHORES_LISTED = 5;

interface Reminder {
  occurrence: Occurrence;
  assignee: Member;
}

export function reminderNotice(reminders: Reminder[], recipient: Member, today: Day): Notice {
  const label = ({ occurrence: { title }, assignee }: Reminder): Wording =>
    assignee.id === recipient.id
      ? title
      : phrase('notices.choreOf', { name: assignee.displayName, title });

  const [only] = reminders;
  if (only && reminders.length === 1) {
    const { dueDate, dueTime } = only.occurrence;
    return {
      title: label(only),
      body: phrase('notices.due', {
        day: { kind: 'day', day: dueDate, today },
        time: { kind: 'time', time: dueTime },
      }),
      destination: toChore(only.occurrence),
    };
  }
  const lines = reminders.slice(0, CHORES_LISTED).map(label);
  const unlisted = reminders.length - lines.length;
  if (unlisted > 0) lines.push(phrase('notices.andMore', { count: unlisted }));
  return {
    title: phrase('notices.choresToDo', { count: reminders.length }),
    body: { kind: 'lines', lines },
    destination: toToday(recipient.householdId),
  };
}
