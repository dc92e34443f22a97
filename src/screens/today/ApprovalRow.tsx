import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Pills, pillsText, type PillProps } from '../../components/Pill';
import { ROW_FRAME } from '../../components/Row';
import { Hint, Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useChoreActions } from '../../hooks/chores/useChoreActions';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

interface Props {
  occurrence: ShownOccurrence;
  /** It no longer waits, and only keeps its place for a moment. */
  hasLeft: boolean;
}

export const ApprovalRow = memo(function ApprovalRow({ occurrence, hasLeft }: Props): ReactNode {
  const navigation = useNavigation();
  const { nameOf, today, amountText } = useFamily();
  const { approve } = useChoreActions(occurrence);
  const { id, choreId, title, assigneeId, dueDate, rewardAmount, rewardUnit, changedMeanwhile } =
    occurrence;
  const detail = `${formatRelativeDay(dueDate, today)} · ${amountText(rewardAmount, rewardUnit)}`;
  const pills: PillProps[] = changedMeanwhile
    ? [{ tone: 'warning', icon: 'history', text: t('today.changedMeanwhile') }]
    : [];

  return (
    <View className={`${ROW_FRAME} flex-row items-center pr-2.5`}>
      <Touch
        label={t('today.review', { title })}
        aria-valuetext={[detail, pillsText(pills)].join(' ').trim()}
        onPress={() => navigation.navigate('ChoreDetail', { choreId, occurrenceId: id })}
        className="flex-1 px-4 py-2"
      >
        <Text variant="strong" color={hasLeft ? 'soft' : 'ink'}>
          {title}
        </Text>
        <Hint>{detail}</Hint>
        <Pills pills={pills} />
      </Touch>
      {hasLeft ? (
        <Tile icon="done" tone="soft" />
      ) : (
        approve && (
          <IconButton
            look="primary"
            icon="thumb-up"
            label={t('today.approveFor', { title, name: nameOf(assigneeId) })}
            onPress={approve}
          />
        )
      )}
    </View>
  );
});
