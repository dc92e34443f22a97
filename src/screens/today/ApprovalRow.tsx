import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { ROW_FRAME } from '../../components/Row';
import { Hint, Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useChoreActions } from '../../hooks/chores/useChoreActions';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

export const ApprovalRow = memo(function ApprovalRow({
  occurrence,
}: {
  occurrence: ShownOccurrence;
}): ReactNode {
  const navigation = useNavigation();
  const { memberOf, nameOf, today, amountText } = useFamily();
  const { approve } = useChoreActions(occurrence);
  const { id, choreId, title, assigneeId, dueDate, rewardAmount, rewardUnit } = occurrence;
  const name = nameOf(assigneeId);
  const detail = [
    name,
    formatRelativeDay(dueDate, today),
    amountText(rewardAmount, rewardUnit),
  ].join(' · ');
  return (
    <View className={`${ROW_FRAME} flex-row items-center pr-3`}>
      <Touch
        label={t('today.review', { title })}
        aria-valuetext={detail}
        onPress={() => navigation.navigate('ChoreDetail', { choreId, occurrenceId: id })}
        className="flex-1 flex-row items-center gap-3 px-4 py-3"
      >
        <Avatar member={memberOf(assigneeId)} size={32} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Hint>{detail}</Hint>
        </View>
      </Touch>
      {approve && (
        <IconButton
          look="primary"
          icon="thumb-up"
          label={t('today.approveFor', { title, name })}
          onPress={approve}
        />
      )}
    </View>
  );
});
