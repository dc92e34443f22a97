import type { Household, RewardMode } from '../family/household';
import type { Day } from '../time/days';
import { isPositive, isZero, sum, units, type Amount, type Unit } from './amount';
import { withinBalance, withShareOf, type Goal } from './goal';
import type { LowestSaved } from './interest';
import type { RequestNews } from './spending';

/** The sums of one member's ledger entries. Its id is the member's. */
export interface Wallet extends Record<Unit, Amount> {
  id: string;
  /** Oldest first. They live here, so that a balance and its savings always change together. */
  goals: Goal[];
  /** A month, on what is put aside. */
  interestPercent: string;
  lowestSaved: LowestSaved | null;
  /** Money that was paid out automatically, and that no parent has handed over yet. */
  toHandOver: Amount;
  /** When a parent last handed all of that over. */
  handedOverAt: Date | null;
  /** The latest few, oldest first. */
  news: RequestNews[];
}

/** One of format 1 has the balances alone, so it is read on top of `emptyWallet`. */
export type StoredWallet = Pick<Wallet, 'id' | Unit> & Partial<Wallet>;

export type LedgerKind =
  'reward' | 'bonus' | 'manual' | 'payout' | 'allowance' | 'spend' | 'interest';

export interface LedgerEntry {
  id: string;
  householdId: string;
  memberId: string;
  unit: Unit;
  /** Below zero for what leaves the wallet. */
  amount: Amount;
  /** The household's at the time, so that a later change does not relabel the past. */
  currency: string;
  kind: LedgerKind;
  /** What it is for. A manual entry that has one is the correction of that entry. */
  refId: string | null;
  reason: string | null;
  createdAt: Date;
  /** In the household's zone at the time. Absent in format 1. */
  createdOn?: Day;
  /** Null when a job wrote the entry. */
  createdBy: string | null;
}

export function emptyWallet(memberId: string): Wallet {
  return {
    id: memberId,
    money: '0.00',
    points: '0',
    goals: [],
    interestPercent: '0',
    lowestSaved: null,
    toHandOver: '0.00',
    handedOverAt: null,
    news: [],
  };
}

export function unitsOf(rewardMode: RewardMode): Unit[] {
  return rewardMode === 'both' ? [...units] : [rewardMode];
}

export function mainUnit(rewardMode: RewardMode): Unit {
  return rewardMode === 'points' ? 'points' : 'money';
}

/** The household's units, and any other in which this wallet still holds something. */
export function shownUnits(wallet: Record<Unit, Amount>, rewardMode: RewardMode): Unit[] {
  return units.filter((unit) => unitsOf(rewardMode).includes(unit) || !isZero(wallet[unit]));
}

/** The `refId` that the entries of one day's automatic payout share. */
export function autoPayoutId(day: Day): string {
  return `auto-payout_${day}`;
}

type Cause = Pick<LedgerEntry, 'kind' | 'refId'>;

export function isAutoPayout({ kind, refId }: Cause): boolean {
  return kind === 'payout' && refId !== null;
}

export function isCorrection<Entry extends Cause>(
  entry: Entry,
): entry is Entry & { refId: string } {
  return entry.kind === 'manual' && entry.refId !== null;
}

/** What charts and pay-day count as earned. */
export function isEarned({ kind }: Cause): boolean {
  return kind === 'reward' || kind === 'bonus';
}

export function isInFormerCurrency({ unit, currency }: LedgerEntry, household: Household): boolean {
  return unit === 'money' && currency !== household.currency;
}

/** The wallet once an entry has been added to its ledger. */
export function withEntry(
  wallet: Wallet,
  entry: Cause & Pick<LedgerEntry, 'amount' | 'unit'>,
): Wallet {
  const { amount, unit } = entry;
  const changed = { ...wallet, [unit]: sum([wallet[unit], amount], unit) };
  const isIncome = isPositive(amount) && entry.kind !== 'interest' && !isCorrection(entry);
  return isIncome ? withShareOf(changed, amount, unit) : withinBalance(changed, unit);
}
