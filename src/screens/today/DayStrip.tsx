import { memo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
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
const DAY_COUNT = 2 * DAYS_EACH_WAY + 1;
const GAP = 6;
const NARROWEST_DAY = 50;
const MARGIN = 20;

interface Props {
  day: Day;
  /** Whose undone work marks a day. Null for anyone's. */
  memberId: string | null;
  onPick(day: Day): void;
}

/** How many past days have come into view. Each one's mark costs a read, so the rest wait. */
function usePastDaysSeen(shownWidth: number): [number, (scroll: NativeScrollEvent) => void] {
  const [scrolledTo, setScrolledTo] = useState(0);
  const besideToday = Math.round(shownWidth / 2 / (NARROWEST_DAY + GAP));
  function noteScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    const hidden = Math.floor((DAY_COUNT * contentOffset.x) / contentSize.width);
    if (DAYS_EACH_WAY - hidden > scrolledTo) setScrolledTo(DAYS_EACH_WAY - hidden);
  }
  return [Math.min(Math.max(besideToday, scrolledTo), DAYS_EACH_WAY), noteScroll];
}

interface DayProps extends Pick<Props, 'day' | 'onPick'> {
  today: Day;
  isChosen: boolean;
  isMarked: boolean;
}

const DayButton = memo(function DayButton({
  day,
  today,
  isChosen,
  isMarked,
  onPick,
}: DayProps): ReactNode {
  return (
    <Touch
      role="radio"
      label={formatRelativeDay(day, today)}
      aria-checked={isChosen}
      aria-valuetext={isMarked ? t('today.undoneDay') : undefined}
      onPress={() => onPick(day)}
      className={`items-center rounded-field border py-1.5 ${isChosen ? 'bg-fill' : 'bg-card'} ${day === today ? 'border-fill' : 'border-edge'}`}
    >
      <Text
        variant="tag"
        color={isChosen ? 'white' : 'soft'}
        className="min-w-12 px-1.5 text-center"
      >
        {day === today ? t('common.today') : formatDay(day, 'shortWeekday')}
      </Text>
      <Text variant="strong" color={isChosen ? 'white' : 'ink'}>
        {formatDayOfMonth(day)}
      </Text>
      {isMarked && (
        <View
          className={`absolute bottom-0.5 h-1.5 w-1.5 rounded-full ${isChosen ? 'bg-white' : 'bg-warning'}`}
        />
      )}
    </Touch>
  );
});

export const DayStrip = memo(function DayStrip({ day, memberId, onPick }: Props): ReactNode {
  const { today } = useFamily();
  const { width, gutter } = useColumn();
  // On a phone the strip runs off the screen's edges. On a tablet it ends where the cards do.
  const overhang = gutter > 0 ? 0 : MARGIN;
  const shownWidth = width - 2 * (MARGIN - overhang);
  const strip = useRef<ScrollView>(null);
  const [pastDaysSeen, noteScroll] = usePastDaysSeen(shownWidth);
  const markedDays = useDaysLeftUndone(memberId, addDays(today, -pastDaysSeen));
  const days = range(DAY_COUNT).map((index) => addDays(today, index - DAYS_EACH_WAY));

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      // Today is in the middle.
      onContentSizeChange={(contentWidth) =>
        strip.current?.scrollTo({ x: (contentWidth - shownWidth) / 2, animated: false })
      }
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
      style={{ marginHorizontal: -overhang }}
      contentContainerStyle={{ gap: GAP, paddingHorizontal: overhang }}
    >
      {days.map((one) => (
        <DayButton
          key={one}
          day={one}
          today={today}
          isChosen={one === day}
          isMarked={markedDays.includes(one)}
          onPick={onPick}
        />
      ))}
    </ScrollView>
  );
});
