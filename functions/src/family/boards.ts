import { accountCalls } from '../../../domain/accounts/calls';
import { without } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import type { Device } from '../../../domain/devices/device';
import { isParent } from '../../../domain/family/member';
import { parseInput } from '../../../domain/input';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, requireRoom } from '../../../domain/refusal';
import { tokenFor } from '../core/authUsers';
import { loadCaller } from '../core/caller';
import { checkCode, codesPath, issueCode, markCodeUsed } from '../core/codes';
import { requireMembers } from '../core/members';
import {
  transact,
  type CommandScope,
  type HouseholdScope,
  type Run,
  type SignIn,
} from '../core/scope';
import { digestOf } from '../core/secrets';
import { deletePushTokens } from '../push/deviceTokens';
import { endDevice, newDevice } from './devices';
import { pairedDeviceId, requireStillPaired } from './pairing';

function boardsOf({ transaction, household }: HouseholdScope): Promise<Device[]> {
  return transaction.list(paths.devices(household.id), (query) => query.where('board', '!=', null));
}

/** A try whose reply was lost has left a record of this installation, which the new one replaces. */
async function admitBoard(
  scope: HouseholdScope,
  device: Device,
  memberIds: string[],
): Promise<Device> {
  await requireMembers(scope, memberIds);
  const boards = await boardsOf(scope);
  const replaced = boards.filter(
    ({ endpointId }) => endpointId !== null && endpointId === device.endpointId,
  );
  requireRoom(boards.length - replaced.length, limits.boards, 'boardLimit');
  for (const earlier of replaced) await endDevice(scope, earlier);
  scope.transaction.set(paths.devices(device.householdId), { ...device, board: { memberIds } });
  return device;
}

function tokenForBoard(
  run: Run,
  { id, householdId, endpointId, kind, setUpBy }: Device,
): Promise<{ token: string }> {
  // The same whenever this installation is this household's board, so its waiting ticks still go.
  const uid = `board-${digestOf(`${householdId} ${endpointId ?? id}`).slice(0, 32)}`;
  return tokenFor(run, uid, {
    deviceId: id,
    boardOf: householdId,
    handedOverBy: kind === 'handedOver' ? setUpBy : null,
  });
}

/** Turns the device on which a parent is signed in into a board. */
export async function openBoard(
  run: Run,
  data: unknown,
  signIn: SignIn,
): Promise<{ token: string }> {
  const { householdId, memberIds, endpointId } = parseInput(accountCalls.openBoard, data);
  const device = await transact(run, async (base) => {
    const scope = { ...base, ...(await loadCaller(base.transaction, signIn, householdId)) };
    permit(isParent(scope.caller));
    const setUpBy = scope.caller.id;
    if (endpointId) await deletePushTokens(scope, setUpBy, { endpointId });
    return admitBoard(
      scope,
      newDevice(scope, { kind: 'handedOver', setUpBy, endpointId }),
      memberIds,
    );
  });
  return tokenForBoard(run, device);
}

export async function createBoardCode(
  scope: CommandScope,
  { memberIds }: CommandInput<'createBoardCode'>,
): Promise<{ code: string }> {
  permit(isParent(scope.caller));
  await requireMembers(scope, memberIds);
  return issueCode(scope, { kind: 'board', memberIds });
}

/** Makes a board of a device on which nobody is signed in. */
export async function pairBoard(
  run: Run,
  data: unknown,
  networkAddress: string,
): Promise<{ token: string }> {
  const input = parseInput(accountCalls.pairBoard, data);
  const id = pairedDeviceId(input, networkAddress);
  const device = await transact(run, async (base) => {
    const { code, household } = await checkCode(base, 'board', input.code, networkAddress, id);
    const scope = { ...base, household };
    if (code.usedBy === null) {
      markCodeUsed(scope, code, id);
      const paired = newDevice(scope, {
        kind: 'paired',
        setUpBy: code.createdBy,
        endpointId: input.endpointId,
      });
      await admitBoard(scope, { ...paired, id }, code.memberIds);
    }
    return requireStillPaired(scope, id);
  });
  return tokenForBoard(run, device);
}

export async function takeOffBoards(scope: HouseholdScope, memberId: string): Promise<void> {
  const { transaction, household } = scope;
  for (const { id, board } of await boardsOf(scope))
    transaction.update(paths.devices(household.id), id, {
      board: board && { memberIds: without(board.memberIds, memberId) },
    });
  const codes = await transaction.list(codesPath, (query) =>
    query.where('memberIds', 'array-contains', memberId),
  );
  for (const code of codes)
    if (code.householdId === household.id) transaction.delete(codesPath, code.id);
}
