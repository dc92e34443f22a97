import { stillTicked } from '../../../domain/lists/edits';
import { paths } from '../../../domain/paths';
import { inInstalments } from '../core/instalments';

interface Unwanted {
  /** The list's, which may be a linked family's. */
  householdId: string;
  listId: string;
  itemIds: string[];
  onlyTicked: boolean;
}

export const itemDeletion = inInstalments(
  'itemDeletion',
  async ({ transaction }, { householdId, listId, itemIds, onlyTicked }: Unwanted) => {
    const [lists, items] = [paths.lists(householdId), paths.items(householdId, listId)] as const;
    const list = await transaction.get(lists, listId);
    if (!list) return;
    const left = await transaction.getAll(items, itemIds);
    const unwanted = onlyTicked ? stillTicked(left, itemIds) : left;
    let { itemCount } = list;
    for (const { id } of transaction.whileThereIsRoom(unwanted)) {
      transaction.delete(items, id);
      itemCount -= 1;
    }
    transaction.update(lists, listId, { itemCount });
  },
);
