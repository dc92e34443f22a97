import { randomUUID } from 'node:crypto';
import { crowdedOut, union, without } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import type { Device } from '../../../domain/devices/device';
import { isChildProfile, isParent } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import { revokeFeed } from '../calendar/feedTokens';
import { requireMember } from '../core/members';
import type { CommandScope, HouseholdScope, TransactionScope } from '../core/scope';
import { matching } from '../database/documents';

type Scope = Pick<TransactionScope, 'transaction'>;

export function devicesOf(
  { transaction, household }: HouseholdScope,
  memberId: string,
): Promise<Device[]> {
  return transaction.list(paths.devices(household.id), (query) =>
    query.where('memberIds', 'array-contains', memberId),
  );
}

export function devicesSetUpBy(
  { transaction }: Scope,
  householdId: string,
  setUpBy: string,
): Promise<Device[]> {
  return transaction.list(paths.devices(householdId), matching({ setUpBy }));
}

/** Ends its reads, commands and pushes at once. */
export async function endDevice(
  { transaction }: Scope,
  { id, householdId, memberIds }: Device,
): Promise<void> {
  transaction.delete(paths.devices(householdId), id);
  const path = paths.deviceTokens(householdId);
  for (const memberId of memberIds) {
    for (const pushToken of await transaction.list(path, matching({ memberId }))) {
      // One that names no device could be from any of them.
      if ((pushToken.deviceId ?? id) === id) transaction.delete(path, pushToken.id);
    }
  }
}

/** Stores a device that may now act for this child. Past the limit, their oldest gives way. */
export async function admitDevice(
  scope: HouseholdScope,
  device: Device,
  memberId: string,
): Promise<void> {
  const others = (await devicesOf(scope, memberId)).filter(({ id }) => id !== device.id);
  for (const old of crowdedOut(others, limits.devicesPerMember, ({ setUpAt }) => setUpAt))
    await endDevice(scope, old);
  scope.transaction.set(paths.devices(device.householdId), {
    ...device,
    memberIds: union(device.memberIds, [memberId]),
  });
}

export function newDevice(
  { household, now }: HouseholdScope,
  fields: Pick<Device, 'kind' | 'setUpBy' | 'endpointId'>,
): Device {
  return {
    id: randomUUID(),
    householdId: household.id,
    ...fields,
    setUpAt: now,
    memberIds: [],
    board: null,
  };
}

/** For a child who is removed. A phone that a sibling has held too stays theirs. */
export async function releaseDevices(scope: HouseholdScope, memberId: string): Promise<void> {
  for (const device of await devicesOf(scope, memberId)) {
    const memberIds = without(device.memberIds, memberId);
    if (memberIds.length === 0) await endDevice(scope, device);
    else scope.transaction.update(paths.devices(device.householdId), device.id, { memberIds });
  }
}

export async function requireChildProfile(scope: CommandScope, memberId: string): Promise<void> {
  permit(isParent(scope.caller));
  permit(isChildProfile(await requireMember(scope, memberId)));
}

/** The phone may have been shown a calendar link, so that ends too. */
export async function signOutDevice(
  scope: CommandScope,
  { deviceId }: CommandInput<'signOutDevice'>,
): Promise<void> {
  permit(isParent(scope.caller));
  const device = await scope.transaction.get(paths.devices(scope.household.id), deviceId);
  if (!device) return;
  await endDevice(scope, device);
  for (const memberId of device.memberIds) await revokeFeed(scope, memberId);
}

export async function signOutPhones(
  scope: CommandScope,
  { memberId }: CommandInput<'signOutPhones'>,
): Promise<void> {
  await requireChildProfile(scope, memberId);
  for (const { id } of await devicesOf(scope, memberId))
    await signOutDevice(scope, { deviceId: id });
  await revokeFeed(scope, memberId);
}
