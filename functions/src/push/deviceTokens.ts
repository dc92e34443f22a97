import { paths } from '../../../domain/paths';
import { deviceTokenId, type DeviceToken } from '../../../domain/reminders/notification';
import type { TransactionScope } from '../core/scope';
import { matching } from '../database/documents';

/** Those that match, in all of a person's households. */
export async function deletePushTokens(
  { transaction }: TransactionScope,
  memberId: string,
  which: Partial<DeviceToken>,
): Promise<DeviceToken[]> {
  const deleted: DeviceToken[] = [];
  for (const householdId of (await transaction.get(paths.users, memberId))?.householdIds ?? []) {
    const path = paths.deviceTokens(householdId);
    for (const pushToken of await transaction.list(path, matching({ ...which, memberId }))) {
      transaction.delete(path, pushToken.id);
      deleted.push(pushToken);
    }
  }
  return deleted;
}

/** From this commit on, a phone that changes hands hears what its new holder may, and nothing else. */
export async function passPushToken(
  scope: TransactionScope,
  endpointId: string,
  fromId: string,
  to: Pick<DeviceToken, 'memberId' | 'deviceId'>,
): Promise<void> {
  const [pushToken] = await deletePushTokens(scope, fromId, { endpointId });
  if (!pushToken) return;
  const passed = { ...pushToken, ...to, id: deviceTokenId(to.memberId, endpointId) };
  for (const householdId of (await scope.transaction.get(paths.users, to.memberId))?.householdIds ??
    []) {
    scope.transaction.set(paths.deviceTokens(householdId), passed);
  }
}
