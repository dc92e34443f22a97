import { randomUUID } from 'node:crypto';
import { toHundredths } from '../../../domain/chores/tally';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { exceeds, sum, type Amount, type Unit } from '../../../domain/wallet/amount';
import { availableBalance, type SpendRequest } from '../../../domain/wallet/spending';
import { emptyWallet, type LedgerEntry, type Wallet } from '../../../domain/wallet/wallet';
import { todayIn, type HouseholdScope } from '../core/scope';
import { addToTally } from '../core/tallies';
import { matching } from '../database/documents';

type NewEntry = Omit<LedgerEntry, 'id' | 'householdId' | 'currency' | 'createdAt'>;
type Charge = Pick<LedgerEntry, 'memberId' | 'amount' | 'unit'>;

export async function loadWallet(
  { transaction, household }: HouseholdScope,
  memberId: string,
): Promise<Wallet> {
  return (await transaction.get(paths.wallets(household.id), memberId)) ?? emptyWallet(memberId);
}

export function waitingRequests(
  { transaction, household }: HouseholdScope,
  memberId: string,
): Promise<SpendRequest[]> {
  return transaction.list(
    paths.spendRequests(household.id),
    matching({ memberId, status: 'waiting' }),
  );
}

export async function loadAvailable(
  scope: HouseholdScope,
  memberId: string,
  unit: Unit,
): Promise<Amount> {
  const [wallet, requests] = await Promise.all([
    loadWallet(scope, memberId),
    waitingRequests(scope, memberId),
  ]);
  return availableBalance(wallet, requests, unit);
}

export async function requireBalance(
  scope: HouseholdScope,
  { memberId, amount, unit }: Charge,
): Promise<void> {
  const wallet = await loadWallet(scope, memberId);
  if (exceeds(amount, wallet[unit])) throw new Refusal('balanceTooLow');
}

/** As `requireBalance`, but also leaves what waiting requests hold. */
export async function requireAvailable(scope: HouseholdScope, charge: Charge): Promise<void> {
  const available = await loadAvailable(scope, charge.memberId, charge.unit);
  await requireBalance(scope, charge);
  if (exceeds(charge.amount, available)) throw new Refusal('balanceReserved');
}

/**
 * The only code that adds to a ledger or changes a wallet, so the two always agree. Within one
 * transaction, wait for each entry before starting on the next.
 */
export async function appendLedgerEntry(scope: HouseholdScope, entry: NewEntry): Promise<void> {
  const { transaction, household, now } = scope;
  const { memberId, unit, amount, kind } = entry;
  const wallet = await loadWallet(scope, memberId);
  transaction.set(paths.wallets(household.id), {
    ...wallet,
    [unit]: sum([wallet[unit], amount], unit),
  });
  transaction.set(paths.ledger(household.id), {
    ...entry,
    id: randomUUID(),
    householdId: household.id,
    currency: household.currency,
    createdAt: now,
  });
  const isEarned = kind === 'reward' || kind === 'bonus';
  if (isEarned) addToTally(scope, memberId, todayIn(scope), { [unit]: toHundredths(amount) });
}
