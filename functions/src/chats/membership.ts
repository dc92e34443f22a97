import { FAMILY_CHAT_ID, type ChatGroup } from '../../../domain/chats/chat';
import { without } from '../../../domain/collections';
import { isOwner, isParent, type Member } from '../../../domain/family/member';
import { otherFamily } from '../../../domain/links/link';
import { paths } from '../../../domain/paths';
import { deleteWithContents } from '../core/followUps';
import type { HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { linksOf } from '../links/links';

export function emptyGroup(
  { household, now }: HouseholdScope,
  id: string,
  name: string,
): ChatGroup {
  return {
    id,
    householdId: household.id,
    name,
    memberIds: [],
    linkId: null,
    memberNames: {},
    namedIds: [],
    lastMessage: null,
    createdAt: now,
  };
}

/** The first member to arrive starts the chat. */
export async function addToFamilyChat(scope: HouseholdScope, memberId: string): Promise<void> {
  const path = paths.chatGroups(scope.household.id);
  const group =
    (await scope.transaction.get(path, FAMILY_CHAT_ID)) ??
    emptyGroup(scope, FAMILY_CHAT_ID, scope.household.name);
  scope.transaction.set(path, { ...group, memberIds: [...group.memberIds, memberId] });
}

async function removeFromGroups(
  { transaction }: HouseholdScope,
  householdId: string,
  linkId: string | null,
  memberId: string,
): Promise<void> {
  const path = paths.chatGroups(householdId);
  for (const { id, memberIds } of await transaction.list(path, matching({ linkId }))) {
    if (memberIds.includes(memberId))
      transaction.update(path, id, { memberIds: without(memberIds, memberId) });
  }
}

/** For someone who stops being a parent here. A parent in both homes stays through the other. */
export async function removeFromSharedChats(
  scope: HouseholdScope,
  memberId: string,
): Promise<void> {
  for (const link of await linksOf(scope)) {
    const otherId = otherFamily(link, scope.household.id).id;
    const overThere = await scope.transaction.get(paths.members(otherId), memberId);
    if (overThere?.active && isParent(overThere)) continue;
    for (const householdId of [scope.household.id, otherId])
      await removeFromGroups(scope, householdId, link.id, memberId);
  }
}

export function removeFromOwnChats(scope: HouseholdScope, memberId: string): Promise<void> {
  return removeFromGroups(scope, scope.household.id, null, memberId);
}

/** A chat that has lost its last parent here goes to the owner, or away if nobody is left in it. */
export async function adoptOrphanedChats(scope: HouseholdScope, parents: Member[]): Promise<void> {
  const { transaction, household } = scope;
  const path = paths.chatGroups(household.id);
  const owners = parents.filter(isOwner);
  for (const group of await transaction.list(path)) {
    if (parents.some(({ id }) => group.memberIds.includes(id))) continue;
    const adopted = { ...group, memberIds: [...group.memberIds, household.ownerId] };
    if (group.memberIds.length === 0) deleteWithContents(scope, path, group.id);
    else transaction.set(path, group.linkId === null ? adopted : withNames(adopted, owners));
  }
}

/** Those who have left keep their names, for the messages that they wrote. */
export function withNames(group: ChatGroup, members: Member[]): ChatGroup {
  const memberNames = {
    ...group.memberNames,
    ...Object.fromEntries(members.map(({ id, displayName }) => [id, displayName])),
  };
  return { ...group, memberNames, namedIds: Object.keys(memberNames) };
}
