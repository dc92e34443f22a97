import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { range } from '../../../domain/collections';
import { addDays, type Day } from '../../../domain/time/days';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useColumn } from '../../components/useColumn';
import { useFamily } from '../../context/FamilyContext';
import { useDaysLeftUndone } from '../../hooks/chores/useDaysLeftUndone';
import { formatDay, formatDayOfMonth, formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

const DAYS_EACH_WAY = 7;
const GAP = 6;
const MARGIN = 20;

interface Props {
  day: Day;
  /** Whose undone work marks a day. Null for anyone's. */
  memberId: string | null;
  onPick(day: Day): void;
}

export function DayStrip({ day, memberId, onPick }: Props): ReactNode {
  const { today } = useFamily();
  const { width, gutter } = useColumn();
  // On a phone the strip runs off the screen's edges. On a tablet it ends where the cards do.
  const overhang = gutter > 0 ? 0 : MARGIN;
  const shownWidth = width - 2 * (MARGIN - overhang);
  const strip = useRef<ScrollView>(null);
  const markedDays = useDaysLeftUndone(memberId, addDays(today, -DAYS_EACH_WAY));
  const days = range(2 * DAYS_EACH_WAY + 1).map((index) => addDays(today, index - DAYS_EACH_WAY));

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      // Today is in the middle.
      onContentSizeChange={(contentWidth) =>
        strip.current?.scrollTo({ x: (contentWidth - shownWidth) / 2, animated: false })
      }
      style={{ marginHorizontal: -overhang }}
      contentContainerStyle={{ gap: GAP, paddingHorizontal: overhang }}
    >
      {days.map((one) => {
        const isChosen = one === day;
        const isMarked = markedDays.includes(one);
        return (
          <Touch
            key={one}
            role="radio"
            label={formatRelativeDay(one, today)}
            aria-checked={isChosen}
            aria-valuetext={isMarked ? t('today.undoneDay') : undefined}
            onPress={() => onPick(one)}
            className={`items-center rounded-field border py-1.5 ${isChosen ? 'bg-fill' : 'bg-card'} ${one === today ? 'border-fill' : 'border-edge'}`}
          >
            <Text
              variant="tag"
              color={isChosen ? 'white' : 'soft'}
              className="min-w-12 px-1.5 text-center"
            >
              {one === today ? t('common.today') : formatDay(one, 'shortWeekday')}
            </Text>
            <Text variant="strong" color={isChosen ? 'white' : 'ink'}>
              {formatDayOfMonth(one)}
            </Text>
            {isMarked && (
              <View
                className={`absolute bottom-0.5 h-1.5 w-1.5 rounded-full ${isChosen ? 'bg-white' : 'bg-warning'}`}
              />
            )}
          </Touch>
        );
      })}
    </ScrollView>
  );
}
