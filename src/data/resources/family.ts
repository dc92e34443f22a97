import type { Household, User } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import type { FamilyLink } from '../../../domain/links/link';
import { paths } from '../../../domain/paths';
import { forMembers, forParents, noHousehold } from '../live/access';
import { documentSource, querySource, type Source } from '../live/source';

export function userSource(uid: string): Source<User | null> {
  return documentSource(paths.users, uid, noHousehold);
}

export function householdSource(householdId: string): Source<Household | null> {
  return documentSource(paths.households, householdId, forMembers(householdId));
}

/** Former members too, as history keeps their names. */
export function membersSource(householdId: string): Source<Member[]> {
  return querySource({ path: paths.members(householdId), access: forMembers(householdId) });
}

export function linkSources(householdId: string): Source<FamilyLink[]>[] {
  return (['householdAId', 'householdBId'] as const).map((side) =>
    querySource({
      path: paths.familyLinks,
      access: forParents(householdId),
      where: [[side, '==', householdId]],
    }),
  );
}
