import { streakWithToday } from '../../../domain/chores/tally';
import type { Member } from '../../../domain/family/member';
import { useFamily } from '../../context/FamilyContext';
import { useLive } from '../../context/useLive';
import { lastUndoneSource, streakDaysSource } from '../../data/resources/chores';
import { useDay } from './useOccurrences';

/** Days in a row with everything done. Two reads, however long the streak. */
export function useStreak(member: Member): number | undefined {
  const { today } = useFamily();
  const breaks = useLive(lastUndoneSource(member.householdId, member.id, today)).data;
  const daysBefore = useLive(
    breaks ? streakDaysSource(member, breaks[0]?.dueDate, today) : null,
  ).data;
  const todays = (useDay(today).data ?? []).filter(({ assigneeId }) => assigneeId === member.id);
  return daysBefore === undefined ? undefined : streakWithToday(daysBefore, todays);
}
