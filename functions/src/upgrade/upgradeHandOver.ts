import { range, sortBy } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { addDays } from '../../../domain/time/days';
import { negated } from '../../../domain/wallet/amount';
import { autoPayoutId, isInFormerCurrency } from '../../../domain/wallet/wallet';
import { todayIn, type HouseholdScope } from '../core/scope';
import { changeWallet } from '../wallet/ledger';

/** For this long, format 1 showed an automatic payout as still to hand over. */
const DAYS_SHOWN = 3;

export async function upgradeHandOver(scope: HouseholdScope): Promise<void> {
  const refIds = range(DAYS_SHOWN).map((age) => autoPayoutId(addDays(todayIn(scope), -age)));
  const payouts = await scope.transaction.list(paths.ledger(scope.household.id), (query) =>
    query.where('refId', 'in', refIds),
  );
  const owed = payouts.filter((payout) => !isInFormerCurrency(payout, scope.household));
  for (const { memberId, amount } of sortBy(owed, ({ createdAt }) => createdAt))
    await changeWallet(scope, memberId, () => ({ toHandOver: negated(amount, 'money') }));
}
