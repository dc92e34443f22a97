import { takenBack, ticked } from '../../../domain/chores/lifecycle';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { editedItem, newItem } from '../../../domain/lists/edits';
import type { ListItem } from '../../../domain/lists/list';
import { inListOrder } from '../../../domain/lists/position';
import type { QueuedCommand } from './queued';

// What a screen shows is the server's data with the waiting commands applied, so nothing ever has
// to be rolled back. Applying a command to data that already includes it changes nothing.

export interface ShownOccurrence extends Occurrence {
  isUnsent?: boolean;
}

function withCommand(occurrence: ShownOccurrence, command: QueuedCommand): ShownOccurrence {
  const { name, input, queuedAt, isAnswered } = command;
  const shownAfter = (occurrenceId: string, change: typeof ticked): ShownOccurrence =>
    occurrenceId === occurrence.id
      ? { ...change(occurrence, queuedAt), isUnsent: !isAnswered }
      : occurrence;

  switch (name) {
    case 'tickChore':
      return shownAfter(input.occurrenceId, ticked);
    case 'takeBackTick':
      return shownAfter(input.occurrenceId, takenBack);
    case 'addListItem':
    case 'editListItem':
    case 'deleteListItems':
      return occurrence;
  }
}

export function withQueuedTicks(
  occurrence: Occurrence,
  commands: readonly QueuedCommand[],
): ShownOccurrence {
  return commands.reduce(withCommand, occurrence);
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
