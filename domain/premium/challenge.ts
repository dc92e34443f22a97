import type { Occurrence } from '../chores/occurrence';
import { addDays, type Day } from '../time/days';
import { after, HOUR } from '../time/durations';
import type { Amount, Unit } from '../wallet/amount';

/** How long after its end a challenge waits for ticks that were made offline. */
export const LATE_TICKS_WAIT = 24 * HOUR;

export interface Challenge {
  id: string;
  householdId: string;
  memberId: string;
  targetCount: number;
  approvedCount: number;
  startsAt: Date;
  lastDay: Day;
  /** The end of the last day. */
  endsAt: Date;
  bonusAmount: Amount;
  unit: Unit;
  /** The household's when the challenge started. Format 1 did not store it. */
  currency?: string;
  status: 'active' | 'won' | 'expired';
  wonOn?: Day;
}

export function closesAt({ endsAt }: Challenge): Date {
  return after(endsAt, LATE_TICKS_WAIT);
}

/** Work counts by when it was submitted, so a slow review costs the child nothing. */
export function countsTowards(
  challenge: Challenge,
  { assigneeId, dueDate, completedAt }: Occurrence,
): boolean {
  if (challenge.status !== 'active') return false;
  if (assigneeId !== challenge.memberId || completedAt === null) return false;
  // If it ends on Sunday 7 February, Sunday's chore counts if it arrives on Monday. Monday's does
  // not.
  const deadline = dueDate <= challenge.lastDay ? closesAt(challenge) : challenge.endsAt;
  return challenge.startsAt <= completedAt && completedAt < deadline;
}

export function advanced(challenge: Challenge, today: Day): Challenge {
  const approvedCount = challenge.approvedCount + 1;
  if (approvedCount < challenge.targetCount) return { ...challenge, approvedCount };
  return { ...challenge, approvedCount, status: 'won', wonOn: today };
}

/** Today shows these days' wins, so that one approved after bedtime is seen in the morning. */
export function recentWinDays(today: Day): Day[] {
  return [addDays(today, -1), today];
}

export function isRecentWin(wonOn: Day | undefined, today: Day): boolean {
  return recentWinDays(today).some((day) => day === wonOn);
}
