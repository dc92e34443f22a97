import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { currencyOn } from '../../../domain/family/currency';
import { completionRate, type Charts, type WeekFigures } from '../../../domain/premium/charts';
import { isZero, units } from '../../../domain/wallet/amount';
import { unitsOf } from '../../../domain/wallet/wallet';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { ROW_FRAME } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Segments } from '../../components/Segments';
import { Hint, Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCharts } from '../../hooks/premium/usePremiumFeatures';
import { formatNumber } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { BarCharts } from './BarCharts';
import { rateText, seriesOf, totalCompletion, type Measure } from './chartSeries';
import { Locked } from './Locked';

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
  const [measure, setMeasure] = useState<Measure>('completion');
  if (busy.length === 0)
    return (
      <EmptyState
        icon="insights"
        title={t('premium.noChartsTitle')}
        text={t('premium.noChartsText')}
      />
    );

  const allWeeks = busy.flatMap(({ id }) => figuresOf(id));
  const completion = totalCompletion(allWeeks);
  const earnedUnits = units.filter(
    (unit) =>
      unitsOf(household.rewardMode).includes(unit) || allWeeks.some((week) => !isZero(week[unit])),
  );

  const measures: Measure[] = ['completion', ...earnedUnits];
  const { currency } = household;
  const hadOtherCurrency = weeks.some((week) => currencyOn(household, week) !== currency);

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <CountTile figure={formatNumber(completion.done)} label={t('premium.choresDone')} />
        <CountTile figure={rateText(completionRate(completion))} label={t('premium.ofThoseDue')} />
      </View>
      <Segments
        value={measure}
        onChange={setMeasure}
        options={measures.map((value) => ({ value, label: t(`premium.measures.${value}`) }))}
      />
      <View className="px-1">
        <Text role="heading" variant="heading">
          {t(`premium.chartTitles.${measure}`, { currency })}
        </Text>
        <Hint>{t('premium.weekAxis')}</Hint>
        {measure === 'money' && hadOtherCurrency && <Hint>{t('premium.formerCurrency')}</Hint>}
      </View>
      <BarCharts
        leastTop={measure === 'completion' ? 100 : 1}
        series={busy.map((member) => ({
          member,
          ...seriesOf(measure, weeks, figuresOf(member.id), currency),
        }))}
      />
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
