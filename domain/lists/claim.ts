import { isParent, type Member } from '../family/member';
import type { List } from './list';

/** "I'll get this". It is kept apart from its wish, which the wish's owner and children read. */
export interface WishClaim {
  /** The wish's. */
  id: string;
  buyerId: string;
  buyerHouseholdId: string;
  /** A copy, as a linked family cannot read members. */
  buyerName: string;
  /** The text of a wish that was deleted. Its claim stays a while, for the buyer and for an Undo. */
  deletedWish: string | null;
  deleteAt: Date | null;
}

/** Whether this member may see and make claims, on a list that they can see. */
export function mayClaimWishes(member: Member, list: List): boolean {
  return list.type === 'wish' && isParent(member) && list.ownerMemberId !== member.id;
}
