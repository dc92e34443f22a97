import type { CommandInput } from '../../../domain/commands';
import { addedAgain, editedItem, newItem, stillTicked } from '../../../domain/lists/edits';
import {
  mayEditItems,
  requireRoomForItems,
  wishAtPresentPrice,
  type List,
  type ListItem,
} from '../../../domain/lists/list';
import { paths, type Path } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { matching } from '../database/documents';
import { itemDeletion, standingOf } from './itemDeletion';
import { requireList, type ListAddress } from './requireList';
import { recall, rememberItem } from './shopping';
import { followWishEdit, followWishRestored, withdrawWishes, withoutVoidPrice } from './wishes';

async function openList(
  scope: CommandScope,
  address: ListAddress,
): Promise<{ list: List; items: Path<ListItem> }> {
  const list = await requireList(scope, address);
  permit(mayEditItems(scope.caller, list));
  return { list, items: paths.items(list.householdId, list.id) };
}

export async function addListItem(
  scope: CommandScope,
  input: CommandInput<'addListItem'>,
): Promise<void> {
  const { transaction } = scope;
  const { list, items } = await openList(scope, input);
  if (await transaction.get(items, input.itemId)) return;
  // What an Undo wants back is still there if "Clear ticked" spared it, or has not come to it.
  const spared = input.restoresId ? await findItem(scope, items, input.restoresId) : null;
  const { sameItem, usualAisle } = await recall(transaction, list, input.text);
  const present = spared ?? sameItem;
  if (present) return transaction.set(items, addedAgain(present, input));
  requireRoomForItems(list.itemCount, 1);

  const [last] = input.position
    ? []
    : await transaction.list(items, (query) => query.orderBy('position', 'desc').limit(1));
  const fields = withoutVoidPrice(scope, input);
  const item = newItem({ ...fields, aisle: input.aisle ?? usualAisle }, last?.position ?? null);
  transaction.set(items, item);
  transaction.update(paths.lists(list.householdId), list.id, { itemCount: list.itemCount + 1 });
  await rememberItem(transaction, list, item);
  if (input.restoresId) await followWishRestored(scope, list, input.restoresId, item);
}

async function findItem(
  { transaction }: CommandScope,
  items: Path<ListItem>,
  itemId: string,
): Promise<ListItem | undefined> {
  const item = await transaction.get(items, itemId);
  if (item) return item;
  const [sameItem] = await transaction.list(items, (query) =>
    query.where('otherIds', 'array-contains', itemId).limit(1),
  );
  return sameItem;
}

/** An edit of a deleted item does nothing: the delete wins. */
export async function editListItem(
  scope: CommandScope,
  edit: CommandInput<'editListItem'>,
): Promise<void> {
  const { list, items } = await openList(scope, edit);
  const stored = await findItem(scope, items, edit.itemId);
  if (!stored) return;
  const item = wishAtPresentPrice(stored, scope.household);
  const recalled = edit.text ? await recall(scope.transaction, list, edit.text) : null;
  const aisle = recalled?.usualAisle ?? item.aisle;
  const edited = editedItem({ ...item, aisle }, withoutVoidPrice(scope, edit));
  scope.transaction.set(items, edited);
  if (edit.text !== undefined || edit.aisle !== undefined)
    await rememberItem(scope.transaction, list, edited, item.text);
  await followWishEdit(scope, list, item, edited);
}

export async function deleteListItems(
  scope: CommandScope,
  input: CommandInput<'deleteListItems'>,
): Promise<void> {
  const { list, items } = await openList(scope, input);
  const unwanted = input.onlyTicked
    ? stillTicked(await scope.transaction.list(items, matching({ done: true })), input.itemIds)
    : await scope.transaction.getAll(items, input.itemIds);
  const itemIds = unwanted.map(({ id }) => id);
  await withdrawWishes(scope, list, itemIds);
  await itemDeletion.start(scope, {
    householdId: list.householdId,
    listId: list.id,
    itemIds,
    standings: unwanted.map(standingOf),
    deletedBy: scope.caller.id,
  });
}
