import type { ChatGroup, Message, ReadMarker } from '../../../domain/chats/chat';
import type { Member } from '../../../domain/family/member';
import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import { paths } from '../../../domain/paths';
import { documentSource, querySource, type Filter, type Query, type Source } from '../live/source';

/** The viewer's chats at home, then those that each linked family started. */
export function groupSources(
  { id, householdId }: Member,
  links: FamilyLink[],
): Source<ChatGroup[]>[] {
  const mine: Filter<ChatGroup> = ['memberIds', 'array-contains', id];
  return [
    querySource({ path: paths.chatGroups(householdId), where: [mine] }),
    ...links.map((link) =>
      querySource({
        path: paths.chatGroups(otherFamily(link, householdId).id),
        where: [mine, ['linkId', '==', link.id]],
      }),
    ),
  ];
}

export function readMarkerSource(group: ChatGroup, memberId: string): Source<ReadMarker | null> {
  return documentSource(paths.readMarkers(group.householdId, group.id), memberId);
}

export function messagesQuery(group: ChatGroup): Query<Message> {
  return { path: paths.messages(group.householdId, group.id), newestFirstBy: 'sentAt' };
}
