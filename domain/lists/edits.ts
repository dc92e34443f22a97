import { union } from '../collections';
import type { CommandInput } from '../commands';
import { folded } from '../typedText';
import type { ListItem } from './list';
import { inListOrder, positionBetween } from './position';

const OTHER_IDS_KEPT = 10;

/** Only the fields that the edit names change, so edits from two phones both survive. */
export function editedItem(item: ListItem, edit: CommandInput<'editListItem'>): ListItem {
  const {
    text = item.text,
    done = item.done,
    position = item.position,
    aisle = item.aisle ?? null,
    url = item.url ?? null,
    target,
    priceVersion = 0,
  } = edit;
  const edited = { ...item, text, textKey: folded(text), done, position, aisle, url };
  if (target === undefined) return edited;
  if (target === null) return { ...edited, targetCost: null, targetUnit: null };
  return { ...edited, targetCost: target.amount, targetUnit: target.unit, priceVersion };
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

export function isKnownAs(item: ListItem, itemId: string): boolean {
  return item.id === itemId || Boolean(item.otherIds?.includes(itemId));
}

/** A rename or format 1 can leave two rows with one text. One that is still needed comes first. */
export function findByText(items: readonly ListItem[], text: string): ListItem | undefined {
  const wanted = folded(text);
  const same = inListOrder(items.filter((item) => (item.textKey ?? folded(item.text)) === wanted));
  return same.find(({ done }) => !done) ?? same[0];
}

/** A shopping list holds each thing once. Adding it again can untick it, and never ticks it. */
export function addedAgain(
  item: ListItem,
  { itemId, done = false }: CommandInput<'addListItem'>,
): ListItem {
  return {
    ...item,
    done: item.done && done,
    otherIds: union(item.otherIds ?? [], [itemId]).slice(-OTHER_IDS_KEPT),
  };
}

/** What "Clear ticked" removes, of the items that it named. */
export function stillTicked(items: readonly ListItem[], itemIds: readonly string[]): ListItem[] {
  return items.filter((item) => item.done && itemIds.some((id) => isKnownAs(item, id)));
}
