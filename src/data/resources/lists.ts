import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import type { List, ListItem } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { querySource, type Source } from '../live/source';

/** The household's own lists, then those that each linked family shares with it. */
export function listSources(householdId: string, links: FamilyLink[]): Source<List[]>[] {
  return [
    querySource({ path: paths.lists(householdId) }),
    ...links.map((link) =>
      querySource({
        path: paths.lists(otherFamily(link, householdId).id),
        where: [['sharedWithLinkId', '==', link.id]],
      }),
    ),
  ];
}

export function itemsSource(householdId: string, listId: string): Source<ListItem[]> {
  return querySource({ path: paths.items(householdId, listId) });
}
