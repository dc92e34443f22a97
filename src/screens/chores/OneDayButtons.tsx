import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { Button } from '../../components/Button';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

/** Changes this day alone, for a member who may edit the chore. */
export function OneDayButtons({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const navigation = useNavigation();
  const { members } = useFamily();
  const skip = useCommand('deleteOccurrence');
  const restore = useCommand('restoreOccurrence');
  const { id: occurrenceId, dueDate, assigneeId, status, sharing } = occurrence;

  if (status === 'skipped')
    return (
      <Button
        look="secondary"
        icon="undo"
        label={t('chores.undoSkip')}
        onPress={() => restore({ occurrenceId })}
      />
    );
  if (!isUndone(occurrence)) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        look="secondary"
        label={t('chores.move')}
        onPress={() => navigation.navigate('MoveChore', { occurrenceId, dueDate })}
        className="grow"
      />
      {sharing !== 'firstCome' && members.length > 1 && (
        <Button
          look="secondary"
          label={t('chores.give')}
          onPress={() => navigation.navigate('GiveChore', { occurrenceId, assigneeId })}
          className="grow"
        />
      )}
      <Button
        look="secondary"
        label={t('chores.skip')}
        onPress={() => skip({ occurrenceId })}
        className="grow"
      />
    </View>
  );
}
