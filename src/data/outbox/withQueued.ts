import { reopened, taken, takenBack, ticked } from '../../../domain/chores/lifecycle';
import { isUndone, keyOfOccurrence, type Occurrence } from '../../../domain/chores/occurrence';
import { sharesSlot } from '../../../domain/chores/planning/plan';
import { hasStep, isLastStep, withStep } from '../../../domain/chores/steps';
import type { CommandInput } from '../../../domain/commands';
import type { Member } from '../../../domain/family/member';
import {
  addedAgain,
  editedItem,
  findByText,
  isKnownAs,
  newItem,
  stillTicked,
} from '../../../domain/lists/edits';
import type { List, ListItem, ListType } from '../../../domain/lists/list';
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

function withAdded(
  items: readonly ListItem[],
  input: CommandInput<'addListItem'>,
  type: ListType,
): readonly ListItem[] {
  const { itemId, restoresId, text } = input;
  if (items.some((item) => isKnownAs(item, itemId))) return items;
  const sameItem =
    (restoresId && items.find((item) => isKnownAs(item, restoresId))) ||
    (type === 'shopping' && findByText(items, text));
  if (!sameItem) return [...items, newItem(input, null)];
  return items.map((item) => (item === sameItem ? addedAgain(item, input) : item));
}

function withListCommand(
  items: readonly ListItem[],
  { name, input }: QueuedCommand,
  type: ListType,
): readonly ListItem[] {
  switch (name) {
    case 'addListItem':
      return withAdded(items, input, type);
    case 'editListItem':
      return items.map((item) => (isKnownAs(item, input.itemId) ? editedItem(item, input) : item));
    case 'deleteListItems': {
      const { itemIds, onlyTicked } = input;
      const unwantedIds = new Set(
        onlyTicked ? stillTicked(items, itemIds).map(({ id }) => id) : itemIds,
      );
      return items.filter(({ id }) => !unwantedIds.has(id));
    }
    case 'tickChore':
    case 'tickStep':
    case 'takeBackTick':
      return items;
  }
}

export function withQueuedEdits(
  { id, type }: Pick<List, 'id' | 'type'>,
  stored: readonly ListItem[],
  commands: readonly QueuedCommand[],
): ListItem[] {
  return inListOrder(
    commands
      .filter(({ input }) => 'listId' in input && input.listId === id)
      .reduce((items, command) => withListCommand(items, command, type), stored),
  );
}
