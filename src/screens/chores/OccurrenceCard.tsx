import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mayEditChore, rewardOf, type Chore } from '../../../domain/chores/chore';
import type { Verdict } from '../../../domain/chores/commands';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { Avatar } from '../../components/Avatar';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pills } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Hint, Text } from '../../components/Text';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useChoreActions } from '../../hooks/chores/useChoreActions';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { useTicking } from '../../hooks/chores/useTicking';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { changePills, occurrencePills, stepCounts } from './choreWording';
import { OneDayButtons } from './OneDayButtons';
import { StepChecklist } from './StepChecklist';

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
      {status === 'submitted' && occurrence.changedMeanwhile && (
        <Notice
          tone="warning"
          icon="history"
          text={t(`chores.changedMeanwhile.${occurrence.changedMeanwhile}`)}
        />
      )}
      {status === 'approved' && reviewedBy && (
        <Hint>
          {[t('chores.approvedBy', { name: nameOf(reviewedBy) }), note].filter(Boolean).join(': ')}
        </Hint>
      )}
    </>
  );
}

function StepProgress({ occurrence }: { occurrence: ShownOccurrence }): ReactNode {
  const { setStep } = useTicking(occurrence);
  const { done, total } = stepCounts(occurrence);
  const text = t('chores.stepsDone', { done, total });
  return (
    <View className="gap-2">
      <Hint>{text}</Hint>
      <ProgressBar share={done / total} label={text} />
      <StepChecklist occurrence={occurrence} onSet={setStep} />
    </View>
  );
}

function useButtons(occurrence: ShownOccurrence): ButtonProps[] {
  const navigation = useNavigation();
  const { tick, undo, takeBack, approve, nudge } = useChoreActions(occurrence);
  const review = (verdict: Verdict) => (): void =>
    navigation.navigate('ReviewChore', {
      occurrenceId: occurrence.id,
      verdict,
      shownReward: rewardOf(occurrence),
    });

  const buttons: (ButtonProps | undefined)[] = [
    tick && { icon: 'check', label: t('chores.markDone'), onPress: tick },
    undo && { look: 'secondary', icon: 'undo', label: t('common.undo'), onPress: undo },
    approve && { icon: 'thumb-up', label: t('chores.approve'), onPress: approve },
    approve && {
      look: 'secondary',
      icon: 'replay',
      label: t('chores.reject'),
      onPress: review('reject'),
    },
    approve && { look: 'plain', label: t('chores.approveWithNote'), onPress: review('approve') },
    nudge && { look: 'secondary', label: t('chores.nudge'), onPress: nudge },
    takeBack && { look: 'plain', icon: 'undo', label: t('chores.takeBack'), onPress: takeBack },
  ];
  return buttons.filter((button) => button !== undefined);
}

/** One person's chore on one day, with all that can be done about it. */
export function OccurrenceCard({
  occurrence,
  chore,
}: {
  occurrence: ShownOccurrence;
  chore: Chore | null;
}): ReactNode {
  const family = useFamily();
  const now = useNow();
  const buttons = useButtons(occurrence);
  const { assigneeId, dueDate } = occurrence;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar member={family.memberOf(assigneeId)} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{`${family.nameOf(assigneeId)} · ${formatRelativeDay(dueDate, family.today)}`}</Text>
          <Pills
            pills={[
              ...occurrencePills(occurrence, family, now),
              ...changePills(occurrence, family),
            ]}
          />
        </View>
      </View>
      {occurrence.steps.length > 0 && <StepProgress occurrence={occurrence} />}
      <ReviewHistory occurrence={occurrence} />
      {buttons.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {buttons.map((button) => (
            <Button key={button.label} {...button} className="grow" />
          ))}
        </View>
      )}
      {chore && !chore.deleted && mayEditChore(family.me, chore) && (
        <OneDayButtons occurrence={occurrence} />
      )}
    </Card>
  );
}
