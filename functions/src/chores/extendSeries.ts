import type { Chore } from '../../../domain/chores/chore';
import { planOccurrences } from '../../../domain/chores/planning/plan';
import { isUpgraded } from '../../../domain/format';
import { paths } from '../../../domain/paths';
import { addDays } from '../../../domain/time/days';
import type { HouseholdScope } from '../core/scope';
import { eachInATransaction, spreadJob } from '../core/spreadJob';
import { trackedOccurrences } from './occurrences';
import { planningFrom, storePlan } from './planChore';

async function extend(scope: HouseholdScope, choreId: string): Promise<void> {
  const chore = await scope.transaction.get(paths.chores(scope.household.id), choreId);
  if (!isUpgraded(scope.household) || !chore?.extendAt || chore.extendAt > scope.now) return;
  // Whoever leaves is taken off by replanning, so there is no need to read the members.
  const planning = await planningFrom(scope, chore, addDays(chore.plannedThrough, 1));
  const stored = await trackedOccurrences(scope, chore);
  storePlan(scope, planning, stored, planOccurrences(planning, stored));
}

/** Keeps each series 60 days ahead, and archives those that have ended. */
export const extendSeries = spreadJob({
  name: 'extendSeries',
  findDue: ({ database, now }) => [
    database.everywhere<Chore>('chores').where('extendAt', '<=', now),
  ],
  work: eachInATransaction(extend),
});
