import { randomUUID } from 'node:crypto';
import { toHundredths } from '../../../domain/chores/tally';
import { paths } from '../../../domain/paths';
import { addMonths } from '../../../domain/time/days';
import { startOfDay } from '../../../domain/time/zones';
import { isZero, type Unit } from '../../../domain/wallet/amount';
import { interestDue, lowestSavedOn } from '../../../domain/wallet/interest';
import {
  emptyWallet,
  isEarned,
  withEntry,
  type LedgerEntry,
  type Wallet,
} from '../../../domain/wallet/wallet';
import { todayIn, type HouseholdScope } from '../core/scope';
import { addToTally } from '../core/tallies';

type NewEntry = Omit<LedgerEntry, 'id' | 'householdId' | 'currency' | 'createdAt' | 'createdOn'>;

function store(scope: HouseholdScope, wallet: Wallet): void {
  const { transaction, household } = scope;
  const lowestSaved = lowestSavedOn(wallet, todayIn(scope));
  // Firestore can only ask for what is stored.
  const lookups = {
    householdId: household.id,
    goalIds: wallet.goals.map(({ id }) => id),
    interestAt: isZero(wallet.interestPercent)
      ? null
      : startOfDay(addMonths(lowestSaved.month, 1), household.timeZone),
  };
  transaction.set(paths.wallets(household.id), { ...wallet, lowestSaved, ...lookups });
}

/** The only code that adds to a ledger or changes a balance, so the two always agree. */
function book(scope: HouseholdScope, before: Wallet, entry: NewEntry): Wallet {
  const { transaction, household, now } = scope;
  const wallet = withEntry(before, entry);
  store(scope, wallet);
  transaction.set(paths.ledger(household.id), {
    ...entry,
    id: randomUUID(),
    householdId: household.id,
    currency: household.currency,
    createdAt: now,
    createdOn: todayIn(scope),
  });
  return wallet;
}

/**
 * Pays any interest that is due. A child who empties a goal on 1 March, before the job has run,
 * still gets February's.
 */
export async function loadWallet(scope: HouseholdScope, memberId: string): Promise<Wallet> {
  const today = todayIn(scope);
  const stored = {
    ...emptyWallet(memberId),
    ...(await scope.transaction.get(paths.wallets(scope.household.id), memberId)),
  };
  let wallet: Wallet = { ...stored, lowestSaved: lowestSavedOn(stored, today) };
  for (const { month, ...interest } of interestDue(stored, today))
    wallet = book(scope, wallet, {
      ...interest,
      kind: 'interest',
      memberId,
      refId: month,
      reason: null,
      createdBy: null,
    });
  return wallet;
}

/** For everything but the balances, which only an entry changes. */
export async function changeWallet(
  scope: HouseholdScope,
  memberId: string,
  changesTo: (wallet: Wallet) => Partial<Omit<Wallet, 'id' | Unit>>,
): Promise<void> {
  const wallet = await loadWallet(scope, memberId);
  store(scope, { ...wallet, ...changesTo(wallet) });
}

/** Within one transaction, wait for each change to a wallet before starting on the next. */
export async function appendLedgerEntry(scope: HouseholdScope, entry: NewEntry): Promise<void> {
  const { memberId, unit, amount } = entry;
  book(scope, await loadWallet(scope, memberId), entry);
  if (isEarned(entry))
    addToTally(scope, memberId, todayIn(scope), { [unit]: toHundredths(amount) });
}
