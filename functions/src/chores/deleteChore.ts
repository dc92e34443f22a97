import { givenUp } from '../../../domain/chores/lifecycle';
import { latestById } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import type { CommandScope } from '../core/scope';
import { matching } from '../database/documents';
import {
  carriedOccurrences,
  occurrencesOfChore,
  requireEditableChore,
  writeOccurrence,
} from './occurrences';

/** History and ledger stay, and submitted work still waits for its review. */
export async function deleteChore(
  scope: CommandScope,
  { choreId }: CommandInput<'deleteChore'>,
): Promise<void> {
  const { transaction, household } = scope;
  await requireEditableChore(scope, choreId);
  transaction.update(paths.chores(household.id), choreId, {
    archived: true,
    deleted: true,
    extendAt: null,
  });

  const undone = await Promise.all([
    occurrencesOfChore(scope, choreId, matching({ status: 'open' })),
    carriedOccurrences(scope, choreId),
  ]);
  for (const occurrence of latestById(...undone)) writeOccurrence(scope, givenUp(occurrence));
}
