import isEqual from 'fast-deep-equal';
import { rewardOf, type ChoreReward } from '../../../domain/chores/chore';
import { approved, rejected } from '../../../domain/chores/lifecycle';
import { isWithdrawn, type Occurrence } from '../../../domain/chores/occurrence';
import { groupBy } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import type { DocumentKey } from '../database/transaction';
import type { Notice } from '../push/notice';
import { fact, notifyAfterCommit, type Fact } from '../push/notify';
import { changeStatus } from './changeStatus';
import { approvalNotice, rejectionNotice } from './notices';
import { requireOccurrence, writeOccurrence } from './occurrences';

async function approve(
  scope: CommandScope,
  occurrence: Occurrence,
  shownReward: ChoreReward | null,
  note: string | null,
): Promise<Occurrence> {
  if (shownReward && !isEqual(shownReward, rewardOf(occurrence)))
    throw new Refusal('rewardChanged');
  const reviewed = approved(occurrence, scope.caller.id, note);
  await changeStatus(scope, occurrence, reviewed);
  return reviewed;
}

async function reject(
  scope: CommandScope,
  occurrence: Occurrence,
  note: string | null,
): Promise<Occurrence> {
  requireRoom(occurrence.rejections.length, limits.rejectionsPerOccurrence, 'rejectionLimit');
  await changeStatus(scope, occurrence, rejected(occurrence, scope.caller.id, note, scope.now));
  const planned = await requireOccurrence(scope, occurrence.id);
  // The note has to be seen, also on work that is no longer wanted or has just come back.
  const status = isWithdrawn(planned) ? 'ended' : planned.status;
  const shown = { ...planned, status, reviewedBy: scope.caller.id, note };
  if (!isEqual(shown, planned)) writeOccurrence(scope, shown);
  return shown;
}

function tellDoer(
  scope: CommandScope,
  id: string,
  notice: Notice,
  onlyWhile: Fact | null = null,
): void {
  if (id !== scope.caller.id)
    notifyAfterCommit(scope, { kind: 'reviews', to: { who: 'member', id }, notice, onlyWhile });
}

export async function reviewChore(
  scope: CommandScope,
  { occurrenceId, verdict, note, shownReward }: CommandInput<'reviewChore'>,
): Promise<void> {
  permit(may(scope.caller, 'approve'));
  const occurrence = await requireOccurrence(scope, occurrenceId);
  if (occurrence.status !== 'submitted') throw new Refusal('alreadyReviewed');

  const doerId = occurrence.assigneeId;
  if (verdict === 'approve') {
    const reviewed = await approve(scope, occurrence, shownReward, note);
    return tellDoer(scope, doerId, approvalNotice([reviewed], scope.household));
  }
  const sentBack = await reject(scope, occurrence, note);
  const { householdId, status, assigneeId } = sentBack;
  const isUnchanged = fact(paths.occurrences(householdId), occurrenceId, { status, assigneeId });
  tellDoer(scope, doerId, rejectionNotice(sentBack, note), isUnchanged);
}

/** Passes over any that no longer wait, as when the other parent was quicker. */
export async function approveChores(
  scope: CommandScope,
  { approvals }: CommandInput<'approveChores'>,
): Promise<void> {
  const { transaction, household, caller } = scope;
  permit(may(caller, 'approve'));
  const path = paths.occurrences(household.id);
  await transaction.preload(
    ...approvals.map(({ occurrenceId }): DocumentKey => [path, occurrenceId]),
  );

  const reviewed: Occurrence[] = [];
  for (const { occurrenceId, shownReward } of approvals) {
    const occurrence = await transaction.get(path, occurrenceId);
    if (occurrence?.status === 'submitted')
      reviewed.push(await approve(scope, occurrence, shownReward, null));
  }
  for (const [doerId, theirs] of groupBy(reviewed, ({ assigneeId }) => assigneeId)) {
    tellDoer(scope, doerId, approvalNotice(theirs, household));
  }
}
