import type { Occurrence } from '../../../domain/chores/occurrence';
import { asOnBoard } from '../../../domain/devices/board';
import type { Device } from '../../../domain/devices/device';
import type { Member } from '../../../domain/family/member';
import type { List } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { addDays, type Day } from '../../../domain/time/days';
import { forMemberAndParents, forMembers, forParents } from '../live/access';
import { documentSource, mapSource, querySource, type Source } from '../live/source';
import { daysSource } from './chores';

/** How many days a board holds, and so works offline. */
export const BOARD_DAYS = 7;

export interface BoardWeek {
  /** The last day on which the board was online. */
  from: Day;
  occurrences: Occurrence[];
}

export function boardMemberSource(householdId: string, memberId: string): Source<Member | null> {
  return mapSource(
    documentSource(
      paths.members(householdId),
      memberId,
      forMemberAndParents(householdId, memberId),
    ),
    (member) => member && asOnBoard(member),
  );
}

export function boardWeekSource(member: Member, from: Day): Source<BoardWeek> {
  const days = daysSource(member, from, addDays(from, BOARD_DAYS - 1));
  return {
    ...mapSource(days, (occurrences) => ({ from, occurrences })),
    cacheKey: `board week ${member.id}`,
  };
}

export function boardsSource(householdId: string): Source<Device[]> {
  return querySource({
    path: paths.devices(householdId),
    access: forParents(householdId),
    where: [['board', '!=', null]],
  });
}

export function boardListsSource(householdId: string): Source<List[]> {
  return querySource({
    path: paths.lists(householdId),
    access: forMembers(householdId),
    where: [['type', '==', 'shopping']],
  });
}
