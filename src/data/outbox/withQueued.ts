import { reopened, taken, takenBack, ticked } from '../../../domain/chores/lifecycle';
import { isUndone, keyOfOccurrence, type Occurrence } from '../../../domain/chores/occurrence';
import { sharesSlot } from '../../../domain/chores/planning/plan';
import { hasStep, isLastStep, withStep } from '../../../domain/chores/steps';
import type { CommandInput } from '../../../domain/commands';
import type { Member } from '../../../domain/family/member';
import { editedItem, newItem } from '../../../domain/lists/edits';
import type { ListItem } from '../../../domain/lists/list';
import { inListOrder } from '../../../domain/lists/position';
import type { QueuedCommand } from './queued';

// What a screen shows is the server's data with the waiting commands applied, so nothing ever has
// to be rolled back. Applying a command to data that already includes it changes nothing.

export interface ShownOccurrence extends Occurrence {
  isUnsent?: boolean;
  /** The `clientId` of its tick, while that can still be undone. */
  heldTickId?: string;
}

/** Whether the other occurrence is someone else's go at the same first-come work. */
function racesWith(occurrence: Occurrence, otherId: string): boolean {
  if (occurrence.sharing !== 'firstCome' || occurrence.id === otherId) return false;
  const { choreId, plannedDay } = keyOfOccurrence(otherId);
  return choreId === occurrence.choreId && sharesSlot(occurrence, { ...occurrence, plannedDay });
}

function withCommand(
  occurrence: ShownOccurrence,
  command: QueuedCommand,
  members: readonly Member[],
): ShownOccurrence {
  const { name, input, queuedAt, isAnswered, isHeld, clientId } = command;
  const delivery = { isUnsent: !isAnswered, heldTickId: isHeld ? clientId : undefined };
  const doerOf = ({ occurrenceId, doneBy }: CommandInput<'tickChore'>): Member | undefined =>
    members.find(({ id }) => occurrenceId === occurrence.id && id === doneBy);

  switch (name) {
    case 'tickChore': {
      if (input.doneBy && isUndone(occurrence) && racesWith(occurrence, input.occurrenceId))
        return taken(occurrence, input.doneBy);
      const doer = doerOf(input);
      return doer ? { ...ticked(occurrence, doer, queuedAt), ...delivery } : occurrence;
    }
    case 'tickStep': {
      const doer = hasStep(occurrence, input.stepId) && doerOf(input);
      if (!doer) return occurrence;
      const step = { stepId: input.stepId, by: doer.id };
      // Another device may have done the rest since.
      const finishes = input.done && isLastStep(occurrence, step);
      return {
        ...(finishes ? ticked(occurrence, doer, queuedAt) : withStep(occurrence, step, input.done)),
        ...delivery,
      };
    }
    case 'takeBackTick':
      if (occurrence.takenBy === input.doneBy && racesWith(occurrence, input.occurrenceId))
        return reopened(occurrence, queuedAt);
      return doerOf(input)?.id === occurrence.assigneeId
        ? { ...takenBack(occurrence, queuedAt), ...delivery }
        : occurrence;
    case 'addListItem':
    case 'editListItem':
    case 'deleteListItems':
      return occurrence;
  }
}

export function withQueuedTicks(
  occurrence: Occurrence,
  commands: readonly QueuedCommand[],
  members: readonly Member[],
): ShownOccurrence {
  return commands.reduce<ShownOccurrence>(
    (shown, command) => withCommand(shown, command, members),
    occurrence,
  );
}

export function withQueuedEdits(
  listId: string,
  stored: readonly ListItem[],
  commands: readonly QueuedCommand[],
): ListItem[] {
  const items = new Map(stored.map((item) => [item.id, item]));
  for (const { name, input } of commands) {
    switch (name) {
      case 'addListItem':
        if (input.listId === listId && !items.has(input.itemId))
          items.set(input.itemId, newItem(input, null));
        break;
      case 'editListItem': {
        const item = items.get(input.itemId);
        if (item?.listId === input.listId) items.set(item.id, editedItem(item, input));
        break;
      }
      case 'deleteListItems':
        if (input.listId === listId) input.itemIds.forEach((id) => items.delete(id));
        break;
      case 'tickChore':
      case 'takeBackTick':
        break;
    }
  }
  return inListOrder([...items.values()]);
}
