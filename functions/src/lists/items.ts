import type { CommandInput } from '../../../domain/commands';
import { editedItem, newItem } from '../../../domain/lists/edits';
import {
  mayEditItems,
  requireRoomForItems,
  type List,
  type ListItem,
} from '../../../domain/lists/list';
import { paths, type Path } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { requireActiveLink } from '../links/links';
import { followWishEdit, followWishesDeleted } from './wishes';

type ListAddress = Pick<CommandInput<'addListItem'>, 'listId' | 'listHouseholdId'>;

async function openList(
  scope: CommandScope,
  { listId, listHouseholdId }: ListAddress,
): Promise<{ list: List; items: Path<ListItem> }> {
  const householdId = listHouseholdId ?? scope.household.id;
  const list = await scope.transaction.get(paths.lists(householdId), listId);
  if (!list) throw new Refusal('listGone');
  if (householdId !== scope.household.id) {
    if (list.sharedWithLinkId === null) throw new Refusal('listGone');
    await requireActiveLink(scope, list.sharedWithLinkId);
  }
  permit(mayEditItems(scope.caller, list));
  return { list, items: paths.items(householdId, listId) };
}

function changeCount({ transaction }: CommandScope, list: List, change: number): void {
  transaction.update(paths.lists(list.householdId), list.id, {
    itemCount: list.itemCount + change,
  });
}

export async function addListItem(
  scope: CommandScope,
  input: CommandInput<'addListItem'>,
): Promise<void> {
  const { transaction } = scope;
  const { list, items } = await openList(scope, input);
  if (await transaction.get(items, input.itemId)) return;
  requireRoomForItems(list.itemCount, 1);

  const [last] = input.position
    ? []
    : await transaction.list(items, (query) => query.orderBy('position', 'desc').limit(1));
  transaction.set(items, newItem(input, last?.position ?? null));
  changeCount(scope, list, 1);
}

/** An edit of a deleted item does nothing: the delete wins. */
export async function editListItem(
  scope: CommandScope,
  edit: CommandInput<'editListItem'>,
): Promise<void> {
  const { items } = await openList(scope, edit);
  const item = await scope.transaction.get(items, edit.itemId);
  if (item) scope.transaction.set(items, editedItem(item, edit));
  await followWishEdit(scope, list, item, edited);
}

export async function deleteListItems(
  scope: CommandScope,
  input: CommandInput<'deleteListItems'>,
): Promise<void> {
  const { list, items } = await openList(scope, input);
  const existing = await scope.transaction.getAll(items, input.itemIds);
  for (const { id } of existing) scope.transaction.delete(items, id);
  changeCount(scope, list, -existing.length);
  await followWishesDeleted(scope, list, unwanted);
}
