import type { ReactNode } from 'react';
import { difference, exceeds, shareOf } from '../../../domain/wallet/amount';
import type { Reward } from '../../../domain/wallet/spending';
import { ProgressBar } from '../../components/ProgressBar';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useFree } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import { AskButton } from './AskButton';

/** How far a child's free balance goes towards a reward and, once it is enough, a way to ask. */
export function RewardProgress({
  reward: { id, title, amount, unit },
}: {
  reward: Reward;
}): ReactNode {
  const { me, amountText } = useFamily();
  const askForReward = useCommand('askForReward');
  const free = useFree(me.id, unit);
  if (!exceeds(amount, free))
    return <AskButton title={title} onAsk={() => askForReward({ rewardId: id })} />;

  const toGo = t('wallet.toGo', { amount: amountText(difference(amount, free, unit), unit) });
  return (
    <>
      <ProgressBar share={shareOf(free, amount)} label={toGo} />
      <Hint>{toGo}</Hint>
    </>
  );
}
