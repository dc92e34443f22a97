import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { latestById, sortBy } from '../collections';
import { idSchema, requiredText, setOf } from '../input';
import { limits, textLimits } from '../limits';
import { pictureSchema } from '../pictures';
import { after, HOUR } from '../time/durations';
import { isDone, isUndone, type Occurrence } from './occurrence';

/** One part of a chore. A chore that has any is a routine. */
export interface Step {
  id: string;
  title: string;
  picture: string | null;
}

/** It names who did it, as the chore can change hands halfway. */
export interface DoneStep {
  stepId: string;
  by: string;
}

/** A routine lies open from this long before it is due. */
const OPEN_AHEAD = 3 * HOUR;

export const stepsSchema = v.pipe(
  setOf(
    v.object({ id: idSchema, title: requiredText(textLimits.step), picture: pictureSchema }),
    limits.stepsPerChore,
  ),
  v.check((steps) => latestById(steps).length === steps.length),
);

export function isStepDone(
  occurrence: Occurrence,
  stepId: string,
  by = occurrence.assigneeId,
): boolean {
  return isDone(occurrence) || occurrence.doneSteps.some((step) => isEqual(step, { stepId, by }));
}

export function stepsLeft(occurrence: Occurrence, by = occurrence.assigneeId): Step[] {
  return occurrence.steps.filter(({ id }) => !isStepDone(occurrence, id, by));
}

/** The last step is the chore's tick and is never stored, so taking that back leaves it to do. */
export function isLastStep(occurrence: Occurrence, { stepId, by }: DoneStep): boolean {
  return stepsLeft(occurrence, by).every(({ id }) => id === stepId);
}

/** Whether this is the step that finished a routine that is now done. */
export function wasLastStep(occurrence: Occurrence, step: DoneStep): boolean {
  return isLastStep({ ...occurrence, status: 'open' }, step);
}

export function hasStep({ steps }: Occurrence, stepId: string): boolean {
  return steps.some(({ id }) => id === stepId);
}

export function withStep(occurrence: Occurrence, step: DoneStep, done: boolean): Occurrence {
  const others = occurrence.doneSteps.filter(
    (other) => hasStep(occurrence, other.stepId) && !isEqual(other, step),
  );
  return { ...occurrence, doneSteps: done ? [...others, step] : others };
}

/**
 * Of one person's routines, the one that lies open. With Morning at 08:00 and Bedtime at 19:00,
 * that is Morning from 05:00 until it is done, and Bedtime from 16:00 even if it is not.
 */
export function routineDueNext<Work extends Occurrence>(
  occurrences: readonly Work[],
  now: Date,
): Work | undefined {
  const near = occurrences.filter(
    (one) => one.steps.length > 0 && one.dueAt <= after(now, OPEN_AHEAD),
  );
  const isOvertaken = ({ dueAt }: Work): boolean =>
    near.some((other) => isDone(other) && other.dueAt > dueAt);
  const waiting = near.filter((one) => isUndone(one) && !isOvertaken(one));
  return sortBy(waiting, ({ dueAt }) => Math.abs(dueAt.getTime() - now.getTime()))[0];
}
