import { mayNudge } from '../../../domain/chores/lifecycle';
import { isDoneByAnyone, isUndone } from '../../../domain/chores/occurrence';
import type { CommandInput } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { quietUntil } from '../../../domain/reminders/timing';
import { after, HOUR, minutesUntil } from '../../../domain/time/durations';
import type { CommandScope } from '../core/scope';
import { loadAudience, pushTo, remindedFor } from '../push/notify';
import { nudgeNotice } from './notices';
import { requireChore, requireOccurrence } from './occurrences';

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

  const audience = await loadAudience(transaction, household.id);
  const assignee = audience.find(({ id }) => id === occurrence.assigneeId);
  const recipients = assignee ? remindedFor(assignee, audience) : [];
  if (!assignee || recipients.length === 0) throw new Refusal('nobodyToNudge');

  transaction.update(paths.chores(household.id), chore.id, { nudgedAt: now });
  const notice = nudgeNotice(occurrence, caller, assignee);
  transaction.afterCommit(() =>
    Promise.all(recipients.map((recipient) => pushTo(scope, recipient, notice))),
  );
}
