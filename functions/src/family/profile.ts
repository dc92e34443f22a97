import { without } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { isParent, looksAfter, mayChooseTodayLook } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import { renameInSharedChats } from '../chats/membership';
import { startFollowUp } from '../core/followUps';
import { localeOf } from '../core/locale';
import { requireMember, updateMember } from '../core/members';
import type { CommandScope } from '../core/scope';
import { buyerChange } from '../gifts/claimUpkeep';

export async function updateProfile(
  scope: CommandScope,
  { memberId, ...profile }: CommandInput<'updateProfile'>,
): Promise<void> {
  const member = await requireMember(scope, memberId);
  permit(looksAfter(scope.caller, member));
  if (profile.showsPictures !== Boolean(member.showsPictures))
    permit(mayChooseTodayLook(scope.caller, member));
  if (isParent(member) && profile.displayName !== member.displayName) {
    startFollowUp(scope, buyerChange, { householdId: member.householdId, memberId });
    await renameInSharedChats(scope, { ...member, displayName: profile.displayName });
  }
  updateMember(scope, memberId, profile);
}

export function setNotification(
  scope: CommandScope,
  { kind, isOn }: CommandInput<'setNotification'>,
): void {
  const others = without(scope.caller.mutedNotifications, kind);
  updateMember(scope, scope.caller.id, { mutedNotifications: isOn ? others : [...others, kind] });
}

/** It holds in all of the caller's households. What is left out stays as it is. */
export async function setLanguage(
  { transaction, caller }: CommandScope,
  input: CommandInput<'setLanguage'>,
): Promise<void> {
  const locale = { ...localeOf(caller), isChosen: true, ...input };
  const user = await transaction.get(paths.users, caller.id);
  transaction.update(paths.users, caller.id, { locale });
  for (const householdId of user?.householdIds ?? [])
    transaction.update(paths.members(householdId), caller.id, { locale });
}
