import { sortBy } from '../../../domain/collections';
import type { List } from '../../../domain/lists/list';
import { useHome } from '../../context/HomeContext';
import { useLive } from '../../context/useLive';
import { boardListsSource } from '../../data/resources/board';

/** The household's own shopping lists, oldest first. */
export function useBoardLists(): List[] {
  const { data = [] } = useLive(boardListsSource(useHome().household.id));
  return sortBy(data, ({ createdAt }) => createdAt);
}
