import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { isDone, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { isLastStep } from '../../../domain/chores/steps';
import { isParent } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { Button } from '../../components/Button';
import { Pills, pillsText } from '../../components/Pill';
import { ROW_FRAME } from '../../components/Row';
import { Swipe } from '../../components/Swipe';
import { Hint, Text } from '../../components/Text';
import { TickCircle } from '../../components/TickCircle';
import { Tile } from '../../components/Tile';
import { Touch } from '../../components/Touch';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useChoreActions } from '../../hooks/chores/useChoreActions';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { formatRelativeDay, formatTime } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { rewardText, statusPills } from './choreWording';
import { StepChecklist } from './StepChecklist';
import { StepsButton } from './StepsButton';

/** Given the occurrence, whether its tick pays at once, and where the finger was. */
export type OnTicked = (occurrence: Occurrence, isPaid: boolean, touch: NativeTouchEvent) => void;

interface Props {
  occurrence: ShownOccurrence;
  /** The day whose list this is. A row from another day says which. */
  day: Day;
  /** For a row that stands under no one's name. */
  showsName: boolean;
  /** The viewer's own next routine, which lies open by itself. */
  isDueNext: boolean;
  onTicked: OnTicked;
}

export const ChoreRow = memo(function ChoreRow({
  occurrence,
  day,
  showsName,
  isDueNext,
  onTicked,
}: Props): ReactNode {
  const navigation = useNavigation();
  const family = useFamily();
  const now = useNow();
  const { tick, setStep, paysAtOnce, undo, takeBack, nudge } = useChoreActions(occurrence);
  const [isOpenByHand, setIsOpenByHand] = useState<boolean | null>(null);
  const isRoutine = occurrence.steps.length > 0;
  const isOpen = isRoutine && (isOpenByHand ?? isDueNext);
  const { id, choreId, title, picture, note, assigneeId, dueDate, dueTime } = occurrence;
  const isForChild = !isParent(family.me);
  const name = family.nameOf(assigneeId);

  // A pill that came and went with each step would shift the steps under the finger.
  const pills = statusPills(
    { ...occurrence, isUnsent: occurrence.isUnsent && !(isOpen && isUndone(occurrence)) },
    family,
    now,
  );
  const when =
    dueDate === day
      ? isUndone(occurrence) && formatTime(dueTime)
      : formatRelativeDay(dueDate, family.today);
  const detail = [showsName && !isForChild && name, when, rewardText(occurrence, family)]
    .filter(Boolean)
    .join(' · ');

  function tickAndCelebrate({ nativeEvent }: GestureResponderEvent): void {
    tick?.();
    onTicked(occurrence, paysAtOnce, nativeEvent);
  }

  function pressStep(stepId: string, done: boolean, event: GestureResponderEvent): void {
    // It stays open after its last step, so that no other row slides under the finger.
    setIsOpenByHand(true);
    if (done && isLastStep(occurrence, { stepId, by: assigneeId })) tickAndCelebrate(event);
    else setStep?.(stepId, done);
  }

  // The circle does not take a tick back, as a small child taps twice.
  const shortcut = takeBack
    ? { label: t('chores.takeBack'), onPress: takeBack }
    : nudge && { label: t('chores.nudge'), onPress: nudge };

  return (
    <Swipe action={shortcut ?? null}>
      <View className={ROW_FRAME}>
        <View className="flex-row items-center pr-2.5">
          <TickCircle
            label={t('chores.tickFor', { title, name })}
            isTicked={isDone(occurrence)}
            icon={tick ? undefined : 'lock-outline'}
            onPress={tick && tickAndCelebrate}
          />
          <Touch
            label={title}
            aria-valuetext={[detail, pillsText(pills), note].filter(Boolean).join(', ')}
            onPress={() =>
              navigation.navigate('ChoreDetail', { choreId, occurrenceId: id, seenOn: day })
            }
            className="flex-1 flex-row items-center gap-1 py-2"
          >
            <View className="flex-1">
              <Text
                variant={isForChild ? 'heading' : 'strong'}
                color={isUndone(occurrence) ? 'ink' : 'soft'}
                numberOfLines={2}
              >
                {title}
              </Text>
              <Pills pills={pills} lead={detail} />
              {note && <Hint>“{note}”</Hint>}
            </View>
            {picture && !undo && !isRoutine && (
              <Tile icon="task-alt" picture={picture} size={isForChild ? 56 : 38} />
            )}
          </Touch>
          {undo && (
            <Button
              look="secondary"
              label={t('common.undo')}
              spokenLabel={t('chores.undoTick', { title })}
              onPress={undo}
            />
          )}
          {isRoutine && !undo && (
            <StepsButton
              occurrence={occurrence}
              isOpen={isOpen}
              onPress={() => setIsOpenByHand(!isOpen)}
            />
          )}
        </View>
        {isOpen && (
          <View className="px-2 pb-2">
            <StepChecklist occurrence={occurrence} onSet={setStep && pressStep} />
          </View>
        )}
      </View>
    </Swipe>
  );
});
