import type { CommandInput } from '../commands';
import type { ListItem } from './list';
import { positionBetween } from './position';

/** Only the fields that the edit names change, so edits from two phones both survive. */
export function editedItem(item: ListItem, edit: CommandInput<'editListItem'>): ListItem {
  const { text = item.text, done = item.done, position = item.position, target } = edit;
  const edited = { ...item, text, done, position };
  if (target === undefined) return edited;
  return { ...edited, targetCost: target?.amount ?? null, targetUnit: target?.unit ?? null };
}

/** An item that is given no position goes after the last. */
export function newItem(input: CommandInput<'addListItem'>, lastPosition: string | null): ListItem {
  const { itemId, listId, text } = input;
  const position = input.position ?? positionBetween(lastPosition, null, itemId);
  return editedItem(
    { id: itemId, listId, text, done: false, position, targetCost: null, targetUnit: null },
    input,
  );
}

/** One item for each line of pasted text, without the bullets or boxes that notes apps add. */
export function itemsInText(text: string): string[] {
  return text
    .split(/[\r\n\u2028]+/)
    .map((line) => line.replace(/^\s*(?:[-*•◦☐]\s+)?(?:\[[ x]?\]\s+)?/i, '').trim())
    .filter((line) => line !== '');
}
