import type { Member } from '../../../domain/family/member';
import { toToday } from '../push/destinations';
import { phrase, type Notice, type Wording } from '../push/notice';
import type { Reminder } from './reminder';

// A push holds 4 kB in all.
const LINES_LISTED = 5;

export interface AddressedReminder {
  reminder: Reminder;
  /** The children for whom the recipient gets it. None if it is their own. */
  children: Member[];
}

function labelOf({ reminder: { title }, children }: AddressedReminder): Wording {
  const names = children.map(({ displayName }) => displayName).sort();
  return names.length > 0
    ? phrase('notices.choreOf', { name: { kind: 'names', names }, title })
    : title;
}

export function reminderNotice(reminders: AddressedReminder[], householdId: string): Notice {
  const [only] = reminders;
  if (only && reminders.length === 1)
    return {
      title: labelOf(only),
      body: only.reminder.when,
      destination: only.reminder.destination,
    };

  const lines = reminders.slice(0, LINES_LISTED).map(labelOf);
  const unlisted = reminders.length - lines.length;
  if (unlisted > 0) lines.push(phrase('notices.andMore', { count: unlisted }));
  const areChores = reminders.every(({ reminder }) => reminder.key.kind === 'chore');
  return {
    title: phrase(areChores ? 'notices.choresToDo' : 'events.reminders', {
      count: reminders.length,
    }),
    body: { kind: 'lines', lines },
    destination: toToday(householdId),
  };
}
