import type { Chore } from '../../../domain/chores/chore';
import { givenAway, reopened, skipped } from '../../../domain/chores/lifecycle';
import {
  isDoneByAnyone,
  isSettled,
  isUndone,
  isWithdrawn,
  type Occurrence,
} from '../../../domain/chores/occurrence';
import { union } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { Refusal } from '../../../domain/refusal';
import { laterDay } from '../../../domain/time/days';
import { requireMember } from '../core/members';
import { todayIn, type CommandScope } from '../core/scope';
import { changeStatus } from './changeStatus';
import { requireRoomForChores, requireUsableDay } from './checks';
import {
  requireChore,
  requireEditableChore,
  requireOccurrence,
  rivalsOf,
  trackedOccurrences,
} from './occurrences';
import { planChore } from './planChore';

interface OneDay {
  chore: Chore;
  occurrence: Occurrence;
  /** Those of the others in a first-come race. */
  runners: Occurrence[];
}

async function openDay(scope: CommandScope, occurrenceId: string): Promise<OneDay> {
  const occurrence = await requireOccurrence(scope, occurrenceId);
  const chore = await requireEditableChore(scope, occurrence.choreId);
  const runners = occurrence.sharing === 'firstCome' ? await rivalsOf(scope, occurrence) : [];
  if ([occurrence, ...runners].some(isDoneByAnyone)) throw new Refusal('alreadyDone');
  if (chore.deleted) throw new Refusal('choreGone');
  if (isWithdrawn(occurrence)) throw new Refusal('dayChanged');
  return { chore, occurrence, runners };
}

async function openUndoneDay(scope: CommandScope, occurrenceId: string): Promise<OneDay> {
  const day = await openDay(scope, occurrenceId);
  if (!isUndone(day.occurrence)) throw new Refusal('dayChanged');
  return { ...day, runners: day.runners.filter(isUndone) };
}

/** Has the planner place work that was marked by hand. That can make a finished chore active. */
async function place(scope: CommandScope, chore: Chore, changed: Occurrence[]): Promise<void> {
  await planChore(scope, { ...chore, archived: false }, { changed });
  const planned = await requireChore(scope, chore.id);
  if (chore.archived && !planned.archived) await requireRoomForChores(scope, 1);
}

export async function deleteOccurrence(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'deleteOccurrence'>,
): Promise<void> {
  const { occurrence, runners } = await openDay(scope, occurrenceId);
  for (const one of [occurrence, ...runners].filter(isUndone))
    await changeStatus(scope, one, skipped(one, scope.now));
}

export async function restoreOccurrence(
  scope: CommandScope,
  { occurrenceId }: CommandInput<'restoreOccurrence'>,
): Promise<void> {
  const { chore, occurrence, runners } = await openDay(scope, occurrenceId);
  if (occurrence.status !== 'skipped') return;
  const isARound = chore.repeat === 'afterDone';
  if (isARound) {
    const rounds = await trackedOccurrences(scope, chore);
    if (rounds.some((one) => isSettled(one) && one.plannedDay > occurrence.plannedDay))
      throw new Refusal('skipTooOld');
  }

  const restored = [occurrence, ...runners]
    .filter(({ status }) => status === 'skipped')
    // A round is pinned to its day, or the planner would keep the one that the skip made.
    .map((one) => reopened(isARound ? { ...one, movedTo: one.dueDate } : one, scope.now));
  await place(scope, chore, restored);
}

export async function rescheduleOccurrence(
  scope: CommandScope,
  { occurrenceId, dueDate }: CommandInput<'rescheduleOccurrence'>,
): Promise<void> {
  const { chore, occurrence, runners } = await openUndoneDay(scope, occurrenceId);
  const race = [occurrence, ...runners];
  requireUsableDay(
    scope,
    dueDate,
    race.map(({ assigneeId }) => assigneeId),
    'dueDate',
  );
  await place(
    scope,
    chore,
    race.map((one) => ({ ...one, movedTo: dueDate })),
  );
}

export async function reassignOccurrence(
  scope: CommandScope,
  { occurrenceId, assigneeId }: CommandInput<'reassignOccurrence'>,
): Promise<void> {
  const { chore, occurrence, runners } = await openUndoneDay(scope, occurrenceId);
  if (assigneeId === occurrence.assigneeId) return;
  if (runners.length > 0) throw new Refusal('openToAll');
  await requireMember(scope, assigneeId);

  // Nobody takes over a missed mark, so work from a past day moves to today.
  const dueDate = laterDay(occurrence.dueDate, todayIn(scope));
  requireUsableDay(scope, dueDate, [assigneeId], 'assigneeId');
  const ownDay = occurrence.kind === 'oneOff' ? chore.dueDate : occurrence.plannedDay;
  const given = {
    ...givenAway(occurrence, assigneeId),
    movedTo: dueDate === ownDay ? null : dueDate,
  };
  await place(scope, { ...chore, involvedIds: union(chore.involvedIds, [assigneeId]) }, [given]);
}
