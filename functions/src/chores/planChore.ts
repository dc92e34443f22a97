import type { Chore } from '../../../domain/chores/chore';
import { isFinished, type Occurrence } from '../../../domain/chores/occurrence';
import { DAYS_AHEAD, daysDoneInAdvance, planOccurrences } from '../../../domain/chores/plan';
import { nextScheduledDay, type Schedule } from '../../../domain/chores/schedule';
import { paths } from '../../../domain/paths';
import { addDays, laterDay, type Day } from '../../../domain/time/days';
import { instantOf, startOfDay } from '../../../domain/time/zones';
import { todayIn, type HouseholdScope } from '../core/scope';
import { oneOffOccurrences, writeOccurrence } from './occurrences';

function occurrencesFrom(
  { transaction, household }: HouseholdScope,
  choreId: string,
  from: Day,
): Promise<Occurrence[]> {
  return transaction.list(paths.occurrences(household.id), (query) =>
    query.where('choreId', '==', choreId).where('dueDate', '>=', from),
  );
}

/** Stores the chore, and makes its occurrences from a day on what they should be. */
export function carryOutPlan(
  scope: HouseholdScope,
  chore: Chore,
  from: Day,
  existing: Occurrence[],
): void {
  const { transaction, household, now } = scope;
  const through = laterDay(addDays(todayIn(scope), DAYS_AHEAD), chore.plannedThrough);
  const { occurrences, toWrite, toDelete } = planOccurrences(
    { chore, household, from, through, now },
    existing,
  );
  for (const occurrence of toWrite) writeOccurrence(scope, occurrence);
  for (const { id } of toDelete) transaction.delete(paths.occurrences(household.id), id);

  const isOneOff = chore.repeat === 'none';
  const isOver = isOneOff && occurrences.length > 0 && occurrences.every(isFinished);
  const archived = isOver || chore.assigneeIds.length === 0;
  // A weekly chore is looked at once a week: when its next day comes within reach.
  const extendOn = addDays(nextScheduledDay(chore, addDays(through, 1)), -DAYS_AHEAD);
  transaction.set(paths.chores(household.id), {
    ...chore,
    archived,
    dueAt: instantOf(chore.dueDate, chore.dueTime, household.timeZone),
    oneOffOccurrenceIds: occurrences.filter((one) => one.isOneOff).map(({ id }) => id),
    plannedThrough: through,
    extendAt: archived || isOneOff ? null : startOfDay(extendOn, household.timeZone),
  });
}

/** Plans a new or changed chore from today on. */
export async function planChore(
  scope: HouseholdScope,
  chore: Chore,
  before: Schedule = chore,
): Promise<void> {
  // A new time zone can turn today back to a day that this chore is already past.
  const from = laterDay(todayIn(scope), chore.plannedFrom);
  const [ahead, oneOffs] = await Promise.all([
    occurrencesFrom(scope, chore.id, from),
    oneOffOccurrences(scope, chore),
  ]);
  const existing = [...ahead, ...oneOffs.filter(({ dueDate }) => dueDate < from)];
  const deletedDays = [
    ...chore.deletedDays.filter(({ day }) => day >= from),
    ...daysDoneInAdvance(before, chore, existing, from),
  ];
  const { planVersion } = scope.household;
  carryOutPlan(scope, { ...chore, plannedFrom: from, planVersion, deletedDays }, from, existing);
}
