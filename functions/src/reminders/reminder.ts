import type { Path } from '../../../domain/paths';
import type { Destination } from '../../../domain/reminders/notification';
import type { HouseholdScope } from '../core/scope';
import type { Wording } from '../push/notice';

/** Which reminder of which chore or event. */
export interface ReminderKey {
  kind: 'chore' | 'event';
  id: string;
  /** When it was planned for, whatever has held it up since. */
  at: Date;
}

export interface Reminder {
  key: ReminderKey;
  title: string;
  when: Wording;
  destination: Destination;
  /** Whom it concerns. None stands for the whole family. */
  memberIds: string[];
}

export interface Remindable {
  id: string;
  householdId: string;
  remindAt: Date | null;
}

/** How one kind of thing is reminded of. */
export interface ReminderKind<Subject extends Remindable> {
  path(householdId: string): Path<Subject>;
  nextAt(scope: HouseholdScope, subject: Subject): Date | null;
  /** The latest whose time has come. Null if there is nothing to remind of. */
  reminderOf(scope: HouseholdScope, subject: Subject): Reminder | null;
}
