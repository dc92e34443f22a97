import { randomUUID } from 'node:crypto';
import { accountCalls } from '../../../domain/accounts/calls';
import { sortBy } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { newUser, type User } from '../../../domain/family/household';
import {
  avatarColors,
  isParent,
  permissionsFrom,
  type AvatarColor,
  type Member,
} from '../../../domain/family/member';
import { parseInput } from '../../../domain/input';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import type { Locale } from '../../../domain/words/locale';
import { addToFamilyChat } from '../chats/membership';
import { requireConfirmedEmail } from '../core/authUsers';
import { checkCode, findCode, issueCode, markCodeUsed } from '../core/codes';
import { localeOf } from '../core/locale';
import { activeMembers, requireMember } from '../core/members';
import {
  transact,
  type CommandScope,
  type HouseholdScope,
  type Run,
  type SignIn,
} from '../core/scope';
import { storePin } from './pins';

interface Newcomer extends Pick<
  Member,
  'id' | 'displayName' | 'role' | 'permissions' | 'invitedBy'
> {
  /** Null for a child profile. */
  email: string | null;
  locale: Locale;
}

function leastUsedColor(members: Member[]): AvatarColor {
  const uses = (color: AvatarColor): number =>
    members.filter(({ avatarColor }) => avatarColor === color).length;
  return sortBy(avatarColors, uses)[0] ?? avatarColors[0];
}

async function addHouseholdToUser(
  { transaction, household, now }: HouseholdScope,
  { id, email, locale }: Newcomer,
): Promise<User> {
  const existing = await transaction.get(paths.users, id);
  const user = existing ?? newUser(id, email, now);
  requireRoom(user.householdIds.length, limits.householdsPerAccount, 'householdLimit');
  transaction.set(paths.users, {
    ...user,
    locale,
    householdIds: [...user.householdIds, household.id],
  });
  return user;
}

export async function admitMember(scope: HouseholdScope, newcomer: Newcomer): Promise<void> {
  const { transaction, household, now } = scope;
  const { id, displayName, role, permissions, email, invitedBy = null } = newcomer;
  const members = await activeMembers(transaction, household.id);
  if (members.some((member) => member.id === id))
    throw new Refusal('alreadyMember', { field: 'code' });
  requireRoom(members.length, limits.members, 'memberLimit');

  const { signInsValidFrom } = await addHouseholdToUser(scope, newcomer);
  await addToFamilyChat(scope, id);
  transaction.set(paths.members(household.id), {
    id,
    householdId: household.id,
    userId: email === null ? null : id,
    displayName,
    role,
    avatarColor: leastUsedColor(members),
    permissions,
    active: true,
    hasPin: false,
    locale: newcomer.locale,
    mutedNotifications: [],
    ...(signInsValidFrom && { signInsValidFrom }),
    invitedBy,
    joinedAt: now,
  });
}

export async function addChild(
  scope: CommandScope,
  { displayName, pin }: CommandInput<'addChild'>,
): Promise<{ memberId: string }> {
  permit(isParent(scope.caller));
  const memberId = randomUUID();
  await admitMember(scope, {
    id: memberId,
    displayName,
    role: 'child',
    permissions: permissionsFrom(scope.caller, 'child'),
    email: null,
    locale: localeOf(scope.caller),
  });
  await storePin(scope, memberId, pin);
  return { memberId };
}

export function createInvite(
  scope: CommandScope,
  { role }: CommandInput<'createInvite'>,
): Promise<{ code: string }> {
  permit(isParent(scope.caller));
  return issueCode(scope, { kind: 'invite', role });
}

export async function joinHousehold(
  run: Run,
  data: unknown,
  signIn: SignIn,
): Promise<{ householdId: string }> {
  const { uid } = signIn;
  const input = parseInput(accountCalls.joinHousehold, data);
  const email = await requireConfirmedEmail(run, signIn);
  return transact(run, async (scope) => {
    // Someone whose reply was lost is in already, and should not hear that the code is used.
    const earlier = await findCode(scope, 'invite', input.code);
    const joined =
      earlier?.usedBy === uid &&
      (await scope.transaction.get(paths.members(earlier.householdId), uid));
    if (joined && joined.active) return { householdId: joined.householdId };

    const { code, household } = await checkCode(scope, 'invite', input.code, uid);
    const inviter = await requireMember({ ...scope, household }, code.createdBy);
    const permissions = permissionsFrom(inviter, code.role);
    await admitMember(
      { ...scope, household },
      {
        id: uid,
        email,
        displayName: input.displayName,
        locale: input.locale,
        role: code.role,
        permissions,
        invitedBy: inviter.id,
      },
    );
    markCodeUsed(scope, code, uid);
    return { householdId: household.id };
  });
}
