import type { Chore } from '../../../domain/chores/chore';
import { FOR_EVER } from '../../../domain/chores/lookups';
import { shownStatuses, undoneStatuses, type Occurrence } from '../../../domain/chores/occurrence';
import type { Tally } from '../../../domain/chores/tally';
import { isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { addDays, type Day } from '../../../domain/time/days';
import { forMemberAndParents, forParents, forViewer, ownUnlessParent } from '../live/access';
import {
  countSource,
  documentSource,
  querySource,
  type Filter,
  type Query,
  type Source,
} from '../live/source';

export const notWithdrawn: Filter<Occurrence> = ['status', 'in', shownStatuses];

/** Everyone's for a parent, and a child's own. */
function occurrencesQuery(viewer: Member, ...where: Filter<Occurrence>[]): Query<Occurrence> {
  return {
    path: paths.occurrences(viewer.householdId),
    access: forViewer(viewer),
    where: [...where, ...ownUnlessParent(viewer, 'assigneeId')],
  };
}

export function daySource(viewer: Member, day: Day): Source<Occurrence[]> {
  return querySource(occurrencesQuery(viewer, notWithdrawn, ['dueDate', '==', day]));
}

export function daysSource(viewer: Member, from: Day, through: Day): Source<Occurrence[]> {
  return querySource(
    occurrencesQuery(viewer, notWithdrawn, ['dueDate', '>=', from], ['dueDate', '<=', through]),
  );
}

/** With what will be still to do tomorrow, so that the list is right on a morning offline. */
export function stillToDoSource(viewer: Member, today: Day): Source<Occurrence[]> {
  const query = occurrencesQuery(
    viewer,
    ['toDoThrough', '>=', today],
    ['toDoFrom', '<=', addDays(today, 1)],
  );
  // In this order, the index scan starts after all of the history.
  return {
    ...querySource({ ...query, oldestFirstBy: 'toDoThrough' }),
    cacheKey: `still to do ${viewer.householdId} ${viewer.id}`,
  };
}

export function occurrenceSource(viewer: Member, occurrenceId: string): Source<Occurrence | null> {
  return documentSource(paths.occurrences(viewer.householdId), occurrenceId, forViewer(viewer));
}

export function submittedSource(householdId: string): Source<Occurrence[]> {
  return querySource({
    path: paths.occurrences(householdId),
    access: forParents(householdId),
    where: [['status', '==', 'submitted']],
  });
}

export function choreSource(viewer: Member, choreId: string): Source<Chore | null> {
  return documentSource(paths.chores(viewer.householdId), choreId, forViewer(viewer));
}

export function activeChoresSource(viewer: Member): Source<Chore[]> {
  const theirs: Filter<Chore>[] = isParent(viewer)
    ? []
    : [['involvedIds', 'array-contains', viewer.id]];
  return querySource({
    path: paths.chores(viewer.householdId),
    access: forViewer(viewer),
    where: [['archived', '==', false], ...theirs],
  });
}

export function historyQuery(viewer: Member, choreId: string, through: Day): Query<Occurrence> {
  const query = occurrencesQuery(viewer, ['choreId', '==', choreId], notWithdrawn, [
    'dueDate',
    '<=',
    through,
  ]);
  return { ...query, newestFirstBy: 'dueDate' };
}

/** What a repeat's next dates depend on: the coming slots, and whatever was moved or went before. */
export function nextDatesSources(
  viewer: Member,
  chore: Chore,
  today: Day,
  through: Day,
): Source<Occurrence[]>[] {
  const ofChore = (...where: Filter<Occurrence>[]): Query<Occurrence> =>
    occurrencesQuery(viewer, ['choreId', '==', chore.id], ...where);
  if (chore.repeat === 'afterDone')
    return [querySource({ ...historyQuery(viewer, chore.id, FOR_EVER), limit: 4 })];

  const lastTurn: Query<Occurrence> = {
    ...ofChore(['isTurn', '==', true], ['plannedDay', '<', today]),
    newestFirstBy: 'plannedDay',
    limit: 1,
  };
  return [
    ofChore(['plannedDay', '>=', today], ['plannedDay', '<=', through]),
    ofChore(['movedTo', '>=', today]),
    ...(chore.sharing === 'turns' && isParent(viewer) ? [lastTurn] : []),
  ].map(querySource);
}

function undoneQuery(householdId: string, memberId: string | null, before: Day): Query<Occurrence> {
  const theirs: Filter<Occurrence>[] = memberId === null ? [] : [['assigneeId', '==', memberId]];
  return {
    path: paths.occurrences(householdId),
    access:
      memberId === null ? forParents(householdId) : forMemberAndParents(householdId, memberId),
    where: [
      ...theirs,
      ['isOptional', '==', false],
      ['status', 'in', undoneStatuses],
      ['dueDate', '<', before],
    ],
    newestFirstBy: 'dueDate',
  };
}

/** The latest chore before a day that this member, or with null anyone, left undone. */
export function lastUndoneSource(
  householdId: string,
  memberId: string | null,
  before: Day,
): Source<Occurrence[]> {
  return querySource({ ...undoneQuery(householdId, memberId, before), limit: 1 });
}

/** On how many days after the break and before today the member did chores. */
export function streakDaysSource(
  member: Member,
  brokenOn: Day | undefined,
  today: Day,
): Source<number> {
  return countSource({
    path: paths.tallies(member.householdId),
    access: forMemberAndParents(member.householdId, member.id),
    where: [
      ['memberId', '==', member.id],
      ['day', '>', brokenOn ?? ''],
      ['day', '<', today],
      ['done', '>', 0],
    ],
  });
}

export function talliesSource(member: Member, from: Day, through: Day): Source<Tally[]> {
  return querySource({
    path: paths.tallies(member.householdId),
    access: forMemberAndParents(member.householdId, member.id),
    where: [
      ['memberId', '==', member.id],
      ['day', '>=', from],
      ['day', '<=', through],
    ],
  });
}

/** The chores that a member left undone, from one day up to but not including another. */
export function undoneSource(member: Member, from: Day, before: Day): Source<Occurrence[]> {
  const query = undoneQuery(member.householdId, member.id, before);
  return querySource({ ...query, where: [...(query.where ?? []), ['dueDate', '>=', from]] });
}
