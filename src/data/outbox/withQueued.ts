import { takenBack, ticked } from '../../../domain/chores/lifecycle';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { editedItem, newItem } from '../../../domain/lists/edits';
import type { ListItem } from '../../../domain/lists/list';
import { inListOrder } from '../../../domain/lists/position';
import type { QueuedCommand } from './outbox';

// What a screen shows is the server's data with the waiting commands applied, so nothing ever has
// to be rolled back. Applying a command to data that already includes it changes nothing.

export interface ShownOccurrence extends Occurrence {
  isUnsent?: boolean;
}

export function withQueuedTicks(
  occurrence: Occurrence,
  commands: readonly QueuedCommand[],
): ShownOccurrence {
  let shown: ShownOccurrence = occurrence;
  for (const { name, input, queuedAt, isAnswered } of commands) {
    if (!('occurrenceId' in input) || input.occurrenceId !== occurrence.id) continue;
    shown = {
      ...(name === 'tickChore' ? ticked : takenBack)(shown, queuedAt),
      isUnsent: !isAnswered,
    };
  }
  return shown;
}

export function withQueuedEdits(
  listId: string,
  stored: readonly ListItem[],
  commands: readonly QueuedCommand[],
): ListItem[] {
  const items = new Map(stored.map((item) => [item.id, item]));
  for (const command of commands) {
    if (!('listId' in command.input) || command.input.listId !== listId) continue;
    if (command.name === 'addListItem' && !items.has(command.input.itemId)) {
      items.set(command.input.itemId, newItem(command.input, null));
    } else if (command.name === 'editListItem') {
      const item = items.get(command.input.itemId);
      if (item) items.set(item.id, editedItem(item, command.input));
    } else if (command.name === 'deleteListItems') {
      for (const id of command.input.itemIds) items.delete(id);
    }
  }
  return inListOrder([...items.values()]);
}
