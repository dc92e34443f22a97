import { targetOf, wishAtPresentPrice, type ListItem } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import type { Goal } from '../../../domain/wallet/goal';
import type { SpendRequest } from '../../../domain/wallet/spending';
import type { HouseholdScope } from '../core/scope';

type Wish = NonNullable<SpendRequest['wish']>;
type PricedWish = Pick<SpendRequest, 'memberId' | 'title' | 'amount' | 'unit'>;

export async function requirePricedWish(
  { transaction, household }: HouseholdScope,
  { listId, itemId }: Wish,
): Promise<PricedWish> {
  const list = await transaction.get(paths.lists(household.id), listId);
  const item = await transaction.get(paths.items(household.id, listId), itemId);
  const price = item && targetOf(wishAtPresentPrice(item, household));
  if (!list?.ownerMemberId || !price || item.done) throw new Refusal('itemGone');
  return { ...price, memberId: list.ownerMemberId, title: item.text };
}

/** Does nothing if the wish has been deleted. */
export async function changeWish(
  { transaction, household }: HouseholdScope,
  { listId, itemId }: Wish,
  changes: Partial<ListItem>,
): Promise<void> {
  const items = paths.items(household.id, listId);
  if (await transaction.get(items, itemId)) transaction.update(items, itemId, changes);
}

export function wishOf({ id, wishListId }: Goal): Wish | null {
  return wishListId === null ? null : { listId: wishListId, itemId: id };
}
