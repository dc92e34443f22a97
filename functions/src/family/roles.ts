import type { CommandInput } from '../../../domain/commands';
import {
  defaultPermissions,
  isChildProfile,
  isParent,
  mayGrant,
  mayManage,
  permissionsFrom,
  type Member,
} from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { revokeFeed } from '../calendar/feedTokens';
import { adoptOrphanedChats, removeFromSharedChats } from '../chats/membership';
import { codesPath } from '../core/codes';
import { activeMembers, requireMember, requireOwner, updateMember } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { devicesSetUpBy, endDevice } from './devices';

async function requireManaged(scope: CommandScope, memberId: string): Promise<Member> {
  const member = await requireMember(scope, memberId);
  permit(mayManage(scope.caller, member));
  return member;
}

/** Takes back what someone could keep from being a parent: codes, shared chats, children's feeds. */
export async function revokeParentAccess(scope: HouseholdScope, parentId: string): Promise<void> {
  const { transaction, household } = scope;
  await transaction.deleteMatching(codesPath, { householdId: household.id, createdBy: parentId });
  for (const device of await devicesSetUpBy(scope, household.id, parentId))
    await endDevice(scope, device);
  await removeFromSharedChats(scope, parentId);
  const members = (await activeMembers(transaction, household.id)).filter(({ active }) => active);
  await adoptOrphanedChats(scope, members.filter(isParent));
  for (const member of members) {
    if (!isParent(member)) await revokeFeed(scope, member.id);
  }
}

export async function setRole(
  scope: CommandScope,
  { memberId, role }: CommandInput<'setRole'>,
): Promise<void> {
  const member = await requireManaged(scope, memberId);
  if (member.role === role) return;
  if (isChildProfile(member)) throw new Refusal('needsOwnAccount');
  updateMember(scope, memberId, {
    role,
    permissions: permissionsFrom(scope.caller, role, member.permissions),
  });
  if (role === 'child') await revokeParentAccess(scope, memberId);
  else scope.transaction.delete(paths.allowances(member.householdId), memberId);
}

export async function setPermission(
  scope: CommandScope,
  { memberId, permission, granted }: CommandInput<'setPermission'>,
): Promise<void> {
  const member = await requireManaged(scope, memberId);
  permit(!granted || mayGrant(scope.caller, member, permission));
  updateMember(scope, memberId, { permissions: { ...member.permissions, [permission]: granted } });
}

export async function transferOwnership(
  scope: CommandScope,
  { memberId }: CommandInput<'transferOwnership'>,
): Promise<void> {
  requireOwner(scope);
  permit(isParent(await requireManaged(scope, memberId)));
  updateMember(scope, memberId, { role: 'owner', permissions: defaultPermissions('owner') });
  updateMember(scope, scope.caller.id, { role: 'parent' });
  scope.transaction.update(paths.households, scope.household.id, { ownerId: memberId });
}
