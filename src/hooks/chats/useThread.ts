import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import type { ChatGroup, Message } from '../../../domain/chats/chat';
import { messageTextSchema } from '../../../domain/chats/commands';
import { parseInput } from '../../../domain/input';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useIsOffline } from '../../context/MembershipContext';
import { useToaster } from '../../context/ToastContext';
import { addressOf, isAbout } from '../../data/chats/chatRows';
import type { OutgoingMessage } from '../../data/chats/localChats';
import { messagesQuery } from '../../data/resources/chats';
import { t } from '../../i18n/translate';
import { usePages, type Pages } from '../sync/usePages';
import { useOutgoingMessages } from './useOutgoingMessages';
import { useMarkRead } from './useReadMarkers';

export interface ShownMessage extends Message {
  /** Absent once the message is in the thread that the server gives. */
  delivery?: OutgoingMessage['delivery'];
}

interface Thread {
  pages: Pages<Message>;
  /** Newest first. */
  messages: ShownMessage[];
  /** Messages before the newest may not have reached the phone. */
  mayHaveGap: boolean;
  send(text: string): void;
  retry(messageId: string): void;
  discard(messageId: string): void;
}

/** The list of chats can hold a newer message than the thread did when the signal went. */
function unloadedNewest({ lastMessage }: ChatGroup, { status, data }: Pages<Message>): Message[] {
  if (status !== 'offline' || !lastMessage) return [];
  return data?.some(({ sentAt }) => sentAt >= lastMessage.sentAt) ? [] : [lastMessage];
}

export function useThread(group: ChatGroup): Thread {
  const { chats } = useMemberData();
  const { me } = useFamily();
  const { tell } = useToaster();
  const now = useNow();
  const isOffline = useIsOffline();
  const pages = usePages(messagesQuery(group));
  const unloaded = unloadedNewest(group, pages);
  const arrived = [...unloaded, ...(pages.data ?? [])];
  useMarkRead(group, arrived[0]);
  useEffect(() => chats.drop(pages.data?.map(({ id }) => id) ?? []), [chats, pages.data]);

  const outgoing = useOutgoingMessages()
    .filter((message) => isAbout(message, group) && !arrived.some(({ id }) => id === message.id))
    .map((message) => ({ ...message, sentAt: now }))
    .reverse();

  return {
    pages,
    messages: [...outgoing, ...arrived],
    mayHaveGap: unloaded.length > 0,
    send: (text) =>
      chats.add({
        ...addressOf(group, me),
        id: randomUUID(),
        authorId: me.id,
        text: parseInput(messageTextSchema, text),
        delivery: isOffline ? 'failed' : 'sending',
      }),
    retry: (messageId) => (isOffline ? tell(t('chats.stillOffline')) : chats.retry(messageId)),
    discard: (messageId) => chats.drop([messageId]),
  };
}
