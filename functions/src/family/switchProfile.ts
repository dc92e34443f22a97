import { accountCalls, type AccountCallDraft } from '../../../domain/accounts/calls';
import type { Device } from '../../../domain/devices/device';
import type { Claims } from '../../../domain/devices/signIn';
import { isParent, maySwitchTo } from '../../../domain/family/member';
import { parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { tokenFor } from '../core/authUsers';
import { loadBoard, loadCaller } from '../core/caller';
import { requireMember } from '../core/members';
import {
  transact,
  type HouseholdScope,
  type Run,
  type SignIn,
  type TransactionScope,
} from '../core/scope';
import { passPushToken } from '../push/deviceTokens';
import { admitDevice, devicesSetUpBy, endDevice, newDevice } from './devices';
import { checkPin } from './pins';

/** A hand-over whose reply was lost has left a record of this phone, which the new one replaces. */
async function startHandOver(
  scope: HouseholdScope,
  setUpBy: string,
  endpointId: string | null,
): Promise<Device> {
  for (const earlier of await devicesSetUpBy(scope, scope.household.id, setUpBy)) {
    if (endpointId !== null && earlier.endpointId === endpointId) await endDevice(scope, earlier);
  }
  return newDevice(scope, { kind: 'handedOver', setUpBy, endpointId });
}

/** A board leads back to the parent whose device it is, and to nobody else. */
async function leaveBoard(
  base: TransactionScope,
  signIn: SignIn,
  { householdId, memberId, pin }: AccountCallDraft<'switchProfile'>,
): Promise<Partial<Claims>> {
  const { household, device } = await loadBoard(base.transaction, signIn, householdId);
  permit(memberId === signIn.handedOverBy);
  await checkPin({ ...base, household }, memberId, pin);
  await endDevice(base, device);
  return {};
}

/** Hands a parent's phone to a child, on to a sibling, or back. */
export async function switchProfile(
  run: Run,
  data: unknown,
  signIn: SignIn,
): Promise<{ token: string }> {
  const { householdId, memberId, pin, endpointId } = parseInput(accountCalls.switchProfile, data);

  const claims = await transact(run, async (base): Promise<Partial<Claims>> => {
    if (signIn.boardOf) return leaveBoard(base, signIn, { householdId, memberId, pin });
    const scope = { ...base, ...(await loadCaller(base.transaction, signIn, householdId)) };
    const { transaction, caller } = scope;
    const wanted = await requireMember(scope, memberId);
    permit(maySwitchTo(caller, signIn.handedOverBy, wanted));
    if (!caller.hasPin) throw new Refusal('parentPinNeeded');
    await checkPin(scope, memberId, pin);

    const recorded =
      signIn.deviceId && (await transaction.get(paths.devices(householdId), signIn.deviceId));
    const device = recorded || (await startHandOver(scope, caller.id, endpointId));
    const deviceId = isParent(wanted) ? null : device.id;
    if (endpointId) await passPushToken(scope, endpointId, caller.id, { memberId, deviceId });

    if (deviceId === null) {
      await endDevice(scope, device);
      return {};
    }
    await admitDevice(scope, device, memberId);
    return { deviceId, handedOverBy: device.setUpBy };
  });
  return tokenFor(run, memberId, claims);
}
