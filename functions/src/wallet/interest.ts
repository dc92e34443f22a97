import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { eachInATransaction, spreadJob } from '../core/spreadJob';
import { requireChild } from './checks';
import { changeWallet } from './ledger';

export async function setInterest(
  scope: CommandScope,
  { memberId, percent }: CommandInput<'setInterest'>,
): Promise<void> {
  permit(may(scope.caller, 'editWallet'));
  await requireChild(scope, memberId);
  await changeWallet(scope, memberId, () => ({ interestPercent: percent }));
}

export const payInterest = spreadJob({
  name: 'payInterest',
  findDue: ({ database, now }) => [
    database
      .everywhere<{ id: string; householdId: string }>('wallets')
      .where('interestAt', '<=', now),
  ],
  work: eachInATransaction(async (scope, id) => {
    const isErased = !(await scope.transaction.get(paths.wallets(scope.household.id), id));
    // Even a change of nothing pays a wallet's interest, and starts its new month.
    if (!isErased) await changeWallet(scope, id, () => ({}));
  }),
});
