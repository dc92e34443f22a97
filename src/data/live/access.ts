import { isParent, type Member } from '../../../domain/family/member';

/** Who may see something: every member, the parents, or one member and the parents. */
type Audience = 'members' | 'parents' | { memberId: string };

/** Whose data a source gives, so that the phone can erase it when that access is lost. */
export interface Access {
  /** Null for what belongs to no household. */
  householdId: string | null;
  audience: Audience;
}

export const noHousehold: Access = { householdId: null, audience: 'members' };

export function forMembers(householdId: string): Access {
  return { householdId, audience: 'members' };
}

export function forParents(householdId: string): Access {
  return { householdId, audience: 'parents' };
}

export function forMemberAndParents(householdId: string, memberId: string): Access {
  return { householdId, audience: { memberId } };
}

/** For a source that gives a parent everyone's, and a child their own. */
export function forViewer(viewer: Member): Access {
  return isParent(viewer)
    ? forParents(viewer.householdId)
    : forMemberAndParents(viewer.householdId, viewer.id);
}

/** The filters that narrow such a source for a child. */
export function ownUnlessParent<Field extends string>(
  viewer: Member,
  field: Field,
): [Field, '==', string][] {
  return isParent(viewer) ? [] : [[field, '==', viewer.id]];
}

export function isInAudience(member: Member, audience: Audience): boolean {
  if (audience === 'members' || isParent(member)) return true;
  return audience !== 'parents' && audience.memberId === member.id;
}
