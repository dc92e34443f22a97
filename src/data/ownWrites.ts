import { doc, runTransaction, serverTimestamp, setDoc } from 'firebase/firestore';
import type { ChatGroup, Message, ReadMarker } from '../../domain/chats/chat';
import { paths } from '../../domain/paths';
import { deviceTokenId, type DeviceToken } from '../../domain/reminders/notification';
import { SECOND } from '../../domain/time/durations';
import { fetchDocuments } from './live/source';
import type { Backend } from './server/backend';
import { withTimeout } from './server/timing';

// The three kinds of document that a phone writes itself.

const MESSAGE_TIMEOUT = 8 * SECOND;

/** A transaction, as a plain write would queue offline. Sending the same id again adds nothing. */
export async function sendMessage(
  { firestore }: Backend,
  group: ChatGroup,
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

export async function registerDevice(
  backend: Backend,
  householdId: string,
  device: Omit<DeviceToken, 'id'>,
): Promise<void> {
  const path = paths.deviceTokens(householdId);
  const id = deviceTokenId(device.memberId, device.endpointId);
  // This runs at every start, and a read costs less than a write and its trigger.
  const stored = await fetchDocuments(backend, {
    path,
    where: [['memberId', '==', device.memberId]],
  });
  if (stored.some((other) => other.id === id && other.token === device.token)) return;
  await setDoc(doc(backend.firestore, path, id), device);
}
