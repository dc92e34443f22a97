import isEqual from 'fast-deep-equal';
import { union } from '../../../domain/collections';
import { isEventFor } from '../../../domain/events/event';
import type { Member } from '../../../domain/family/member';
import { quietUntil } from '../../../domain/reminders/timing';
import { activeMembers } from '../core/members';
import { transactIn, type HouseholdScope, type Run } from '../core/scope';
import { loadReminded, membersOf, remindedFor, type Recipient } from '../push/audience';
import { isStillOwed, pushFollowUp, pushNow, type News, type Push } from '../push/delivery';
import { reminderNotice, type AddressedReminder } from './notices';
import type { Reminder, ReminderKey } from './reminder';
import { reminderKinds } from './reminderKinds';

interface ReminderNews extends News {
  keys: ReminderKey[];
}

async function membersConcerned(
  { database }: Run,
  householdId: string,
  due: Reminder[],
): Promise<Member[]> {
  const idLists = due.map(({ memberIds }) => memberIds);
  if (idLists.some((ids) => ids.length === 0)) return activeMembers(database, householdId);
  const found = await Promise.all(
    union(...idLists).map((id) => membersOf(database, householdId, { who: 'member', id })),
  );
  return found.flat();
}

function addressedTo(
  recipient: Recipient,
  due: Reminder[],
  loaded: Recipient[],
): AddressedReminder[] {
  return due.flatMap((reminder) => {
    const reasons = loaded.filter(
      ({ id }) => isEventFor(reminder, id) && remindedFor(id, loaded).includes(recipient),
    );
    if (reasons.length === 0) return [];
    return [{ reminder, children: reasons.includes(recipient) ? [] : reasons }];
  });
}

/** One message for each member, however many reminders fell due together. */
async function composePushes(run: Run, householdId: string, due: Reminder[]): Promise<Push[]> {
  const loaded = await loadReminded(run.database, await membersConcerned(run, householdId, due));
  return loaded.flatMap((recipient) => {
    const theirs = addressedTo(recipient, due, loaded);
    return theirs.length > 0 ? [{ recipient, notice: reminderNotice(theirs, householdId) }] : [];
  });
}

async function hasReachedAPhone(run: Run, news: News, reminder: Reminder): Promise<boolean> {
  return (await composePushes(run, news.householdId, [reminder]))
    .flatMap(({ recipient }) => recipient.pushTokens)
    .some((pushToken) => !isStillOwed(news, pushToken));
}

/**
 * Those that still stand. If quiet hours have begun, those that reached nobody are held. The rest
 * are dropped, as a held reminder goes to every phone.
 */
async function dueAgain(scope: HouseholdScope, news: ReminderNews): Promise<Reminder[]> {
  const { transaction, household, now } = scope;
  const heldUntil = quietUntil(household, now);
  const due: Reminder[] = [];
  for (const key of news.keys) {
    const kind = reminderKinds[key.kind];
    const path = kind.path(household.id);
    const subject = await transaction.get(path, key.id);
    const reminder = subject && kind.reminderOf(scope, subject);
    // A move gives another key, and so does the chore's next reminder.
    if (!reminder || !isEqual(reminder.key, key)) continue;
    if (heldUntil && (await hasReachedAPhone(scope, news, reminder))) continue;
    if (!heldUntil) due.push(reminder);
    else if (subject.remindAt === null || subject.remindAt > heldUntil)
      transaction.update(path, key.id, { remindAt: heldUntil });
  }
  return due;
}

export const reminderPush = pushFollowUp('reminderPush', async (run, news: ReminderNews) => {
  const due = await transactIn(run, news.householdId, (scope) => dueAgain(scope, news));
  return composePushes(run, news.householdId, due ?? []);
});

export function pushReminders(run: Run, householdId: string, due: Reminder[]): Promise<void> {
  const keys = due.map(({ key }) => key);
  return pushNow(run, reminderPush, { householdId, keys }, composePushes(run, householdId, due));
}
