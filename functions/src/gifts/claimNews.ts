import type { WishClaim } from '../../../domain/lists/claim';
import type { List, ListItem } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { after, DAY } from '../../../domain/time/durations';
import type { CommandScope, TransactionScope } from '../core/scope';
import { phrase } from '../push/notice';
import { fact, notifyAfterCommit, type Fact } from '../push/notify';

const KEPT_AFTER_DELETE = 30 * DAY;

interface News {
  kind: 'deleted' | 'bought' | 'back';
  wishText: string;
  /** Whoever caused it needs no telling. */
  causedBy: string;
  /** Null if it cannot be undone. */
  onlyWhile: Fact | null;
}

async function tellBuyer(
  scope: TransactionScope,
  { id, buyerId, buyerHouseholdId }: WishClaim,
  { kind, wishText, causedBy, onlyWhile }: News,
): Promise<void> {
  const household = await scope.transaction.get(paths.households, buyerHouseholdId);
  if (!household || buyerId === causedBy) return;
  notifyAfterCommit(
    { ...scope, household },
    {
      kind: 'gifts',
      to: { who: 'parent', id: buyerId },
      onlyWhile,
      notice: {
        title: wishText,
        body: phrase(`notices.wishNews.${kind}`),
        destination: { screen: 'lists', householdId: household.id },
        tag: id,
      },
    },
  );
}

export async function tellBuyerOfTick(
  scope: CommandScope,
  { id, listId, text, done }: Pick<ListItem, 'id' | 'listId' | 'text' | 'done'>,
): Promise<void> {
  const claim = await scope.transaction.get(paths.claims(scope.household.id, listId), id);
  if (!claim) return;
  await tellBuyer(scope, claim, {
    kind: done ? 'bought' : 'back',
    wishText: text,
    causedBy: scope.caller.id,
    onlyWhile: fact(paths.items(scope.household.id, listId), id, { done }),
  });
}

/** For wishes that have just been deleted. Clearing away one that was bought is no news. */
export async function suspendClaims(
  scope: TransactionScope,
  list: List,
  wishes: ListItem[],
  causedBy: string,
): Promise<void> {
  if (list.type !== 'wish') return;
  const { transaction, now } = scope;
  const claims = paths.claims(list.householdId, list.id);
  for (const claim of await transaction.list(claims)) {
    const wish = wishes.find(({ id }) => id === claim.id);
    if (!wish) continue;
    transaction.update(claims, claim.id, {
      deletedWish: wish.text,
      deleteAt: after(now, KEPT_AFTER_DELETE),
    });
    if (!wish.done)
      await tellBuyer(scope, claim, {
        kind: 'deleted',
        wishText: wish.text,
        causedBy,
        onlyWhile: fact(claims, claim.id, { deletedWish: wish.text }),
      });
  }
}

export async function restoreClaim(
  scope: CommandScope,
  oldId: string,
  wish: ListItem,
): Promise<void> {
  const { transaction, household, caller } = scope;
  const claims = paths.claims(household.id, wish.listId);
  const claim = await transaction.get(claims, oldId);
  if (!claim) return;
  transaction.delete(claims, oldId);
  transaction.set(claims, { ...claim, id: wish.id, deletedWish: null, deleteAt: null });
  if (!wish.done)
    await tellBuyer(scope, claim, {
      kind: 'back',
      wishText: wish.text,
      causedBy: caller.id,
      onlyWhile: fact(claims, wish.id, { deletedWish: null }),
    });
}

/** For a list that is about to be deleted with all that it holds. */
export async function tellBuyersOfListEnd(
  scope: TransactionScope,
  list: List,
  causedBy: string,
): Promise<void> {
  if (list.type !== 'wish') return;
  const { transaction } = scope;
  for (const claim of await transaction.list(paths.claims(list.householdId, list.id))) {
    const wish = await transaction.get(paths.items(list.householdId, list.id), claim.id);
    if (wish && !wish.done)
      await tellBuyer(scope, claim, {
        kind: 'deleted',
        wishText: wish.text,
        causedBy,
        onlyWhile: null,
      });
  }
}
