import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { exceeds, type Amount, type Unit } from '../../../domain/wallet/amount';
import { unsavedIn } from '../../../domain/wallet/goal';
import { partsOf, type SpendRequest } from '../../../domain/wallet/spending';
import type { LedgerEntry } from '../../../domain/wallet/wallet';
import type { HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { loadWallet } from './ledger';

type Charge = Pick<LedgerEntry, 'memberId' | 'amount' | 'unit'>;

export async function waitingRequests(
  { transaction, household }: HouseholdScope,
  memberId: string,
): Promise<SpendRequest[]> {
  const requests = await transaction.list(
    paths.spendRequests(household.id),
    matching({ memberId, status: 'waiting' }),
  );
  // This transaction may have settled some of them.
  return requests.filter(({ status }) => status === 'waiting');
}

export async function loadFree(
  scope: HouseholdScope,
  memberId: string,
  unit: Unit,
): Promise<Amount> {
  const [wallet, requests] = await Promise.all([
    loadWallet(scope, memberId),
    waitingRequests(scope, memberId),
  ]);
  return partsOf(wallet, requests, unit).free;
}

/** Refuses a charge that would overdraw the wallet or reach into savings. */
export async function requireUnsaved(
  scope: HouseholdScope,
  { memberId, amount, unit }: Charge,
): Promise<void> {
  const wallet = await loadWallet(scope, memberId);
  if (exceeds(amount, wallet[unit])) throw new Refusal('balanceTooLow');
  if (exceeds(amount, unsavedIn(wallet, unit))) throw new Refusal('balanceSaved');
}

/** As `requireUnsaved`, but also leaves what waiting requests hold. */
export async function requireFree(scope: HouseholdScope, charge: Charge): Promise<void> {
  const free = await loadFree(scope, charge.memberId, charge.unit);
  await requireUnsaved(scope, charge);
  if (exceeds(charge.amount, free)) throw new Refusal('balanceReserved');
}
