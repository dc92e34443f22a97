import { FORMAT } from '../../../domain/format';
import { paths } from '../../../domain/paths';
import { transactIn, type Run } from '../core/scope';

/** Converts one household from format 1. It is marked last, so one that is cut off starts again. */
export async function upgradeHousehold(run: Run, householdId: string): Promise<void> {
  await transactIn(run, householdId, async ({ transaction }) => {
    transaction.update(paths.households, householdId, { format: FORMAT });
  });
}
