import { useEffect } from 'react';
import { useFamily } from '../../context/FamilyContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useMembership } from '../../context/MembershipContext';
import { isAbout } from '../../data/chats/chatRows';
import { useChatGroups } from './useChatGroups';
import { useSendReadMarkers } from './useReadMarkers';

/** Keeps what the phone holds of the open household's chats in step with the server. */
export function useChatUpkeep(): void {
  const { chats } = useMemberData();
  const homeId = useFamily().household.id;
  const { data: groups, isComplete } = useChatGroups();
  useSendReadMarkers(groups);

  useEffect(() => {
    if (!groups || !isComplete) return;
    chats.forget((row) => row.homeId === homeId && !groups.some((group) => isAbout(row, group)));
    // A message can arrive although its reply was lost.
    chats.drop(groups.flatMap(({ lastMessage }) => lastMessage?.id ?? []));
  }, [chats, homeId, groups, isComplete]);
}

export function useForgetChatsOfFormerHomes(): void {
  const { chats } = useMemberData();
  const { user, householdIds } = useMembership();
  useEffect(() => {
    if (user.status === 'fresh') chats.forget(({ homeId }) => !householdIds.includes(homeId));
  }, [chats, user.status, householdIds]);
}
