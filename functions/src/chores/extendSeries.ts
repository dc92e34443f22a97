import type { Chore } from '../../../domain/chores/chore';
import { paths } from '../../../domain/paths';
import { addDays } from '../../../domain/time/days';
import { forEachDue } from '../core/forEachDue';
import { todayIn, transactIn, type HouseholdScope, type Run } from '../core/scope';
import { oneOffOccurrences } from './occurrences';
import { carryOutPlan } from './planChore';

async function extend(scope: HouseholdScope, choreId: string): Promise<void> {
  const chore = await scope.transaction.get(paths.chores(scope.household.id), choreId);
  if (!chore?.extendAt || chore.extendAt > scope.now) return;

  const from = addDays(chore.plannedThrough, 1);
  const today = todayIn(scope);
  const deletedDays = chore.deletedDays.filter(({ day }) => day >= today);
  // Nothing else can lie beyond the days that have been planned.
  const existing = await oneOffOccurrences(scope, chore);
  carryOutPlan(scope, { ...chore, plannedFrom: today, deletedDays }, from, existing);
}

/** Keeps each series 60 days ahead. */
export function extendSeries(run: Run): Promise<void> {
  const due = run.database.everywhere<Chore>('chores').where('extendAt', '<=', run.now);
  return forEachDue(due, ({ id, householdId }) =>
    transactIn(run, householdId, (scope) => extend(scope, id)),
  );
}
