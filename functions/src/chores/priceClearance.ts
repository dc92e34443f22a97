import { atPresentPrice } from '../../../domain/chores/chore';
import { shownStatuses, type Status } from '../../../domain/chores/occurrence';
import { without } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import type { FollowUp } from '../core/followUps';
import { transactOnEach } from '../core/instalments';
import { pagesOf } from '../database/pages';
import { changeAll } from './replanning';

const unpaidStatuses: Status[] = [...without(shownStatuses, 'approved'), 'withdrawn'];

/**
 * Stores void prices as zero. Ticks and edits do not wait for this, as they check the price
 * themselves. Chores go first, since planning copies their price to new occurrences.
 */
export const priceClearance: FollowUp<{ householdId: string }> = {
  name: 'priceClearance',
  async finish(run, { householdId }) {
    const household = await run.database.get(paths.households, householdId);
    if (!household) return;

    const chores = paths.chores(householdId);
    for await (const page of pagesOf(run.database.where(chores, { rewardUnit: 'money' }))) {
      const ids = page.map(({ id }) => id);
      await transactOnEach(run, householdId, chores, ids, ({ transaction }, chore) => {
        const cleared = atPresentPrice(chore, household);
        if (cleared !== chore) transaction.set(chores, cleared);
      });
    }
    await changeAll(
      run,
      householdId,
      (query) => query.where('status', 'in', unpaidStatuses),
      (occurrence) => atPresentPrice(occurrence, household),
    );
  },
};
