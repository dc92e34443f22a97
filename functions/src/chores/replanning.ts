import { givenUp } from '../../../domain/chores/lifecycle';
import { undoneStatuses, type Occurrence } from '../../../domain/chores/occurrence';
import type { Household } from '../../../domain/family/household';
import { isUpgraded } from '../../../domain/format';
import { paths } from '../../../domain/paths';
import { queueFollowUp, startFollowUp, type FollowUp } from '../core/followUps';
import { forEachDue } from '../core/forEachDue';
import { transactOnEach } from '../core/instalments';
import { transactIn, type HouseholdScope, type Run } from '../core/scope';
import type { Narrowing } from '../database/documents';
import { pagesOf } from '../database/pages';
import { writeOccurrence } from './occurrences';
import { planChore } from './planChore';

/** A follow-up that fails is tried again, by when the household will have been upgraded. */
function requireUpgraded(household: Household): void {
  if (!isUpgraded(household)) throw new Error('The household has to be upgraded first');
}

/**
 * Replans one member's chores, or with null everyone's. A chore that is done carries the new
 * version, so a second try goes on where the first stopped.
 */
export const replanning: FollowUp<{ householdId: string; memberId: string | null }> = {
  name: 'replanning',
  async finish(run, { householdId, memberId }) {
    const household = await run.database.get(paths.households, householdId);
    if (!household) return;
    requireUpgraded(household);

    const chores = paths.chores(householdId);
    const behind = run.database
      .where(chores, { archived: false })
      .where('planVersion', '<', household.planVersion);
    const affected =
      memberId === null ? behind : behind.where('involvedIds', 'array-contains', memberId);
    await forEachDue(affected, ({ id }) =>
      transactIn(run, householdId, async (scope) => {
        const chore = await scope.transaction.get(chores, id);
        if (!chore || chore.archived) return;
        // Another replanning may have come to it since the query.
        if (chore.planVersion < scope.household.planVersion) await planChore(scope, chore);
      }),
    );
  },
};

function outdatePlans({ transaction, household }: HouseholdScope): void {
  transaction.update(paths.households, household.id, { planVersion: household.planVersion + 1 });
}

export function startReplanning(scope: HouseholdScope, memberId: string | null): void {
  outdatePlans(scope);
  startFollowUp(scope, replanning, { householdId: scope.household.id, memberId });
}

/** For a new time zone. It changes when work is due and not whose it is, so no reply need wait. */
export function queueReplanning(scope: HouseholdScope): void {
  outdatePlans(scope);
  queueFollowUp(scope, replanning, { householdId: scope.household.id, memberId: null });
}

/** Changes work that planning no longer reaches, page by page. */
export async function changeAll(
  run: Run,
  householdId: string,
  narrow: Narrowing<Occurrence>,
  change: (occurrence: Occurrence) => Occurrence,
): Promise<void> {
  const path = paths.occurrences(householdId);
  for await (const page of pagesOf(narrow(run.database.collection(path)))) {
    const ids = page.map(({ id }) => id);
    await transactOnEach(run, householdId, path, ids, (scope, occurrence) => {
      requireUpgraded(scope.household);
      const changed = change(occurrence);
      if (changed !== occurrence) writeOccurrence(scope, changed);
    });
  }
}

export const departureClearance: FollowUp<{ householdId: string; memberId: string }> = {
  name: 'departureClearance',
  async finish(run, { householdId, memberId }) {
    await replanning.finish(run, { householdId, memberId });
    const hasReturned = (await run.database.get(paths.members(householdId), memberId))?.active;
    if (hasReturned) return;
    await changeAll(
      run,
      householdId,
      (query) => query.where('assigneeId', '==', memberId).where('status', 'in', undoneStatuses),
      (occurrence) => (occurrence.assigneeId === memberId ? givenUp(occurrence) : occurrence),
    );
  },
};

/** Takes a departed member off every chore. Those who remain share their turns. */
export function releaseFromChores(scope: HouseholdScope, memberId: string): void {
  const { transaction, household } = scope;
  const absences = household.absences.filter((absence) => absence.memberId !== memberId);
  transaction.update(paths.households, household.id, { absences });
  outdatePlans(scope);
  startFollowUp(scope, departureClearance, { householdId: household.id, memberId });
}
