import isEqual from 'fast-deep-equal';
import { kindOf, placementsOf, type Chore } from '../../../domain/chores/chore';
import { isChangedByHand, isFinished, type Occurrence } from '../../../domain/chores/occurrence';
import { endsARound } from '../../../domain/chores/planning/afterDoneSlots';
import { followEdit } from '../../../domain/chores/planning/followEdit';
import { DAYS_AHEAD, planOccurrences, sharesSlot } from '../../../domain/chores/planning/plan';
import type { Planning } from '../../../domain/chores/planning/planning';
import { groupBy, latestById, sortBy } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { nextScheduledDay, scheduledDays } from '../../../domain/schedule/calendar';
import { addDays, laterDay, type Day } from '../../../domain/time/days';
import { instantOf, startOfDay } from '../../../domain/time/zones';
import { startFollowUp, type FollowUp } from '../core/followUps';
import { todayIn, transactIn, type HouseholdScope } from '../core/scope';
import {
  carriedOccurrences,
  occurrencesOfChore,
  trackedOccurrences,
  writeOccurrence,
} from './occurrences';

/** Enough to know whose turn is next, and to undo a skip. */
const ROUNDS_TRACKED = 3;

async function queueBefore(scope: HouseholdScope, chore: Chore, day: Day): Promise<string[]> {
  if (chore.sharing !== 'turns') return [];
  const [latest] = await occurrencesOfChore(scope, chore.id, (query) =>
    query
      .where('isTurn', '==', true)
      .where('plannedDay', '<', day)
      .orderBy('plannedDay', 'desc')
      .limit(1),
  );
  return latest?.queueAfter ?? [];
}

export async function planningFrom(
  scope: HouseholdScope,
  chore: Chore,
  from: Day,
): Promise<Planning> {
  const { household, now } = scope;
  const activeIds = chore.involvedIds;
  return {
    chore: { ...chore, assigneeIds: chore.assigneeIds.filter((id) => activeIds.includes(id)) },
    household,
    activeIds,
    from,
    through: laterDay(addDays(todayIn(scope), DAYS_AHEAD), chore.plannedThrough),
    queue: await queueBefore(scope, chore, from),
    now,
  };
}

function toTrack(
  { chore, through }: Planning,
  occurrences: Occurrence[],
  today: Day,
): Occurrence[] {
  switch (kindOf(chore)) {
    case 'oneOff': {
      // With what a former series left on that day, which a new assignee's would overwrite.
      const oneOffs = occurrences.filter(({ kind }) => kind === 'oneOff');
      return occurrences.filter((one) => oneOffs.some((oneOff) => sharesSlot(one, oneOff)));
    }
    case 'calendar':
      // A day that was moved or given away can outlast its series, or its assignees.
      return occurrences.filter(
        (one) => one.plannedDay > through || (isChangedByHand(one) && one.dueDate >= today),
      );
    case 'afterDone': {
      const ended = sortBy(occurrences.filter(endsARound), ({ plannedDay }) => plannedDay);
      return [...ended.slice(-ROUNDS_TRACKED), ...occurrences.filter((one) => !isFinished(one))];
    }
  }
}

/** When a calendar repeat's next day comes within reach, or else its last is over. Null if it is. */
function nextLookOn(
  { chore, through }: Planning,
  unfinished: Occurrence[],
  today: Day,
): Day | null {
  if (chore.repeat === 'afterDone' || chore.repeat === 'none') return null;
  const isAssigned = chore.assigneeIds.length > 0;
  const unplanned = isAssigned && nextScheduledDay(chore, addDays(through, 1));
  if (unplanned) return addDays(unplanned, -DAYS_AHEAD);

  const daysLeft = [
    ...(isAssigned ? scheduledDays(chore, today, through) : []),
    ...unfinished.map(({ dueDate }) => dueDate),
  ];
  return daysLeft.length > 0 ? addDays(daysLeft.reduce(laterDay), 1) : null;
}

/** Writes what a plan had no room for. A daily chore for 20 people is 1,220 occurrences. */
export const planCompletion: FollowUp<{ householdId: string; choreId: string }> = {
  name: 'planCompletion',
  finish: (run, { householdId, choreId }) =>
    transactIn(run, householdId, async (scope) => {
      const chore = await scope.transaction.get(paths.chores(householdId), choreId);
      if (chore && !chore.deleted) await planChore(scope, chore);
    }),
};

