import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { isFinished } from '../../../domain/chores/occurrence';
import { union } from '../../../domain/collections';
import { useOnForeground } from '../../context/useOnAppState';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';

interface Folding {
  folded: ShownOccurrence[];
  unfold(): void;
}

/** A row with a parent's note stays, so that the note is read. */
function canFold(occurrence: ShownOccurrence): boolean {
  return isFinished(occurrence) && !occurrence.isUnsent && occurrence.note === null;
}

/** Finished rows fold away on the next visit, and never while someone is looking at them. */
export function useFolding(occurrences: ShownOccurrence[]): Folding {
  const isFocused = useIsFocused();
  const [shownIds, setShownIds] = useState<string[]>([]);
  useOnForeground(() => setShownIds([]));

  const unfinishedIds = occurrences.filter((one) => !canFold(one)).map(({ id }) => id);
  const keptIds = isFocused ? union(shownIds, unfinishedIds) : [];
  if (keptIds.length !== shownIds.length) setShownIds(keptIds);

  return {
    folded: occurrences.filter((one) => canFold(one) && !keptIds.includes(one.id)),
    unfold: () => setShownIds(occurrences.map(({ id }) => id)),
  };
}
