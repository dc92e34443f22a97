import { FAMILY_CHAT_ID, type ChatGroup } from '../../../domain/chats/chat';
import { without } from '../../../domain/collections';
import { isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { deleteWithContents } from '../core/followUps';
import { activeMembers } from '../core/members';
import type { HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { isParentAcross, linksOf } from '../links/links';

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
    wasShared: false,
    isClosed: false,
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

/** For someone who stops being a parent here. A parent in both homes keeps the other's. */
export async function removeFromSharedChats(
  scope: HouseholdScope,
  memberId: string,
): Promise<void> {
  for (const link of await linksOf(scope)) {
    if (await isParentAcross(scope, link, memberId)) continue;
    for (const householdId of [link.householdAId, link.householdBId])
      await removeFromGroups(scope, householdId, link.id, memberId);
  }
}

export function removeFromOwnChats(scope: HouseholdScope, memberId: string): Promise<void> {
  return removeFromGroups(scope, scope.household.id, null, memberId);
}

/** For a parent who has just been made a child. */
export async function removeFromParentsChats(
  scope: HouseholdScope,
  memberId: string,
): Promise<void> {
  const { transaction, household } = scope;
  const path = paths.chatGroups(household.id);
  const parentIds = await parentIdsOf(scope);
  for (const { id, memberIds, wasShared } of await transaction.list(
    path,
    matching({ linkId: null }),
  )) {
    const others = without(memberIds, memberId);
    const isWithParents = others.length > 0 && others.every((other) => parentIds.includes(other));
    const isForParents = wasShared || isWithParents;
    if (id !== FAMILY_CHAT_ID && isForParents) transaction.update(path, id, { memberIds: others });
  }
}

async function parentIdsOf({ transaction, household }: HouseholdScope): Promise<string[]> {
  const members = await activeMembers(transaction, household.id);
  return members.filter((member) => member.active && isParent(member)).map(({ id }) => id);
}

/** Closes the chats that have no parent left, and opens those that have one again. */
export async function closeChatsWithoutParent(scope: HouseholdScope): Promise<void> {
  const path = paths.chatGroups(scope.household.id);
  const parentIds = await parentIdsOf(scope);
  for (const group of await scope.transaction.list(path)) {
    const isClosed = !parentIds.some((id) => group.memberIds.includes(id));
    if (group.memberIds.length === 0) deleteWithContents(scope, path, group.id);
    // Every parent can read a closed chat's own document, so that must hold no message.
    else if (isClosed !== group.isClosed)
      scope.transaction.update(path, group.id, { isClosed, lastMessage: null });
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

/** Neither family can read the other's members, so each shared chat is given a parent's new name. */
export async function renameInSharedChats(scope: HouseholdScope, parent: Member): Promise<void> {
  const { transaction } = scope;
  for (const link of await linksOf(scope)) {
    for (const path of [link.householdAId, link.householdBId].map(paths.chatGroups)) {
      for (const { id, memberNames } of await transaction.list(
        path,
        matching({ linkId: link.id }),
      )) {
        if (parent.id in memberNames)
          transaction.update(path, id, {
            memberNames: { ...memberNames, [parent.id]: parent.displayName },
          });
      }
    }
  }
}
