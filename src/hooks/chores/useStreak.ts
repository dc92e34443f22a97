import { streakWithToday } from '../../../domain/chores/tally';
import type { Member } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { useHome } from '../../context/HomeContext';
import { useLive } from '../../context/useLive';
import { lastUndoneSource, streakDaysSource } from '../../data/resources/chores';
import { useDay } from './useOccurrences';

/**
 * Days in a row with everything done, before a day. Two reads, however long the streak. With a
 * `cacheKey`, each day's figures take the place of the day before's on the phone.
 */
export function useStreakBefore(member: Member, day: Day, cacheKey?: string): number | undefined {
  const breaks = useLive({
    ...lastUndoneSource(member.householdId, member.id, day),
    cacheKey: cacheKey && `${cacheKey} break`,
  }).data;
  return useLive(breaks ? { ...streakDaysSource(member, breaks[0]?.dueDate, day), cacheKey } : null)
    .data;
}

export function useStreak(member: Member): number | undefined {
  const { today } = useHome();
  const daysBefore = useStreakBefore(member, today);
  const todays = (useDay(today).data ?? []).filter(({ assigneeId }) => assigneeId === member.id);
  return daysBefore === undefined ? undefined : streakWithToday(daysBefore, todays);
}
