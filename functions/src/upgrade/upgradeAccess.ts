import { omit } from '../../../domain/collections';
import { isChildProfile, isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { linksOf } from '../links/links';

/** Devices have taken the place of a number on each member. */
async function dropSignInVersions(
  { transaction, household }: HouseholdScope,
  members: Member[],
): Promise<void> {
  const users = await transaction.getAll(
    paths.users,
    members.map(({ id }) => id),
  );
  for (const user of users) transaction.set(paths.users, omit(user, ['signInVersion']));
  for (const member of members)
    transaction.set(paths.members(household.id), omit(member, ['signInVersion']));
}

/** Only a chat that was shared has stored names. */
async function markSharedChats(
  { transaction, household }: HouseholdScope,
  parentIds: string[],
): Promise<void> {
  const path = paths.chatGroups(household.id);
  for (const { id, linkId, namedIds, memberIds } of await transaction.list(path)) {
    const wasShared = linkId !== null || namedIds.length > 0;
    const isUnlinked = wasShared && linkId === null;
    transaction.update(path, id, {
      wasShared,
      isClosed: false,
      memberIds: memberIds.filter((memberId) => !isUnlinked || parentIds.includes(memberId)),
    });
  }
}

/** These phones are on no record, so no parent could sign them out. */
async function dropUnrecordedPushTokens(
  { transaction, household }: HouseholdScope,
  members: Member[],
): Promise<void> {
  const path = paths.deviceTokens(household.id);
  for (const { id: memberId } of members.filter(isChildProfile)) {
    for (const { id, deviceId } of await transaction.list(path, matching({ memberId })))
      if (!deviceId) transaction.delete(path, id);
  }
}

/** Converts what says who may see what. It is small enough for one transaction. */
export async function upgradeAccess(scope: HouseholdScope): Promise<void> {
  const members = await scope.transaction.list(paths.members(scope.household.id));
  const parentIds = members
    .filter((member) => member.active && isParent(member))
    .map(({ id }) => id);
  await dropSignInVersions(scope, members);
  await markSharedChats(scope, parentIds);
  await dropUnrecordedPushTokens(scope, members);
  // Format 1 did not say who made a link.
  for (const { id, madeBy = {} } of await linksOf(scope))
    scope.transaction.update(paths.familyLinks, id, { madeBy });
}
