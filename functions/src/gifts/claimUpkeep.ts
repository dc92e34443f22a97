import { isParent } from '../../../domain/family/member';
import type { WishClaim } from '../../../domain/lists/claim';
import type { List } from '../../../domain/lists/list';
import { paths, type Path } from '../../../domain/paths';
import type { FollowUp } from '../core/followUps';
import { transact } from '../core/scope';
import { Transaction } from '../database/transaction';

/** For a list that is no longer shared: its wishes are free for those who can still see them. */
export async function releaseGuestClaims(transaction: Transaction, list: List): Promise<void> {
  if (list.type !== 'wish') return;
  const claims = paths.claims(list.householdId, list.id);
  for (const { id, buyerHouseholdId } of await transaction.list(claims))
    if (buyerHouseholdId !== list.householdId) transaction.delete(claims, id);
}

/** A member's claims, here and across links, take their name, and end once they are no parent. */
export const buyerChange: FollowUp<{ householdId: string; memberId: string }> = {
  name: 'buyerChange',
  async finish(run, { householdId, memberId }) {
    const { docs } = await run.database
      .everywhere<WishClaim>('claims')
      .where('buyerId', '==', memberId)
      .get();
    for (const { ref } of docs) {
      await transact(run, async ({ transaction }) => {
        const claims: Path<WishClaim> = ref.parent.path;
        const claim = await transaction.get(claims, ref.id);
        if (claim?.buyerId !== memberId || claim.buyerHouseholdId !== householdId) return;
        const buyer = await transaction.get(paths.members(householdId), memberId);
        if (buyer?.active && isParent(buyer))
          transaction.update(claims, claim.id, { buyerName: buyer.displayName });
        else transaction.delete(claims, claim.id);
      });
    }
  },
};
