import { accountCalls } from '../../../domain/accounts/calls';
import type { CommandInput } from '../../../domain/commands';
import type { Device } from '../../../domain/devices/device';
import { parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { tokenFor } from '../core/authUsers';
import { checkCode, issueCode, markCodeUsed } from '../core/codes';
import { requireMember } from '../core/members';
import { transact, type CommandScope, type HouseholdScope, type Run } from '../core/scope';
import { digestOf } from '../core/secrets';
import { admitDevice, newDevice, requireChildProfile } from './devices';
import { checkPin } from './pins';

export async function createPairingCode(
  scope: CommandScope,
  { memberId }: CommandInput<'createPairingCode'>,
): Promise<{ code: string }> {
  await requireChildProfile(scope, memberId);
  return issueCode(scope, { kind: 'pairing', memberId });
}

/** The same phone with the same code gets the same id, so it can try again if the reply is lost. */
export function pairedDeviceId(
  { code, endpointId }: { code: string; endpointId: string | null },
  networkAddress: string,
): string {
  return digestOf(`${code} ${endpointId ?? networkAddress}`);
}

/** A parent may have signed the device out between two tries. */
export async function requireStillPaired(
  { transaction, household }: HouseholdScope,
  deviceId: string,
): Promise<Device> {
  const device = await transaction.get(paths.devices(household.id), deviceId);
  if (!device) throw new Refusal('codeUsed', { field: 'code' });
  return device;
}

/** Signs a child's own phone in. Nobody is signed in yet, so wrong codes count by network address. */
export async function pairPhone(
  run: Run,
  data: unknown,
  networkAddress: string,
): Promise<{ token: string }> {
  const input = parseInput(accountCalls.pairPhone, data);
  const deviceId = pairedDeviceId(input, networkAddress);

  const childId = await transact(run, async (base) => {
    const { code, household } = await checkCode(
      base,
      'pairing',
      input.code,
      networkAddress,
      deviceId,
    );
    const scope = { ...base, household };
    const child = await requireMember(scope, code.memberId);
    await checkPin(scope, child.id, input.pin);

    if (code.usedBy === null) {
      markCodeUsed(scope, code, deviceId);
      const { endpointId } = input;
      const device = newDevice(scope, { kind: 'paired', setUpBy: code.createdBy, endpointId });
      await admitDevice(scope, { ...device, id: deviceId }, child.id);
    }
    await requireStillPaired(scope, deviceId);
    return child.id;
  });
  return tokenFor(run, childId, { deviceId });
}
