import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { isUnread, type ChatGroup, type Message } from '../../../domain/chats/chat';
import { messageTextSchema } from '../../../domain/chats/commands';
import { parseInput } from '../../../domain/input';
import { useFamily } from '../../context/FamilyContext';
import { useIsOffline } from '../../context/MembershipContext';
import { useServices } from '../../context/ServicesContext';
import { useLive } from '../../context/useLive';
import { markRead, messagesQuery, readMarkerSource, sendMessage } from '../../data/resources/chats';
import { usePages, type Pages } from '../sync/usePages';

export interface ShownMessage extends Message {
  /** Absent once the message is in the thread that the server gives. */
  delivery?: 'sending' | 'sent' | 'failed';
}

interface Thread {
  pages: Pages<Message>;
  /** Newest first. */
  messages: ShownMessage[];
  send(text: string): void;
  retry(message: Message): Promise<void>;
}

function useMarkRead(group: ChatGroup, newest: Message | undefined): void {
  const { backend } = useServices();
  const { me } = useFamily();
  const marker = useLive(readMarkerSource(group, me.id)).data;
  const isNews = newest && marker !== undefined && isUnread(newest, me.id, marker);
  const seenThrough = useIsFocused() && isNews ? newest.sentAt.getTime() : null;

  const mark = useEffectEvent((time: number) =>
    markRead(backend, group, { id: me.id, readThrough: new Date(time) }),
  );
  useEffect(() => {
    // A denial means that the member has just left the chat, and has no mark to clear.
    if (seenThrough !== null) mark(seenThrough).catch(() => undefined);
  }, [seenThrough]);
}

export function useThread(group: ChatGroup): Thread {
  const { backend, now } = useServices();
  const { me } = useFamily();
  const isOffline = useIsOffline();
  const pages = usePages(messagesQuery(group));
  const [outgoing, setOutgoing] = useState<ShownMessage[]>([]);
  const arrived = pages.data ?? [];
  useMarkRead(group, arrived[0]);

  async function deliver(message: Message): Promise<void> {
    const mark = (delivery: ShownMessage['delivery']): void =>
      setOutgoing((all) => all.map((one) => (one.id === message.id ? { ...one, delivery } : one)));
    if (isOffline) return mark('failed');
    mark('sending');
    await sendMessage(backend, group, message).then(
      () => mark('sent'),
      () => mark('failed'),
    );
  }

  function send(text: string): void {
    const message = {
      id: randomUUID(),
      authorId: me.id,
      text: parseInput(messageTextSchema, text),
      sentAt: now(),
    };
    setOutgoing((all) => [message, ...all]);
    void deliver(message);
  }

  const onTheirWay = outgoing.filter((message) => !arrived.some(({ id }) => id === message.id));
  if (onTheirWay.length < outgoing.length) setOutgoing(onTheirWay);
  return { pages, messages: [...onTheirWay, ...arrived], send, retry: deliver };
}
