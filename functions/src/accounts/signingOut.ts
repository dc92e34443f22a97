import { setTimeout as sleep } from 'node:timers/promises';
import { accountCalls } from '../../../domain/accounts/calls';
import { wholeSeconds } from '../../../domain/devices/signIn';
import { newUser } from '../../../domain/family/household';
import { parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { SECOND } from '../../../domain/time/durations';
import { feedTokensPath } from '../calendar/feedTokens';
import { requireConfirmedEmail, tokenFor } from '../core/authUsers';
import { loadOwnAccount } from '../core/caller';
import { codesPath } from '../core/codes';
import { transact, type Run, type SignIn, type TransactionScope } from '../core/scope';
import { devicesSetUpBy, endDevice } from '../family/devices';
import { deletePushTokens } from '../push/deviceTokens';

/** At sign-out, on the phone itself. */
export async function forgetPhone(run: Run, data: unknown, signIn: SignIn): Promise<void> {
  const { endpointId } = parseInput(accountCalls.forgetPhone, data);
  const { uid, deviceId } = signIn;

  await transact(run, async (scope) => {
    const { transaction } = scope;
    if (deviceId === null) {
      await loadOwnAccount(transaction, signIn);
      return void (await deletePushTokens(scope, uid, { endpointId }));
    }
    const householdId =
      signIn.boardOf ?? (await transaction.get(paths.users, uid))?.householdIds[0];
    const device = householdId && (await transaction.get(paths.devices(householdId), deviceId));
    if (device) await endDevice(scope, device);
  });
}

async function endSignInsIn(
  scope: TransactionScope,
  householdId: string,
  uid: string,
  signInsValidFrom: number,
): Promise<void> {
  scope.transaction.update(paths.members(householdId), uid, { signInsValidFrom });
  await scope.transaction.deleteMatching(codesPath, { householdId, createdBy: uid });
  await scope.transaction.deleteMatching(feedTokensPath, { householdId, memberId: uid });
  for (const device of await devicesSetUpBy(scope, householdId, uid)) {
    if (device.kind === 'handedOver') await endDevice(scope, device);
  }
}

/** Voids an account's sign-ins, pushes, codes, hand-overs and calendar links. Gives a new sign-in. */
export async function startAfresh(
  run: Run,
  uid: string,
  email: string,
): Promise<{ token: string }> {
  const signInsValidFrom = wholeSeconds(run.now) + 1;
  await run.auth.revokeRefreshTokens(uid);

  await transact(run, async (scope) => {
    const user = (await scope.transaction.get(paths.users, uid)) ?? newUser(uid, email, run.now);
    scope.transaction.set(paths.users, { ...user, signInsValidFrom });
    await deletePushTokens(scope, uid, {});
    for (const householdId of user.householdIds)
      await endSignInsIn(scope, householdId, uid, signInsValidFrom);
  });
  // A sign-in by password counts only from the next whole second, so the reply waits for that.
  await sleep(signInsValidFrom * SECOND - run.now.getTime());
  return tokenFor(run, uid, { signedInAt: signInsValidFrom });
}

export async function signOutElsewhere(
  run: Run,
  _data: unknown,
  signIn: SignIn,
): Promise<{ token: string }> {
  return startAfresh(run, signIn.uid, await requireConfirmedEmail(run, signIn));
}
