import { stillTicked } from '../../../domain/lists/edits';
import type { ListItem } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { inInstalments } from '../core/instalments';
import { suspendClaims } from '../gifts/claimNews';

interface Unwanted {
  /** The list's, which may be a linked family's. */
  householdId: string;
  listId: string;
  itemIds: string[];
  latestIds: string[];
  onlyTicked: boolean;
  deletedBy: string;
}

/** The id under which it was last added. It changes when someone wants the item again. */
export function latestIdOf({ id, otherIds }: ListItem): string {
  return otherIds?.at(-1) ?? id;
}

export const itemDeletion = inInstalments(
  'itemDeletion',
  async (scope, { householdId, listId, itemIds, latestIds, onlyTicked, deletedBy }: Unwanted) => {
    const { transaction } = scope;
    const [lists, items] = [paths.lists(householdId), paths.items(householdId, listId)] as const;
    const list = await transaction.get(lists, listId);
    if (!list) return;
    const stored = await transaction.getAll(items, itemIds);
    const left = stored.filter((item) => latestIds.includes(latestIdOf(item)));
    const unwanted = onlyTicked ? stillTicked(left, itemIds) : left;
    const deleted: ListItem[] = [];
    for (const item of transaction.whileThereIsRoom(unwanted)) {
      transaction.delete(items, item.id);
      deleted.push(item);
    }
    transaction.update(lists, listId, { itemCount: list.itemCount - deleted.length });
    await suspendClaims(scope, list, deleted, deletedBy);
  },
);
