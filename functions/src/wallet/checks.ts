import { isParent, may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { requireMember } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';

/** A former member counts too, so that what they are still owed can be settled. */
export async function requireEditableWallet(
  { transaction, household, caller }: CommandScope,
  memberId: string,
): Promise<void> {
  permit(may(caller, 'editWallet'));
  if (!(await transaction.get(paths.members(household.id), memberId)))
    throw new Refusal('memberGone');
}

export async function requireChild(scope: HouseholdScope, memberId: string): Promise<void> {
  permit(!isParent(await requireMember(scope, memberId)));
}
