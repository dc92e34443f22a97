import type { Household } from '../family/household';
import { addDays, nextWeekday, type Day, type Weekday } from '../time/days';
import { dayAt } from '../time/zones';

/** Never today, so that turning automatic payout on empties no wallet by surprise. */
export function firstPayoutDay(today: Day, weekday: Weekday): Day {
  return nextWeekday(addDays(today, 1), weekday);
}

/** A lapse ends the schedule and leaves the day stored, so that the Wallet can say why. */
export function isPayoutStopped({ autoPayoutDay, autoPayoutAt }: Household): boolean {
  return autoPayoutDay !== null && autoPayoutAt === null;
}

export function nextPayoutDay({ autoPayoutAt, timeZone }: Household): Day | null {
  return autoPayoutAt && dayAt(autoPayoutAt, timeZone);
}
