import { range, sortBy } from '../collections';
import { addDays, addMonths, daysBetween, weekdayOf, type Day, type Weekday } from '../time/days';

export const simpleRepeats = ['none', 'daily', 'weekdays', 'weekly', 'monthly'] as const;
const customRepeats = ['chosenDays', 'everyFewDays', 'everyFewWeeks'] as const;
export const repeats = [...simpleRepeats, ...customRepeats] as const;
export type Repeat = (typeof repeats)[number];

export interface Schedule {
  /** The date that a series counts from. */
  dueDate: Day;
  repeat: Repeat;
  /** For `chosenDays`. */
  repeatDays: Weekday[];
  /** For `everyFewDays` and `everyFewWeeks`. */
  repeatEvery: number;
}

export interface ScheduledDay {
  day: Day;
  /** How many repeats came before this one. It decides whose turn it is. */
  index: number;
  previousDay: Day | null;
}

/** A run of days that repeats, and which of its days have the chore. */
interface Cycle {
  length: number;
  offsets: number[];
}

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const LONGEST_MONTH = 31;

function weekCycle(start: Day, weekdays: Weekday[]): Cycle {
  const offsets = range(7).filter((offset) => weekdays.includes(weekdayOf(addDays(start, offset))));
  return { length: 7, offsets };
}

function cycleOf({ dueDate, repeat, repeatDays, repeatEvery }: Schedule): Cycle {
  if (repeat === 'weekdays') return weekCycle(dueDate, MONDAY_TO_FRIDAY);
  if (repeat === 'chosenDays') return weekCycle(dueDate, repeatDays);
  const lengths = {
    none: 1,
    daily: 1,
    weekly: 7,
    monthly: LONGEST_MONTH,
    everyFewDays: repeatEvery,
    everyFewWeeks: 7 * repeatEvery,
  };
  return { length: lengths[repeat], offsets: [0] };
}

function dayOfRepeat(
  { dueDate, repeat }: Schedule,
  { length, offsets }: Cycle,
  index: number,
): Day {
  if (repeat === 'monthly') return addMonths(dueDate, index);
  const wholeCycles = Math.floor(index / offsets.length);
  return addDays(dueDate, wholeCycles * length + (offsets[index % offsets.length] ?? 0));
}

/** Skips whole cycles by arithmetic, so an old series costs no more than a new one. */
function firstIndexFrom(schedule: Schedule, cycle: Cycle, from: Day): number {
  const wholeCycles = Math.max(0, Math.floor(daysBetween(schedule.dueDate, from) / cycle.length));
  let index = wholeCycles * cycle.offsets.length;
  while (dayOfRepeat(schedule, cycle, index) < from) index += 1;
  return index;
}

/** The days of a series in a span, both ends included. A one-off has its day whatever the span. */
export function scheduledDays(schedule: Schedule, from: Day, through: Day): ScheduledDay[] {
  if (schedule.repeat === 'none') return [{ day: schedule.dueDate, index: 0, previousDay: null }];
  const cycle = cycleOf(schedule);
  const days: ScheduledDay[] = [];
  for (let index = firstIndexFrom(schedule, cycle, from); ; index += 1) {
    const day = dayOfRepeat(schedule, cycle, index);
    if (day > through) return days;
    days.push({
      day,
      index,
      previousDay: index === 0 ? null : dayOfRepeat(schedule, cycle, index - 1),
    });
  }
}

export function nextScheduledDay(schedule: Schedule, from: Day): Day {
  if (schedule.repeat === 'none') return schedule.dueDate;
  const cycle = cycleOf(schedule);
  return dayOfRepeat(schedule, cycle, firstIndexFrom(schedule, cycle, from));
}

const FURTHEST_MOVE = 3;

/** Where the work of a day is after an edit: a one-off's new day, or a series' nearest. */
export function dayMovedTo(schedule: Schedule, day: Day): Day {
  const nearby = scheduledDays(schedule, addDays(day, -FURTHEST_MOVE), addDays(day, FURTHEST_MOVE));
  return sortBy(nearby, (one) => Math.abs(daysBetween(day, one.day)))[0]?.day ?? day;
}
