import Big from 'big.js';
import type { Day } from '../time/days';
import { toAmount, type Amount, type Unit } from '../wallet/amount';
import { isDone, isUndone, type Occurrence } from './occurrence';

/**
 * One member's day in figures, from which streaks and charts are read. What was earned is in whole
 * hundredths, which Firestore can add exactly without the document being read first.
 */
export interface Tally extends Record<Unit, number> {
  id: string;
  memberId: string;
  day: Day;
  /** How many of the chores due that day are done. */
  done: number;
}

export function toHundredths(amount: Amount): number {
  return new Big(amount).times(100).toNumber();
}

export function fromHundredths(hundredths: number, unit: Unit): Amount {
  return toAmount(new Big(hundredths).div(100), unit);
}

/** Today adds to a streak once everything is done, and never breaks one while it lasts. */
export function streakWithToday(daysBeforeToday: number, todays: readonly Occurrence[]): number {
  return daysBeforeToday + (todays.some(isDone) && !todays.some(isUndone) ? 1 : 0);
}
