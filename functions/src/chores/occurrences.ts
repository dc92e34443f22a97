import { mayEditChore, type Chore } from '../../../domain/chores/chore';
import { isFinished, type Occurrence } from '../../../domain/chores/occurrence';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';

export async function requireOccurrence(
  { transaction, household }: HouseholdScope,
  id: string,
): Promise<Occurrence> {
  const occurrence = await transaction.get(paths.occurrences(household.id), id);
  if (!occurrence) throw new Refusal('choreGone');
  return occurrence;
}

export async function requireChore(
  { transaction, household }: HouseholdScope,
  id: string,
): Promise<Chore> {
  const chore = await transaction.get(paths.chores(household.id), id);
  if (!chore) throw new Refusal('choreGone');
  return chore;
}

export async function requireEditableChore(scope: CommandScope, id: string): Promise<Chore> {
  const chore = await requireChore(scope, id);
  permit(mayEditChore(scope.caller, chore));
  return chore;
}

export function findOccurrences(
  { transaction, household }: HouseholdScope,
  fields: Partial<Occurrence>,
): Promise<Occurrence[]> {
  return transaction.list(paths.occurrences(household.id), matching(fields));
}

export function oneOffOccurrences(
  { transaction }: HouseholdScope,
  chore: Chore,
): Promise<Occurrence[]> {
  return transaction.getAll(paths.occurrences(chore.householdId), chore.oneOffOccurrenceIds);
}

/** The same chore on the same day, for its other assignees. */
export async function othersOnSameDay(
  scope: HouseholdScope,
  { id, choreId, dueDate }: Occurrence,
): Promise<Occurrence[]> {
  return (await findOccurrences(scope, { choreId, dueDate })).filter((other) => other.id !== id);
}

export function writeOccurrence(
  { transaction, household }: HouseholdScope,
  occurrence: Occurrence,
): void {
  transaction.set(paths.occurrences(household.id), occurrence);
}

/** Keeps finished one-offs from filling the free tier. */
export async function archiveIfFinished(
  scope: HouseholdScope,
  { choreId, isOneOff }: Occurrence,
): Promise<void> {
  if (!isOneOff) return;
  const chore = await requireChore(scope, choreId);
  if (chore.repeat === 'none' && (await oneOffOccurrences(scope, chore)).every(isFinished)) {
    scope.transaction.update(paths.chores(chore.householdId), choreId, { archived: true });
  }
}
