import type { Chore } from '../../../domain/chores/chore';
import { undoneStatuses, type Occurrence } from '../../../domain/chores/occurrence';
import type { Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { Day } from '../../../domain/time/days';
import {
  forMemberAndParents,
  forMembers,
  forParents,
  forViewer,
  ownUnlessParent,
} from '../live/access';
import { countSource, documentSource, querySource, type Query, type Source } from '../live/source';

export function daySource(viewer: Member, day: Day): Source<Occurrence[]> {
  return querySource({
    path: paths.occurrences(viewer.householdId),
    access: forViewer(viewer),
    where: [['dueDate', '==', day], ...ownUnlessParent(viewer, 'assigneeId')],
  });
}

export function submittedSource(householdId: string): Source<Occurrence[]> {
  return querySource({
    path: paths.occurrences(householdId),
    access: forParents(householdId),
    where: [['status', '==', 'submitted']],
  });
}

export function choreSource(householdId: string, choreId: string): Source<Chore | null> {
  return documentSource(paths.chores(householdId), choreId, forMembers(householdId));
}

export function activeChoresSource(householdId: string): Source<Chore[]> {
  return querySource({
    path: paths.chores(householdId),
    access: forMembers(householdId),
    where: [['archived', '==', false]],
  });
}

export function historyQuery(viewer: Member, choreId: string, through: Day): Query<Occurrence> {
  return {
    path: paths.occurrences(viewer.householdId),
    access: forViewer(viewer),
    where: [
      ['choreId', '==', choreId],
      ['dueDate', '<=', through],
      ...ownUnlessParent(viewer, 'assigneeId'),
    ],
    newestFirstBy: 'dueDate',
  };
}

/** The latest chore before today that the member left undone, if there is one. */
export function streakBreakSource(member: Member, today: Day): Source<Occurrence[]> {
  return querySource({
    path: paths.occurrences(member.householdId),
    access: forMemberAndParents(member.householdId, member.id),
    where: [
      ['assigneeId', '==', member.id],
      ['status', 'in', undoneStatuses],
      ['dueDate', '<', today],
    ],
    newestFirstBy: 'dueDate',
    limit: 1,
  });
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
