import { isStillToDo } from '../../../domain/chores/lookups';
import { hasLapsed, isUndone } from '../../../domain/chores/occurrence';
import { streakAfterDay, streakWithToday } from '../../../domain/chores/tally';
import { latestById, range } from '../../../domain/collections';
import type { Member } from '../../../domain/family/member';
import { addDays, daysBetween, type Day } from '../../../domain/time/days';
import { dayAt } from '../../../domain/time/zones';
import { useHome } from '../../context/HomeContext';
import { useLive, type Live } from '../../context/useLive';
import type { ShownOccurrence } from '../../data/outbox/withQueued';
import { BOARD_DAYS, boardWeekSource } from '../../data/resources/board';
import { stillToDoSource } from '../../data/resources/chores';
import { inDueOrder, useQueuedTicks } from '../chores/useOccurrences';
import { useStreakBefore } from '../chores/useStreak';

export interface BoardDay {
  todays: ShownOccurrence[];
  stillToDo: ShownOccurrence[];
  streak: number;
}

/** One person's today, worked out from the week that the board holds, so it turns offline too. */
export function useBoardDay(member: Member): Live<BoardDay> {
  const { household, today } = useHome();
  const show = useQueuedTicks();
  const week = useLive(boardWeekSource(member, today));
  const { data: carried = [] } = useLive(stillToDoSource(member, today));
  const from = week.data?.from ?? today;
  const streakBefore = useStreakBefore(member, from, `board streak ${member.id}`) ?? 0;
  const daysOffline = daysBetween(from, today);
  if (!week.data || daysOffline >= BOARD_DAYS) return { ...week, data: undefined };

  const known = inDueOrder(latestById(carried, week.data.occurrences).map(show));
  const dueOn = (day: Day): ShownOccurrence[] =>
    known.filter((one) => one.dueDate === day && !hasLapsed(one));
  const todays = dueOn(today);
  // A chore of 1 February that is ticked offline on the 3rd shows as done until that day ends.
  const isCurrent = (one: ShownOccurrence): boolean =>
    one.completedAt ? dayAt(one.completedAt, household.timeZone) === today : isUndone(one);
  const streak = range(daysOffline).reduce(
    (days, index) => streakAfterDay(days, dueOn(addDays(from, index))),
    streakBefore,
  );
  return {
    ...week,
    data: {
      todays,
      stillToDo: known.filter((one) => isStillToDo(one, today) && isCurrent(one)),
      streak: streakWithToday(streak, todays),
    },
  };
}
