import { paths } from '../../../domain/paths';
import { inInstalments } from '../core/instalments';

interface Unwanted {
  /** The list's, which may be a linked family's. */
  householdId: string;
  listId: string;
  itemIds: string[];
}

export const itemDeletion = inInstalments(
  'itemDeletion',
  async ({ transaction }, { householdId, listId, itemIds }: Unwanted) => {
    const [lists, items] = [paths.lists(householdId), paths.items(householdId, listId)] as const;
    const list = await transaction.get(lists, listId);
    if (!list) return;
    let { itemCount } = list;
    for (const { id } of transaction.whileThereIsRoom(await transaction.getAll(items, itemIds))) {
      transaction.delete(items, id);
      itemCount -= 1;
    }
    transaction.update(lists, listId, { itemCount });
  },
);
