import { placementsOf, type Chore } from '../../../domain/chores/chore';
import { reopened, taken, withdrawn } from '../../../domain/chores/lifecycle';
import {
  isChangedByHand,
  isDone,
  isFinished,
  isUndone,
  type Occurrence,
} from '../../../domain/chores/occurrence';
import { omit, sortBy } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { isZero } from '../../../domain/wallet/amount';
import { todayIn, type CommandScope, type HouseholdScope } from '../core/scope';
import { addToTally } from '../core/tallies';
import { advanceChallenges } from '../premium/challenges';
import { appendLedgerEntry } from '../wallet/ledger';
import { requireChore, rivalsOf, trackedOccurrences, writeOccurrence } from './occurrences';
import { planChore } from './planChore';

/**
 * One tick closes the work to its rivals, and undoing that tick opens it again. The tick remembers
 * them, as after a new schedule they may no longer look like the same work.
 */
async function withRivals(scope: HouseholdScope, occurrence: Occurrence): Promise<Occurrence[]> {
  const { householdId, assigneeId, closedIds } = occurrence;
  if (isDone(occurrence)) {
    const open = (await rivalsOf(scope, occurrence)).filter(isUndone);
    const winner = { ...occurrence, closedIds: open.map(({ id }) => id) };
    return [winner, ...open.map((rival) => taken(rival, assigneeId))];
  }
  const rivals = closedIds
    ? await scope.transaction.getAll(paths.occurrences(householdId), closedIds)
    : await rivalsOf(scope, occurrence);
  const closed = rivals.filter(({ status }) => status === 'taken');
  return [omit(occurrence, ['closedIds']), ...closed.map((rival) => reopened(rival, scope.now))];
}

function countAsDone(scope: HouseholdScope, occurrence: Occurrence, done: 1 | -1): void {
  if (!occurrence.isOptional)
    addToTally(scope, occurrence.assigneeId, occurrence.dueDate, { done });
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

/** Lets the planner say what becomes of this work, and of the days after it. */
async function replanWith(
  scope: HouseholdScope,
  choreId: string,
  changed: Occurrence[],
): Promise<void> {
  const chore = await requireChore(scope, choreId);
  if (!chore.deleted) return planChore(scope, chore, { changed });
  for (const occurrence of changed.filter(isUndone)) writeOccurrence(scope, withdrawn(occurrence));
}

async function oneOffStanding(
  scope: HouseholdScope,
  chore: Chore,
): Promise<Pick<Chore, 'archived' | 'placements'>> {
  const work = sortBy(await trackedOccurrences(scope, chore), ({ plannedFor }) =>
    chore.assigneeIds.indexOf(plannedFor),
  );
  return { archived: work.every(isFinished), placements: placementsOf(work) };
}

/** Finished work starts its chore's next round, or may be the end of its chore. */
export async function followFinishedWork(
  scope: HouseholdScope,
  occurrence: Occurrence,
): Promise<void> {
  // The commonest tick reads nothing more.
  const isAsScheduled = occurrence.kind === 'calendar' && !isChangedByHand(occurrence);
  if (isAsScheduled || !isFinished(occurrence)) return;
  const chore = await requireChore(scope, occurrence.choreId);
  if (chore.archived) return;

  if (chore.repeat === 'afterDone')
    return planChore(scope, { ...chore, plannedFrom: todayIn(scope) }, { changed: [occurrence] });
  // A moved day can outlast its series, which the job archives at its next look.
  const changes =
    chore.repeat === 'none' ? await oneOffStanding(scope, chore) : { extendAt: scope.now };
  scope.transaction.update(paths.chores(chore.householdId), chore.id, changes);
}

/** Stores a member's change of an occurrence's status, with all that follows from it. */
export async function changeStatus(
  scope: CommandScope,
  before: Occurrence,
  after: Occurrence,
): Promise<void> {
  const isTicked = isDone(after) && !isDone(before);
  const isUnticked = isDone(before) && !isDone(after);
  // Planning passes done work by, and never expected a tick on work that had changed.
  const upsetsPlan = isUnticked || (isTicked && after.changedMeanwhile !== null);
  const concernsRivals = upsetsPlan || (isTicked && after.sharing === 'firstCome');

  const changed = concernsRivals ? await withRivals(scope, after) : [after];
  for (const occurrence of changed) writeOccurrence(scope, occurrence);

  if (isTicked) countAsDone(scope, after, 1);
  if (isUnticked) countAsDone(scope, before, -1);
  if (after.status === 'approved') {
    await payReward(scope, after);
    await advanceChallenges(scope, after);
  }

  if (upsetsPlan) await replanWith(scope, after.choreId, changed);
  else await followFinishedWork(scope, changed.find(isFinished) ?? after);
}
