import isEqual from 'fast-deep-equal';
import { quietUntil } from '../../../domain/reminders/timing';
import { after, MINUTE } from '../../../domain/time/durations';
import { forEachDueGroup } from '../core/forEachDue';
import { transact, transactIn, type HouseholdScope, type Run } from '../core/scope';
import { matching } from '../database/documents';
import { loadAudience, pushTo, remindedFor, type Recipient } from '../push/notify';
import { reminderNotice, type AddressedReminder } from './notices';
import type { Remindable, Reminder } from './reminder';
import { reminderKinds } from './reminderKinds';

const RETRY_AFTER = 5 * MINUTE;

function addressedTo(
  recipient: Recipient,
  due: Reminder[],
  audience: Recipient[],
): AddressedReminder[] {
  return due.flatMap((reminder) => {
    const reasons = audience.filter(
      (member) => reminder.concerns(member) && remindedFor(member, audience).includes(recipient),
    );
    if (reasons.length === 0) return [];
    return [{ reminder, children: reasons.includes(recipient) ? [] : reasons }];
  });
}

/** One message for each member, however many reminders fell due together. */
async function deliver(
  scope: HouseholdScope,
  due: Reminder[],
  audience: Recipient[],
): Promise<void> {
  const outcomes = {
    sent: new Set<Reminder>(),
    failed: new Set<Reminder>(),
    deadToken: new Set<Reminder>(),
  };
  await Promise.all(
    audience.map(async (recipient) => {
      const theirs = addressedTo(recipient, due, audience);
      if (theirs.length === 0) return;
      for (const delivery of await pushTo(
        scope,
        recipient,
        reminderNotice(theirs, scope.household.id),
      ))
        for (const { reminder } of theirs) outcomes[delivery].add(reminder);
    }),
  );

  const unsent = [...outcomes.failed].filter((reminder) => !outcomes.sent.has(reminder));
  if (unsent.length === 0) return;
  await transact(scope, async ({ transaction, now }) => {
    for (const reminder of unsent) await reminder.putBack(transaction, after(now, RETRY_AFTER));
  });
}

/** Moves each reminder on before it is sent, so that a second run finds nothing to send. */
async function remindHousehold(run: Run, householdId: string): Promise<void> {
  const { database, now } = run;
  // Asked for again, as one page of the job's query may hold only some of this household's.
  const [audience, ...found] = await Promise.all([
    loadAudience(database, householdId),
    ...reminderKinds.map(async (kind) => {
      const subjects = await database.list(kind.path(householdId), (query) =>
        query.where('remindAt', '<=', now),
      );
      return { kind, ids: subjects.map(({ id }) => id) };
    }),
  ]);

  await transactIn(run, householdId, async (scope) => {
    const { transaction, household } = scope;
    const heldUntil = quietUntil(household, now);
    const due: Reminder[] = [];
    for (const { kind, ids } of found) {
      const path = kind.path(householdId);
      for (const subject of await transaction.getAll(path, ids)) {
        if (subject.remindAt === null || subject.remindAt > now) continue;
        transaction.update(path, subject.id, {
          remindAt: heldUntil ?? kind.nextAt(scope, subject),
        });
        const reminder = kind.reminderOf(scope, subject);
        if (reminder) due.push(reminder);
      }
    }
    if (!heldUntil) transaction.afterCommit(() => deliver(scope, due, audience));
  });
}

/** When quiet hours change, what they were holding is looked at again by the next run. */
export async function releaseHeldReminders(scope: HouseholdScope): Promise<void> {
  const { transaction, household, now } = scope;
  const heldUntil = quietUntil(household, now);
  if (heldUntil === null) return;
  for (const kind of reminderKinds) {
    const path = kind.path(household.id);
    for (const subject of await transaction.list(path, matching({ remindAt: heldUntil }))) {
      const isDueThenAnyway = isEqual(kind.nextAt(scope, subject), heldUntil);
      if (!isDueThenAnyway) transaction.update(path, subject.id, { remindAt: now });
    }
  }
}

export async function sendReminders(run: Run): Promise<void> {
  const remindThoseWithDue = (collection: string): Promise<void> =>
    forEachDueGroup(
      run.database.everywhere<Remindable>(collection).where('remindAt', '<=', run.now),
      ({ householdId }) => householdId,
      (householdId) => remindHousehold(run, householdId),
    );
  // A household that fails in the first round must not keep the second from running.
  await remindThoseWithDue('occurrences').finally(() => remindThoseWithDue('events'));
}
