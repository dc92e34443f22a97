import { accountCalls } from '../../../domain/accounts/calls';
import { parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import type { DeviceToken } from '../../../domain/reminders/notification';
import type { Run, SignIn } from '../core/scope';

/** At sign-out. A phone that a parent handed over is registered in that parent's name. */
export async function forgetPhone(
  run: Run,
  data: unknown,
  { uid, handedOverBy }: SignIn,
): Promise<void> {
  const { endpointId } = parseInput(accountCalls.forgetPhone, data);
  await forgetPhones(run, handedOverBy ?? uid, { endpointId });
}

export async function forgetPhones(
  { database }: Run,
  memberId: string,
  which: Partial<DeviceToken>,
): Promise<void> {
  const user = await database.get(paths.users, memberId);
  for (const householdId of user?.householdIds ?? []) {
    await database.deleteAll(
      database.where(paths.deviceTokens(householdId), { ...which, memberId }),
    );
  }
}

/**
 * Runs when a token is stored. Someone who signed out offline could not remove theirs, and the
 * next person on that phone must not get their messages.
 */
export async function claimDeviceToken(
  { database }: Run,
  { householdId, tokenId }: { householdId: string; tokenId: string },
): Promise<void> {
  const device = await database.get(paths.deviceTokens(householdId), tokenId);
  if (!device) return;
  const { docs: samePhone } = await database
    .everywhere<DeviceToken>('deviceTokens')
    .where('token', '==', device.token)
    .get();
  // Triggers come in any order, so the newest document decides and not the one that fired.
  const [newest] = samePhone.toSorted(
    (first, second) => second.updateTime.toMillis() - first.updateTime.toMillis(),
  );
  for (const snapshot of samePhone) {
    if (snapshot.data().memberId !== newest?.data().memberId) await snapshot.ref.delete();
  }
}
