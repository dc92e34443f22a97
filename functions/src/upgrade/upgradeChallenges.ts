import { paths } from '../../../domain/paths';
import type { HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';

/** Format 1 stored a challenge's currency only with its bonus, once that was paid. */
export async function upgradeChallenges({ transaction, household }: HouseholdScope): Promise<void> {
  const path = paths.challenges(household.id);
  for (const { id } of await transaction.list(path)) {
    const [bonus] = await transaction.list(paths.ledger(household.id), matching({ refId: id }));
    transaction.update(path, id, { currency: bonus?.currency ?? household.currency });
  }
}
