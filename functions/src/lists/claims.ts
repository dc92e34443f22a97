import type { CommandInput } from '../../../domain/commands';
import { limits } from '../../../domain/limits';
import { mayClaimWishes, type WishClaim } from '../../../domain/lists/claim';
import type { List } from '../../../domain/lists/list';
import { paths, type Path } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { requireList, type ListAddress } from './requireList';

/** Refuses before any claim is read, so that a refusal gives nothing away. */
async function openClaims(
  scope: CommandScope,
  address: ListAddress,
): Promise<{ list: List; claims: Path<WishClaim> }> {
  const list = await requireList(scope, address);
  permit(mayClaimWishes(scope.caller, list));
  return { list, claims: paths.claims(list.householdId, list.id) };
}

export async function claimWish(
  scope: CommandScope,
  input: CommandInput<'claimWish'>,
): Promise<void> {
  const { transaction, caller } = scope;
  const { list, claims } = await openClaims(scope, input);
  const wish = await transaction.get(paths.items(list.householdId, list.id), input.itemId);
  if (!wish || wish.done) throw new Refusal('itemGone');
  const earlier = await transaction.get(claims, wish.id);
  if (earlier && earlier.buyerId !== caller.id)
    throw new Refusal('wishClaimed', { name: earlier.buyerName });
  if (!earlier)
    requireRoom(await transaction.count(claims, {}), limits.claimsPerList, 'claimLimit');

  transaction.set(claims, {
    id: wish.id,
    buyerId: caller.id,
    buyerHouseholdId: caller.householdId,
    buyerName: caller.displayName,
    deletedWish: null,
    deleteAt: null,
  });
}

export async function releaseWish(
  scope: CommandScope,
  input: CommandInput<'releaseWish'>,
): Promise<void> {
  const { claims } = await openClaims(scope, input);
  const claim = await scope.transaction.get(claims, input.itemId);
  if (!claim) return;
  permit(claim.buyerId === scope.caller.id);
  scope.transaction.delete(claims, claim.id);
}
