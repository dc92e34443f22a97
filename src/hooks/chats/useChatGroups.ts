import type { ChatGroup } from '../../../domain/chats/chat';
import { isParent } from '../../../domain/family/member';
import type { Face } from '../../components/Avatar';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live, type LiveUnion } from '../../context/useLive';
import { closedGroupsSource, groupSources } from '../../data/resources/chats';
import { useAcrossLinks } from '../family/useLinks';

export function useChatGroups(): LiveUnion<ChatGroup> {
  const { me } = useFamily();
  return useAcrossLinks((links) => groupSources(me, links));
}

export function findChat(
  { data }: Live<ChatGroup[]>,
  wanted: { householdId: string; groupId: string },
): ChatGroup | undefined {
  return data?.find(
    ({ id, householdId }) => id === wanted.groupId && householdId === wanted.householdId,
  );
}

/** The chats that have no parent left. Empty for a child. */
export function useClosedGroups(): ChatGroup[] {
  const { me } = useFamily();
  return useLive(isParent(me) ? closedGroupsSource(me.householdId) : null).data ?? [];
}

/** Gives a function that finds an author at home, or else among the names that the chat stores. */
export function useAuthors(group: ChatGroup): (authorId: string) => Face {
  const { memberOf, nameOf } = useFamily();
  return (authorId) =>
    memberOf(authorId) ?? {
      displayName: group.memberNames[authorId] ?? nameOf(authorId),
      avatarColor: 'slate',
    };
}
