import { keyOfOccurrence } from '../../../domain/chores/occurrence';
import { parseCommand, type CommandName } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import type { DocumentKey } from '../database/transaction';

/**
 * What a tick, a review or a list edit is about to read. Fetching it along with the caller saves
 * these commonest commands a round trip for each document. No handler depends on it.
 */
export function likelyReads(householdId: string, name: CommandName, sent: unknown): DocumentKey[] {
  switch (name) {
    case 'tickChore':
    case 'tickStep':
    case 'takeBackTick':
    case 'reviewChore': {
      const { occurrenceId } = parseCommand(name, sent);
      const { plannedFor } = keyOfOccurrence(occurrenceId);
      return [
        [paths.occurrences(householdId), occurrenceId],
        [paths.members(householdId), plannedFor],
        [paths.wallets(householdId), plannedFor],
      ];
    }
    case 'addListItem':
    case 'editListItem': {
      const { listHouseholdId, listId, itemId } = parseCommand(name, sent);
      const ownerId = listHouseholdId ?? householdId;
      return [
        [paths.lists(ownerId), listId],
        [paths.items(ownerId, listId), itemId],
      ];
    }
    default:
      return [];
  }
}
