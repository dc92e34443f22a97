import { approved, rejected } from '../../../domain/chores/lifecycle';
import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { permit, Refusal } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { notifyAfterCommit } from '../push/notify';
import { changeStatus } from './changeStatus';
import { reviewNotice } from './notices';
import { requireOccurrence } from './occurrences';

export async function reviewChore(
  scope: CommandScope,
  { occurrenceId, verdict, note }: CommandInput<'reviewChore'>,
): Promise<void> {
  const { caller, household, now } = scope;
  permit(may(caller, 'approve'));
  const occurrence = await requireOccurrence(scope, occurrenceId);
  if (occurrence.status !== 'submitted') throw new Refusal('alreadyReviewed');

  const reviewed =
    verdict === 'approve'
      ? approved(occurrence, caller.id, note)
      : rejected(occurrence, caller.id, note, now);
  await changeStatus(scope, occurrence, reviewed);
  notifyAfterCommit(scope, {
    kind: 'reviews',
    isFor: ({ id }) => id === occurrence.assigneeId && id !== caller.id,
    notice: reviewNotice(reviewed, household),
  });
}
