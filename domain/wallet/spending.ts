import { negated, sum, type Amount, type Unit } from './amount';
import type { Wallet } from './wallet';

/** Something that parents offer, such as "Pick the film". */
export interface Reward {
  id: string;
  title: string;
  amount: Amount;
  unit: Unit;
}

export interface SpendRequest {
  id: string;
  memberId: string;
  /** Title and price are copies, so a later edit does not change what was asked for. */
  title: string;
  amount: Amount;
  unit: Unit;
  wish: { listId: string; itemId: string } | null;
  status: 'waiting' | 'approved' | 'declined';
  createdAt: Date;
}

/** The balance, less what this member's waiting requests would cost. */
export function availableBalance(
  wallet: Wallet,
  requests: readonly SpendRequest[],
  unit: Unit,
): Amount {
  const reserved = requests
    .filter(
      (request) =>
        request.memberId === wallet.id && request.status === 'waiting' && request.unit === unit,
    )
    .map((request) => negated(request.amount, unit));
  return sum([wallet[unit], ...reserved], unit);
}
