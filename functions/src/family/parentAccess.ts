import { union } from '../../../domain/collections';
import type { CommandInput, CommandResult } from '../../../domain/commands';
import { isParent } from '../../../domain/family/member';
import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import { permit } from '../../../domain/refusal';
import { feedTokensPath, revokeFeed } from '../calendar/feedTokens';
import { removeFromSharedChats } from '../chats/membership';
import { codesPath } from '../core/codes';
import { startFollowUp } from '../core/followUps';
import { activeMembers, updateMember } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { buyerChange } from '../gifts/claimUpkeep';
import { isParentAcross, linksOf, removeLink } from '../links/links';
import { devicesSetUpBy, endDevice } from './devices';

/** Those that they made, and those through which they would still get in from their other home. */
async function linksHeldBy(scope: HouseholdScope, parentId: string): Promise<FamilyLink[]> {
  const held: FamilyLink[] = [];
  for (const link of await linksOf(scope)) {
    const hasMadeIt = link.madeBy[scope.household.id]?.includes(parentId);
    if (hasMadeIt || (await isParentAcross(scope, link, parentId))) held.push(link);
  }
  return held;
}

async function idsInvitedBy(
  { transaction, household }: HouseholdScope,
  parentId: string,
): Promise<string[]> {
  return (await activeMembers(transaction, household.id))
    .filter(({ invitedBy }) => invitedBy === parentId)
    .map(({ id }) => id);
}

async function childIdsOf({ transaction, household }: HouseholdScope): Promise<string[]> {
  return (await activeMembers(transaction, household.id))
    .filter((member) => !isParent(member))
    .map(({ id }) => id);
}

/** Ends every way in that someone could keep from having been a parent. */
export async function revokeParentAccess(scope: HouseholdScope, parentId: string): Promise<void> {
  const { transaction, household } = scope;
  await transaction.deleteMatching(codesPath, { householdId: household.id, createdBy: parentId });
  await removeFromSharedChats(scope, parentId);
  startFollowUp(scope, buyerChange, { householdId: household.id, memberId: parentId });
  for (const device of await devicesSetUpBy(scope, household.id, parentId))
    await endDevice(scope, device);
  for (const link of await linksHeldBy(scope, parentId)) removeLink(scope, link);
  for (const id of await idsInvitedBy(scope, parentId))
    updateMember(scope, id, { invitedBy: null });
  for (const childId of await childIdsOf(scope)) await revokeFeed(scope, childId);
}

/** What the family would lose with this parent's access, and whom they let in, who would stay. */
export async function previewDeparture(
  scope: CommandScope,
  { memberId }: CommandInput<'previewDeparture'>,
): Promise<CommandResult<'previewDeparture'>> {
  const { transaction, household, caller } = scope;
  permit(isParent(caller));
  const [devices, links, invitedIds, childIds, feeds] = await Promise.all([
    devicesSetUpBy(scope, household.id, memberId),
    linksHeldBy(scope, memberId),
    idsInvitedBy(scope, memberId),
    childIdsOf(scope),
    transaction.list(feedTokensPath, matching({ householdId: household.id })),
  ]);
  return {
    childIdsWithPhones: union(...devices.map(({ memberIds }) => memberIds)),
    idsOnBoards: union(...devices.map(({ board }) => board?.memberIds ?? [])),
    linkedFamilyNames: links.map((link) => otherFamily(link, household.id).name),
    childIdsWithFeeds: childIds.filter((id) => feeds.some((feed) => feed.memberId === id)),
    invitedIds,
  };
}
