import { useMemo } from 'react';
import { groupBy } from '../../../domain/collections';
import type { ListItem } from '../../../domain/lists/list';
import { sectionOf, sections, type ListLayout, type Section } from '../../../domain/lists/sections';
import { useJustLeft } from '../../hooks/ui/useJustLeft';

export type ItemOrHeading = ListItem | Exclude<Section, 'main'>;

/** The items under their headings. A ticked one stays a moment, while its line draws, then sinks. */
export function useRows(items: ListItem[], layout: ListLayout): ItemOrHeading[] {
  const unticked = useMemo(() => items.filter(({ done }) => !done), [items]);
  const justTickedIds = new Set(useJustLeft(unticked).map(({ id }) => id));
  const bySection = groupBy(items, ({ id, done, aisle }) =>
    sectionOf({ aisle, done: done && !justTickedIds.has(id) }, layout),
  );
  return sections.flatMap((section): ItemOrHeading[] => {
    const inSection = bySection.get(section) ?? [];
    return section === 'main' || inSection.length === 0 ? inSection : [section, ...inSection];
  });
}
