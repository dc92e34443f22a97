import { keyOfOccurrence } from '../../../domain/chores/occurrence';
import type { CommandInput, CommandName } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import type { DocumentKey } from '../database/transaction';

/**
 * What a tick, a review or a list edit is about to read. Fetching it along with the caller saves
 * these commonest commands a round trip for each document. No handler depends on it.
 */
export function likelyReads(householdId: string, input: CommandInput<CommandName>): DocumentKey[] {
  if ('occurrenceId' in input) {
    const { assigneeId } = keyOfOccurrence(input.occurrenceId);
    return [
      [paths.occurrences(householdId), input.occurrenceId],
      [paths.members(householdId), assigneeId],
      [paths.wallets(householdId), assigneeId],
    ];
  }
  if ('itemId' in input) {
    const ownerId = ('listHouseholdId' in input && input.listHouseholdId) || householdId;
    return [
      [paths.lists(ownerId), input.listId],
      [paths.items(ownerId, input.listId), input.itemId],
    ];
  }
  return [];
}
