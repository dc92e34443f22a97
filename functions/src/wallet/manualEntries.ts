import type { CommandInput } from '../../../domain/commands';
import { negated } from '../../../domain/wallet/amount';
import { isFull } from '../../../domain/wallet/goal';
import { isCorrection } from '../../../domain/wallet/wallet';
import type { CommandScope } from '../core/scope';
import { requireFree } from './balance';
import { requireEditableWallet } from './checks';
import { followCorrection } from './corrections';
import { appendLedgerEntry, loadWallet } from './ledger';
import { withdrawRequests } from './settleRequest';

export async function adjustWallet(
  scope: CommandScope,
  { correctsId, ...input }: CommandInput<'adjustWallet'>,
): Promise<void> {
  await requireEditableWallet(scope, input.memberId);
  const entry = {
    ...input,
    kind: 'manual',
    refId: correctsId,
    createdBy: scope.caller.id,
  } as const;
  if (isCorrection(entry)) await followCorrection(scope, entry);
  await appendLedgerEntry(scope, entry);

  // A debit may have taken from a goal that was asked for.
  const { goals } = await loadWallet(scope, input.memberId);
  await withdrawRequests(scope, input.memberId, ({ goalId }) =>
    goals.some((goal) => goal.id === goalId && !isFull(goal)),
  );
}

export async function recordPayout(
  scope: CommandScope,
  payout: CommandInput<'recordPayout'>,
): Promise<void> {
  await requireEditableWallet(scope, payout.memberId);
  await requireFree(scope, payout);
  const amount = negated(payout.amount, payout.unit);
  await appendLedgerEntry(scope, {
    ...payout,
    amount,
    kind: 'payout',
    refId: null,
    reason: null,
    createdBy: scope.caller.id,
  });
}
