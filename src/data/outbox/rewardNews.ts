import isEqual from 'fast-deep-equal';
import { rewardOf, type ChoreReward } from '../../../domain/chores/chore';
import { formatAmount } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { QueuedCommand } from './queued';

/** What to tell a member whose tick met another reward than the one that they saw. */
export function rewardNews(
  command: QueuedCommand,
  answer: ChoreReward | void,
  currency: string | undefined,
): string | null {
  if (command.name !== 'tickChore' || !command.shownReward || !answer || !currency) return null;
  if (isEqual(command.shownReward, rewardOf(answer))) return null;

  const { subject, shownReward, shownCurrency = currency } = command;
  return t('chores.rewardWasChanged', {
    title: subject,
    before: formatAmount(shownReward.rewardAmount, shownReward.rewardUnit, shownCurrency),
    after: formatAmount(answer.rewardAmount, answer.rewardUnit, currency),
  });
}
