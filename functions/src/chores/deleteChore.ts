import { isDone } from '../../../domain/chores/occurrence';
import { without } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import {
  archiveIfFinished,
  othersOnSameDay,
  requireEditableChore,
  requireOccurrence,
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
  await transaction.deleteMatching(paths.occurrences(household.id), { choreId, status: 'open' });
}

export async function deleteOccurrence(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'deleteOccurrence'>,
): Promise<void> {
  const { transaction, household } = scope;
  const occurrence = await requireOccurrence(scope, occurrenceId);
  const chore = await requireEditableChore(scope, occurrence.choreId);
  if (isDone(occurrence)) throw new Refusal('alreadyDone');
  transaction.delete(paths.occurrences(household.id), occurrenceId);

  // The chore has to remember, or its next edit would bring the occurrence back.
  const { assigneeId, dueDate } = occurrence;
  const wasTheOnlyOne = (await othersOnSameDay(scope, occurrence)).length === 0;
  const deletedDay = { day: dueDate, assigneeId: wasTheOnlyOne ? null : assigneeId };
  const changes =
    occurrence.isOneOff && chore.repeat === 'none'
      ? { assigneeIds: without(chore.assigneeIds, assigneeId) }
      : { deletedDays: [...chore.deletedDays, deletedDay] };
  transaction.update(paths.chores(household.id), chore.id, changes);
  await archiveIfFinished(scope, occurrence);
}
