import type { CommandInput } from '../../../domain/commands';
import { negated } from '../../../domain/wallet/amount';
import type { CommandScope } from '../core/scope';
import { requireFree } from './balance';
import { requireEditableWallet } from './checks';
import { appendLedgerEntry } from './ledger';

export async function adjustWallet(
  scope: CommandScope,
  input: CommandInput<'adjustWallet'>,
): Promise<void> {
  await requireEditableWallet(scope, input.memberId);
  await appendLedgerEntry(scope, {
    ...input,
    kind: 'manual',
    refId: null,
    createdBy: scope.caller.id,
  });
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
