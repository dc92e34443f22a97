import { givenUp } from '../../../domain/chores/lifecycle';
import { isUndone } from '../../../domain/chores/occurrence';
import { latestById, sortBy } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import { inInstalments } from '../core/instalments';
import type { CommandScope } from '../core/scope';
import { matching } from '../database/documents';
import {
  carriedOccurrences,
  occurrencesOfChore,
  requireEditableChore,
  writeOccurrence,
} from './occurrences';

export const choreWithdrawal = inInstalments('choreWithdrawal', async (scope, choreId: string) => {
  const undone = await Promise.all([
    occurrencesOfChore(scope, choreId, matching({ status: 'open' })),
    carriedOccurrences(scope, choreId),
  ]);
  const nearestFirst = sortBy(latestById(...undone).filter(isUndone), ({ dueDate }) => dueDate);
  for (const occurrence of scope.transaction.whileThereIsRoom(nearestFirst))
    writeOccurrence(scope, givenUp(occurrence));
});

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
  await choreWithdrawal.start(scope, choreId);
}
