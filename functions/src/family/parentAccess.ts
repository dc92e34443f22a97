import { union } from '../../../domain/collections';
import type { CommandInput, CommandResult } from '../../../domain/commands';
import { isParent } from '../../../domain/family/member';
import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import { permit } from '../../../domain/refusal';
import { feedTokensPath, revokeFeed } from '../calendar/feedTokens';
import { removeFromSharedChats } from '../chats/membership';
import { codesPath } from '../core/codes';
import { activeMembers } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { linksOf, removeLink } from '../links/links';
import { devicesSetUpBy, endDevice } from './devices';

async function linksMadeBy(scope: HouseholdScope, parentId: string): Promise<FamilyLink[]> {
  return (await linksOf(scope)).filter(({ madeBy }) =>
    madeBy[scope.household.id]?.includes(parentId),
  );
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
  for (const device of await devicesSetUpBy(scope, household.id, parentId))
    await endDevice(scope, device);
  for (const link of await linksMadeBy(scope, parentId)) removeLink(scope, link);
  for (const childId of await childIdsOf(scope)) await revokeFeed(scope, childId);
}

/** What the family would lose with this parent's access. */
export async function previewDeparture(
  scope: CommandScope,
  { memberId }: CommandInput<'previewDeparture'>,
): Promise<CommandResult<'previewDeparture'>> {
  const { transaction, household, caller } = scope;
  permit(isParent(caller));
  const [devices, links, childIds, feeds] = await Promise.all([
    devicesSetUpBy(scope, household.id, memberId),
    linksMadeBy(scope, memberId),
    childIdsOf(scope),
    transaction.list(feedTokensPath, matching({ householdId: household.id })),
  ]);
  return {
    childIdsWithPhones: union(...devices.map(({ memberIds }) => memberIds)),
    linkedFamilyNames: links.map((link) => otherFamily(link, household.id).name),
    childIdsWithFeeds: childIds.filter((id) => feeds.some((feed) => feed.memberId === id)),
  };
}
