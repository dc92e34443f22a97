import { missed } from '../../../domain/chores/lifecycle';
import { MISSED_AFTER, type Occurrence } from '../../../domain/chores/occurrence';
import { isUpgraded } from '../../../domain/format';
import { paths } from '../../../domain/paths';
import { before } from '../../../domain/time/durations';
import { transactIn, type HouseholdScope } from '../core/scope';
import { forEachHousehold, spreadJob } from '../core/spreadJob';
import { followFinishedWork } from './changeStatus';
import { writeOccurrence } from './occurrences';

async function markIfMissed(scope: HouseholdScope, ids: string[]): Promise<void> {
  const { transaction, household, now } = scope;
  if (!isUpgraded(household)) return;
  // Read again, as some may have been ticked or moved since the query.
  for (const occurrence of await transaction.getAll(paths.occurrences(household.id), ids)) {
    if (occurrence.status !== 'open' || occurrence.dueAt > before(now, MISSED_AFTER)) continue;
    writeOccurrence(scope, missed(occurrence));
    await followFinishedWork(scope, missed(occurrence));
  }
}

export const markMissed = spreadJob({
  name: 'markMissed',
  findDue: ({ database, now }) => [
    database
      .everywhere<Occurrence>('occurrences')
      .where('status', '==', 'open')
      .where('dueAt', '<=', before(now, MISSED_AFTER)),
  ],
  work: (run, share) =>
    forEachHousehold(share, (householdId, ids) =>
      transactIn(run, householdId, (scope) => markIfMissed(scope, ids)),
    ),
});
