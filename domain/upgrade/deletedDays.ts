import { isAway } from '../chores/absence';
import type { Chore } from '../chores/chore';
import { skipped } from '../chores/lifecycle';
import type { Occurrence } from '../chores/occurrence';
import { vacant } from '../chores/planning/fillSlot';
import { latestById } from '../collections';
import { scheduledDayBefore, scheduledDays, type Calendar } from '../schedule/calendar';
import { addDays, type Day } from '../time/days';
import type { DeletedDay } from './format1';
import type { Upgrading } from './upgrading';

type Series = Chore & Calendar;

/** Format 1 counted turns from the first date, and passed over whoever was away. */
function whoseTurn({ household, occurrences }: Upgrading, series: Series, day: Day): string[] {
  const { assigneeIds, dueDate } = series;
  const index = scheduledDays(series, dueDate, day).indexOf(day);
  // A skip uses up a turn, so one too many would shift the rota.
  if (index === -1 || occurrences.some(({ plannedDay }) => plannedDay === day)) return [];

  const turn = index % assigneeIds.length;
  const inOrder = [...assigneeIds.slice(turn), ...assigneeIds.slice(0, turn)];
  const atHome = inOrder.filter((id) => !isAway(household.absences, id, day));
  return (atHome.length > 0 ? atHome : inOrder).slice(0, 1);
}

function skipsOn(
  upgrading: Upgrading,
  series: Series,
  { day, assigneeId }: DeletedDay,
): Occurrence[] {
  const people =
    series.sharing === 'turns' ? whoseTurn(upgrading, series, day) : series.assigneeIds;
  const previous = scheduledDayBefore(series, day);
  return people
    .filter((id) => (assigneeId === null || assigneeId === id) && upgrading.activeIds.includes(id))
    .map((plannedFor) =>
      vacant(upgrading, {
        kind: 'calendar',
        plannedFor,
        plannedDay: day,
        opensOn: previous && addDays(previous, 1),
        carriedThrough: day,
        queueAfter: null,
      }),
    )
    .map((occurrence) => skipped(occurrence, upgrading.now));
}

/** The skipped occurrences that take the place of a running series' deleted days. */
export function skipsFor(upgrading: Upgrading, deletedDays: readonly DeletedDay[]): Occurrence[] {
  const { chore, occurrences } = upgrading;
  if (chore.deleted || chore.repeat === 'none' || chore.repeat === 'afterDone') return [];
  const storedIds = new Set(occurrences.map(({ id }) => id));
  const skips = deletedDays.flatMap((deletedDay) => skipsOn(upgrading, chore, deletedDay));
  return latestById(skips).filter(({ id }) => !storedIds.has(id));
}
