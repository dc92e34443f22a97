import type { Occurrence } from '../chores/occurrence';
import { totalOfTallies, type Tally, type TallyTotals } from '../chores/tally';
import { groupBy, range } from '../collections';
import type { CurrencyState } from '../family/currency';
import { addDays, daysBetween, startOfWeek, type Day, type Weekday } from '../time/days';

const CHART_WEEKS = 8;

export interface WeekFigures extends TallyTotals {
  /** What is done, and what is undone and past its time. Work that is not yet due is left out. */
  due: number;
}

export interface Charts {
  /** The first day of each week, oldest first. */
  weeks: Day[];
  lines: { memberId: string; figures: WeekFigures[] }[];
}

export function chartSpan(today: Day, weekStart: Weekday): { from: Day; through: Day } {
  const thisWeek = startOfWeek(today, weekStart);
  return { from: addDays(thisWeek, -7 * (CHART_WEEKS - 1)), through: addDays(thisWeek, 6) };
}

export function buildCharts(
  household: CurrencyState,
  from: Day,
  memberIds: readonly string[],
  tallies: readonly Tally[],
  overdue: readonly Pick<Occurrence, 'assigneeId' | 'dueDate'>[],
): Charts {
  const cellOf = (memberId: string, day: Day): string =>
    `${memberId} ${Math.floor(daysBetween(from, day) / 7)}`;
  const talliesByCell = groupBy(tallies, ({ memberId, day }) => cellOf(memberId, day));
  const overdueByCell = groupBy(overdue, ({ assigneeId, dueDate }) => cellOf(assigneeId, dueDate));

  function figuresOf(cell: string): WeekFigures {
    const totals = totalOfTallies(talliesByCell.get(cell) ?? [], household);
    return { ...totals, due: totals.done + (overdueByCell.get(cell)?.length ?? 0) };
  }

  const weeks = range(CHART_WEEKS).map((index) => addDays(from, 7 * index));
  const lines = memberIds.map((memberId) => ({
    memberId,
    figures: weeks.map((week) => figuresOf(cellOf(memberId, week))),
  }));
  return { weeks, lines };
}

/** A whole percentage, or null for a week in which nothing was due. */
export function completionRate({ done, due }: Pick<WeekFigures, 'done' | 'due'>): number | null {
  return due === 0 ? null : Math.round((100 * done) / due);
}
