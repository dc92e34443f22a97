import type { ListItem } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { inInstalments } from '../core/instalments';
import { suspendClaims } from '../gifts/claimNews';

interface Unwanted {
  /** The list's, which may be a linked family's. */
  householdId: string;
  listId: string;
  itemIds: string[];
  /** An item whose standing is no longer among these is spared. */
  standings: string[];
  deletedBy: string;
}

/** It changes when the item is ticked, unticked or added again. */
export function standingOf({ id, otherIds, done }: ListItem): string {
  return `${otherIds?.at(-1) ?? id} ${done}`;
}

export const itemDeletion = inInstalments(
  'itemDeletion',
  async (scope, { householdId, listId, itemIds, standings, deletedBy }: Unwanted) => {
    const { transaction } = scope;
    const [lists, items] = [paths.lists(householdId), paths.items(householdId, listId)] as const;
    const list = await transaction.get(lists, listId);
    if (!list) return;
    const stored = await transaction.getAll(items, itemIds);
    const unwanted = stored.filter((item) => standings.includes(standingOf(item)));
    const deleted: ListItem[] = [];
    for (const item of transaction.whileThereIsRoom(unwanted)) {
      transaction.delete(items, item.id);
      deleted.push(item);
    }
    transaction.update(lists, listId, { itemCount: list.itemCount - deleted.length });
    await suspendClaims(scope, list, deleted, deletedBy);
  },
);
