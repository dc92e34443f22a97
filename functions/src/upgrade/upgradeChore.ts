import type { Chore } from '../../../domain/chores/chore';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { inHousehold, paths } from '../../../domain/paths';
import {
  isFormat1Chore,
  isFormat1Occurrence,
  type Format1Chore,
  type Format1Occurrence,
} from '../../../domain/upgrade/format1';
import type { Surroundings } from '../../../domain/upgrade/upgrading';
import { upgradeOfChore } from '../../../domain/upgrade/wholeChore';
import { stampedForFeeds } from '../calendar/feedChore';
import type { Database } from '../database/database';
import { pagesOf } from '../database/pages';

type StoredOccurrence = Occurrence | Format1Occurrence;

export const storedChoresPath = inHousehold<Chore | Format1Chore>('chores');
const storedOccurrencesPath = inHousehold<StoredOccurrence>('occurrences');

/** Format 1 kept the currency of a payment in the ledger alone. */
async function paymentCurrencies(
  database: Database,
  { id, householdId }: Format1Chore,
  present: string,
): Promise<(occurrence: Format1Occurrence) => string | null> {
  const ledger = paths.ledger(householdId);
  const former = await database.list(ledger, (query) =>
    query.where('currency', '!=', present).limit(1),
  );
  // A reward refers to its occurrence, whose id starts with the chore's.
  const rewards =
    former.length > 0
      ? await database.list(ledger, (query) =>
          query.where('refId', '>', `${id}_`).where('refId', '<', `${id}_~`),
        )
      : [];
  const currencies = new Map(rewards.map(({ refId, currency }) => [refId, currency]));
  return (one) => (one.status === 'approved' ? (currencies.get(one.id) ?? present) : null);
}

/** The chore goes last, so one that is converted has no occurrence left that is not. */
export async function upgradeChore(
  database: Database,
  surroundings: Surroundings,
  old: Format1Chore,
): Promise<void> {
  const chores = storedChoresPath(old.householdId);
  const occurrences = storedOccurrencesPath(old.householdId);

  // This needs no lock, as nothing plans or ticks until the household is marked.
  const pages: StoredOccurrence[][] = [];
  for await (const page of pagesOf(database.where(occurrences, { choreId: old.id })))
    pages.push(page.map((snapshot) => snapshot.data()));
  const { chore, skips, convert } = upgradeOfChore(surroundings, old, pages.flat());
  const paidIn = await paymentCurrencies(database, old, surroundings.household.currency);

  for (const page of pages) {
    const ids = page.filter(isFormat1Occurrence).map(({ id }) => id);
    if (ids.length === 0) continue;
    await database.transact(async (transaction) => {
      // Read again, as a reminder, an erasure or another upgrade may have come between.
      const current = await transaction.getAll(occurrences, ids);
      for (const one of current.filter(isFormat1Occurrence))
        transaction.set(
          occurrences,
          stampedForFeeds({ ...convert(one), paidIn: paidIn(one) }, surroundings.now),
        );
    });
  }

  await database.transact(async (transaction) => {
    const current = await transaction.get(chores, old.id);
    if (!current || !isFormat1Chore(current)) return;
    for (const skip of skips) transaction.set(occurrences, stampedForFeeds(skip, surroundings.now));
    transaction.set(chores, chore);
  });
}
