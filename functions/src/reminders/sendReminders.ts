import type { Occurrence } from '../../../domain/chores/occurrence';
import { groupBy } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { nextReminderAt, quietUntil } from '../../../domain/reminders/timing';
import { after, MINUTE } from '../../../domain/time/durations';
import { forEachDueGroup } from '../core/forEachDue';
import { todayIn, transactIn, type HouseholdScope, type Run } from '../core/scope';
import { loadAudience, pushTo, remindedFor, type Recipient } from '../push/notify';
import { reminderNotice } from './notices';

const RETRY_AFTER = 5 * MINUTE;

/** Puts back reminders that reached nobody, unless the work has been ticked or moved since. */
function retryLater(scope: HouseholdScope, unsent: Occurrence[]): Promise<void> {
  const path = paths.occurrences(scope.household.id);
  const retryAt = after(scope.now, RETRY_AFTER);
  return transactIn(scope, scope.household.id, async ({ transaction }) => {
    for (const { id, dueAt } of unsent) {
      const current = await transaction.get(path, id);
      if (current?.status !== 'open' || current.dueAt.getTime() !== dueAt.getTime()) continue;
      if (current.remindAt === null || current.remindAt > retryAt)
        transaction.update(path, id, { remindAt: retryAt });
    }
  });
}

/** One message for each member, however many reminders fell due together. */
async function deliver(
  scope: HouseholdScope,
  due: Occurrence[],
  audience: Recipient[],
): Promise<void> {
  const reminders = due.flatMap((occurrence) => {
    const assignee = audience.find(({ id }) => id === occurrence.assigneeId);
    return assignee
      ? remindedFor(assignee, audience).map((recipient) => ({ occurrence, assignee, recipient }))
      : [];
  });

  const outcomes = {
    sent: new Set<Occurrence>(),
    failed: new Set<Occurrence>(),
    deadToken: new Set<Occurrence>(),
  };
  await Promise.all(
    [...groupBy(reminders, ({ recipient }) => recipient)].map(async ([recipient, theirs]) => {
      for (const delivery of await pushTo(
        scope,
        recipient,
        reminderNotice(theirs, recipient, todayIn(scope)),
      )) {
        for (const { occurrence } of theirs) outcomes[delivery].add(occurrence);
      }
    }),
  );
  const unsent = [...outcomes.failed].filter((occurrence) => !outcomes.sent.has(occurrence));
  if (unsent.length > 0) await retryLater(scope, unsent);
}

/** Moves each reminder on before it is sent, so that a second run finds nothing to send. */
async function remindHousehold(run: Run, householdId: string): Promise<void> {
  const { database, now } = run;
  const path = paths.occurrences(householdId);
  // Asked for again, as one page of the job's query may hold only some of this household's.
  const [found, audience] = await Promise.all([
    database.list(path, (query) => query.where('remindAt', '<=', now)),
    loadAudience(database, householdId),
  ]);

  await transactIn(run, householdId, async (scope) => {
    const { transaction, household } = scope;
    const current = await transaction.getAll(
      path,
      found.map(({ id }) => id),
    );
    const due = current.filter(({ remindAt }) => remindAt !== null && remindAt <= now);
    const heldUntil = quietUntil(household, now);
    for (const occurrence of due) {
      transaction.update(path, occurrence.id, {
        remindAt: heldUntil ?? nextReminderAt(occurrence, now),
      });
    }
    if (!heldUntil) transaction.afterCommit(() => deliver(scope, due, audience));
  });
}

/** When quiet hours change, what they were holding is looked at again by the next run. */
export async function releaseHeldReminders({
  transaction,
  household,
  now,
}: HouseholdScope): Promise<void> {
  const heldUntil = quietUntil(household, now);
  if (heldUntil === null) return;
  const path = paths.occurrences(household.id);
  for (const occurrence of await transaction.list(path, (query) =>
    query.where('remindAt', '==', heldUntil),
  )) {
    const isDueThenAnyway = nextReminderAt(occurrence, now)?.getTime() === heldUntil.getTime();
    if (!isDueThenAnyway) transaction.update(path, occurrence.id, { remindAt: now });
  }
}

export function sendReminders(run: Run): Promise<void> {
  return forEachDueGroup(
    run.database.everywhere<Occurrence>('occurrences').where('remindAt', '<=', run.now),
    ({ householdId }) => householdId,
    (householdId) => remindHousehold(run, householdId),
  );
}
