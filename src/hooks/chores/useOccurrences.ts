import type { Occurrence } from '../../../domain/chores/occurrence';
import { sortBy } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live } from '../../context/useLive';
import { withQueuedTicks, type ShownOccurrence } from '../../data/outbox/withQueued';
import { daySource, submittedSource } from '../../data/resources/chores';
import { useQueuedCommands } from '../sync/useOutbox';

export type { ShownOccurrence };

function inDueOrder(occurrences: ShownOccurrence[]): ShownOccurrence[] {
  return sortBy(
    occurrences,
    ({ dueAt }) => dueAt,
    ({ title }) => title,
  );
}

/** Gives a function that applies this phone's waiting ticks to an occurrence. */
export function useQueuedTicks(): (occurrence: Occurrence) => ShownOccurrence {
  const commands = useQueuedCommands();
  return (occurrence) => withQueuedTicks(occurrence, commands);
}

export function useDay(day: Day): Live<ShownOccurrence[]> {
  const live = useLive(daySource(useFamily().me, day));
  const show = useQueuedTicks();
  return { ...live, data: live.data && inDueOrder(live.data.map(show)) };
}

/** Empty for a child. */
export function useWaitingForApproval(): ShownOccurrence[] {
  const { me, household } = useFamily();
  const { data = [] } = useLive(isParent(me) ? submittedSource(household.id) : null);
  return inDueOrder(data.map(useQueuedTicks())).filter(({ status }) => status === 'submitted');
}
