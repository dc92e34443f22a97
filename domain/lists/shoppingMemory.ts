import { sortBy } from '../collections';
import { limits } from '../limits';
import { folded } from '../typedText';
import type { Aisle } from './aisle';
import type { ListItem } from './list';

export const SHOPPING_MEMORY_ID = 'items';

const MOST_SUGGESTIONS = 6;

export interface RememberedItem {
  text: string;
  aisle: Aisle | null;
}

/** What a household has shopped for, the latest first. It is one document, and so one read. */
export interface ShoppingMemory {
  id: string;
  items: RememberedItem[];
}

export function rememberedAisle(remembered: readonly RememberedItem[], text: string): Aisle | null {
  const wanted = folded(text);
  return remembered.find((item) => folded(item.text) === wanted)?.aisle ?? null;
}

/** Puts the item first. Its former text is forgotten, so a corrected slip is never suggested. */
export function withRemembered(
  remembered: readonly RememberedItem[],
  { text, aisle = null }: ListItem,
  formerText = text,
): RememberedItem[] {
  const replaced = [folded(text), folded(formerText)];
  const others = remembered.filter((item) => !replaced.includes(folded(item.text)));
  return [{ text, aisle }, ...others].slice(0, limits.rememberedItems);
}

/** The earlier texts that hold what was typed. Those that start with it come first. */
export function suggestedItems(earlier: readonly { text: string }[], typed: string): string[] {
  const wanted = folded(typed);
  if (wanted === '') return [];
  const textsByKey = new Map(earlier.map(({ text }) => [folded(text), text]));
  const matches = [...textsByKey].filter(([key]) => key.includes(wanted));
  return sortBy(matches, ([key]) => Number(!key.startsWith(wanted)))
    .slice(0, MOST_SUGGESTIONS)
    .map(([, text]) => text);
}
