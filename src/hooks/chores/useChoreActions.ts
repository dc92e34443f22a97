import { rewardOf } from '../../../domain/chores/chore';
import { mayNudge, mayTickFor, ticked } from '../../../domain/chores/lifecycle';
import { hasOpened, isUndone } from '../../../domain/chores/occurrence';
import { may } from '../../../domain/family/member';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useToaster } from '../../context/ToastContext';
import type { ShownOccurrence } from '../../data/outbox/withQueued';
import { t } from '../../i18n/translate';
import { useCommand } from '../sync/useCommand';
import { useEnqueue } from '../sync/useOutbox';

type ChoreActions = Record<
  'tick' | 'undo' | 'takeBack' | 'approve' | 'nudge',
  (() => unknown) | undefined
> & {
  /** Whether a tick now would need no approval. */
  paysAtOnce: boolean;
};

/** What this member can do with the occurrence now. What they cannot is undefined. */
export function useChoreActions(occurrence: ShownOccurrence): ChoreActions {
  const { me, today, memberOf } = useFamily();
  const { outbox } = useMemberData();
  const { tell } = useToaster();
  const now = useNow();
  const enqueue = useEnqueue();
  const reviewChore = useCommand('reviewChore');
  const sendNudge = useCommand('nudge');

  const { id: occurrenceId, assigneeId, heldTickId } = occurrence;
  const shownReward = rewardOf(occurrence);
  const command = {
    input: { occurrenceId, doneBy: assigneeId },
    subject: occurrence.title,
    shownOn: occurrence.dueDate,
  };

  const doer = memberOf(assigneeId);
  const isWithinRights = doer !== undefined && doer.active && mayTickFor(me, assigneeId);
  const canTick = isWithinRights && isUndone(occurrence) && hasOpened(occurrence, today);
  const paysAtOnce = canTick && ticked(occurrence, doer, now).status === 'approved';
  const isSubmitted = occurrence.status === 'submitted';
  const canReview = isSubmitted && !occurrence.isUnsent && may(me, 'approve');

  return {
    paysAtOnce,
    // A payment cannot be taken back, so its tick waits a moment first.
    tick: canTick
      ? () => enqueue({ ...command, name: 'tickChore', shownReward, isHeld: paysAtOnce })
      : undefined,
    undo: heldTickId ? () => outbox.undo(heldTickId) : undefined,
    takeBack:
      isWithinRights && isSubmitted
        ? () => enqueue({ ...command, name: 'takeBackTick' })
        : undefined,
    approve: canReview
      ? () => reviewChore({ occurrenceId, shownReward, verdict: 'approve' })
      : undefined,
    nudge:
      canTick && mayNudge(me, occurrence)
        ? () => sendNudge({ occurrenceId }).then(() => tell(t('chores.nudged')))
        : undefined,
  };
}
