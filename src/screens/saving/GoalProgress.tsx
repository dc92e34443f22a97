import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isPositive, isZero, shareOf } from '../../../domain/wallet/amount';
import { isFull, mayEditGoalsOf, missingFrom, type Goal } from '../../../domain/wallet/goal';
import { Button } from '../../components/Button';
import { Pills } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useWaitingRequests } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import { AskButton, askedForPill } from '../wallet/AskButton';

/** How far a goal has come, and what can be done about it. */
export function GoalProgress({ goal, memberId }: { goal: Goal; memberId: string }): ReactNode {
  const navigation = useNavigation();
  const { me, amountText } = useFamily();
  const askForGoal = useCommand('askForGoal');
  const { id: goalId, title, amount, unit, saved } = goal;
  const isLocked = useWaitingRequests().some((request) => request.goalId === goalId);
  if (isZero(amount)) return <Hint>{t('wallet.needsPrice')}</Hint>;

  const progress = isFull(goal)
    ? t('saving.savedUp')
    : t('saving.progress', {
        saved: amountText(saved, unit),
        missing: amountText(missingFrom(goal), unit),
      });

  const moveButton = (direction: 'putAside' | 'takeOut'): ReactNode => (
    <Button
      look={direction === 'putAside' ? 'secondary' : 'plain'}
      label={t(`saving.${direction}`)}
      spokenLabel={t(`saving.${direction}Named`, { title })}
      onPress={() => navigation.navigate('MoveSavings', { memberId, goal, direction })}
      className="grow"
    />
  );

  return (
    <View className="gap-2">
      <ProgressBar share={shareOf(saved, amount)} label={title} />
      {isLocked ? <Pills pills={[askedForPill()]} /> : <Hint>{progress}</Hint>}
      {!isLocked && mayEditGoalsOf(me, memberId) && (
        <View className="flex-row flex-wrap gap-2">
          {!isFull(goal) && moveButton('putAside')}
          {isFull(goal) && memberId === me.id && (
            <AskButton title={title} onAsk={() => askForGoal({ goalId })} />
          )}
          {isPositive(saved) && moveButton('takeOut')}
        </View>
      )}
    </View>
  );
}
