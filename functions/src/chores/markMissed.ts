import { missed } from '../../../domain/chores/lifecycle';
import { MISSED_AFTER, type Occurrence } from '../../../domain/chores/occurrence';
import { isUpgraded } from '../../../domain/format';
import { paths } from '../../../domain/paths';
import { before } from '../../../domain/time/durations';
import { transactOnEach } from '../core/instalments';
import type { HouseholdScope } from '../core/scope';
import { forEachHousehold, spreadJob } from '../core/spreadJob';
import { followFinishedWork } from './changeStatus';
import { writeOccurrence } from './occurrences';

async function markIfMissed(scope: HouseholdScope, occurrence: Occurrence): Promise<void> {
  if (!isUpgraded(scope.household)) return;
  // It may have been ticked or moved since the query.
  if (occurrence.status !== 'open' || occurrence.dueAt > before(scope.now, MISSED_AFTER)) return;
  writeOccurrence(scope, missed(occurrence));
  await followFinishedWork(scope, missed(occurrence));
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
      transactOnEach(run, householdId, paths.occurrences(householdId), ids, markIfMissed),
    ),
});
