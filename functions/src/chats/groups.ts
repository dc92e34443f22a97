import { isInChat, mayDeleteChat, mayEditChat, type ChatGroup } from '../../../domain/chats/chat';
import { union, without } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { isParent, type Member } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { otherFamily } from '../../../domain/links/link';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { deleteWithContents } from '../core/followUps';
import { activeMembers, requireMembers } from '../core/members';
import type { CommandScope } from '../core/scope';
import { requireActiveLink } from '../links/links';
import { closeChatsWithoutParent, emptyGroup, withNames } from './membership';

async function linkedParents(scope: CommandScope, linkId: string | null): Promise<Member[]> {
  if (linkId === null) return [];
  const link = await requireActiveLink(scope, linkId);
  const members = await activeMembers(scope.transaction, otherFamily(link, scope.household.id).id);
  return members.filter(isParent);
}

async function newGroup(
  scope: CommandScope,
  { groupId, name, linkId }: CommandInput<'saveChatGroup'>,
): Promise<ChatGroup> {
  const count = await scope.transaction.count(paths.chatGroups(scope.household.id), {});
  requireRoom(count, limits.chatGroups, 'chatLimit');
  return {
    ...emptyGroup(scope, groupId, name),
    linkId,
    wasShared: linkId !== null,
    memberIds: [scope.caller.id],
  };
}

export async function saveChatGroup(
  scope: CommandScope,
  input: CommandInput<'saveChatGroup'>,
): Promise<void> {
  const { transaction, household, caller } = scope;
  const path = paths.chatGroups(household.id);
  const stored = await transaction.get(path, input.groupId);
  const earlier = stored ?? (await newGroup(scope, input));
  permit(mayEditChat(caller, earlier));

  const ours = await requireMembers(scope, union([caller.id], input.memberIds));
  if (earlier.wasShared && !ours.every(isParent))
    throw new Refusal('sharedChatParentsOnly', { field: 'memberIds' });
  const admitsAllOfTheirs = stored === null || input.addsNewLinkedParents;
  const theirs = (await linkedParents(scope, earlier.linkId)).filter(
    ({ id }) => admitsAllOfTheirs || earlier.memberIds.includes(id),
  );

  const members = [...theirs, ...ours];
  const memberIds = union(members.map(({ id }) => id));
  const group = { ...earlier, name: input.name, memberIds };
  transaction.set(path, group.linkId === null ? group : withNames(group, members));
}

export async function deleteChatGroup(
  scope: CommandScope,
  { groupId }: CommandInput<'deleteChatGroup'>,
): Promise<void> {
  const path = paths.chatGroups(scope.household.id);
  const group = await scope.transaction.get(path, groupId);
  if (!group) throw new Refusal('chatGone');
  permit(mayDeleteChat(scope.caller, group));
  deleteWithContents(scope, path, groupId);
}

/** A chat that the caller is in: their household's, or one from either side of a link. */
export async function requireOwnOrSharedChat(
  scope: CommandScope,
  householdId: string,
  groupId: string,
): Promise<ChatGroup> {
  const group = await scope.transaction.get(paths.chatGroups(householdId), groupId);
  permit(group !== null && isInChat(scope.caller, group));
  if (group.linkId === null) permit(householdId === scope.household.id);
  else await requireActiveLink(scope, group.linkId);
  return group;
}

export async function leaveSharedChat(
  scope: CommandScope,
  { chatHouseholdId, groupId }: CommandInput<'leaveSharedChat'>,
): Promise<void> {
  const { transaction, caller } = scope;
  const { memberIds, linkId } = await requireOwnOrSharedChat(scope, chatHouseholdId, groupId);
  permit(linkId !== null);
  transaction.update(paths.chatGroups(chatHouseholdId), groupId, {
    memberIds: without(memberIds, caller.id),
  });
  const household = await transaction.get(paths.households, chatHouseholdId);
  if (household) await closeChatsWithoutParent({ ...scope, household });
}
