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
  /** How many of the chores due that day are done, leaving out extra jobs. */
  done: number;
}

export function toHundredths(amount: Amount): number {
  return new Big(amount).times(100).toNumber();
}

export function fromHundredths(hundredths: number, unit: Unit): Amount {
  return toAmount(new Big(hundredths).div(100), unit);
}

/** The "2 of 5" of a day. Extra jobs are no part of it. */
export function progressOf(occurrences: readonly Occurrence[]): { done: number; total: number } {
  const duties = occurrences.filter(({ isOptional }) => !isOptional);
  const done = duties.filter(isDone).length;
  return { done, total: done + duties.filter(isUndone).length };
}

/** Today adds to a streak once everything is done, and never breaks one while it lasts. */
export function streakWithToday(daysBeforeToday: number, todays: readonly Occurrence[]): number {
  const { done, total } = progressOf(todays);
  return daysBeforeToday + (done > 0 && done === total ? 1 : 0);
}
