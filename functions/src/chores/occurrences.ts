import { mayEditChore, type Chore } from '../../../domain/chores/chore';
import { withLookups } from '../../../domain/chores/lookups';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { sharesSlot } from '../../../domain/chores/planning/plan';
import { latestById } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { stampedForFeeds } from '../calendar/feedChore';
import { todayIn, type CommandScope, type HouseholdScope } from '../core/scope';
import { matching, type Narrowing } from '../database/documents';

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

export function occurrencesOfChore(
  { transaction, household }: HouseholdScope,
  choreId: string,
  narrow: Narrowing<Occurrence>,
): Promise<Occurrence[]> {
  return transaction.list(paths.occurrences(household.id), (query) =>
    narrow(query.where('choreId', '==', choreId)),
  );
}

/** Those that Still to do lists today, or will list if they are left undone. */
export function carriedOccurrences(scope: HouseholdScope, choreId: string): Promise<Occurrence[]> {
  return occurrencesOfChore(scope, choreId, (query) =>
    query.where('toDoThrough', '>=', todayIn(scope)),
  );
}

export function trackedOccurrences(
  { transaction }: HouseholdScope,
  chore: Chore,
): Promise<Occurrence[]> {
  return transaction.getAll(paths.occurrences(chore.householdId), chore.trackedIds);
}

/** The other people's occurrences of the same work, where only one of them is to do it. */
export async function rivalsOf(
  scope: HouseholdScope,
  occurrence: Occurrence,
): Promise<Occurrence[]> {
  const { id, choreId, kind, plannedDay, sharing } = occurrence;
  if (sharing === 'each') return [];
  const sameDay = await occurrencesOfChore(scope, choreId, matching({ plannedDay }));
  // A one-off that was moved in format 1 can have a different planned day for each person.
  const tracked =
    kind === 'oneOff' ? await trackedOccurrences(scope, await requireChore(scope, choreId)) : [];
  return latestById(sameDay, tracked).filter(
    (other) => other.id !== id && other.sharing !== 'each' && sharesSlot(occurrence, other),
  );
}

export function writeOccurrence(
  { transaction, household, now }: HouseholdScope,
  occurrence: Occurrence,
): void {
  const paidIn =
    occurrence.status === 'approved' ? (occurrence.paidIn ?? household.currency) : null;
  transaction.set(
    paths.occurrences(household.id),
    stampedForFeeds(withLookups({ ...occurrence, paidIn }, household.timeZone, now), now),
  );
}
