import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import {
  isUnread,
  type ChatGroup,
  type Message,
  type ReadMarker,
} from '../../../domain/chats/chat';
import { useFamily } from '../../context/FamilyContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useServices } from '../../context/ServicesContext';
import { useLiveEach } from '../../context/useLive';
import { addressOf, isAbout } from '../../data/chats/chatRows';
import type { LiveState } from '../../data/live/sharedListener';
import { markRead, readMarkerSource } from '../../data/resources/chats';

function useLocalMarkers(): (group: ChatGroup) => ReadMarker | null {
  const { markers } = useMemberData().chats;
  const all = useSyncExternalStore(markers.watch, () => markers.all);
  return (group) => all.find((marker) => isAbout(marker, group)) ?? null;
}

interface ServerMarker extends Partial<LiveState<ReadMarker | null>> {
  group: ChatGroup;
}

/** Only for the chats in which someone else wrote last, as no other can be unread. */
function useServerMarkers(groups: ChatGroup[]): ServerMarker[] {
  const { me } = useFamily();
  const candidates = groups.filter((group) => isUnread(group.lastMessage, me.id, null));
  const { states } = useLiveEach(candidates.map((group) => readMarkerSource(group, me.id)));
  return candidates.map((group, index) => ({ group, ...states[index] }));
}

export function useUnreadGroups(groups: ChatGroup[] = []): ChatGroup[] {
  const { me } = useFamily();
  const localMarkerOf = useLocalMarkers();
  return useServerMarkers(groups)
    .filter(({ group, data }) => data !== undefined && isUnread(group.lastMessage, me.id, data))
    .map(({ group }) => group)
    .filter((group) => isUnread(group.lastMessage, me.id, localMarkerOf(group)));
}

/** Notes on the phone how far the open thread has been read. */
export function useMarkRead(group: ChatGroup, newest: Message | undefined): void {
  const { chats } = useMemberData();
  const { me } = useFamily();
  const localMarkerOf = useLocalMarkers();
  const isNews = newest && isUnread(newest, me.id, localMarkerOf(group));
  const seenThrough = useIsFocused() && isNews ? newest.sentAt.getTime() : null;

  const mark = useEffectEvent((time: number) =>
    chats.markRead({ ...addressOf(group, me), id: me.id, readThrough: new Date(time) }),
  );
  useEffect(() => {
    if (seenThrough !== null) mark(seenThrough);
  }, [seenThrough]);
}

/** Tells the server, whenever it is in reach, where this phone has read further than it knows. */
export function useSendReadMarkers(groups: ChatGroup[] = []): void {
  const { backend } = useServices();
  const localMarkerOf = useLocalMarkers();
  const inReach = useServerMarkers(groups).flatMap(({ group, status, data }) => {
    const local = localMarkerOf(group);
    return local && status === 'fresh' ? [{ group, local, server: data }] : [];
  });

  const send = useEffectEvent(() => {
    for (const { group, local, server } of inReach) {
      const { id, readThrough } = local;
      if (server && server.readThrough >= readThrough) continue;
      // A denial means that the member has just left the chat, and has no mark to clear.
      markRead(backend, group, { id, readThrough }).catch(() => undefined);
    }
  });
  const progress = inReach.map(({ local }) => local.readThrough.getTime()).join();
  useEffect(() => send(), [progress]);
}
