import isEqual from 'fast-deep-equal';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { isStale, quietUntil } from '../../../domain/reminders/timing';
import { transactIn, type HouseholdScope, type Run } from '../core/scope';
import { forEachHousehold, spreadJob } from '../core/spreadJob';
import { isUncontested, matching } from '../database/documents';
import type { Remindable, Reminder, ReminderKind } from './reminder';
import { reminderKinds } from './reminderKinds';
import { pushReminders } from './reminderPush';

interface Found {
  kind: ReminderKind<Remindable>;
  snapshot: QueryDocumentSnapshot<Remindable>;
}

/** Asked for again, as one page of the job's query may hold only some of this household's. */
async function findDueIn({ database, now }: Run, householdId: string): Promise<Found[]> {
  const found = await Promise.all(
    Object.values(reminderKinds).map(async (kind) => {
      const due = database.collection(kind.path(householdId)).where('remindAt', '<=', now);
      return (await due.get()).docs.map((snapshot) => ({ kind, snapshot }));
    }),
  );
  return found.flat();
}

function freshReminderOf(
  scope: HouseholdScope,
  kind: ReminderKind<Remindable>,
  subject: Remindable,
): Reminder | null {
  const reminder = kind.reminderOf(scope, subject);
  if (!reminder || !subject.remindAt) return null;
  // The stored time is later if it was held, and earlier if an outage has passed several by.
  const dueSince = subject.remindAt > reminder.key.at ? subject.remindAt : reminder.key.at;
  return isStale(dueSince, scope.household, scope.now) ? null : reminder;
}

/** Gives the reminder if it is to be sent now. */
function moveOn(scope: HouseholdScope, { kind, snapshot }: Found): Reminder | null {
  const { transaction, household, now } = scope;
  const subject = snapshot.data();
  const reminder = freshReminderOf(scope, kind, subject);
  const heldUntil = reminder && quietUntil(household, now);
  transaction.updateIfUnchanged(snapshot, { remindAt: heldUntil ?? kind.nextAt(scope, subject) });
  return heldUntil ? null : reminder;
}

/** Moves each reminder on before it is sent, so that a second run finds nothing to send. */
async function take(run: Run, householdId: string, found: Found[]): Promise<Reminder[]> {
  if (found.length === 0) return [];
  const taking = transactIn(run, householdId, async (scope) =>
    Array.from(scope.transaction.whileThereIsRoom(found), (one) => moveOn(scope, one)),
  );
  // A tick, an edit or another run came in between.
  if (!(await isUncontested(taking))) return takeDueReminders(run, householdId);
  const movedOn = await taking;
  if (!movedOn) return [];
  const rest = await take(run, householdId, found.slice(movedOn.length));
  return [...movedOn.filter((reminder) => reminder !== null), ...rest];
}

async function takeDueReminders(run: Run, householdId: string): Promise<Reminder[]> {
  return take(run, householdId, await findDueIn(run, householdId));
}

/** When quiet hours change, what they were holding is looked at again by the next run. */
export async function releaseHeldReminders(scope: HouseholdScope): Promise<void> {
  const { transaction, household, now } = scope;
  const heldUntil = quietUntil(household, now);
  if (heldUntil === null) return;
  for (const kind of Object.values(reminderKinds)) {
    const path = kind.path(household.id);
    const held = await transaction.list(path, matching({ remindAt: heldUntil }));
    // Any beyond the first 200 or so go out when they were held until.
    for (const subject of transaction.whileThereIsRoom(held)) {
      const isDueThenAnyway = isEqual(kind.nextAt(scope, subject), heldUntil);
      if (!isDueThenAnyway) transaction.update(path, subject.id, { remindAt: now });
    }
  }
}

export const sendReminders = spreadJob({
  name: 'sendReminders',
  findDue: ({ database, now }) =>
    ['events', 'occurrences'].map((name) =>
      database.everywhere<Remindable>(name).where('remindAt', '<=', now),
    ),
  async work(run, share) {
    // The next household does not wait for this one's pushes, however slow their service is.
    const sending: Promise<void>[] = [];
    await forEachHousehold(share, async (householdId) => {
      sending.push(pushReminders(run, householdId, await takeDueReminders(run, householdId)));
    }).finally(() => Promise.all(sending));
  },
});
