import { atPresentPrice, rewardOf } from '../../../domain/chores/chore';
import { mayTickFor, ticked } from '../../../domain/chores/lifecycle';
import { hasOpened, isUndone } from '../../../domain/chores/occurrence';
import { isLastStep } from '../../../domain/chores/steps';
import { useNow } from '../../context/ClockContext';
import { useViewer } from '../../context/FamilyContext';
import { useHome } from '../../context/HomeContext';
import { useMemberData } from '../../context/MemberDataContext';
import type { ShownOccurrence } from '../../data/outbox/withQueued';
import { useEnqueue } from '../sync/useOutbox';

export interface Ticking extends Record<'tick' | 'undo' | 'takeBack', (() => void) | undefined> {
  setStep: ((stepId: string, done: boolean) => void) | undefined;
  /** Whether a tick now would need no approval. */
  paysAtOnce: boolean;
}

/** What whoever holds this device can do with the work now. What they cannot is undefined. */
export function useTicking(occurrence: ShownOccurrence, { alwaysHasUndo = false } = {}): Ticking {
  const { household, today, memberOf } = useHome();
  const viewer = useViewer();
  const { outbox } = useMemberData();
  const now = useNow();
  const enqueue = useEnqueue();

  const { id: occurrenceId, assigneeId, heldTickId } = occurrence;
  const shownReward = rewardOf(atPresentPrice(occurrence, household));
  const input = { occurrenceId, doneBy: assigneeId };
  const command = {
    input,
    subject: occurrence.title,
    shownOn: occurrence.dueDate,
    shownCurrency: household.currency,
  };

  const doer = memberOf(assigneeId);
  const isWithinRights =
    doer !== undefined && doer.active && mayTickFor(viewer ?? doer, assigneeId);
  const canTick = isWithinRights && isUndone(occurrence) && hasOpened(occurrence, today);
  const paysAtOnce = canTick && ticked(occurrence, doer, now).status === 'approved';
  // A payment cannot be taken back, so its tick waits a moment first.
  const isHeld = paysAtOnce || alwaysHasUndo;

  function tick(): void {
    enqueue({ ...command, name: 'tickChore', shownReward, isHeld });
  }

  /** The last step goes as a tick, which counts even if the routine has gained a step meanwhile. */
  function setStep(stepId: string, done: boolean): void {
    if (done && isLastStep(occurrence, { stepId, by: assigneeId })) tick();
    else enqueue({ ...command, name: 'tickStep', input: { ...input, stepId, done } });
  }

  return {
    paysAtOnce,
    tick: canTick ? tick : undefined,
    setStep: canTick ? setStep : undefined,
    undo: heldTickId ? () => outbox.undo(heldTickId) : undefined,
    takeBack:
      isWithinRights && occurrence.status === 'submitted'
        ? () => enqueue({ ...command, name: 'takeBackTick' })
        : undefined,
  };
}
