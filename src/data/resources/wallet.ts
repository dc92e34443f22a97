import type { Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { Allowance } from '../../../domain/wallet/allowance';
import type { Reward, SpendRequest } from '../../../domain/wallet/spending';
import type { LedgerEntry, StoredWallet } from '../../../domain/wallet/wallet';
import { forMemberAndParents, forMembers, forViewer, ownUnlessParent } from '../live/access';
import { documentSource, querySource, type Query, type Source } from '../live/source';

export function walletSource(householdId: string, memberId: string): Source<StoredWallet | null> {
  return documentSource(
    paths.wallets(householdId),
    memberId,
    forMemberAndParents(householdId, memberId),
  );
}

export function ledgerQuery(householdId: string, memberId: string): Query<LedgerEntry> {
  return {
    path: paths.ledger(householdId),
    access: forMemberAndParents(householdId, memberId),
    where: [['memberId', '==', memberId]],
    newestFirstBy: 'createdAt',
  };
}

export function allowanceSource(householdId: string, memberId: string): Source<Allowance | null> {
  return documentSource(
    paths.allowances(householdId),
    memberId,
    forMemberAndParents(householdId, memberId),
  );
}

export function rewardsSource(householdId: string): Source<Reward[]> {
  return querySource({ path: paths.rewards(householdId), access: forMembers(householdId) });
}

export function waitingRequestsSource(viewer: Member): Source<SpendRequest[]> {
  return querySource({
    path: paths.spendRequests(viewer.householdId),
    access: forViewer(viewer),
    where: [['status', '==', 'waiting'], ...ownUnlessParent(viewer, 'memberId')],
  });
}

export function lastAllowancePaymentSource(
  householdId: string,
  memberId: string,
): Source<LedgerEntry[]> {
  return querySource({
    ...ledgerQuery(householdId, memberId),
    where: [
      ['memberId', '==', memberId],
      ['kind', '==', 'allowance'],
    ],
    limit: 1,
  });
}
