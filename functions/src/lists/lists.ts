import type { CommandInput } from '../../../domain/commands';
import { isPremium } from '../../../domain/family/household';
import { isParent } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { mayEditList, type List } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { deleteWithContents } from '../core/followUps';
import { requireMember } from '../core/members';
import type { CommandScope } from '../core/scope';
import { tellBuyersOfListEnd } from '../gifts/claimNews';
import { releaseGuestClaims } from '../gifts/claimUpkeep';
import { requireActiveLink } from '../links/links';
import { withdrawWishes } from './wishes';

async function newList(
  scope: CommandScope,
  { listId, type, name, ownerMemberId }: CommandInput<'saveList'>,
): Promise<List> {
  const { transaction, household, caller, now } = scope;
  const owner = type === 'wish' ? await requireMember(scope, ownerMemberId ?? caller.id) : null;
  const list: List = {
    id: listId,
    householdId: household.id,
    type,
    name,
    ownerMemberId: owner?.id ?? null,
    sharedWithLinkId: null,
    itemCount: 0,
    createdAt: now,
  };
  permit(mayEditList(caller, list));

  const count = await transaction.count(paths.lists(household.id), { type });
  if (!isPremium(household, now)) requireRoom(count, limits.freeListsPerType, 'freeListLimit');
  requireRoom(count, limits.premiumListsPerType, 'listLimit');
  return list;
}

/** A list keeps its type and owner, or changing them would be a way round the limit. */
export async function saveList(
  scope: CommandScope,
  input: CommandInput<'saveList'>,
): Promise<void> {
  const { transaction, household, caller } = scope;
  const list =
    (await transaction.get(paths.lists(household.id), input.listId)) ??
    (await newList(scope, input));
  permit(mayEditList(caller, list));

  const { name, sharedWithLinkId } = input;
  if (sharedWithLinkId !== list.sharedWithLinkId) {
    permit(isParent(caller));
    if (sharedWithLinkId !== null) await requireActiveLink(scope, sharedWithLinkId);
    await releaseGuestClaims(transaction, list);
  }
  transaction.set(paths.lists(household.id), { ...list, name, sharedWithLinkId });
}

export async function deleteList(
  scope: CommandScope,
  { listId }: CommandInput<'deleteList'>,
): Promise<void> {
  const path = paths.lists(scope.household.id);
  const list = await scope.transaction.get(path, listId);
  if (!list) throw new Refusal('listGone');
  permit(mayEditList(scope.caller, list));
  await withdrawWishes(scope, list);
  await tellBuyersOfListEnd(scope, list, scope.caller.id);
  deleteWithContents(scope, path, listId);
}
