import { useSyncExternalStore } from 'react';
import type { ChatGroup } from '../../../domain/chats/chat';
import { useMemberData } from '../../context/MemberDataContext';
import { isAbout } from '../../data/chats/chatRows';
import type { OutgoingMessage } from '../../data/chats/localChats';

/** Oldest first, from all of the member's chats. */
export function useOutgoingMessages(): readonly OutgoingMessage[] {
  const { outgoing } = useMemberData().chats;
  return useSyncExternalStore(outgoing.watch, () => outgoing.all);
}

export function useUnsentMessageCount(): number {
  return useOutgoingMessages().filter(({ delivery }) => delivery !== 'sent').length;
}

export function useHasFailedMessage(group: ChatGroup): boolean {
  return useOutgoingMessages().some(
    (message) => message.delivery === 'failed' && isAbout(message, group),
  );
}
