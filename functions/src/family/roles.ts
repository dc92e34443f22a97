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
import { closeChatsWithoutParent, removeFromParentsChats } from '../chats/membership';
import { requireMember, requireOwner, updateMember } from '../core/members';
import type { CommandScope } from '../core/scope';
import { endPocketMoney } from '../wallet/endPocketMoney';
import { revokeParentAccess } from './parentAccess';

async function requireManaged(scope: CommandScope, memberId: string): Promise<Member> {
  const member = await requireMember(scope, memberId);
  permit(mayManage(scope.caller, member));
  return member;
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
    showsPictures: false,
  });
  if (role === 'child') {
    await revokeParentAccess(scope, memberId);
    await removeFromParentsChats(scope, memberId);
  } else {
    await endPocketMoney(scope, memberId);
    // Every parent could see a child's calendar link, and a parent's is their own.
    await revokeFeed(scope, memberId);
  }
  await closeChatsWithoutParent(scope);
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
