import { mayNudge, mayTickFor } from '../../../domain/chores/lifecycle';
import { hasOpened, isUndone } from '../../../domain/chores/occurrence';
import { may } from '../../../domain/family/member';
import { useFamily } from '../../context/FamilyContext';
import { useToaster } from '../../context/ToastContext';
import type { ShownOccurrence } from '../../data/outbox/withQueued';
import { t } from '../../i18n/translate';
import { useCommand } from '../sync/useCommand';
import { useEnqueue } from '../sync/useOutbox';

type ChoreActions = Record<'tick' | 'takeBack' | 'approve' | 'nudge', (() => unknown) | undefined>;

/** What this member can do with the occurrence now. What they cannot is undefined. */
export function useChoreActions(occurrence: ShownOccurrence): ChoreActions {
  const { me, today, memberOf } = useFamily();
  const { tell } = useToaster();
  const enqueue = useEnqueue();
  const reviewChore = useCommand('reviewChore');
  const sendNudge = useCommand('nudge');

  const input = { occurrenceId: occurrence.id };
  const subject = occurrence.title;
  const isWithinRights =
    mayTickFor(me, occurrence) && Boolean(memberOf(occurrence.assigneeId)?.active);
  const canTick = isWithinRights && isUndone(occurrence) && hasOpened(occurrence, today);
  const isSubmitted = occurrence.status === 'submitted';
  const canReview = isSubmitted && !occurrence.isUnsent && may(me, 'approve');
  const canNudge = canTick && mayNudge(me, occurrence);

  return {
    tick: canTick ? () => enqueue({ name: 'tickChore', input, subject }) : undefined,
    takeBack:
      isWithinRights && isSubmitted
        ? () => enqueue({ name: 'takeBackTick', input, subject })
        : undefined,
    approve: canReview ? () => reviewChore({ ...input, verdict: 'approve' }) : undefined,
    nudge: canNudge ? () => sendNudge(input).then(() => tell(t('chores.nudged'))) : undefined,
  };
}
