import { atPresentPrice, rewardOf } from '../../../domain/chores/chore';
import { mayNudge } from '../../../domain/chores/lifecycle';
import { may } from '../../../domain/family/member';
import { useFamily } from '../../context/FamilyContext';
import { useToaster } from '../../context/ToastContext';
import type { ShownOccurrence } from '../../data/outbox/withQueued';
import { t } from '../../i18n/translate';
import { useCommand } from '../sync/useCommand';
import { useTicking, type Ticking } from './useTicking';

type ChoreActions = Ticking & Record<'approve' | 'nudge', (() => unknown) | undefined>;

/** What this member can do with the occurrence now. What they cannot is undefined. */
export function useChoreActions(occurrence: ShownOccurrence): ChoreActions {
  const { household, me } = useFamily();
  const { tell } = useToaster();
  const ticking = useTicking(occurrence);
  const reviewChore = useCommand('reviewChore');
  const sendNudge = useCommand('nudge');

  const occurrenceId = occurrence.id;
  const shownReward = rewardOf(atPresentPrice(occurrence, household));
  const canReview = occurrence.status === 'submitted' && !occurrence.isUnsent && may(me, 'approve');
  return {
    ...ticking,
    approve: canReview
      ? () => reviewChore({ occurrenceId, shownReward, verdict: 'approve' })
      : undefined,
    nudge:
      ticking.tick && mayNudge(me, occurrence)
        ? () => sendNudge({ occurrenceId }).then(() => tell(t('chores.nudged')))
        : undefined,
  };
}
