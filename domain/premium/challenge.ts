import type { Occurrence } from '../chores/occurrence';
import type { Day } from '../time/days';
import type { Amount, Unit } from '../wallet/amount';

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
}

/** Work counts by when it was submitted, so a slow review costs the child nothing. */
export function countsTowards(
  challenge: Challenge,
  { assigneeId, completedAt }: Occurrence,
): boolean {
  if (challenge.status !== 'active') return false;
  if (assigneeId !== challenge.memberId || completedAt === null) return false;
  return challenge.startsAt <= completedAt && completedAt < challenge.endsAt;
}

export function advanced(challenge: Challenge): Challenge {
  const approvedCount = challenge.approvedCount + 1;
  return {
    ...challenge,
    approvedCount,
    status: approvedCount >= challenge.targetCount ? 'won' : 'active',
  };
}
