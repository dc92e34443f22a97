import * as v from 'valibot';
import {
  because,
  daySchema,
  idSchema,
  optionalText,
  requiredText,
  setOf,
  timeSchema,
  typedWholeNumber,
  weekdaySchema,
  wholeNumber,
} from '../input';
import { limits, textLimits } from '../limits';
import { isDay } from '../time/days';
import { blankAsZero, cleanAmount, unitSchema } from '../wallet/typedAmount';
import { FORTNIGHT } from './absence';
import { sharings } from './chore';
import { keyOfOccurrence, occurrenceIdOf, type Status } from './occurrence';
import { repeats } from './schedule';
import { starterNames, starters } from './starters';

export const verdictSchema = v.picklist(['approve', 'reject']);
export type Verdict = v.InferOutput<typeof verdictSchema>;

const occurrenceIdSchema = v.pipe(
  v.string(),
  v.check((id) => {
    const key = keyOfOccurrence(id);
    return (
      occurrenceIdOf(key) === id &&
      v.is(idSchema, key.choreId) &&
      v.is(idSchema, key.assigneeId) &&
      isDay(key.dueDate)
    );
  }),
);

const oneOccurrenceSchema = v.object({ occurrenceId: occurrenceIdSchema });

const choreSchema = v.pipe(
  v.object({
    choreId: idSchema,
    title: requiredText(textLimits.title),
    notes: optionalText(textLimits.notes),
    picture: v.nullish(v.picklist(starterNames.map((name) => starters[name].picture)), null),
    assigneeIds: v.pipe(setOf(idSchema, limits.members), v.nonEmpty(because('pickSomeone'))),
    sharing: v.nullish(v.picklist(sharings), 'each'),
    dueDate: daySchema,
    dueTime: timeSchema,
    repeat: v.picklist(repeats),
    repeatDays: v.optional(setOf(weekdaySchema, 7), []),
    repeatEvery: v.optional(typedWholeNumber(1, limits.repeatEvery), 2),
    rewardAmount: blankAsZero,
    rewardUnit: unitSchema,
    requiresApproval: v.boolean(),
    reminderOffsetsMin: setOf(
      wholeNumber(0, limits.reminderOffsetMinutes),
      limits.remindersPerChore,
    ),
  }),
  v.forward(
    v.check(
      ({ repeat, repeatDays }) => repeat !== 'chosenDays' || repeatDays.length > 0,
      because('pickADay'),
    ),
    ['repeatDays'],
  ),
  cleanAmount('rewardAmount', 'rewardUnit', 'zeroOrMore'),
);

export const choreCommands = {
  saveChore: choreSchema,
  addChores: v.object({
    chores: v.pipe(v.array(choreSchema), v.maxLength(starterNames.length, because('tooMany'))),
  }),
  deleteChore: v.object({ choreId: idSchema }),
  deleteOccurrence: oneOccurrenceSchema,
  tickChore: oneOccurrenceSchema,
  takeBackTick: oneOccurrenceSchema,
  reviewChore: v.object({
    occurrenceId: occurrenceIdSchema,
    verdict: verdictSchema,
    note: optionalText(textLimits.reason),
  }),
  nudge: oneOccurrenceSchema,
  saveTrip: v.pipe(
    v.object({
      absenceId: idSchema,
      memberId: v.nullable(idSchema),
      from: daySchema,
      through: daySchema,
    }),
    v.forward(
      v.check(({ from, through }) => from <= through, because('endsBeforeStart')),
      ['through'],
    ),
  ),
  saveTwoHomes: v.object({
    memberId: idSchema,
    from: daySchema,
    awayDays: v.pipe(
      setOf(wholeNumber(0, FORTNIGHT - 1), FORTNIGHT),
      v.nonEmpty(because('pickADay')),
    ),
  }),
  deleteAbsence: v.object({ absenceId: idSchema }),
};

export interface ChoreResults {
  /** With the occurrence that it reached, which is another if the work had been moved. */
  tickChore: { occurrenceId: string; status: Status };
  takeBackTick: { occurrenceId: string };
}
