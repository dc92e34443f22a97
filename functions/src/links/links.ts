import { randomUUID } from 'node:crypto';
import { union } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { isParent } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { joins, otherFamily, type FamilyLink } from '../../../domain/links/link';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { checkCode, issueCode, markCodeUsed } from '../core/codes';
import { startFollowUp } from '../core/followUps';
import { requireOwner } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { unsharing } from './unsharing';

export async function linksOf({ transaction, household }: HouseholdScope): Promise<FamilyLink[]> {
  const sides = [{ householdAId: household.id }, { householdBId: household.id }];
  return (
    await Promise.all(sides.map((side) => transaction.list(paths.familyLinks, matching(side))))
  ).flat();
}

async function requireLink(
  { transaction, household }: HouseholdScope,
  linkId: string,
): Promise<FamilyLink> {
  const link = await transaction.get(paths.familyLinks, linkId);
  if (!link || !joins(link, household.id)) throw new Refusal('linkGone');
  return link;
}

export async function requireActiveLink(
  scope: HouseholdScope,
  linkId: string,
): Promise<FamilyLink> {
  const link = await requireLink(scope, linkId);
  if (link.status !== 'active') throw new Refusal('linkGone');
  return link;
}

export async function isParentAcross(
  { transaction, household }: HouseholdScope,
  link: FamilyLink,
  uid: string,
): Promise<boolean> {
  const overThere = await transaction.get(paths.members(otherFamily(link, household.id).id), uid);
  return overThere !== null && overThere.active && isParent(overThere);
}

export function createLinkCode(scope: CommandScope): Promise<{ code: string }> {
  permit(isParent(scope.caller));
  return issueCode(scope, { kind: 'link' });
}

export async function requestLink(
  scope: CommandScope,
  input: CommandInput<'requestLink'>,
): Promise<{ linkId: string }> {
  const { transaction, household, caller, now } = scope;
  permit(isParent(caller));
  const { code, household: other } = await checkCode(scope, 'link', input.code, caller.id);
  if (other.id === household.id) throw new Refusal('linkToSelf', { field: 'code' });

  const [ours, theirs] = await Promise.all([
    linksOf(scope),
    linksOf({ ...scope, household: other }),
  ]);
  if (ours.some((link) => joins(link, other.id)))
    throw new Refusal('alreadyLinked', { field: 'code' });
  requireRoom(Math.max(ours.length, theirs.length), limits.familyLinks, 'linkLimit');

  const linkId = randomUUID();
  markCodeUsed(scope, code, linkId);
  transaction.set(paths.familyLinks, {
    id: linkId,
    householdAId: other.id,
    householdAName: other.name,
    householdBId: household.id,
    householdBName: household.name,
    currencies: { [other.id]: other.currency, [household.id]: household.currency },
    status: 'pending',
    madeBy: { [other.id]: [code.createdBy], [household.id]: [caller.id] },
    createdAt: now,
  });
  return { linkId };
}

export async function acceptLink(
  scope: CommandScope,
  { linkId }: CommandInput<'acceptLink'>,
): Promise<void> {
  requireOwner(scope);
  const link = await requireLink(scope, linkId);
  permit(link.householdAId === scope.household.id);
  const agreedBy = union(link.madeBy[link.householdAId] ?? [], [scope.caller.id]);
  scope.transaction.update(paths.familyLinks, linkId, {
    status: 'active',
    madeBy: { ...link.madeBy, [link.householdAId]: agreedBy },
  });
}

/** Rules and handlers look at the link itself, so access ends with this commit. */
export function removeLink(scope: HouseholdScope, link: FamilyLink): void {
  scope.transaction.delete(paths.familyLinks, link.id);
  for (const householdId of [link.householdAId, link.householdBId]) {
    startFollowUp(scope, unsharing, { householdId, linkId: link.id });
  }
}

export async function unlink(
  scope: CommandScope,
  { linkId }: CommandInput<'unlink'>,
): Promise<void> {
  permit(isParent(scope.caller));
  removeLink(scope, await requireLink(scope, linkId));
}

/** Brings the links' copies of the household's name and currency up to date. */
export async function copyIntoLinks(scope: HouseholdScope): Promise<void> {
  const { id, name, currency } = scope.household;
  for (const link of await linksOf(scope)) {
    const changes = link.householdAId === id ? { householdAName: name } : { householdBName: name };
    scope.transaction.update(paths.familyLinks, link.id, {
      ...changes,
      currencies: { ...link.currencies, [id]: currency },
    });
  }
}
