import type { RewardMode } from '../family/household';
import type { Day } from '../time/days';
import { isZero, units, type Amount, type Unit } from './amount';

/** The sums of one member's ledger entries. Its id is the member's. */
export interface Wallet extends Record<Unit, Amount> {
  id: string;
}

export type LedgerKind = 'reward' | 'bonus' | 'manual' | 'payout' | 'allowance' | 'spend';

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
  refId: string | null;
  reason: string | null;
  createdAt: Date;
  /** Null when a job wrote the entry. */
  createdBy: string | null;
}

export function emptyWallet(memberId: string): Wallet {
  return { id: memberId, money: '0.00', points: '0' };
}

export function unitsOf(rewardMode: RewardMode): Unit[] {
  return rewardMode === 'both' ? [...units] : [rewardMode];
}

export function mainUnit(rewardMode: RewardMode): Unit {
  return rewardMode === 'points' ? 'points' : 'money';
}

/** The household's units, and any other in which this wallet still holds something. */
export function shownUnits(wallet: Wallet, rewardMode: RewardMode): Unit[] {
  return units.filter((unit) => unitsOf(rewardMode).includes(unit) || !isZero(wallet[unit]));
}

/** The `refId` that the entries of one day's automatic payout share. */
export function autoPayoutId(day: Day): string {
  return `auto-payout_${day}`;
}
