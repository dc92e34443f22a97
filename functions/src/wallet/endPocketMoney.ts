import { paths } from '../../../domain/paths';
import type { HouseholdScope } from '../core/scope';
import { endAllowance } from './allowances';
import { changeWallet } from './ledger';

/** For a member who is no longer a child here. Their balance stays, and all of it is free. */
export async function endPocketMoney(scope: HouseholdScope, memberId: string): Promise<void> {
  const { transaction, household } = scope;
  await endAllowance(scope, memberId);
  await transaction.deleteMatching(paths.spendRequests(household.id), {
    memberId,
    status: 'waiting',
  });
  await changeWallet(scope, memberId, () => ({ goals: [], interestPercent: '0', news: [] }));
}
