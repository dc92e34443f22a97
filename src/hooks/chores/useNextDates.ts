import { useMemo } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { firstDates, horizonOf, nextDates, type NextDate } from '../../../domain/chores/nextDates';
import { followEdit } from '../../../domain/chores/planning/followEdit';
import { planOccurrences } from '../../../domain/chores/planning/plan';
import { latestById, sortBy } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useLiveUnion } from '../../context/useLive';
import { nextDatesSources } from '../../data/resources/chores';

interface NextDates {
  dates: NextDate[];
  /** The occurrences that the server has made already. The others are forecasts. */
  storedIds: string[];
}

/** Runs the server's planner on a chore as it is, or as an edit of `stored` would leave it. */
export function useNextDates(chore: Chore, stored: Chore | null): NextDates {
  const { me, household, members, today } = useFamily();
  const now = useNow();
  const through = useMemo(
    () => horizonOf(chore, household.absences, today),
    [chore, household, today],
  );
  const live = useLiveUnion(stored ? nextDatesSources(me, stored, today, through) : []);

  return useMemo(() => {
    const existing = latestById(live.data ?? []);
    const storedIds = existing.map(({ id }) => id);
    // A child sees only their own days, which is too little to deal anyone else's from.
    if (stored && (!live.data || (chore === stored && !isParent(me))))
      return { dates: firstDates(existing, today), storedIds };

    const pastTurns = sortBy(
      existing.filter((one) => one.isTurn && one.plannedDay < today),
      ({ plannedDay }) => plannedDay,
    );
    const queue = pastTurns.at(-1)?.queueAfter ?? [];
    const planning = {
      chore,
      household,
      activeIds: members.map(({ id }) => id),
      from: today,
      through,
      queue,
      now,
    };
    const planned = planOccurrences(planning, followEdit(planning, stored ?? chore, existing));
    return { dates: nextDates(planning, planned), storedIds };
  }, [chore, stored, live.data, me, household, members, today, through, now]);
}
