import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { ticked } from '../../../domain/chores/lifecycle';
import { isDone, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { isParent } from '../../../domain/family/member';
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
import { t } from '../../i18n/translate';
import { occurrencePills } from './choreWording';

/** Given the occurrence as the tick leaves it, and where the finger was. */
export type OnTicked = (occurrence: Occurrence, touch: NativeTouchEvent) => void;

interface Props {
  occurrence: ShownOccurrence;
  onTicked: OnTicked;
}

export const ChoreRow = memo(function ChoreRow({ occurrence, onTicked }: Props): ReactNode {
  const navigation = useNavigation();
  const family = useFamily();
  const now = useNow();
  const { tick, takeBack, nudge } = useChoreActions(occurrence);
  const { id, choreId, title, picture, note, assigneeId } = occurrence;
  const isForChild = !isParent(family.me);
  const pills = occurrencePills(occurrence, family, now);

  function tickAndCelebrate({ nativeEvent }: GestureResponderEvent): void {
    tick?.();
    onTicked(ticked(occurrence, now), nativeEvent);
  }

  // The circle does not take a tick back, as a small child taps twice.
  const shortcut = takeBack
    ? { label: t('chores.takeBack'), onPress: takeBack }
    : nudge && { label: t('chores.nudge'), onPress: nudge };

  return (
    <Swipe action={shortcut ?? null}>
      <View className={`${ROW_FRAME} flex-row`}>
        <TickCircle
          label={t('chores.tickFor', { title, name: family.nameOf(assigneeId) })}
          isTicked={isDone(occurrence)}
          icon={tick ? undefined : 'lock-outline'}
          onPress={tick && tickAndCelebrate}
        />
        <Touch
          label={title}
          aria-valuetext={[pillsText(pills), note].join(' ')}
          onPress={() => navigation.navigate('ChoreDetail', { choreId, occurrenceId: id })}
          className="flex-1 flex-row items-center gap-2 py-3.5 pr-3.5"
        >
          <View className="flex-1 gap-1.5">
            <Text
              variant={isForChild ? 'heading' : 'strong'}
              color={isUndone(occurrence) ? 'ink' : 'soft'}
            >
              {title}
            </Text>
            <Pills pills={pills} />
            {note && <Hint>“{note}”</Hint>}
          </View>
          {picture && <Tile icon="task-alt" picture={picture} size={isForChild ? 68 : 40} />}
        </Touch>
      </View>
    </Swipe>
  );
});
