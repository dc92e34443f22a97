import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { eventDaysIn, type EventDay } from '../../../domain/events/eventDays';
import { addDays, type Day } from '../../../domain/time/days';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useHome } from '../../context/HomeContext';
import { useComingPlans, usePlansBetween } from '../../hooks/plans/usePlans';
import { t } from '../../i18n/translate';
import { DINNER_PICTURE, namesOn, timeOn, USUAL_EVENT_PICTURE } from './eventWording';

interface ChipProps {
  picture: string;
  title: string;
  detail: string;
  onPress: (() => void) | undefined;
}

function Chip({ picture, title, detail, onPress }: ChipProps): ReactNode {
  return (
    <Touch
      label={title}
      aria-valuetext={detail}
      disabled={!onPress}
      onPress={onPress}
      className="max-w-64 flex-row items-center gap-2 rounded-field border border-edge bg-card px-3 py-1"
    >
      <Text allowFontScaling={false} style={{ fontSize: 22 }}>
        {picture}
      </Text>
      <View className="shrink">
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="tag" color="soft" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touch>
  );
}

interface Props {
  day: Day;
  onOpenEvent?(eventDay: EventDay): void;
  onOpenDinner?(): void;
}

/** A day's events and dinner in one line, for Today and the board. With none, it takes no room. */
export function PlanStrip({ day, onOpenEvent, onOpenDinner }: Props): ReactNode {
  const home = useHome();
  const isComing = day === home.today || day === addDays(home.today, 1);
  const coming = useComingPlans();
  const { events, dinners } = usePlansBetween(day, day, !isComing).data ?? coming;
  const eventDays = eventDaysIn(events, day, day);
  const dinner = dinners.find((one) => one.day === day);
  if (eventDays.length === 0 && !dinner) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 6 }}
    >
      {eventDays.map((one) => (
        <Chip
          key={`${one.event.id} ${one.day}`}
          picture={one.event.picture ?? USUAL_EVENT_PICTURE}
          title={one.event.title}
          detail={[timeOn(day, one), ...namesOn(one.event, home)].join(' · ')}
          onPress={onOpenEvent && (() => onOpenEvent(one))}
        />
      ))}
      {dinner && (
        <Chip
          picture={DINNER_PICTURE}
          title={dinner.title}
          detail={t('week.dinner')}
          onPress={onOpenDinner}
        />
      )}
    </ScrollView>
  );
}
