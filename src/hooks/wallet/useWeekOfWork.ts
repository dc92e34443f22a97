import type { Occurrence } from '../../../domain/chores/occurrence';
import { totalOfTallies, type TallyTotals } from '../../../domain/chores/tally';
import type { Member } from '../../../domain/family/member';
import { addDays, earlierDay, type Day } from '../../../domain/time/days';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live } from '../../context/useLive';
import { talliesSource, undoneSource } from '../../data/resources/chores';

export interface WeekOfWork extends TallyTotals {
  /** Today's chores can still be done, so they are not among these. */
  missed: Occurrence[];
}

export function useWeekOfWork(member: Member, firstDay: Day): Live<WeekOfWork> {
  const { household, today } = useFamily();
  const tallies = useLive(talliesSource(member, firstDay, addDays(firstDay, 6)));
  const missed = useLive(undoneSource(member, firstDay, earlierDay(today, addDays(firstDay, 7))));
  if (!tallies.data) return { ...tallies, data: undefined };
  return {
    ...missed,
    data: missed.data && { ...totalOfTallies(tallies.data, household), missed: missed.data },
  };
}
