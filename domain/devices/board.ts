import type { CommandName } from '../commands';
import { defaultPermissions, type Member } from '../family/member';

/** All that a board can send. */
const boardCommands = ['tickChore', 'tickStep', 'takeBackTick', 'addListItem'] as const;

export function isBoardCommand(name: CommandName): name is (typeof boardCommands)[number] {
  return boardCommands.some((allowed) => allowed === name);
}

/** Anyone can touch a board, so even a parent has only a child's rights there. */
export function asOnBoard(member: Member): Member {
  return { ...member, role: 'child', permissions: defaultPermissions('child') };
}
