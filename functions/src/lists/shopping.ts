import type { Aisle } from '../../../domain/lists/aisle';
import { findByText } from '../../../domain/lists/edits';
import type { List, ListItem } from '../../../domain/lists/list';
import {
  rememberedAisle,
  SHOPPING_MEMORY_ID,
  withRemembered,
  type RememberedItem,
} from '../../../domain/lists/shoppingMemory';
import { paths } from '../../../domain/paths';
import { folded } from '../../../domain/typedText';
import { matching } from '../database/documents';
import { Transaction } from '../database/transaction';

export async function rememberedItems(
  transaction: Transaction,
  { householdId }: List,
): Promise<RememberedItem[]> {
  return (
    (await transaction.get(paths.shoppingMemory(householdId), SHOPPING_MEMORY_ID))?.items ?? []
  );
}

export async function rememberItem(
  transaction: Transaction,
  list: List,
  item: ListItem,
  formerText?: string,
): Promise<void> {
  if (list.type !== 'shopping') return;
  transaction.set(paths.shoppingMemory(list.householdId), {
    id: SHOPPING_MEMORY_ID,
    items: withRemembered(await rememberedItems(transaction, list), item, formerText),
  });
}

/** What a shopping list knows of a text: the item that has it already, and its usual aisle. */
export async function recall(
  transaction: Transaction,
  list: List,
  text: string,
): Promise<{ sameItem?: ListItem; usualAisle: Aisle | null }> {
  if (list.type !== 'shopping') return { usualAisle: null };
  const [sameItems, remembered] = await Promise.all([
    transaction.list(paths.items(list.householdId, list.id), matching({ textKey: folded(text) })),
    rememberedItems(transaction, list),
  ]);
  return { sameItem: findByText(sameItems, text), usualAisle: rememberedAisle(remembered, text) };
}
