import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isZero } from '../../../domain/wallet/amount';
import { isFull, mayEditGoalsOf, type Goal } from '../../../domain/wallet/goal';
import { IconButton } from '../../components/Button';
import { Pills, type PillProps } from '../../components/Pill';
import { Row, ROW_FRAME } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { useWallet } from '../../hooks/wallet/useWallet';
import { formatPercent } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { GoalProgress } from './GoalProgress';

function GoalCard({ goal, memberId }: { goal: Goal; memberId: string }): ReactNode {
  const navigation = useNavigation();
  const { me, amountText } = useFamily();
  const { title, picture, amount, unit, sharePercent } = goal;
  const pills: PillProps[] = isZero(amount)
    ? []
    : [{ tone: 'accent', text: amountText(amount, unit) }];
  if (sharePercent > 0 && !isFull(goal))
    pills.push({
      tone: 'success',
      text: t('saving.takesShare', { percent: formatPercent(sharePercent) }),
    });
  return (
    <View className={`${ROW_FRAME} gap-3 p-4`}>
      <View className="flex-row items-center gap-3">
        <Tile icon="savings" picture={picture} size={52} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{title}</Text>
          <Pills pills={pills} />
        </View>
        {mayEditGoalsOf(me, memberId) && (
          <IconButton
            look="quiet"
            icon="edit"
            label={t('saving.editNamed', { title })}
            onPress={() => navigation.navigate('GoalEditor', { memberId, goal })}
          />
        )}
      </View>
      <GoalProgress goal={goal} memberId={memberId} />
    </View>
  );
}

export function GoalList({ memberId }: { memberId: string }): ReactNode {
  const navigation = useNavigation();
  const { me } = useFamily();
  const goals = useWallet(memberId).data?.goals ?? [];
  return (
    <>
      {goals.length > 0 && <SectionLabel text={t('saving.goals')} />}
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} memberId={memberId} />
      ))}
      {mayEditGoalsOf(me, memberId) && (
        <Row
          icon="savings"
          title={t('saving.newGoal')}
          detail={t('saving.newGoalText')}
          onPress={() => navigation.navigate('GoalEditor', { memberId })}
        />
      )}
    </>
  );
}
