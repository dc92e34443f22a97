import Big from 'big.js';
import { latestById } from '../collections';
import { may, type Member } from '../family/member';
import {
  difference,
  exceeds,
  isPositive,
  leastOf,
  notBelowZero,
  sum,
  toAmount,
  type Amount,
  type Unit,
} from './amount';
import type { Wallet } from './wallet';

/** Something that a child saves for. What is saved stays part of their balance. */
export interface Goal {
  /** One that was made from a wish has the wish's id. */
  id: string;
  wishListId: string | null;
  title: string;
  picture: string | null;
  /** The price. Zero once a change of currency has cleared it. */
  amount: Amount;
  unit: Unit;
  saved: Amount;
  /** How much of all income goes here by itself. Above zero for one goal at most. */
  sharePercent: number;
  /**
   * What is left of earlier shares, below a penny or a point. At 50%, a point on Monday saves
   * nothing and carries 0.5, and a point on Tuesday then saves 1.
   */
  shareCarried: string;
}

export function isFull({ amount, saved }: Goal): boolean {
  return isPositive(amount) && !exceeds(amount, saved);
}

export function missingFrom({ amount, saved, unit }: Goal): Amount {
  return difference(amount, saved, unit);
}

export function savedIn({ goals }: Pick<Wallet, 'goals'>, unit: Unit): Amount {
  return sum(
    goals.filter((goal) => goal.unit === unit).map(({ saved }) => saved),
    unit,
  );
}

export function unsavedIn(wallet: Wallet, unit: Unit): Amount {
  return difference(wallet[unit], savedIn(wallet, unit), unit);
}

export function newGoal(
  fields: Pick<Goal, 'id' | 'title' | 'amount' | 'unit'> & Partial<Goal>,
): Goal {
  return {
    wishListId: null,
    picture: null,
    saved: toAmount(0, fields.unit),
    sharePercent: 0,
    shareCarried: '0',
    ...fields,
  };
}

/** What no longer fits is free again. */
export function repriced(goal: Goal, { amount, unit }: Pick<Goal, 'amount' | 'unit'>): Goal {
  if (unit === goal.unit) return { ...goal, amount, saved: leastOf(goal.saved, amount) };
  return { ...goal, amount, unit, saved: toAmount(0, unit), shareCarried: '0' };
}

/** Puts a goal in its place, or a new one last. If it takes a share, the others stop. */
export function withGoal(goals: Goal[], goal: Goal): Goal[] {
  const others =
    goal.sharePercent > 0 ? goals.map((other) => ({ ...other, sharePercent: 0 })) : goals;
  return latestById(others, [goal]);
}

/** For a wallet whose balance already includes the income. A debt is paid off first. */
export function withShareOf(wallet: Wallet, income: Amount, unit: Unit): Wallet {
  const goal = wallet.goals.find((one) => one.sharePercent > 0 && one.unit === unit);
  if (!goal) return wallet;
  const exact = new Big(income).times(goal.sharePercent).div(100).plus(goal.shareCarried);
  const share = toAmount(exact, unit, Big.roundDown);
  const added = notBelowZero(leastOf(share, missingFrom(goal), unsavedIn(wallet, unit)), unit);
  const saved = sum([goal.saved, added], unit);
  return {
    ...wallet,
    goals: withGoal(wallet.goals, { ...goal, saved, shareCarried: exact.minus(share).toFixed() }),
  };
}

/** Takes from the goals, newest first, whatever the balance no longer covers. */
export function withinBalance(wallet: Wallet, unit: Unit): Wallet {
  let left = notBelowZero(wallet[unit], unit);
  const goals = wallet.goals.map((goal) => {
    if (goal.unit !== unit) return goal;
    const saved = leastOf(goal.saved, left);
    left = difference(left, saved, unit);
    return { ...goal, saved };
  });
  return { ...wallet, goals };
}

export function mayEditGoalsOf(actor: Member, memberId: string): boolean {
  return actor.id === memberId || may(actor, 'editWallet');
}
