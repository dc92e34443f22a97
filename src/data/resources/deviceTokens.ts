import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { paths } from '../../../domain/paths';
import { deviceTokenId, type DeviceToken } from '../../../domain/reminders/notification';
import { forMemberAndParents } from '../live/access';
import { fetchDocuments } from '../live/source';
import type { Backend } from '../server/backend';

type Registration = Omit<DeviceToken, 'id' | 'token'> & { token: string | null };

/** Stores this phone's push token, or with null removes it. */
export async function registerPushToken(
  backend: Backend,
  householdId: string,
  registration: Registration,
): Promise<void> {
  const { memberId, endpointId, token, deviceId } = registration;
  const path = paths.deviceTokens(householdId);
  const id = deviceTokenId(memberId, endpointId);
  // This runs at every start, and a read costs less than a write and its trigger.
  const own = await fetchDocuments(backend, {
    path,
    access: forMemberAndParents(householdId, memberId),
    where: [['memberId', '==', memberId]],
  });
  const stored = own.find((one) => one.id === id);

  const reference = doc(backend.firestore, path, id);
  if (token === null) {
    if (stored) await deleteDoc(reference);
  } else if (stored?.token !== token || stored.deviceId !== deviceId) {
    await setDoc(reference, registration);
  }
}
