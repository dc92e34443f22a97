import { difference, sum, type Amount, type Unit } from './amount';
import { savedIn, unsavedIn } from './goal';
import type { Wallet } from './wallet';

/** Something that parents offer, such as "Pick the film". */
export interface Reward {
  id: string;
  title: string;
  /** Absent in format 1. */
  picture?: string | null;
  /** Zero once a change of currency has cleared it. It cannot be asked for then. */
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
  rewardId?: string;
  /** The goal's savings pay for it, and are locked meanwhile. */
  goalId?: string;
  /** `withdrawn`: what was asked for has changed or gone. */
  status: 'waiting' | 'approved' | 'declined' | 'withdrawn';
  createdAt: Date;
}

/** A request that came to nothing, until its child has seen that. */
export interface RequestNews extends Pick<SpendRequest, 'id' | 'title'> {
  status: 'declined' | 'withdrawn';
}

/** The title counts too: format 1 stored no id, and a reward can be deleted and made again. */
export function isForReward(request: SpendRequest, { id, title }: Reward): boolean {
  return request.rewardId === id || request.title === title;
}

export const balanceParts = ['free', 'saved', 'held'] as const;

export type BalanceParts = Record<(typeof balanceParts)[number], Amount>;

/** `waiting` may hold other members' requests too. */
export function partsOf(
  wallet: Wallet,
  waiting: readonly SpendRequest[],
  unit: Unit,
): BalanceParts {
  const holding = waiting.filter(
    (request) => request.memberId === wallet.id && request.unit === unit && !request.goalId,
  );
  const held = sum(
    holding.map(({ amount }) => amount),
    unit,
  );
  return {
    free: difference(unsavedIn(wallet, unit), held, unit),
    saved: savedIn(wallet, unit),
    held,
  };
}
