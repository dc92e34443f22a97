import { aisles } from './aisle';
import type { ListItem } from './list';
import { positionAt } from './position';

/** In the order in which they show. A list that is not grouped has its items in `main`. */
export const sections = ['main', ...aisles, 'noAisle', 'ticked'] as const;
export type Section = (typeof sections)[number];

export type ListLayout = 'plain' | 'tickedLast' | 'byAisle';

export function sectionOf(
  { done, aisle }: Pick<ListItem, 'done' | 'aisle'>,
  layout: ListLayout,
): Section {
  if (layout === 'plain') return 'main';
  if (done) return 'ticked';
  return layout === 'byAisle' ? (aisle ?? 'noAisle') : 'main';
}

/** An item moves within its section. Null if it would stay where it is. */
export function positionAfterMove(
  items: readonly ListItem[],
  item: ListItem,
  places: number,
  layout: ListLayout,
): string | null {
  const neighbours = items.filter((other) => sectionOf(other, layout) === sectionOf(item, layout));
  const from = neighbours.indexOf(item);
  const to = Math.max(0, Math.min(from + places, neighbours.length - 1));
  return to === from ? null : positionAt(neighbours, item.id, to);
}
