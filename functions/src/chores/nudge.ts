import { mayNudge } from '../../../domain/chores/lifecycle';
import { isDoneByAnyone, isUndone } from '../../../domain/chores/occurrence';
import type { CommandInput } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { quietUntil } from '../../../domain/reminders/timing';
import { after, HOUR, minutesUntil } from '../../../domain/time/durations';
import { queueFollowUp } from '../core/followUps';
import type { CommandScope } from '../core/scope';
import { loadReminded, membersOf, remindedFor } from '../push/audience';
import { pushFollowUp, type News } from '../push/delivery';
import type { Notice } from '../push/notice';
import { nudgeNotice } from './notices';
import { requireChore, requireOccurrence } from './occurrences';

interface Nudge extends News {
  occurrenceId: string;
  assigneeId: string;
  notice: Notice;
}

export const nudgePush = pushFollowUp(
  'nudgePush',
  async ({ database, now }, { householdId, occurrenceId, assigneeId, notice }: Nudge) => {
    const [household, occurrence, assignees] = await Promise.all([
      database.get(paths.households, householdId),
      database.get(paths.occurrences(householdId), occurrenceId),
      membersOf(database, householdId, { who: 'member', id: assigneeId }),
    ]);
    if (!household || quietUntil(household, now)) return [];
    if (occurrence?.assigneeId !== assigneeId || !isUndone(occurrence)) return [];
    const recipients = remindedFor(assigneeId, await loadReminded(database, assignees));
    return recipients.map((recipient) => ({ recipient, notice }));
  },
);

export async function nudge(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'nudge'>,
): Promise<void> {
  const { transaction, household, caller, now } = scope;
  const occurrence = await requireOccurrence(scope, occurrenceId);
  permit(mayNudge(caller, occurrence));
  if (isDoneByAnyone(occurrence)) throw new Refusal('alreadyDone');
  if (!isUndone(occurrence)) throw new Refusal('dayChanged');
  if (quietUntil(household, now)) throw new Refusal('quietNow');

  const chore = await requireChore(scope, occurrence.choreId);
  const minutes = chore.nudgedAt ? minutesUntil(after(chore.nudgedAt, HOUR), now) : 0;
  if (minutes > 0) throw new Refusal('nudgedRecently', { minutes });

  const { assigneeId } = occurrence;
  const [assignee] = await membersOf(transaction, household.id, { who: 'member', id: assigneeId });
  if (
    !assignee ||
    remindedFor(assigneeId, await loadReminded(transaction, [assignee])).length === 0
  )
    throw new Refusal('nobodyToNudge');

  transaction.update(paths.chores(household.id), chore.id, { nudgedAt: now });
  const notice = nudgeNotice(occurrence, caller, assignee);
  queueFollowUp(scope, nudgePush, { householdId: household.id, occurrenceId, assigneeId, notice });
}
