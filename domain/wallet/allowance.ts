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
  /** The last day of the last week or month that was paid. */
  paidThrough: Day | null;
}

type Rhythm = Pick<Allowance, 'period' | 'weekday' | 'dayOfMonth'>;
type Terms = Rhythm & Pick<Allowance, 'paidThrough'>;

function nextDayOfMonth(from: Day, dayOfMonth: number): Day {
  const month = startOfMonth(from);
  const nextMonth = addMonths(month, 1);
  const payday = addDays(month, Math.min(dayOfMonth, daysBetween(month, nextMonth)) - 1);
  return payday >= from ? payday : nextDayOfMonth(nextMonth, dayOfMonth);
}

/** The first payday from a day on that lies in a week or month that has not been paid yet. */
export function firstUnpaidPayday(
  { period, weekday, dayOfMonth, paidThrough }: Terms,
  from: Day,
): Day {
  const firstUnpaidDay = paidThrough === null ? from : addDays(paidThrough, 1);
  if (period === 'weekly') return nextWeekday(laterDay(from, firstUnpaidDay), weekday);
  // After a weekly one has paid through Sunday 7 February, a monthly one can still pay February.
  return nextDayOfMonth(laterDay(from, startOfMonth(firstUnpaidDay)), dayOfMonth);
}

export function endOfPeriod({ period }: Rhythm, payday: Day, weekStart: Weekday): Day {
  if (period === 'weekly') return addDays(startOfWeek(payday, weekStart), 6);
  return addDays(addMonths(startOfMonth(payday), 1), -1);
}

interface PaydayChoice {
  coming: [Day, Day];
  /** What holds unless a parent picks the other. Never today, so a mistyped amount is not paid. */
  usual: Day;
}

/** The days on which an allowance that is saved today can next be paid. */
export function paydayChoice(rhythm: Rhythm, stored: Allowance | null, today: Day): PaydayChoice {
  const terms = { ...rhythm, paidThrough: stored?.paidThrough ?? null };
  const first = firstUnpaidPayday(terms, today);
  const second = firstUnpaidPayday(terms, addDays(first, 1));
  // A parent who picked Saturday 13 February over the 6th keeps that through a later edit.
  const wasPutOff = stored?.period === rhythm.period && stored.nextPayday === second;
  return { coming: [first, second], usual: first === today || wasPutOff ? second : first };
}
