import { isAway, type Absence } from '../../../domain/chores/absence';
import { maySetAbsences } from '../../../domain/chores/chore';
import { withdrawn } from '../../../domain/chores/lifecycle';
import { undoneStatuses } from '../../../domain/chores/occurrence';
import type { CommandInput } from '../../../domain/commands';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, requireRoom } from '../../../domain/refusal';
import { addDays, type Day } from '../../../domain/time/days';
import { startFollowUp, type FollowUp } from '../core/followUps';
import { requireMember } from '../core/members';
import { todayIn, type CommandScope } from '../core/scope';
import { changeAll, startReplanning } from './replanning';

const PAST_TRIPS_KEPT_DAYS = 30;

/** Clears a calendar repeat's missed marks on an absence's past days, which replanning does not reach. */
export const pastAbsenceClearance: FollowUp<{
  householdId: string;
  absence: Absence;
  through: Day;
}> = {
  name: 'pastAbsenceClearance',
  finish: (run, { householdId, absence, through }) =>
    changeAll(
      run,
      householdId,
      (query) =>
        query
          .where('status', 'in', undoneStatuses)
          .where('dueDate', '>=', absence.from)
          .where('dueDate', '<=', through),
      (one) =>
        one.kind === 'calendar' && isAway([absence], one.assigneeId, one.dueDate)
          ? withdrawn(one)
          : one,
    ),
};

/** The household's absences without this one, and without trips that are long over. */
function otherAbsences(scope: CommandScope, absenceId: string): Absence[] {
  const oldest = addDays(todayIn(scope), -PAST_TRIPS_KEPT_DAYS);
  return scope.household.absences.filter(
    (absence) => absence.id !== absenceId && (absence.kind !== 'trip' || absence.through >= oldest),
  );
}

function replaceAbsence(scope: CommandScope, absenceId: string, replacement: Absence[]): void {
  const { transaction, household, caller } = scope;
  permit(maySetAbsences(caller));
  const others = otherAbsences(scope, absenceId);
  requireRoom(others.length, limits.absences, 'absenceLimit');
  transaction.update(paths.households, household.id, { absences: [...others, ...replacement] });

  const changed = [...household.absences.filter(({ id }) => id === absenceId), ...replacement];
  for (const memberId of new Set(changed.map((absence) => absence.memberId)))
    startReplanning(scope, memberId);
}

async function saveAbsence(scope: CommandScope, absence: Absence): Promise<void> {
  replaceAbsence(scope, absence.id, [absence]);
  if (absence.memberId !== null) await requireMember(scope, absence.memberId);

  const yesterday = addDays(todayIn(scope), -1);
  if (absence.from > yesterday) return;
  const through =
    absence.kind === 'trip' && absence.through < yesterday ? absence.through : yesterday;
  startFollowUp(scope, pastAbsenceClearance, { householdId: scope.household.id, absence, through });
}

export function saveTrip(
  scope: CommandScope,
  { absenceId, ...trip }: CommandInput<'saveTrip'>,
): Promise<void> {
  return saveAbsence(scope, { ...trip, id: absenceId, kind: 'trip' });
}

/** A member has at most one pattern, so it takes their id. */
export function saveTwoHomes(
  scope: CommandScope,
  pattern: CommandInput<'saveTwoHomes'>,
): Promise<void> {
  return saveAbsence(scope, { ...pattern, id: pattern.memberId, kind: 'twoHomes' });
}

export function deleteAbsence(
  scope: CommandScope,
  { absenceId }: CommandInput<'deleteAbsence'>,
): void {
  replaceAbsence(scope, absenceId, []);
}
