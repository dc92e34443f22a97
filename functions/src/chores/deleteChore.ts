import { withdrawn } from '../../../domain/chores/lifecycle';
import type { CommandInput } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import { todayIn, type CommandScope } from '../core/scope';
import { matching } from '../database/documents';
import { occurrencesOfChore, requireEditableChore, writeOccurrence } from './occurrences';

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

  const [open, stillToDo] = await Promise.all([
    occurrencesOfChore(scope, choreId, matching({ status: 'open' })),
    occurrencesOfChore(scope, choreId, (query) => query.where('toDoThrough', '>=', todayIn(scope))),
  ]);
  for (const occurrence of open) writeOccurrence(scope, withdrawn(occurrence));
  for (const occurrence of stillToDo) {
    if (occurrence.status === 'missed')
      writeOccurrence(scope, { ...occurrence, carriedThrough: null });
  }
}
