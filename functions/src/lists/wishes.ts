import type { CommandInput } from '../../../domain/commands';
import { isVoidPrice } from '../../../domain/family/currency';
import { targetOf, type List, type ListItem } from '../../../domain/lists/list';
import { repriced } from '../../../domain/wallet/goal';
import type { CommandScope } from '../core/scope';
import { restoreClaim, tellBuyerOfTick } from '../gifts/claimNews';
import { findGoal, storeGoal } from '../wallet/goalStore';
import { changeWallet } from '../wallet/ledger';
import { withdrawRequests } from '../wallet/settleRequest';

/** For these wishes, or without ids for all of the list's. */
export async function withdrawWishes(
  scope: CommandScope,
  list: List,
  itemIds?: string[],
): Promise<void> {
  if (list.ownerMemberId === null) return;
  await withdrawRequests(
    scope,
    list.ownerMemberId,
    ({ wish }) => wish?.listId === list.id && (itemIds?.includes(wish.itemId) ?? true),
  );
}

/** A goal outlives its wish and the wish's price, so that no slip in a list frees savings. */
async function updateGoal(scope: CommandScope, list: List, wish: ListItem): Promise<void> {
  const found = await findGoal(scope, wish.id);
  if (found?.goal.wishListId !== list.id) return;
  const { goal, memberId } = found;
  await storeGoal(scope, memberId, { ...repriced(goal, targetOf(wish) ?? goal), title: wish.text });
}

export async function followWishEdit(
  scope: CommandScope,
  list: List,
  before: ListItem,
  after: ListItem,
): Promise<void> {
  if (list.type !== 'wish') return;
  const isRepriced =
    after.targetCost !== before.targetCost || after.targetUnit !== before.targetUnit;
  const isTicked = after.done && !before.done;
  if (isRepriced || isTicked) await withdrawWishes(scope, list, [after.id]);
  if (isRepriced || after.text !== before.text) await updateGoal(scope, list, after);
  if (after.done !== before.done) await tellBuyerOfTick(scope, after);
}

/** A goal and a claim have their wish's id, and a wish comes back under a new one. */
export async function followWishRestored(
  scope: CommandScope,
  list: List,
  oldId: string,
  wish: ListItem,
): Promise<void> {
  if (list.type !== 'wish') return;
  await restoreClaim(scope, oldId, wish);
  const found = await findGoal(scope, oldId);
  if (found?.goal.wishListId !== list.id) return;
  await withdrawWishes(scope, list, [oldId]);
  await changeWallet(scope, found.memberId, ({ goals }) => ({
    goals: goals.map((goal) => (goal.id === oldId ? { ...goal, id: wish.id } : goal)),
  }));
}

/** Leaves out a price that was on its way while a change of currency cleared the others. */
export function withoutVoidPrice<Edit extends CommandInput<'editListItem'>>(
  { household }: CommandScope,
  edit: Edit,
): Edit {
  const { priceVersion = 0 } = household;
  return isVoidPrice(edit.target?.unit, edit.priceVersion ?? priceVersion, household)
    ? { ...edit, target: undefined }
    : { ...edit, priceVersion };
}
