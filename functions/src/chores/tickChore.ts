import { hasOpened, mayTickFor, takenBack, ticked } from '../../../domain/chores/lifecycle';
import {
  isDone,
  keyOfOccurrence,
  occurrenceIdOf,
  type Occurrence,
} from '../../../domain/chores/occurrence';
import { dayMovedTo } from '../../../domain/chores/schedule';
import type { CommandInput, CommandResult } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { requireMember } from '../core/members';
import { todayIn, type CommandScope } from '../core/scope';
import { notifyAfterCommit } from '../push/notify';
import { changeStatus } from './changeStatus';
import { submissionNotice } from './notices';
import { requireChore, requireOccurrence } from './occurrences';

/** A tick that waited offline still finds work that has been moved to another day. */
async function findTicked(scope: CommandScope, occurrenceId: string): Promise<Occurrence> {
  const key = keyOfOccurrence(occurrenceId);
  permit(mayTickFor(scope.caller, key));
  const occurrence = await scope.transaction.get(
    paths.occurrences(scope.household.id),
    occurrenceId,
  );
  if (occurrence) return { ...occurrence, tickedAs: null };
  const dueDate = dayMovedTo(await requireChore(scope, key.choreId), key.dueDate);
  const moved = await requireOccurrence(scope, occurrenceIdOf({ ...key, dueDate }));
  // A nearby day that has a tick of its own is other work, and must not swallow this one.
  if (!moved.isOneOff && isDone(moved) && moved.tickedAs !== occurrenceId)
    throw new Refusal('choreGone');
  return { ...moved, tickedAs: occurrenceId };
}

export async function tickChore(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'tickChore'>,
): Promise<CommandResult<'tickChore'>> {
  const occurrence = await findTicked(scope, occurrenceId);
  if (isDone(occurrence)) return { occurrenceId: occurrence.id, status: occurrence.status };
  if (occurrence.status === 'taken') throw new Refusal('takenByOther');
  if (!hasOpened(occurrence, todayIn(scope))) throw new Refusal('tooEarlyToTick');
  const assignee = await requireMember(scope, occurrence.assigneeId);

  const done = ticked(occurrence, scope.now);
  await changeStatus(scope, occurrence, done);
  if (done.status === 'submitted') {
    notifyAfterCommit(scope, {
      kind: 'submissions',
      isFor: (member) => may(member, 'approve') && member.id !== scope.caller.id,
      notice: submissionNotice(done, assignee),
    });
  }
  return { occurrenceId: done.id, status: done.status };
}

export async function takeBackTick(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'takeBackTick'>,
): Promise<CommandResult<'takeBackTick'>> {
  const occurrence = await findTicked(scope, occurrenceId);
  if (occurrence.status === 'approved') throw new Refusal('alreadyReviewed');
  await changeStatus(scope, occurrence, takenBack(occurrence, scope.now));
  return { occurrenceId: occurrence.id };
}
