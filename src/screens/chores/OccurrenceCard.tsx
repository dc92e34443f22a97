import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mayEditChore, type Chore } from '../../../domain/chores/chore';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { afterConfirming } from '../../components/confirm';
import { Pills } from '../../components/Pill';
import { Hint, Text } from '../../components/Text';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useChoreActions } from '../../hooks/chores/useChoreActions';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { useCommand } from '../../hooks/sync/useCommand';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { occurrencePills } from './choreWording';

function ReviewHistory({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { nameOf, instantText } = useFamily();
  const { rejections, completedAt, status, reviewedBy, note } = occurrence;
  return (
    <>
      {rejections.map((rejection, index) => (
        <View key={index} className="gap-1 rounded-field bg-warning-tint px-4 py-3">
          <Text variant="tag" color="warning">
            {t('chores.sentBackBy', {
              name: nameOf(rejection.by),
              time: instantText(rejection.at),
            })}
          </Text>
          {rejection.note && <Text>{rejection.note}</Text>}
        </View>
      ))}
      {completedAt && <Hint>{t('chores.tickedAt', { time: instantText(completedAt) })}</Hint>}
      {status === 'approved' && reviewedBy && (
        <Hint>
          {[t('chores.approvedBy', { name: nameOf(reviewedBy) }), note].filter(Boolean).join(': ')}
        </Hint>
      )}
    </>
  );
}

/** One person's chore on one day, with all that can be done about it. */
export function OccurrenceCard({
  occurrence,
  chore,
}: {
  occurrence: ShownOccurrence;
  chore: Chore | null;
}): ReactNode {
  const navigation = useNavigation();
  const family = useFamily();
  const now = useNow();
  const { tick, takeBack, approve, nudge } = useChoreActions(occurrence);
  const deleteOccurrence = useCommand('deleteOccurrence');
  const { id: occurrenceId, assigneeId, dueDate } = occurrence;
  const deleteQuestion = {
    title: t('chores.deleteOneTitle'),
    message: t('chores.deleteOneText'),
    action: t('common.delete'),
  };

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar member={family.memberOf(assigneeId)} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{`${family.nameOf(assigneeId)} · ${formatRelativeDay(dueDate, family.today)}`}</Text>
          <Pills pills={occurrencePills(occurrence, family, now)} />
        </View>
      </View>
      <ReviewHistory occurrence={occurrence} />
      {occurrence.status !== 'approved' && (
        <View className="flex-row flex-wrap gap-2">
          {tick && (
            <Button icon="check" label={t('chores.markDone')} onPress={tick} className="grow" />
          )}
          {approve && (
            <Button
              icon="thumb-up"
              label={t('chores.approve')}
              onPress={approve}
              className="grow"
            />
          )}
          {approve && (
            <Button
              look="secondary"
              icon="replay"
              label={t('chores.reject')}
              onPress={() =>
                navigation.navigate('ReviewChore', { occurrenceId, verdict: 'reject' })
              }
              className="grow"
            />
          )}
          {approve && (
            <Button
              look="plain"
              label={t('chores.approveWithNote')}
              onPress={() =>
                navigation.navigate('ReviewChore', { occurrenceId, verdict: 'approve' })
              }
              className="grow"
            />
          )}
          {nudge && (
            <Button
              look="secondary"
              icon="notifications-active"
              label={t('chores.nudge')}
              onPress={nudge}
              className="grow"
            />
          )}
          {takeBack && (
            <Button
              look="plain"
              icon="undo"
              label={t('chores.takeBack')}
              onPress={takeBack}
              className="grow"
            />
          )}
          {isUndone(occurrence) && chore && mayEditChore(family.me, chore) && (
            <Button
              look="danger"
              label={t('chores.deleteOne')}
              onPress={afterConfirming(deleteQuestion, () => deleteOccurrence({ occurrenceId }))}
              className="grow"
            />
          )}
        </View>
      )}
    </Card>
  );
}
