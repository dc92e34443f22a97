import { isAway } from '../../../domain/chores/absence';
import { reopened, taken, withdrawn } from '../../../domain/chores/lifecycle';
import { isDone, isFinished, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { endsARound } from '../../../domain/chores/planning/afterDoneSlots';
import { paths } from '../../../domain/paths';
import { isZero } from '../../../domain/wallet/amount';
import { todayIn, type CommandScope, type HouseholdScope } from '../core/scope';
import { addToTally } from '../core/tallies';
import { advanceChallenges } from '../premium/challenges';
import { appendLedgerEntry } from '../wallet/ledger';
import { requireChore, rivalsOf, trackedOccurrences, writeOccurrence } from './occurrences';
import { planChore } from './planChore';

async function isStillWanted(scope: HouseholdScope, occurrence: Occurrence): Promise<boolean> {
  const { transaction, household } = scope;
  const { kind, assigneeId, dueDate, givenTo } = occurrence;
  const assignee = await transaction.get(paths.members(household.id), assigneeId);
  const chore = await requireChore(scope, occurrence.choreId);
  if (chore.deleted || !assignee?.active) return false;
  if (kind === 'calendar') return !isAway(household.absences, assigneeId, dueDate);
  return givenTo !== null || chore.assigneeIds.includes(assigneeId);
}

/** For work that opens again: planning passed it by while it was done, and it may be unwanted now. */
export async function unlessUnwanted(
  scope: HouseholdScope,
  occurrence: Occurrence,
): Promise<Occurrence> {
  return (await isStillWanted(scope, occurrence)) ? occurrence : withdrawn(occurrence);
}

/** One tick closes the work to its rivals, and undoing that tick opens it again. */
async function settleRace(scope: HouseholdScope, occurrence: Occurrence): Promise<void> {
  for (const rival of await rivalsOf(scope, occurrence)) {
    if (isDone(occurrence) && isUndone(rival))
      writeOccurrence(scope, taken(rival, occurrence.assigneeId));
    if (!isDone(occurrence) && rival.status === 'taken')
      writeOccurrence(scope, await unlessUnwanted(scope, reopened(rival, scope.now)));
  }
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

/** A turn that had been dealt to someone else by the time that its tick arrived. */
function isLateTurn({ sharing, changedMeanwhile }: Occurrence): boolean {
  return sharing === 'turns' && changedMeanwhile === 'withdrawn';
}

/** What a new status means for the chore: a next round, a new rota, a new day, or its end. */
export async function followStatus(
  scope: HouseholdScope,
  before: Occurrence,
  after: Occurrence,
): Promise<void> {
  // The commonest tick reads nothing more.
  if (after.kind === 'calendar' && ![before, after].some(isLateTurn)) return;
  const chore = await requireChore(scope, after.choreId);
  if (chore.deleted) return;

  if (chore.repeat === 'none' && (isDone(after) || !isDone(before))) {
    // Nothing has opened again, so there is nothing to place.
    const archived = (await trackedOccurrences(scope, chore)).every(isFinished);
    if (archived) scope.transaction.update(paths.chores(chore.householdId), chore.id, { archived });
    return;
  }
  const startsNextRound = chore.repeat === 'afterDone' && endsARound(after);
  await planChore(scope, startsNextRound ? { ...chore, plannedFrom: todayIn(scope) } : chore, {
    changed: [after],
  });
}

/** Stores a member's change of an occurrence's status, with all that follows from it. */
export async function changeStatus(
  scope: CommandScope,
  before: Occurrence,
  after: Occurrence,
): Promise<void> {
  writeOccurrence(scope, after);

  if (isDone(after) !== isDone(before)) {
    const work = isDone(after) ? after : before;
    if (!work.isOptional)
      addToTally(scope, work.assigneeId, work.dueDate, { done: isDone(after) ? 1 : -1 });
    if (work.sharing === 'firstCome' || isLateTurn(work)) await settleRace(scope, after);
  }
  if (after.status === 'approved') {
    await payReward(scope, after);
    await advanceChallenges(scope, after);
  }
  await followStatus(scope, before, after);
}
