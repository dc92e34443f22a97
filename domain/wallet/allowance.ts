import {
  addDays,
  addMonths,
  daysBetween,
  laterDay,
  nextWeekday,
  startOfMonth,
  startOfWeek,
  type Day,
  type Weekday,
} from '../time/days';
import type { Amount, Unit } from './amount';

export const allowancePeriods = ['weekly', 'monthly'] as const;

/** Its id is the child's. */
export interface Allowance {
  id: string;
  householdId: string;
  amount: Amount;
  unit: Unit;
  period: (typeof allowancePeriods)[number];
  /** The payday of a weekly allowance. */
  weekday: Weekday;
  /** The payday of a monthly one. */
  dayOfMonth: number;
  /** Null once stopped. The document stays, so that starting again cannot pay a period twice. */
  nextPayday: Day | null;
  payAt: Date | null;
  lastPaidOn: Day | null;
}

type Terms = Pick<Allowance, 'period' | 'weekday' | 'dayOfMonth' | 'lastPaidOn'>;

function nextDayOfMonth(from: Day, dayOfMonth: number): Day {
  const month = startOfMonth(from);
  const nextMonth = addMonths(month, 1);
  const payday = addDays(month, Math.min(dayOfMonth, daysBetween(month, nextMonth)) - 1);
  return payday >= from ? payday : nextDayOfMonth(nextMonth, dayOfMonth);
}

/** The first payday from a day on that lies in a week or month that has not been paid yet. */
export function firstUnpaidPayday(terms: Terms, from: Day, weekStart: Weekday): Day {
  const { period, weekday, dayOfMonth, lastPaidOn } = terms;
  if (period === 'weekly') {
    const unpaidFrom = lastPaidOn ? addDays(startOfWeek(lastPaidOn, weekStart), 7) : from;
    return nextWeekday(laterDay(from, unpaidFrom), weekday);
  }
  const unpaidFrom = lastPaidOn ? addMonths(startOfMonth(lastPaidOn), 1) : from;
  return nextDayOfMonth(laterDay(from, unpaidFrom), dayOfMonth);
}
