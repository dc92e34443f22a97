import type { Member } from '../../../domain/family/member';
import type { Path } from '../../../domain/paths';
import type { Destination } from '../../../domain/reminders/notification';
import type { HouseholdScope } from '../core/scope';
import { Transaction } from '../database/transaction';
import type { Wording } from '../push/notice';

/** A chore or an event whose reminder has been moved on, and is now to be sent. */
export interface Reminder {
  kind: 'chore' | 'event';
  title: string;
  when: Wording;
  destination: Destination;
  concerns(member: Member): boolean;
  /** Makes it due again if it reached nobody, unless its subject has changed since. */
  putBack(transaction: Transaction, retryAt: Date): Promise<void>;
}

export interface Remindable {
  id: string;
  householdId: string;
  remindAt: Date | null;
}

export function bringForward(
  transaction: Transaction,
  path: Path<Remindable>,
  { id, remindAt }: Remindable,
  retryAt: Date,
): void {
  if (remindAt === null || remindAt > retryAt) transaction.update(path, id, { remindAt: retryAt });
}

/** How one kind of thing is reminded of. */
export interface ReminderKind<Subject extends Remindable> {
  path(householdId: string): Path<Subject>;
  nextAt(scope: HouseholdScope, subject: Subject): Date | null;
  /** Null if it would be stale. */
  reminderOf(scope: HouseholdScope, subject: Subject): Reminder | null;
}
