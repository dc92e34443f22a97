import { toHundredths } from '../../../domain/chores/tally';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { dayAt } from '../../../domain/time/zones';
import { exceeds, isPositive, magnitude, negated } from '../../../domain/wallet/amount';
import {
  isAutoPayout,
  isCorrection,
  isEarned,
  isInFormerCurrency,
  type LedgerEntry,
} from '../../../domain/wallet/wallet';
import type { HouseholdScope } from '../core/scope';
import { addToTally } from '../core/tallies';
import { matching } from '../database/documents';
import { addToHandOver } from './handOver';
import { loadWallet } from './ledger';

type Correction = Pick<LedgerEntry, 'memberId' | 'amount' | 'unit'> & { refId: string };

async function correctedBy(
  { transaction, household }: HouseholdScope,
  { memberId, refId }: Correction,
): Promise<LedgerEntry> {
  const entry = await transaction.get(paths.ledger(household.id), refId);
  if (entry?.memberId !== memberId) throw new Refusal('entryGone');
  return entry;
}

/** A correction can be corrected in turn, and is then still about the first entry. */
async function originOf(scope: HouseholdScope, correction: Correction): Promise<LedgerEntry> {
  const entry = await correctedBy(scope, correction);
  return isCorrection(entry) ? originOf(scope, entry) : entry;
}

async function requireCorrectable(scope: HouseholdScope, correction: Correction): Promise<void> {
  const { transaction, household } = scope;
  const { amount, unit, refId } = correction;
  const entry = await correctedBy(scope, correction);
  const earlier = await transaction.list(paths.ledger(household.id), matching({ refId }));
  if (earlier.some(isCorrection)) throw new Refusal('alreadyCorrected');
  if (isInFormerCurrency(entry, household)) throw new Refusal('formerCurrency');

  const isOpposite = unit === entry.unit && isPositive(amount) !== isPositive(entry.amount);
  if (!isOpposite || exceeds(magnitude(amount, unit), magnitude(entry.amount, unit)))
    throw new Refusal('notACorrection', { field: 'amount' });
}

/** Checks a correction, and carries it over to the figures that its entry went into. */
export async function followCorrection(
  scope: HouseholdScope,
  correction: Correction,
): Promise<void> {
  const { memberId, amount, unit } = correction;
  await requireCorrectable(scope, correction);
  const origin = await originOf(scope, correction);
  if (isEarned(origin)) {
    const day = origin.createdOn ?? dayAt(origin.createdAt, scope.household.timeZone);
    addToTally(scope, memberId, day, { [unit]: toHundredths(amount) });
  }

  const { handedOverAt } = await loadWallet(scope, memberId);
  // Reversing the payout of 6 February lowers what is to hand over, unless it was handed over
  // since.
  const isStillOwed =
    isAutoPayout(origin) && (handedOverAt === null || origin.createdAt > handedOverAt);
  if (isStillOwed) await addToHandOver(scope, memberId, negated(amount, unit));
}
