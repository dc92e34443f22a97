import { useCallback, useMemo } from 'react';
import { isStillToDo } from '../../../domain/chores/lookups';
import { hasLapsed, type Occurrence } from '../../../domain/chores/occurrence';
import { sortBy } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { useFamily } from '../../context/FamilyContext';
import { useHome } from '../../context/HomeContext';
import { useLive, type Live } from '../../context/useLive';
import type { Source } from '../../data/live/source';
import { withQueuedTicks, type ShownOccurrence } from '../../data/outbox/withQueued';
import {
  daySource,
  daysSource,
  occurrenceSource,
  stillToDoSource,
  submittedSource,
} from '../../data/resources/chores';
import { useQueuedCommands } from '../sync/useOutbox';

export type { ShownOccurrence };

export function inDueOrder(occurrences: readonly ShownOccurrence[]): ShownOccurrence[] {
  return sortBy(
    occurrences,
    ({ dueAt }) => dueAt,
    ({ title }) => title,
    ({ id }) => id,
  );
}

/** Gives a function that applies this phone's waiting ticks to an occurrence. */
export function useQueuedTicks(): (occurrence: Occurrence) => ShownOccurrence {
  const commands = useQueuedCommands();
  const { everyone } = useHome();
  return useCallback(
    (occurrence) => withQueuedTicks(occurrence, commands, everyone),
    [commands, everyone],
  );
}

export function useDay(day: Day): Live<ShownOccurrence[]> {
  return useShown(daySource(useFamily().me, day));
}

export function useDays(from: Day, through: Day): Live<ShownOccurrence[]> {
  return useShown(daysSource(useFamily().me, from, through));
}

function useShown(source: Source<Occurrence[]>): Live<ShownOccurrence[]> {
  const live = useLive(source);
  const show = useQueuedTicks();
  const data = useMemo(
    () => live.data && inDueOrder(live.data.map(show)).filter((one) => !hasLapsed(one)),
    [live.data, show],
  );
  return useMemo(() => ({ ...live, data }), [live, data]);
}

/** Undone one-offs, work that was sent back, and a repeat's latest miss. */
export function useStillToDo(): ShownOccurrence[] {
  const { me, today, memberOf } = useFamily();
  const { data } = useLive(stillToDoSource(me, today));
  const show = useQueuedTicks();
  return useMemo(() => {
    const listed = (data ?? []).filter(
      (one) => isStillToDo(one, today) && memberOf(one.assigneeId)?.active,
    );
    return inDueOrder(listed.map(show));
  }, [data, today, memberOf, show]);
}

/** Empty for a child. */
export function useWaitingForApproval(): ShownOccurrence[] {
  const { me, household } = useFamily();
  const { data } = useLive(isParent(me) ? submittedSource(household.id) : null);
  const show = useQueuedTicks();
  return useMemo(
    () => (data ?? []).map(show).filter(({ status }) => status === 'submitted'),
    [data, show],
  );
}

/** Until the server has answered, it comes from the list in which it was seen on that day. */
export function useOccurrence(occurrenceId: string, seenOn: Day): ShownOccurrence | undefined {
  const { data, status } = useLive(occurrenceSource(useFamily().me, occurrenceId));
  const show = useQueuedTicks();
  const listed = [...(useDay(seenOn).data ?? []), ...useStillToDo()].find(
    ({ id }) => id === occurrenceId,
  );
  const own = data ? show(data) : undefined;
  return status === 'fresh' ? own : (listed ?? own);
}
