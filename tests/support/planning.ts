import type { Absence } from '../../domain/chores/absence';
import type { Chore } from '../../domain/chores/chore';
import type { Occurrence } from '../../domain/chores/occurrence';
import { planOccurrences } from '../../domain/chores/planning/plan';
import type { Planning } from '../../domain/chores/planning/planning';
import { sortBy } from '../../domain/collections';
import { addDays } from '../../domain/time/days';
import { dayAt } from '../../domain/time/zones';

export const people = ['sam', 'mia', 'jo', 'alex'];

/** As much of a chore as the planner reads. Unless told otherwise: Sam's, daily from 1 February. */
export function choreWith(fields: Partial<Chore>) {
  return {
    id: 'dishes',
    assigneeIds: ['sam'],
    sharing: 'each',
    repeat: 'daily',
    dueDate: '2027-02-01',
    lastDay: null,
    dueTime: '18:00',
    reminderOffsetsMin: [30],
    plannedFrom: '2027-01-01',
    ...fields,
  } as Chore;
}

interface Circumstances extends Partial<Pick<Planning, 'now' | 'from' | 'queue'>> {
  absences?: Absence[];
  days?: number;
}

/** Plans in UTC. Unless told otherwise: two weeks, on the morning of Monday 1 February. */
export function plan(
  chore: Chore,
  existing: readonly Occurrence[] = [],
  {
    now = new Date('2027-02-01T09:00Z'),
    from = dayAt(now, 'UTC'),
    queue = [],
    absences = [],
    days = 14,
  }: Circumstances = {},
) {
  const planning = {
    chore,
    household: { timeZone: 'UTC', dayBeforeZoneChange: null, absences },
    activeIds: people,
    from,
    through: addDays(from, days),
    queue,
    now,
  };
  return sortBy(
    planOccurrences(planning, existing),
    ({ plannedDay }) => plannedDay,
    ({ id }) => id,
  );
}
