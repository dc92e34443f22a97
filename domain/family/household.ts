import type { Absence } from '../chores/absence';
import { laterDay, type Day, type Weekday } from '../time/days';
import { dayAt, type Time } from '../time/zones';
import type { Locale } from '../words/locale';
import type { CurrencyState } from './currency';

export const rewardModes = ['points', 'money', 'both'] as const;
export type RewardMode = (typeof rewardModes)[number];

export interface Household extends CurrencyState {
  id: string;
  name: string;
  /** Absent until a household of format 1 has been upgraded. */
  format?: number;
  ownerId: string;
  rewardMode: RewardMode;
  weekStart: Weekday;
  timeZone: string;
  /**
   * The day that it was before the zone last changed. Going from Sydney to London early on 2
   * February turns today back to the 1st, and what opened on the 2nd has to stay open.
   */
  dayBeforeZoneChange: Day | null;
  createdAt: Date;
  absences: Absence[];
  /** Goes up when something that all chores depend on changes: the zone, members or absences. */
  planVersion: number;
  premiumUntil: Date | null;
  /** Lets Today look for wins only when there are some. Children read it, so it names nobody. */
  lastChallengeWonOn?: Day;
  approvalByDefault: boolean;
  quietStart: Time | null;
  quietEnd: Time | null;
  autoPayoutDay: Weekday | null;
  autoPayoutAt: Date | null;
}

export interface User {
  id: string;
  /** Null for a child profile. */
  email: string | null;
  householdIds: string[];
  /** As on each of the account's member documents. */
  signInsValidFrom?: number;
  locale?: Locale;
  createdAt: Date;
}

export function isPremium(household: Pick<Household, 'premiumUntil'>, now: Date): boolean {
  return household.premiumUntil !== null && household.premiumUntil > now;
}

/** Today, unless a new time zone has turned the day back. */
export function latestDayReached(
  { timeZone, dayBeforeZoneChange }: Pick<Household, 'timeZone' | 'dayBeforeZoneChange'>,
  now: Date,
): Day {
  const today = dayAt(now, timeZone);
  return laterDay(today, dayBeforeZoneChange ?? today);
}

export function newUser(id: string, email: string | null, now: Date): User {
  return { id, email, householdIds: [], createdAt: now };
}
