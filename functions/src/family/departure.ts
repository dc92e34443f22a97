import type { CommandInput } from '../../../domain/commands';
import {
  isChildProfile,
  isOwner,
  isParent,
  mayErase,
  mayManage,
  type Member,
} from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { revokeFeed } from '../calendar/feedTokens';
import { closeChatsWithoutParent, removeFromOwnChats } from '../chats/membership';
import { releaseFromChores } from '../chores/replanning';
import { codesPath } from '../core/codes';
import { startFollowUp } from '../core/followUps';
import { endMembership } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { eventDeparture } from '../events/storeEvent';
import { endPocketMoney } from '../wallet/endPocketMoney';
import { takeOffBoards } from './boards';
import { releaseDevices } from './devices';
import { revokeParentAccess } from './parentAccess';
import { personErasure, signInRemoval } from './personErasure';
import { pinsPath } from './pins';

/** Ends a member's access and whatever was still to come for them. Their history stays. */
export async function dismissMember(scope: HouseholdScope, member: Member): Promise<void> {
  const { transaction } = scope;
  const { id: memberId, householdId } = member;
  if (isOwner(member)) throw new Refusal('ownerMustTransfer');

  await endMembership(scope, member);
  transaction.delete(pinsPath(householdId), memberId);
  await endPocketMoney(scope, memberId);
  releaseFromChores(scope, memberId);
  await Promise.all([
    revokeFeed(scope, memberId),
    releaseDevices(scope, memberId),
    takeOffBoards(scope, memberId),
    removeFromOwnChats(scope, memberId),
    transaction.deleteMatching(codesPath, { householdId, memberId }),
    transaction.deleteMatching(paths.deviceTokens(householdId), { memberId }),
    transaction.deleteMatching(paths.challenges(householdId), { memberId, status: 'active' }),
  ]);
  if (isParent(member)) await revokeParentAccess(scope, memberId);
  await closeChatsWithoutParent(scope);
  await eventDeparture.start(scope, memberId);
}

export async function removeMember(
  scope: CommandScope,
  { memberId, eraseHistory }: CommandInput<'removeMember'>,
): Promise<void> {
  const member = await scope.transaction.get(paths.members(scope.household.id), memberId);
  // A child who was removed earlier can still be erased.
  if (!member || (!member.active && !eraseHistory)) throw new Refusal('memberGone');
  permit(mayManage(scope.caller, member));
  permit(!eraseHistory || mayErase(scope.caller, member));
  if (member.active) await dismissMember(scope, member);
  if (isChildProfile(member))
    startFollowUp(scope, eraseHistory ? personErasure : signInRemoval, { uid: memberId });
}

export async function leaveHousehold(scope: CommandScope): Promise<void> {
  permit(!isChildProfile(scope.caller));
  await dismissMember(scope, scope.caller);
}
