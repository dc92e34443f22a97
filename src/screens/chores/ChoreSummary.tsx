import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Chore } from '../../../domain/chores/chore';
import { Card } from '../../components/Card';
import { Pills, type PillProps } from '../../components/Pill';
import { Hint, Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { chorePills, reminderText } from './choreWording';

interface Props {
  chore: Chore;
  /** False where one day's card lists them, with their ticks. */
  showsSteps: boolean;
}

export function ChoreSummary({ chore, showsSteps }: Props): ReactNode {
  const family = useFamily();
  const pills: PillProps[] = [
    ...chorePills(chore, family),
    { text: chore.requiresApproval ? t('chores.needsApproval') : t('chores.paysAtOnce') },
    ...chore.reminderOffsetsMin.map((minutes): PillProps => ({
      icon: 'notifications',
      text: reminderText(minutes),
    })),
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Tile icon="task-alt" picture={chore.picture} size={56} />
        <View className="flex-1">
          <Text variant="heading">{chore.title}</Text>
          <Hint>
            {chore.archived
              ? t('chores.archived')
              : formatList(chore.assigneeIds.map(family.nameOf))}
          </Hint>
        </View>
      </View>
      <Pills pills={pills} />
      {showsSteps &&
        chore.steps.map(({ id, title, picture }) => (
          <View key={id} className="flex-row items-center gap-3">
            <Tile icon="task-alt" picture={picture} size={36} />
            <Text className="flex-1">{title}</Text>
          </View>
        ))}
      {chore.notes && <Text selectable>{chore.notes}</Text>}
    </Card>
  );
}
