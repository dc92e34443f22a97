import { without } from '../../../domain/collections';
import { isOwner, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { matching } from '../database/documents';
import type { Transaction } from '../database/transaction';
import type { CommandScope, HouseholdScope } from './scope';

export function activeMembers(
  reader: Pick<Transaction, 'list'>,
  householdId: string,
): Promise<Member[]> {
  return reader.list(paths.members(householdId), matching({ active: true }));
}

export async function requireMember(
  { transaction, household }: HouseholdScope,
  memberId: string,
): Promise<Member> {
  const member = await transaction.get(paths.members(household.id), memberId);
  if (!member?.active) throw new Refusal('memberGone');
  return member;
}

export async function requireMembers(
  scope: HouseholdScope,
  memberIds: string[],
): Promise<Member[]> {
  await scope.transaction.getAll(paths.members(scope.household.id), memberIds);
  return Promise.all(memberIds.map((id) => requireMember(scope, id)));
}

export function requireOwner({ caller }: Pick<CommandScope, 'caller'>): void {
  if (!isOwner(caller)) throw new Refusal('ownerOnly');
}

export function updateMember(
  { transaction, household }: HouseholdScope,
  memberId: string,
  changes: Partial<Member>,
): void {
  transaction.update(paths.members(household.id), memberId, changes);
}

/** An open app watches its user's document, and so leaves the household at once. */
export async function endMembership(scope: HouseholdScope, member: Member): Promise<void> {
  const { transaction, household } = scope;
  updateMember(scope, member.id, { active: false });
  const user = await transaction.get(paths.users, member.id);
  if (user)
    transaction.update(paths.users, user.id, {
      householdIds: without(user.householdIds, household.id),
    });
}
