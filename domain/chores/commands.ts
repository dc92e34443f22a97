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
import { scheduleSchema } from '../schedule/schedule';
import { isDay } from '../time/days';
import { blankAsZero, cleanAmount, unitSchema } from '../wallet/typedAmount';
import { FORTNIGHT } from './absence';
import { sharings, type ChoreReward } from './chore';
import { keyOfOccurrence, occurrenceIdOf, type Status } from './occurrence';
import { routineNames } from './starterRoutines';
import { ageGroups, starterNames } from './starters';
import { stepsSchema } from './steps';

export const verdictSchema = v.picklist(['approve', 'reject']);
export type Verdict = v.InferOutput<typeof verdictSchema>;

const occurrenceIdSchema = v.pipe(
  v.string(),
  v.check((id) => {
    const key = keyOfOccurrence(id);
    return (
      occurrenceIdOf(key) === id &&
      v.is(idSchema, key.choreId) &&
      v.is(idSchema, key.plannedFor) &&
      isDay(key.plannedDay)
    );
  }),
);

const oneOccurrenceSchema = v.object({ occurrenceId: occurrenceIdSchema });

const tickSchema = v.object({
  occurrenceId: occurrenceIdSchema,
  /** Whose it was on the phone that ticked. It may have been given away since. */
  doneBy: v.nullish(idSchema, null),
});

const approvalFields = {
  occurrenceId: occurrenceIdSchema,
  /** What the parent saw. An approval is refused if the work would now pay something else. */
  shownReward: v.nullish(v.object({ rewardAmount: v.string(), rewardUnit: unitSchema }), null),
};

const termsSchema = v.pipe(
  v.object({
    choreId: idSchema,
    title: requiredText(textLimits.title),
    notes: optionalText(textLimits.notes),
    picture: pictureSchema,
    steps: v.nullish(stepsSchema, []),
    assigneeIds: v.pipe(setOf(idSchema, limits.members), v.nonEmpty(because('pickSomeone'))),
    sharing: v.nullish(v.picklist(sharings), 'each'),
    isOptional: v.optional(v.boolean(), false),
    dueTime: timeSchema,
    rewardAmount: blankAsZero,
    rewardUnit: unitSchema,
    requiresApproval: v.boolean(),
    reminderOffsetsMin: setOf(
      wholeNumber(0, limits.reminderOffsetMinutes),
      limits.remindersPerChore,
    ),
  }),
  cleanAmount('rewardAmount', 'rewardUnit', 'zeroOrMore'),
);

const choreSchema = v.pipe(
  v.intersect([termsSchema, scheduleSchema]),
  v.forward(
    v.check(
      ({ repeat, sharing, assigneeIds }) =>
        repeat !== 'afterDone' || sharing === 'turns' || assigneeIds.length === 1,
      because('afterDoneShared'),
    ),
    ['sharing'],
  ),
);

const STARTER_COUNT = starterNames.length + routineNames.length * ageGroups.length;

export const choreCommands = {
  saveChore: choreSchema,
  addChores: v.object({
    chores: v.pipe(v.array(choreSchema), v.maxLength(STARTER_COUNT, because('tooMany'))),
  }),
  deleteChore: v.object({ choreId: idSchema }),
  /** Skips it. */
  deleteOccurrence: oneOccurrenceSchema,
  restoreOccurrence: oneOccurrenceSchema,
  rescheduleOccurrence: v.object({ occurrenceId: occurrenceIdSchema, dueDate: daySchema }),
  reassignOccurrence: v.object({ occurrenceId: occurrenceIdSchema, assigneeId: idSchema }),
  tickChore: tickSchema,
  tickStep: v.object({ ...tickSchema.entries, stepId: idSchema, done: v.boolean() }),
  takeBackTick: tickSchema,
  approveChores: v.object({ approvals: setOf(v.object(approvalFields), limits.approvalsAtOnce) }),
  reviewChore: v.object({
    ...approvalFields,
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
  tickChore: ChoreReward & { status: Status };
}
