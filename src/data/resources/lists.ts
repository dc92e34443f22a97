import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import type { WishClaim } from '../../../domain/lists/claim';
import type { List, ListIdentity, ListItem } from '../../../domain/lists/list';
import { SHOPPING_MEMORY_ID, type RememberedItem } from '../../../domain/lists/shoppingMemory';
import { paths } from '../../../domain/paths';
import { forMembers, forParents } from '../live/access';
import { documentSource, mapSource, querySource, type Source } from '../live/source';

/** The household's own lists, then those that each linked family shares with it. */
export function listSources(householdId: string, links: FamilyLink[]): Source<List[]>[] {
  return [
    querySource({ path: paths.lists(householdId), access: forMembers(householdId) }),
    ...links.map((link) => {
      const otherId = otherFamily(link, householdId).id;
      return querySource({
        path: paths.lists(otherId),
        access: forMembers(otherId),
        where: [['sharedWithLinkId', '==', link.id]],
      });
    }),
  ];
}

export function itemsSource(householdId: string, listId: string): Source<ListItem[]> {
  return querySource({ path: paths.items(householdId, listId), access: forMembers(householdId) });
}

export function rememberedItemsSource(householdId: string): Source<RememberedItem[]> {
  return mapSource(
    documentSource(paths.shoppingMemory(householdId), SHOPPING_MEMORY_ID, forMembers(householdId)),
    (memory) => memory?.items ?? [],
  );
}

export function claimsSource({ householdId, id }: ListIdentity): Source<WishClaim[]> {
  return querySource({ path: paths.claims(householdId, id), access: forParents(householdId) });
}
