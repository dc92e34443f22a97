import { atPresentPrice, rewardOf } from '../../../domain/chores/chore';
import { mayTickFor, takenBack, ticked } from '../../../domain/chores/lifecycle';
import {
  hasOpened,
  isDone,
  isDoneByAnyone,
  isUndone,
  keyOfOccurrence,
  type Occurrence,
} from '../../../domain/chores/occurrence';
import type { CommandInput, CommandResult } from '../../../domain/commands';
import { latestDayReached } from '../../../domain/family/household';
import { isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { queueFollowUp } from '../core/followUps';
import { requireMember } from '../core/members';
import type { CommandScope } from '../core/scope';
import { changeStatus } from './changeStatus';
import { requireChore, rivalsOf, trackedOccurrences } from './occurrences';
import { submissionPush } from './submissionPush';

/** Format 1 gave a one-off a new id when it moved, and a phone may still hold a tick for the old. */
async function findOccurrence(scope: CommandScope, occurrenceId: string): Promise<Occurrence> {
  const occurrence = await scope.transaction.get(
    paths.occurrences(scope.household.id),
    occurrenceId,
  );
  if (occurrence) return occurrence;

  const { choreId, plannedFor } = keyOfOccurrence(occurrenceId);
  const tracked = await trackedOccurrences(scope, await requireChore(scope, choreId));
  const oneOff = tracked.find((one) => one.kind === 'oneOff' && one.plannedFor === plannedFor);
  if (!oneOff) throw new Refusal('choreGone');
  return oneOff;
}

export async function openTick(
  scope: CommandScope,
  { occurrenceId, doneBy }: CommandInput<'tickChore'>,
): Promise<{ occurrence: Occurrence; doerId: string }> {
  const { caller } = scope;
  const occurrence = await findOccurrence(scope, occurrenceId);
  const doerId = doneBy ?? (isParent(caller) ? occurrence.assigneeId : caller.id);
  permit(mayTickFor(caller, doerId) && occurrence.holderIds.includes(doerId));
  return { occurrence, doerId };
}

async function isDoneByOther(scope: CommandScope, occurrence: Occurrence): Promise<boolean> {
  if (isUndone(occurrence)) return false;
  if (isDoneByAnyone(occurrence)) return true;
  // A winner's tick leaves no mark on work that is withdrawn or skipped.
  return (await rivalsOf(scope, occurrence)).some(isDone);
}

export async function requireTickable(scope: CommandScope, occurrence: Occurrence): Promise<void> {
  if (await isDoneByOther(scope, occurrence)) throw new Refusal('takenByOther');
  if (!hasOpened(occurrence, latestDayReached(scope.household, scope.now)))
    throw new Refusal('tooEarlyToTick');
}

function announceSubmission(scope: CommandScope, occurrence: Occurrence, doer: Member): void {
  const { id, householdId, assigneeId, title } = occurrence;
  queueFollowUp(scope, submissionPush, {
    id,
    householdId,
    assigneeId,
    title,
    doerName: doer.displayName,
    tickedBy: scope.caller.id,
    tickedAt: scope.now,
  });
}

function resultOf(occurrence: Occurrence): CommandResult<'tickChore'> {
  return { status: occurrence.status, ...rewardOf(occurrence) };
}

export async function tickChore(
  scope: CommandScope,
  input: CommandInput<'tickChore'>,
): Promise<CommandResult<'tickChore'>> {
  const { occurrence, doerId } = await openTick(scope, input);
  if (isDone(occurrence) && occurrence.assigneeId === doerId) return resultOf(occurrence);
  await requireTickable(scope, occurrence);

  const doer = doerId === scope.caller.id ? scope.caller : await requireMember(scope, doerId);
  const done = ticked(atPresentPrice(occurrence, scope.household), doer, scope.now);
  await changeStatus(scope, occurrence, done);
  if (done.status === 'submitted') announceSubmission(scope, done, doer);
  return resultOf(done);
}

export async function takeBackTick(
  scope: CommandScope,
  input: CommandInput<'takeBackTick'>,
): Promise<void> {
  const { occurrence, doerId } = await openTick(scope, input);
  if (!isDone(occurrence) || occurrence.assigneeId !== doerId) return;
  if (occurrence.status === 'approved') throw new Refusal('alreadyReviewed');
  await changeStatus(scope, occurrence, takenBack(occurrence, scope.now));
}