/** A later planning arrives at these again. It cannot know of a skip that only the edit called for. */
function followsFromSchedule({ kind, status }: Occurrence): boolean {
  return status === 'withdrawn' || (kind === 'calendar' && status === 'open');
}

/**
 * Whole days at a time, so that no race or turn is half stored. Those that the follow-up could not
 * work out go first, and then the nearest.
 */
function writeChanges(
  scope: HouseholdScope,
  choreId: string,
  changes: Occurrence[],
  decidedDays: Day[],
): void {
  const days = sortBy(
    [...groupBy(changes, ({ plannedDay }) => plannedDay)],
    ([day]) => Number(!decidedDays.includes(day)),
    ([, occurrences]) => Number(occurrences.every(followsFromSchedule)),
    ([day]) => day,
  );
  for (const [, occurrences] of days) {
    if (scope.transaction.isFull)
      return startFollowUp(scope, planCompletion, { householdId: scope.household.id, choreId });
    for (const occurrence of occurrences) writeOccurrence(scope, occurrence);
  }
}

/** Stores the chore, and those of its planned occurrences that differ from the stored ones. */
export function storePlan(
  scope: HouseholdScope,
  planning: Planning,
  stored: readonly Occurrence[],
  planned: Occurrence[],
  decidedDays: Day[] = [],
): void {
  const {
    chore,
    through,
    household: { timeZone },
  } = planning;
  const storedById = new Map(stored.map((one) => [one.id, one]));
  const changes = planned.filter((one) => !isEqual(one, storedById.get(one.id)));
  writeChanges(scope, chore.id, changes, decidedDays);

  const today = todayIn(scope);
  const tracked = toTrack(planning, planned, today);
  const unfinished = tracked.filter((one) => !isFinished(one));
  const lookOn = nextLookOn(planning, unfinished, today);
  scope.transaction.set(paths.chores(chore.householdId), {
    ...chore,
    // Planning brings no chore back, as that has to pass the household's limit.
    archived: chore.archived || (lookOn === null && unfinished.length === 0),
    dueAt: instantOf(chore.dueDate, chore.dueTime, timeZone),
    trackedIds: tracked.map(({ id }) => id).sort(),
    placements: placementsOf(tracked),
    plannedThrough: through,
    extendAt: lookOn === null ? null : startOfDay(lookOn, timeZone),
  });
}

interface Cause {
  /** The chore before it was edited. */
  before?: Chore | null;
  /** Occurrences that this transaction has changed, which its queries might not find. */
  changed?: Occurrence[];
}

/** Brings a chore's occurrences up to date with it, and with its household. */
export async function planChore(
  scope: HouseholdScope,
  chore: Chore,
  { before, changed = [] }: Cause = {},
): Promise<void> {
  const { transaction, household } = scope;
  const from = laterDay(todayIn(scope), chore.plannedFrom);
  const [involved, ...found] = await Promise.all([
    transaction.getAll(paths.members(household.id), chore.involvedIds),
    trackedOccurrences(scope, chore),
    occurrencesOfChore(scope, chore.id, (query) => query.where('plannedDay', '>=', from)),
    occurrencesOfChore(scope, chore.id, (query) =>
      query.where('status', '==', 'open').where('plannedDay', '<', from),
    ),
    // A new schedule changes how long the latest miss stays to do.
    before ? carriedOccurrences(scope, chore.id) : [],
  ]);
  // Whoever has left is taken off, so that an active chore holds no trace of someone erased.
  const involvedIds = involved.filter(({ active }) => active).map(({ id }) => id);
  const planning = await planningFrom(
    scope,
    { ...chore, involvedIds, planVersion: household.planVersion },
    from,
  );

  const stored = latestById(...found);
  const existing = followEdit(planning, before ?? chore, latestById(stored, changed));
  const decidedDays = changed.map(({ plannedDay }) => plannedDay);
  storePlan(scope, planning, stored, planOccurrences(planning, existing), decidedDays);
}
