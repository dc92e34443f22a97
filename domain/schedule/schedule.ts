import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { because, daySchema, setOf, typedWholeNumber, weekdaySchema } from '../input';
import { limits } from '../limits';

export const simpleRepeats = ['none', 'daily', 'weekdays', 'weekly', 'monthly'] as const;
export const repeats = [
  ...simpleRepeats,
  'chosenDays',
  'everyFewDays',
  'everyFewWeeks',
  'everyFewMonths',
  'monthlyByWeekday',
  'afterDone',
] as const;
export type Repeat = (typeof repeats)[number];

/** The first to fourth such weekday of a month, and the last. */
export const weeksOfMonth = [1, 2, 3, 4, -1] as const;
export type WeekOfMonth = (typeof weeksOfMonth)[number];

const span = {
  /** A one-off's day, or the day that a series counts from. */
  dueDate: daySchema,
  lastDay: v.nullish(daySchema, null),
};
const repeatEvery = v.optional(typedWholeNumber(1, limits.repeatEvery), 2);
const weekdays = setOf(weekdaySchema, 7);
const repeatDays = v.optional(v.pipe(weekdays, v.nonEmpty(because('pickADay'))), []);

/** Fields that belong to another kind of repeat are dropped. */
export const calendarScheduleSchema = v.variant('repeat', [
  v.object({ ...span, repeat: v.picklist(simpleRepeats) }),
  v.object({ ...span, repeat: v.literal('chosenDays'), repeatDays }),
  v.object({ ...span, repeat: v.picklist(['everyFewDays', 'everyFewMonths']), repeatEvery }),
  // With no days picked, it keeps to the weekday of its first date.
  v.object({
    ...span,
    repeat: v.literal('everyFewWeeks'),
    repeatEvery,
    repeatDays: v.optional(weekdays, []),
  }),
  v.object({
    ...span,
    repeat: v.literal('monthlyByWeekday'),
    repeatDays,
    repeatWeeks: v.optional(
      v.pipe(
        setOf(v.picklist(weeksOfMonth), weeksOfMonth.length),
        v.nonEmpty(because('pickAWeek')),
      ),
      [],
    ),
  }),
]);

export const scheduleSchema = v.variant('repeat', [
  ...calendarScheduleSchema.options,
  v.object({ ...span, repeat: v.literal('afterDone'), repeatEvery }),
]);

export type Schedule = v.InferOutput<typeof scheduleSchema>;

export const scheduleFields = [
  'dueDate',
  'lastDay',
  'repeat',
  'repeatEvery',
  'repeatDays',
  'repeatWeeks',
] as const;

/** Just the schedule, out of anything that has one. */
export function scheduleOf(source: Schedule): Schedule {
  return v.parse(scheduleSchema, source);
}

export function hasSameSchedule(first: Schedule, second: Schedule): boolean {
  return isEqual(scheduleOf(first), scheduleOf(second));
}
