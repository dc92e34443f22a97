import { afterTurn } from '../chores/planning/planning';
import { sortBy, union } from '../collections';
import { dayAt } from '../time/zones';
import type { Upgrading } from './upgrading';

interface Rota {
  /** The `queueAfter` of each turn, by its id. */
  queues: Map<string, string[]>;
  assigneeIds: string[];
}

/**
 * Format 1 dealt turns by the calendar, so who has waited longest need not be who is shown next:
 * with Sam away on 3 February, Mia could have the 2nd, 3rd and 4th. Each queue is therefore read
 * off the turns that follow it, and only the last off those before.
 */
export function storedRota({ chore, occurrences, household, now }: Upgrading): Rota {
  const turns = sortBy(
    occurrences.filter(({ kind, sharing }) => kind === 'calendar' && sharing === 'turns'),
    ({ plannedDay }) => plannedDay,
  );
  const isOnRota = (id: string): boolean => chore.assigneeIds.includes(id);

  const queues = new Map<string, string[]>();
  let queue = turns
    .map(({ plannedFor }) => plannedFor)
    .filter(isOnRota)
    .reduce(afterTurn, chore.assigneeIds);
  for (const { id, plannedFor } of [...turns].reverse()) {
    queues.set(id, queue);
    if (isOnRota(plannedFor)) queue = union([plannedFor], queue);
  }

  // With no past turn to deal on from, the planner goes by the order of the assignees.
  const today = dayAt(now, household.timeZone);
  const isNewRota =
    chore.sharing === 'turns' && turns.every(({ plannedDay }) => plannedDay >= today);
  return { queues, assigneeIds: isNewRota ? queue : chore.assigneeIds };
}
