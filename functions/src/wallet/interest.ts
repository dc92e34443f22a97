import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { permit } from '../../../domain/refusal';
import { forEachDue } from '../core/forEachDue';
import { transactIn, type CommandScope, type Run } from '../core/scope';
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

export function payInterest(run: Run): Promise<void> {
  const due = run.database
    .everywhere<{ id: string; householdId: string }>('wallets')
    .where('interestAt', '<=', run.now);
  // Even a change of nothing pays a wallet's interest, and starts its new month.
  return forEachDue(due, ({ id, householdId }) =>
    transactIn(run, householdId, (scope) => changeWallet(scope, id, () => ({}))),
  );
}
