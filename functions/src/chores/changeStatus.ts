import { isAway } from '../../../domain/chores/absence';
import { reopened, taken } from '../../../domain/chores/lifecycle';
import { isDone, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { paths } from '../../../domain/paths';
import { isZero } from '../../../domain/wallet/amount';
import type { CommandScope } from '../core/scope';
import { addToTally } from '../core/tallies';
import { advanceChallenges } from '../premium/challenges';
import { appendLedgerEntry } from '../wallet/ledger';
import { archiveIfFinished, othersOnSameDay, requireChore, writeOccurrence } from './occurrences';
import { planChore } from './planChore';

/** Work is not handed back if its chore has been deleted since, or its assignee is gone or away. */
async function writeReopened(scope: CommandScope, occurrence: Occurrence): Promise<void> {
  const { transaction, household } = scope;
  const { id, assigneeId, dueDate } = occurrence;
  const assignee = await transaction.get(paths.members(household.id), assigneeId);
  const { deleted } = await requireChore(scope, occurrence.choreId);
  const isStillWanted =
    !deleted && assignee?.active && !isAway(household.absences, assigneeId, dueDate);
  if (isStillWanted) writeOccurrence(scope, occurrence);
  else transaction.delete(paths.occurrences(household.id), id);
}

/** One tick of a first-come chore closes it to the others, and undoing that opens it again. */
async function settleRace(scope: CommandScope, occurrence: Occurrence): Promise<void> {
  for (const other of await othersOnSameDay(scope, occurrence)) {
    if (isDone(occurrence) && isUndone(other))
      writeOccurrence(scope, taken(other, occurrence.assigneeId));
    if (!isDone(occurrence) && other.status === 'taken')
      await writeReopened(scope, reopened(other, scope.now));
  }
}

/** A one-off that was moved while this work awaited review opens again on its new day. */
async function followMove(scope: CommandScope, { choreId, dueAt }: Occurrence): Promise<void> {
  const chore = await requireChore(scope, choreId);
  if (!chore.archived && chore.dueAt.getTime() !== dueAt.getTime()) await planChore(scope, chore);
}

async function payReward(scope: CommandScope, occurrence: Occurrence): Promise<void> {
  if (isZero(occurrence.rewardAmount)) return;
  await appendLedgerEntry(scope, {
    kind: 'reward',
    memberId: occurrence.assigneeId,
    amount: occurrence.rewardAmount,
    unit: occurrence.rewardUnit,
    refId: occurrence.id,
    reason: occurrence.title,
    createdBy: scope.caller.id,
  });
}

/** Stores a member's change of an occurrence's status, with all that follows from it. */
export async function changeStatus(
  scope: CommandScope,
  before: Occurrence,
  after: Occurrence,
): Promise<void> {
  if (after.status === before.status) return;
  if (after.status === 'open') await writeReopened(scope, after);
  else writeOccurrence(scope, after);

  if (isDone(after) !== isDone(before)) {
    addToTally(scope, after.assigneeId, after.dueDate, { done: isDone(after) ? 1 : -1 });
    if (after.sharing === 'firstCome') await settleRace(scope, after);
  }
  if (after.status === 'open' && after.isOneOff) await followMove(scope, after);
  if (after.status === 'approved') {
    await payReward(scope, after);
    await Promise.all([advanceChallenges(scope, after), archiveIfFinished(scope, after)]);
  }
}
