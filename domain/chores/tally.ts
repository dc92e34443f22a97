import Big from 'big.js';
import { currencyOn, type CurrencyState } from '../family/currency';
import type { Day } from '../time/days';
import { toAmount, type Amount, type Unit } from '../wallet/amount';
import { isDone, isUndone, type Occurrence } from './occurrence';
import { stepsLeft } from './steps';

/**
 * One member's day in figures, from which streaks and charts are read. What was earned is in whole
 * hundredths, which Firestore can add exactly without the document being read first. Its money is
 * in the currency that the household had on that day.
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

export interface TallyTotals extends Record<Unit, Amount> {
  done: number;
}

/** Money that was earned in another currency than the household's present one is left out. */
export function totalOfTallies(tallies: readonly Tally[], household: CurrencyState): TallyTotals {
  const total = (some: readonly Tally[], field: 'done' | Unit): number =>
    some.reduce((sum, tally) => sum + tally[field], 0);
  const inPresentCurrency = tallies.filter(
    ({ day }) => currencyOn(household, day) === household.currency,
  );
  return {
    done: total(tallies, 'done'),
    money: fromHundredths(total(inPresentCurrency, 'money'), 'money'),
    points: fromHundredths(total(tallies, 'points'), 'points'),
  };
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

/** A day that is over breaks a streak if anything was left undone. */
export function streakAfterDay(daysBefore: number, occurrences: readonly Occurrence[]): number {
  const { done, total } = progressOf(occurrences);
  return done < total ? 0 : streakWithToday(daysBefore, occurrences);
}

/** From 0 to 1. A routine counts in part, so that each step moves a bar. */
export function shareDone(occurrences: readonly Occurrence[]): number {
  const { done, total } = progressOf(occurrences);
  const begun = occurrences
    .filter((one) => isUndone(one) && !one.isOptional && one.steps.length > 0)
    .reduce((share, one) => share + 1 - stepsLeft(one).length / one.steps.length, 0);
  return total && (done + begun) / total;
}

/** As the week counts it. Today's chores can still be done, and extra jobs count against nobody. */
export function wasLeftUndone(occurrence: Occurrence, today: Day): boolean {
  return isUndone(occurrence) && !occurrence.isOptional && occurrence.dueDate < today;
}
