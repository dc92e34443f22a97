import { hasOpened, mayTickFor, takenBack, ticked } from '../../../domain/chores/lifecycle';
import {
  isDone,
  keyOfOccurrence,
  occurrenceIdOf,
  type Occurrence,
  type Status,
} from '../../../domain/chores/occurrence';
import { dayMovedTo } from '../../../domain/chores/schedule';
import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { Refusal, permit } from '../../../domain/refusal';
import { requireMember } from '../family/members';
import { notifyAfterCommit } from '../reminders/notify';
import { submissionNotice } from '../reminders/wording';
import { todayIn, type CommandScope } from '../scope';
import { moveOccurrence } from './moveOccurrence';
import { requireChore, requireOccurrence } from './occurrences';

/** A tick that waited offline still finds work that has been moved to another day. */
async function findTicked(scope: CommandScope, occurrenceId: string): Promise<Occurrence> {
  const key = keyOfOccurrence(occurrenceId);
  permit(mayTickFor(scope.caller, key));
  const occurrence = await scope.transaction.get(
    paths.occurrences(scope.household.id),
    occurrenceId,
  );
  if (occurrence) return occurrence;
  const dueDate = dayMovedTo(await requireChore(scope, key.choreId), key.dueDate);
  return requireOccurrence(scope, occurrenceIdOf({ ...key, dueDate }));
}

export async function tickChore(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'tickChore'>,
): Promise<{ status: Status }> {
  const occurrence = await findTicked(scope, occurrenceId);
  if (isDone(occurrence)) return { status: occurrence.status };
  if (occurrence.status === 'taken') throw new Refusal('takenByOther');
  if (!hasOpened(occurrence, todayIn(scope))) throw new Refusal('tooEarlyToTick');
  const assignee = await requireMember(scope, occurrence.assigneeId);

  const done = ticked(occurrence, scope.now);
  await moveOccurrence(scope, occurrence, done);
  if (done.status === 'submitted') {
    notifyAfterCommit(scope, {
      kind: 'submissions',
      isFor: (member) => may(member, 'approve') && member.id !== scope.caller.id,
      notification: submissionNotice(done, assignee),
    });
  }
  return { status: done.status };
}

export async function takeBackTick(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'takeBackTick'>,
): Promise<void> {
  const occurrence = await findTicked(scope, occurrenceId);
  if (occurrence.status === 'approved') throw new Refusal('alreadyReviewed');
  await moveOccurrence(scope, occurrence, takenBack(occurrence, scope.now));
}
