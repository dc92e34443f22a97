import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { completionRate, type Charts, type WeekFigures } from '../../../domain/premium/charts';
import { isZero, units } from '../../../domain/wallet/amount';
import { unitsOf } from '../../../domain/wallet/wallet';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { memberOptions, MultipleChoice } from '../../components/form/Choice';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { ROW_FRAME } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCharts } from '../../hooks/premium/usePremiumFeatures';
import { formatNumber, formatPercent } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { LineChart, type Series } from './LineChart';
import { Locked } from './Locked';

/** More lines than this are hard to tell apart, so the rest start hidden. */
const LINES_AT_FIRST = 4;

/** The next even step above the highest value, so that half of it is a round number too. */
function axisTop(series: Series[]): number {
  const highest = Math.max(2, ...series.flatMap(({ values }) => values.map((value) => value ?? 0)));
  const step = 2 * 10 ** Math.floor(Math.log10(highest / 2));
  return Math.ceil(highest / step) * step;
}

function CountTile({ figure, label }: { figure: string; label: string }): ReactNode {
  return (
    <View accessible className={`${ROW_FRAME} grow items-center p-4`}>
      <Text variant="title" color="accent">
        {figure}
      </Text>
      <Text variant="section" color="soft">
        {label}
      </Text>
    </View>
  );
}

function FamilyCharts({ charts: { weeks, lines } }: { charts: Charts }): ReactNode {
  const { household, members } = useFamily();
  const figuresOf = (memberId: string): WeekFigures[] =>
    lines.find((line) => line.memberId === memberId)?.figures ?? [];
  const busy = members.filter(({ id }) =>
    figuresOf(id).some((week) => week.due > 0 || units.some((unit) => !isZero(week[unit]))),
  );
  const [pickedIds, setPickedIds] = useState<string[]>();
  if (busy.length === 0)
    return (
      <EmptyState
        icon="insights"
        title={t('premium.noChartsTitle')}
        text={t('premium.noChartsText')}
      />
    );

  const shownIds = pickedIds ?? busy.slice(0, LINES_AT_FIRST).map(({ id }) => id);
  const seriesOf = (valueOf: (week: WeekFigures) => number | null): Series[] =>
    busy
      .filter(({ id }) => shownIds.includes(id))
      .map((member) => ({ member, values: figuresOf(member.id).map(valueOf) }));
  const allWeeks = shownIds.flatMap(figuresOf);
  const total = (field: 'done' | 'due'): number =>
    allWeeks.reduce((count, week) => count + week[field], 0);
  const rate = completionRate({ done: total('done'), due: total('due') });
  const earnedUnits = units.filter(
    (unit) =>
      unitsOf(household.rewardMode).includes(unit) || allWeeks.some((week) => !isZero(week[unit])),
  );

  return (
    <>
      {busy.length > LINES_AT_FIRST && (
        <Card>
          <MultipleChoice
            value={shownIds}
            onChange={setPickedIds}
            label={t('chores.who')}
            options={memberOptions(busy)}
          />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-3">
        <CountTile figure={formatNumber(total('done'))} label={t('premium.choresDone')} />
        <CountTile
          figure={rate === null ? '–' : formatPercent(rate)}
          label={t('premium.ofThoseDue')}
        />
      </View>
      <LineChart
        title={t('premium.completion')}
        weeks={weeks}
        series={seriesOf(completionRate)}
        top={100}
        format={formatPercent}
      />
      {earnedUnits.map((unit) => {
        const series = seriesOf((week) => Number(week[unit]));
        return (
          <LineChart
            key={unit}
            title={t(`premium.earned.${unit}`, { currency: household.currency })}
            weeks={weeks}
            series={series}
            top={axisTop(series)}
            format={formatNumber}
          />
        );
      })}
    </>
  );
}

export function ChartsScreen(): ReactNode {
  const { hasPremium } = useFamily();
  const charts = useCharts();
  const content = charts.data ? <FamilyCharts charts={charts.data} /> : <Pending live={charts} />;
  const isStale = charts.data && (charts.status === 'failed' || charts.status === 'offline');
  return (
    <Screen title={t('premium.charts')}>
      <Scroll>
        {isStale && <Notice tone="warning" icon="history" text={t('premium.staleCharts')} />}
        {hasPremium ? content : <Locked text={t('premium.chartsText')} />}
      </Scroll>
    </Screen>
  );
}
