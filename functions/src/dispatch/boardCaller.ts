import { parseCommand, type CommandInput, type CommandName } from '../../../domain/commands';
import { asOnBoard, isBoardCommand } from '../../../domain/devices/board';
import type { Device } from '../../../domain/devices/device';
import type { Household } from '../../../domain/family/household';
import { defaultPermissions, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { loadBoard } from '../core/caller';
import type { CommandScope, SignIn } from '../core/scope';
import { Transaction } from '../database/transaction';

/** Nobody knows who typed an item, so the board acts as a child of its own, who may manage lists. */
async function shopperAt(
  transaction: Transaction,
  household: Household,
  device: Device,
  { listId, listHouseholdId, done, target }: CommandInput<'addListItem'>,
): Promise<Member> {
  permit((listHouseholdId ?? household.id) === household.id && !done && !target);
  const list = await transaction.get(paths.lists(household.id), listId);
  if (!list) throw new Refusal('listGone');
  permit(list.type === 'shopping');
  return {
    id: device.id,
    householdId: household.id,
    userId: null,
    displayName: household.name,
    role: 'child',
    avatarColor: 'slate',
    permissions: { ...defaultPermissions('child'), manageLists: true },
    active: true,
    hasPin: false,
    mutedNotifications: [],
    joinedAt: device.setUpAt,
  };
}

/** A board acts as whoever's work it ticks, so no handler needs to know of boards. */
export async function loadBoardCaller(
  transaction: Transaction,
  signIn: SignIn,
  { householdId, name, input }: { householdId: string; name: CommandName; input: unknown },
): Promise<Pick<CommandScope, 'household' | 'caller'>> {
  const { household, device } = await loadBoard(transaction, signIn, householdId);
  permit(isBoardCommand(name));
  if (name === 'addListItem') {
    const caller = await shopperAt(transaction, household, device, parseCommand(name, input));
    return { household, caller };
  }
  const { occurrenceId, doneBy } = parseCommand(name, input);
  const occurrence = await transaction.get(paths.occurrences(householdId), occurrenceId);
  if (!occurrence) throw new Refusal('choreGone');

  const member = await transaction.get(paths.members(householdId), doneBy ?? occurrence.assigneeId);
  if (!member || !device.board?.memberIds.includes(member.id)) throw new Refusal('notOnBoard');
  return { household, caller: asOnBoard(member) };
}
