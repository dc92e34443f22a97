import { isDone } from '../../../domain/chores/occurrence';
import { hasStep, isLastStep, wasLastStep, withStep } from '../../../domain/chores/steps';
import type { CommandInput } from '../../../domain/commands';
import { Refusal } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { writeOccurrence } from './occurrences';
import { openTick, requireTickable, takeBackTick, tickChore } from './tickChore';

export async function tickStep(
  scope: CommandScope,
  input: CommandInput<'tickStep'>,
): Promise<void> {
  const { stepId, done } = input;
  const { occurrence, doerId } = await openTick(scope, input);
  if (!hasStep(occurrence, stepId)) throw new Refusal('stepGone');
  const step = { stepId, by: doerId };

  if (isDone(occurrence) && occurrence.assigneeId === doerId) {
    // Any other step is old news, from a device that had not seen the routine finished.
    if (!done && wasLastStep(occurrence, step)) await takeBackTick(scope, input);
    return;
  }

  await requireTickable(scope, occurrence);
  if (done && isLastStep(occurrence, step)) await tickChore(scope, input);
  else writeOccurrence(scope, withStep(occurrence, step, done));
}
