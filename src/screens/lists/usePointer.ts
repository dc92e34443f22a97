import { useEffect, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo, FlatList } from 'react-native';
import { SECOND } from '../../../domain/time/durations';
import type { AddedItem } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import type { ItemOrHeading } from './useRows';

const POINTING_TIME = 3 * SECOND;
/** Long enough for a new row to be measured. */
const LAYOUT_TIME = 100;

interface Pointer {
  scroller: RefObject<FlatList<ItemOrHeading> | null>;
  pointedAt: AddedItem[];
  pointAt(added: AddedItem[]): void;
  onScrollToIndexFailed(failure: { index: number; averageItemLength: number }): void;
}

/** Marks the rows that were just added for a moment, and brings the last of them into view. */
export function usePointer(rows: ItemOrHeading[]): Pointer {
  const scroller = useRef<FlatList<ItemOrHeading>>(null);
  const [pointedAt, setPointedAt] = useState<AddedItem[]>([]);
  const [misses, setMisses] = useState(0);
  const ids = new Set(pointedAt.map(({ id }) => id));
  const index = rows.findLastIndex((row) => typeof row !== 'string' && ids.has(row.id));

  useEffect(() => {
    if (index === -1) return;
    const timer = setTimeout(
      () => scroller.current?.scrollToIndex({ index, viewPosition: 0.5 }),
      LAYOUT_TIME,
    );
    return () => clearTimeout(timer);
  }, [index, pointedAt, misses]);

  useEffect(() => {
    if (pointedAt.length === 0) return;
    const timer = setTimeout(() => setPointedAt([]), POINTING_TIME);
    return () => clearTimeout(timer);
  }, [pointedAt]);

  return {
    scroller,
    pointedAt,
    pointAt(added) {
      setPointedAt(added);
      const last = added.at(-1);
      if (last) AccessibilityInfo.announceForAccessibility(t(`lists.outcomes.${last.outcome}`));
    },
    // A row that is far off has not been drawn. Going near it has it drawn for the next try.
    onScrollToIndexFailed(failure) {
      scroller.current?.scrollToOffset({
        offset: failure.index * failure.averageItemLength,
        animated: false,
      });
      setMisses((count) => count + 1);
    },
  };
}
