import type { CommandInput } from '../../../domain/commands';
import {
  difference,
  isPositive,
  notBelowZero,
  sum,
  type Amount,
} from '../../../domain/wallet/amount';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { requireEditableWallet } from './checks';
import { changeWallet } from './ledger';

/** An amount below zero takes back what a payout added. */
export function addToHandOver(
  scope: HouseholdScope,
  memberId: string,
  amount: Amount,
): Promise<void> {
  return changeWallet(scope, memberId, ({ toHandOver }) => ({
    toHandOver: notBelowZero(sum([toHandOver, amount], 'money'), 'money'),
  }));
}

export async function markHandedOver(
  scope: CommandScope,
  { memberId, amount }: CommandInput<'markHandedOver'>,
): Promise<void> {
  await requireEditableWallet(scope, memberId);
  await changeWallet(scope, memberId, ({ toHandOver }) => {
    const left = difference(toHandOver, amount, 'money');
    return isPositive(left)
      ? { toHandOver: left }
      : { toHandOver: '0.00', handedOverAt: scope.now };
  });
}
