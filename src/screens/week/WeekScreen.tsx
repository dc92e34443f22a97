import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { DAYS_AHEAD } from '../../../domain/chores/planning/plan';
import { progressOf, wasLeftUndone } from '../../../domain/chores/tally';
import { range } from '../../../domain/collections';
import { addDays, startOfWeek } from '../../../domain/time/days';
import { IconButton } from '../../components/Button';
import { Gradient } from '../../components/Card';
import { Pending } from '../../components/Pending';
import { ROW_FRAME } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { Hint, Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useDays } from '../../hooks/chores/useOccurrences';
import { usePlansBetween } from '../../hooks/plans/usePlans';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { countedPills } from '../chores/choreWording';
import type { ScreenProps } from '../routes';
import { DayCard } from './DayCard';
import { MemberLine } from './MemberLine';

function WeekSummary({ occurrences }: { occurrences: Occurrence[] }): ReactNode {
  const { everyone, today } = useFamily();
  const { done } = progressOf(occurrences);
  const missed = occurrences.filter((one) => wasLeftUndone(one, today));
  if (done === 0 && missed.length === 0) return null;
  return (
    <View className={`${ROW_FRAME} gap-2 p-4`}>
      <Text role="heading" variant="strong">
        {t('week.summary', { done, missed: missed.length })}
      </Text>
      {everyone.map((member) => (
        <MemberLine
          key={member.id}
          member={member}
          pills={countedPills(
            missed.filter(({ assigneeId }) => assigneeId === member.id),
            { tone: 'warning', icon: 'event-busy' },
          )}
        />
      ))}
    </View>
  );
}

export function WeekScreen({ route: { params } }: ScreenProps<'Week'>): ReactNode {
  const { household, today } = useFamily();
  const [from, setFrom] = useState(startOfWeek(params.day, household.weekStart));
  const through = addDays(from, 6);
  const chores = useDays(from, through);
  const plans = usePlansBetween(from, through);
  const occurrences = chores.data ?? [];

  const days = range(7).map((index) => ({ id: addDays(from, index) }));
  return (
    <Screen title={t('week.title')}>
      <Gradient className="mx-5 mb-2 flex-row items-center rounded-row p-1.5">
        <IconButton
          icon="chevron-left"
          label={t('week.earlier')}
          onPress={() => setFrom(addDays(from, -7))}
        />
        <Text variant="strong" color="white" aria-live="polite" className="flex-1 text-center">
          {t('events.span', {
            start: formatDay(from, 'dayAndMonth'),
            end: formatDay(through, 'withYear'),
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('week.later')}
          onPress={() => setFrom(addDays(from, 7))}
        />
      </Gradient>
      <ScrollList
        key={from}
        items={chores.data && plans.data && days}
        renderItem={({ id: day }) => (
          <DayCard
            day={day}
            events={plans.data?.events ?? []}
            dinners={plans.data?.dinners ?? []}
            occurrences={occurrences.filter(({ dueDate }) => dueDate === day)}
          />
        )}
        header={<WeekSummary occurrences={occurrences} />}
        empty={<Pending live={chores.data ? plans : chores} />}
        footer={
          through > addDays(today, DAYS_AHEAD) && (
            <Hint>{t('week.notPlannedYet', { count: DAYS_AHEAD })}</Hint>
          )
        }
      />
    </Screen>
  );
}
