import * as v from 'valibot';
import {
  because,
  daySchema,
  idSchema,
  optionalText,
  requiredText,
  setOf,
  timeSchema,
  wholeNumber,
} from '../input';
import { limits, textLimits } from '../limits';
import { pictureSchema } from '../pictures';
import { calendarScheduleSchema } from '../schedule/schedule';

const termsSchema = v.pipe(
  v.object({
    title: requiredText(textLimits.title),
    picture: pictureSchema,
    /** With nobody picked, it is for the whole family. */
    memberIds: setOf(idSchema, limits.members),
    /** Both are null for an event that lasts all day. */
    startTime: v.nullish(timeSchema, null),
    endTime: v.nullish(timeSchema, null),
    /** How many days after its start it ends. */
    extraDays: v.optional(
      v.pipe(
        v.number(),
        v.integer(),
        v.minValue(0, because('endsBeforeStart')),
        v.maxValue(limits.eventDays, because('eventTooLong')),
      ),
      0,
    ),
    place: optionalText(textLimits.listItem),
    notes: optionalText(textLimits.notes),
    reminderMinutes: v.nullish(wholeNumber(0, limits.reminderOffsetMinutes), null),
  }),
  v.forward(
    v.check(
      ({ startTime, endTime, extraDays }) =>
        startTime === null
          ? endTime === null
          : endTime !== null && (extraDays > 0 || endTime > startTime),
      because('eventEndsTooEarly'),
    ),
    ['endTime'],
  ),
);

export type EventTerms = v.InferOutput<typeof termsSchema>;

const oneDaySchema = v.object({ eventId: idSchema, day: daySchema });

export const eventCommands = {
  saveEvent: v.intersect([
    v.object({
      eventId: idSchema,
      /** The day of a series whose place this new event takes. */
      replaces: v.nullish(oneDaySchema, null),
    }),
    termsSchema,
    calendarScheduleSchema,
  ]),
  deleteEvent: v.object({ eventId: idSchema }),
  deleteEventDay: oneDaySchema,
};
