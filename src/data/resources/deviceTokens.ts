import { doc, setDoc } from 'firebase/firestore';
import { paths } from '../../../domain/paths';
import { deviceTokenId, type DeviceToken } from '../../../domain/reminders/notification';
import { forMemberAndParents } from '../live/access';
import { fetchDocuments } from '../live/source';
import type { Backend } from '../server/backend';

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
    access: forMemberAndParents(householdId, device.memberId),
    where: [['memberId', '==', device.memberId]],
  });
  if (stored.some((other) => other.id === id && other.token === device.token)) return;
  await setDoc(doc(backend.firestore, path, id), device);
}
