import type { Household } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import type { Amount } from '../../../domain/wallet/amount';
import type { SpendRequest } from '../../../domain/wallet/spending';
import { toWallet } from '../push/destinations';
import { amountIn, phrase, type Notice } from '../push/notice';

export function requestNotice(
  { title, amount, unit }: SpendRequest,
  asker: Member,
  household: Household,
): Notice {
  return {
    title: phrase('notices.wouldLikeToSpend', { name: asker.displayName }),
    body: phrase('notices.request', { title, amount: amountIn(household, amount, unit) }),
    destination: toWallet(household),
  };
}

export type Outcome = Exclude<SpendRequest['status'], 'waiting'>;

export function requestOutcomeNotice(
  { title }: SpendRequest,
  outcome: Outcome,
  household: Household,
): Notice {
  return {
    title,
    body: phrase(`notices.requestOutcomes.${outcome}`),
    destination: toWallet(household),
  };
}

export function autoPayoutNotice(
  payouts: { child: Member; amount: Amount }[],
  household: Household,
): Notice {
  const lines = payouts.map(({ child, amount }) =>
    phrase('notices.payout', {
      name: child.displayName,
      amount: amountIn(household, amount, 'money'),
    }),
  );
  return {
    title: phrase('notices.payoutsDue'),
    body: { kind: 'lines', lines },
    destination: toWallet(household),
  };
}
