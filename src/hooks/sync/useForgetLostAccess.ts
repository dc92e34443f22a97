import { isParent } from '../../../domain/family/member';
import { otherFamily } from '../../../domain/links/link';
import { useFamily } from '../../context/FamilyContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useMembership } from '../../context/MembershipContext';
import { useWhenRemoved } from '../../context/useWhenRemoved';
import { isInAudience } from '../../data/live/access';
import { useActiveLinks } from '../family/useLinks';

/** Removes from the phone what an unlinked family had shared, and what only a parent may see. */
export function useForgetLostAccess(): void {
  const { me, household } = useFamily();
  const { householdIds } = useMembership();
  const { live } = useMemberData();
  const linkedIds = useActiveLinks().map((link) => otherFamily(link, household.id).id);
  useWhenRemoved(linkedIds, (id) => {
    if (!householdIds.includes(id)) live.forget(({ householdId }) => householdId === id);
  });
  useWhenRemoved(isParent(me) ? [household.id] : [], (id) =>
    live.forget(({ householdId, audience }) => householdId === id && !isInAudience(me, audience)),
  );
}
