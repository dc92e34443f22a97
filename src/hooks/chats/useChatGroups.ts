import { isUnread, type ChatGroup } from '../../../domain/chats/chat';
import { isParent } from '../../../domain/family/member';
import type { Face } from '../../components/Avatar';
import { useFamily } from '../../context/FamilyContext';
import { useLive, useLiveEach, type LiveUnion } from '../../context/useLive';
import { closedGroupsSource, groupSources, readMarkerSource } from '../../data/resources/chats';
import { useAcrossLinks } from '../family/useLinks';

export function useChatGroups(): LiveUnion<ChatGroup> {
  const { me } = useFamily();
  return useAcrossLinks((links) => groupSources(me, links));
}

/** The chats that have no parent left. Empty for a child. */
export function useClosedGroups(): ChatGroup[] {
  const { me } = useFamily();
  return useLive(isParent(me) ? closedGroupsSource(me.householdId) : null).data ?? [];
}

export function useUnreadGroups(groups: ChatGroup[] = []): ChatGroup[] {
  const { me } = useFamily();
  const candidates = groups.filter((group) => isUnread(group.lastMessage, me.id, null));
  const { states } = useLiveEach(candidates.map((group) => readMarkerSource(group, me.id)));
  return candidates.filter((group, index) => {
    const marker = states[index]?.data;
    return marker !== undefined && isUnread(group.lastMessage, me.id, marker);
  });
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
