import { isOwner, may } from '../../domain/family/member';
import { awaitsAnswerFrom } from '../../domain/links/link';
import { useFamily } from '../context/FamilyContext';
import { useChatGroups } from '../hooks/chats/useChatGroups';
import { useUnreadGroups } from '../hooks/chats/useReadMarkers';
import { useWaitingForApproval } from '../hooks/chores/useOccurrences';
import { useLinks } from '../hooks/family/useLinks';
import { useWaitingRequests } from '../hooks/wallet/useWallet';
import type { TabRoutes } from '../screens/routes';

/** How many things on each tab wait for this member. */
export function useTabBadges(): Record<keyof TabRoutes, number> {
  const { me, household } = useFamily();
  const submitted = useWaitingForApproval();
  const requests = useWaitingRequests();
  const unread = useUnreadGroups(useChatGroups().data);
  const linkRequests = (useLinks().data ?? []).filter((link) =>
    awaitsAnswerFrom(link, household.id),
  );
  return {
    Today: may(me, 'approve') ? submitted.length : 0,
    Wallet: may(me, 'editWallet') ? requests.length : 0,
    Lists: 0,
    Chats: unread.length,
    Family: isOwner(me) ? linkRequests.length : 0,
  };
}
