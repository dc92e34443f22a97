import { doc, runTransaction, serverTimestamp, setDoc } from 'firebase/firestore';
import type { ChatGroup, Message, ReadMarker } from '../../../domain/chats/chat';
import type { Member } from '../../../domain/family/member';
import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import { paths } from '../../../domain/paths';
import { SECOND } from '../../../domain/time/durations';
import { forMembers, forParents, type Access } from '../live/access';
import { documentSource, querySource, type Filter, type Query, type Source } from '../live/source';
import type { Backend } from '../server/backend';
import { withTimeout } from '../server/timing';

/** The viewer's chats at home, then those that each linked family started. */
export function groupSources(
  { id, householdId }: Member,
  links: FamilyLink[],
): Source<ChatGroup[]>[] {
  const mine: Filter<ChatGroup> = ['memberIds', 'array-contains', id];
  return [
    querySource({
      path: paths.chatGroups(householdId),
      access: forMembers(householdId),
      where: [mine],
    }),
    ...links.map((link) => {
      const otherId = otherFamily(link, householdId).id;
      return querySource({
        path: paths.chatGroups(otherId),
        access: forParents(otherId),
        where: [mine, ['linkId', '==', link.id]],
      });
    }),
  ];
}

export function closedGroupsSource(householdId: string): Source<ChatGroup[]> {
  return querySource({
    path: paths.chatGroups(householdId),
    access: forParents(householdId),
    where: [['isClosed', '==', true]],
  });
}

function accessTo({ householdId, wasShared }: ChatGroup): Access {
  return wasShared ? forParents(householdId) : forMembers(householdId);
}

export function readMarkerSource(group: ChatGroup, memberId: string): Source<ReadMarker | null> {
  return documentSource(paths.readMarkers(group.householdId, group.id), memberId, accessTo(group));
}

export function messagesQuery(group: ChatGroup): Query<Message> {
  return {
    path: paths.messages(group.householdId, group.id),
    access: accessTo(group),
    newestFirstBy: 'sentAt',
  };
}

const MESSAGE_TIMEOUT = 8 * SECOND;

/** A transaction, as a plain write would queue offline. Sending the same id again adds nothing. */
export async function sendMessage(
  { firestore }: Backend,
  group: Pick<ChatGroup, 'id' | 'householdId'>,
  { id, authorId, text }: Omit<Message, 'sentAt'>,
): Promise<void> {
  const reference = doc(firestore, paths.messages(group.householdId, group.id), id);
  let hasGivenUp = false;
  const sending = runTransaction(
    firestore,
    async (transaction) => {
      const hasArrived = (await transaction.get(reference)).exists();
      // Once it shows as not sent, it must not go out by itself when the network returns.
      if (!hasArrived && !hasGivenUp)
        transaction.set(reference, { authorId, text, sentAt: serverTimestamp() });
    },
    { maxAttempts: 1 },
  );
  try {
    await withTimeout(sending, MESSAGE_TIMEOUT);
  } finally {
    hasGivenUp = true;
  }
}

export function markRead(
  { firestore }: Backend,
  group: ChatGroup,
  marker: ReadMarker,
): Promise<void> {
  return setDoc(doc(firestore, paths.readMarkers(group.householdId, group.id), marker.id), marker);
}
