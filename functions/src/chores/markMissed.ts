import { missed } from '../../../domain/chores/lifecycle';
import { MISSED_AFTER, type Occurrence } from '../../../domain/chores/occurrence';
import { isUpgraded } from '../../../domain/format';
import { paths } from '../../../domain/paths';
import { before } from '../../../domain/time/durations';
import { forEachDueGroup } from '../core/forEachDue';
import { transactIn, type Run } from '../core/scope';
import { followFinishedWork } from './changeStatus';
import { writeOccurrence } from './occurrences';

export function markMissed(run: Run): Promise<void> {
  const cutOff = before(run.now, MISSED_AFTER);
  const due = run.database
    .everywhere<Occurrence>('occurrences')
    .where('status', '==', 'open')
    .where('dueAt', '<=', cutOff);

  return forEachDueGroup(
    due,
    ({ householdId }) => householdId,
    (householdId, found) =>
      transactIn(run, householdId, async (scope) => {
        if (!isUpgraded(scope.household)) return;
        // Read again, as some may have been ticked or moved since the query.
        const current = await scope.transaction.getAll(
          paths.occurrences(householdId),
          found.map(({ id }) => id),
        );
        for (const occurrence of current) {
          if (occurrence.status !== 'open' || occurrence.dueAt > cutOff) continue;
          writeOccurrence(scope, missed(occurrence));
          await followFinishedWork(scope, missed(occurrence));
        }
      }),
  );
}
