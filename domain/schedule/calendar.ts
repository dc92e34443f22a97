import { union } from '../collections';
import {
  addDays,
  addMonths,
  daysBetween,
  nextWeekday,
  startOfMonth,
  startOfWeek,
  weekdayOf,
  type Day,
  type Weekday,
} from '../time/days';
import type { Schedule, WeekOfMonth } from './schedule';

/** A schedule whose days follow from the calendar alone. `weekStart` says where weeks divide. */
export type Calendar = Exclude<Schedule, { repeat: 'afterDone' }> & { weekStart: Weekday };

/** The stretch of time that comes round again, such as a fortnight or a month. */
interface Period {
  /** In days, at its longest. */
  length: number;
  /** The scheduled days of the period with this number, in order. There is always one. */
  daysOf(number: number): Day[];
}

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const LONGEST_MONTH = 31;

function everyDays({ dueDate }: Calendar, days: number): Period {
  return { length: days, daysOf: (number) => [addDays(dueDate, number * days)] };
}

function everyWeeks({ dueDate, weekStart }: Calendar, weeks: number, weekdays: Weekday[]): Period {
  const weekOf = (number: number): Day =>
    addDays(startOfWeek(dueDate, weekStart), number * 7 * weeks);
  return {
    length: 7 * weeks,
    daysOf: (number) => weekdays.map((weekday) => nextWeekday(weekOf(number), weekday)).sort(),
  };
}

function everyMonths({ dueDate }: Calendar, months: number): Period {
  return {
    length: LONGEST_MONTH * months,
    daysOf: (number) => [addMonths(dueDate, number * months)],
  };
}

function weekdaysOfMonth(month: Day, weeks: WeekOfMonth[], weekdays: Weekday[]): Day[] {
  const firstDays = weeks.map((week) =>
    week === -1 ? addDays(addMonths(month, 1), -7) : addDays(month, 7 * (week - 1)),
  );
  // The fourth Friday is often the last one too.
  return union(
    ...firstDays.map((day) => weekdays.map((weekday) => nextWeekday(day, weekday))),
  ).sort();
}

function periodOf(calendar: Calendar): Period {
  switch (calendar.repeat) {
    case 'none':
    case 'daily':
      return everyDays(calendar, 1);
    case 'everyFewDays':
      return everyDays(calendar, calendar.repeatEvery);
    case 'weekly':
      return everyDays(calendar, 7);
    case 'weekdays':
      return everyWeeks(calendar, 1, MONDAY_TO_FRIDAY);
    case 'chosenDays':
      return everyWeeks(calendar, 1, calendar.repeatDays);
    case 'everyFewWeeks': {
      const { dueDate, repeatEvery, repeatDays } = calendar;
      return everyWeeks(
        calendar,
        repeatEvery,
        repeatDays.length > 0 ? repeatDays : [weekdayOf(dueDate)],
      );
    }
    case 'monthly':
      return everyMonths(calendar, 1);
    case 'everyFewMonths':
      return everyMonths(calendar, calendar.repeatEvery);
    case 'monthlyByWeekday': {
      const { dueDate, repeatWeeks, repeatDays } = calendar;
      const monthOf = (number: number): Day => addMonths(startOfMonth(dueDate), number);
      return {
        length: LONGEST_MONTH,
        daysOf: (number) => weekdaysOfMonth(monthOf(number), repeatWeeks, repeatDays),
      };
    }
  }
}

/** Starts a period or more before the day, by arithmetic, so an old series costs no more than a new one. */
function* daysAround(calendar: Calendar, day: Day): Generator<Day> {
  const { length, daysOf } = periodOf(calendar);
  const { dueDate } = calendar;
  const lastDay = calendar.repeat === 'none' ? dueDate : calendar.lastDay;

  for (
    let number = Math.max(0, Math.floor(daysBetween(dueDate, day) / length) - 1);
    ;
    number += 1
  ) {
    for (const one of daysOf(number)) {
      if (lastDay !== null && one > lastDay) return;
      if (one >= dueDate) yield one;
    }
  }
}

/** The days from this one on. It ends only if the schedule does. */
export function* daysFrom(calendar: Calendar, from: Day): Generator<Day> {
  for (const day of daysAround(calendar, from)) {
    if (day >= from) yield day;
  }
}

/** Both ends included. */
export function scheduledDays(calendar: Calendar, from: Day, through: Day): Day[] {
  const days: Day[] = [];
  for (const day of daysFrom(calendar, from)) {
    if (day > through) break;
    days.push(day);
  }
  return days;
}

export function nextScheduledDay(calendar: Calendar, from: Day): Day | null {
  const [next = null] = daysFrom(calendar, from);
  return next;
}

export function scheduledDayBefore(calendar: Calendar, day: Day): Day | null {
  let previous: Day | null = null;
  for (const one of daysAround(calendar, day)) {
    if (one >= day) break;
    previous = one;
  }
  return previous;
}
