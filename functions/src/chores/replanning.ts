import { firstDayHome } from '../../../domain/chores/absence';
import type { Chore } from '../../../domain/chores/chore';
import { paths } from '../../../domain/paths';
import { startFollowUp, type FollowUp } from '../core/followUps';
import { forEachDue } from '../core/forEachDue';
import { transactIn, type HouseholdScope } from '../core/scope';
import { planChore } from './planChore';

/** Brings a chore up to date with its household's zone, absences and members. */
async function replanChore(scope: HouseholdScope, chore: Chore): Promise<void> {
  const assignees = await scope.transaction.getAll(
    paths.members(chore.householdId),
    chore.assigneeIds,
  );
  const assigneeIds = assignees.filter(({ active }) => active).map(({ id }) => id);
  // A series just skips days away. A one-off still has to be done, so it waits for the return.
  const dueDate =
    chore.repeat === 'none'
      ? firstDayHome(scope.household.absences, assigneeIds, chore.dueDate)
      : chore.dueDate;
  await planChore(scope, { ...chore, assigneeIds, dueDate });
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
    const chores = paths.chores(householdId);
    const behind = run.database
      .where(chores, { archived: false })
      .where('planVersion', '<', household.planVersion);
    const affected =
      memberId === null ? behind : behind.where('assigneeIds', 'array-contains', memberId);
    await forEachDue(affected, ({ id }) =>
      transactIn(run, householdId, async (scope) => {
        const chore = await scope.transaction.get(chores, id);
        if (chore && !chore.archived) await replanChore(scope, chore);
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

export const departureClearance: FollowUp<{ householdId: string; memberId: string }> = {
  name: 'departureClearance',
  async finish(run, { householdId, memberId }) {
    const { database } = run;
    const hasReturned = (await database.get(paths.members(householdId), memberId))?.active;
    // Replanning alone would leave what is overdue.
    const open = database.where(paths.occurrences(householdId), {
      assigneeId: memberId,
      status: 'open',
    });
    if (!hasReturned) await database.deleteAll(open);
    await replanning.finish(run, { householdId, memberId });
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
