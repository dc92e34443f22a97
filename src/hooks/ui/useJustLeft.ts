import { useEffect, useState } from 'react';
import type { Identified } from '../../../domain/paths';
import { SECOND } from '../../../domain/time/durations';

const MOMENT = 2 * SECOND;

/**
 * The items that left the list a moment ago. Keeping their rows stops the next one from sliding
 * under a finger that taps twice. The list has to be the same array while nothing changes.
 */
export function useJustLeft<Item extends Identified>(items: readonly Item[]): Item[] {
  const [seen, setSeen] = useState<{ items: readonly Item[]; left: Item[] }>({ items, left: [] });
  if (seen.items !== items) {
    const ids = new Set(items.map(({ id }) => id));
    setSeen({ items, left: [...seen.left, ...seen.items].filter(({ id }) => !ids.has(id)) });
  }

  const { left } = seen;
  useEffect(() => {
    if (left.length === 0) return;
    const timer = setTimeout(() => setSeen((current) => ({ ...current, left: [] })), MOMENT);
    return () => clearTimeout(timer);
  }, [left]);
  return left;
}
