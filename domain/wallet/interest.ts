import Big from 'big.js';
import * as v from 'valibot';
import { because } from '../input';
import { addMonths, startOfMonth, type Day } from '../time/days';
import { plainlyTyped } from '../typedText';
import { isPositive, leastOf, toAmount, units, type Amount, type Unit } from './amount';
import { savedIn } from './goal';
import type { Wallet } from './wallet';

/** The least that was put aside at any moment of a month, so far. */
export interface LowestSaved extends Record<Unit, Amount> {
  /** Its first day. */
  month: Day;
}

export interface InterestPayment {
  month: Day;
  amount: Amount;
  unit: Unit;
}

const MOST_PERCENT = 100;

const PERCENT_SIGN_AT_AN_END = /^[%٪]|[%٪]$/;
const UP_TO_TWO_PLACES = /^\d*(\.\d{0,2})?$/;

/** As people type it, such as `2,5 %`. Blank is none. */
export const percentSchema = v.pipe(
  v.string(),
  v.transform((typed) =>
    plainlyTyped(typed).replace(PERCENT_SIGN_AT_AN_END, '').trim().replace(',', '.'),
  ),
  v.check(
    (digits) => UP_TO_TWO_PLACES.test(digits) && Number(digits) <= MOST_PERCENT,
    because('notAPercentage'),
  ),
  v.transform((digits) => String(Number(digits))),
);

function savedThroughout(wallet: Wallet, month: Day): LowestSaved {
  return { month, money: savedIn(wallet, 'money'), points: savedIn(wallet, 'points') };
}

/**
 * This month's lowest. In a month in which the wallet has not changed, that is what it holds. With
 * 40.00 saved on 1 February, and 10.00 taken out on the 3rd and put back, it is 30.00.
 */
export function lowestSavedOn(wallet: Wallet, today: Day): LowestSaved {
  const present = savedThroughout(wallet, startOfMonth(today));
  const { lowestSaved: lowest } = wallet;
  if (lowest === null || lowest.month < present.month) return present;
  return {
    ...lowest,
    money: leastOf(lowest.money, present.money),
    points: leastOf(lowest.points, present.points),
  };
}

export function interestOn(lowest: LowestSaved, percent: string): InterestPayment[] {
  return units
    .map((unit) => ({
      month: lowest.month,
      unit,
      amount: toAmount(new Big(lowest[unit]).times(percent).div(100), unit),
    }))
    .filter(({ amount }) => isPositive(amount));
}

/**
 * For each month that has ended since the wallet last changed. If that was on 20 January, then on 1
 * March January's and February's are due.
 */
export function interestDue(wallet: Wallet, today: Day): InterestPayment[] {
  const payments: InterestPayment[] = [];
  let lowest = wallet.lowestSaved;
  while (lowest !== null && lowest.month < startOfMonth(today)) {
    payments.push(...interestOn(lowest, wallet.interestPercent));
    lowest = savedThroughout(wallet, addMonths(lowest.month, 1));
  }
  return payments;
}
