import { generateKeyBetween } from 'fractional-indexing';
import { sortBy } from '../collections';
import type { ListItem } from './list';

type Placed = Pick<ListItem, 'id' | 'position'>;

export function inListOrder<Item extends Placed>(items: readonly Item[]): Item[] {
  return sortBy(
    items,
    (item) => item.position,
    (item) => item.id,
  );
}

export function isPosition(text: string): boolean {
  try {
    generateKeyBetween(text, null);
    return /^[A-Za-z0-9]{2,1000}$/.test(text);
  } catch {
    return false;
  }
}

/**
 * A position between two others, where null is the list's end. It ends in a piece of the item's
 * id, so two phones that fill the same gap while offline still get different positions.
 */
export function positionBetween(
  lower: string | null,
  upper: string | null,
  itemId: string,
): string {
  let key = generateKeyBetween(lower, upper);
  // Adding to a prefix of the upper position could overtake it.
  while (upper?.startsWith(key)) key = generateKeyBetween(lower, key);
  // The library's keys may not end in a zero.
  return `${key}${itemId.replace(/-/g, '').slice(-6)}1`;
}

/** The position that puts an item at this index of a list that is in order. */
export function positionAt(items: readonly Placed[], itemId: string, index: number): string {
  const others = items.filter(({ id }) => id !== itemId);
  const lower = others[index - 1]?.position ?? null;
  const upper = others.slice(index).find(({ position }) => position !== lower)?.position ?? null;
  return positionBetween(lower, upper, itemId);
}
