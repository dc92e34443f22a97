import { completionRate, type WeekFigures } from '../../../domain/premium/charts';
import type { Day } from '../../../domain/time/days';
import { sum, type Amount, type Unit } from '../../../domain/wallet/amount';
import { formatAmount, formatNumber, formatPercent, formatTwoPlaces } from '../../i18n/format';
import { t } from '../../i18n/translate';

export type Measure = 'completion' | Unit;

export interface Bar {
  week: Day;
  value: number;
  /** Printed above it, where there is no room for a unit. */
  label: string;
  spoken: string;
}

export interface Series {
  bars: Bar[];
  total: string;
}

export function totalCompletion(figures: WeekFigures[]): { done: number; due: number } {
  return {
    done: figures.reduce((count, { done }) => count + done, 0),
    due: figures.reduce((count, { due }) => count + due, 0),
  };
}

export function rateText(rate: number | null): string {
  return rate === null ? '–' : formatPercent(rate);
}

function completionBar(figures: WeekFigures): Omit<Bar, 'week'> {
  const rate = completionRate(figures);
  const label = rateText(rate);
  return { value: rate ?? 0, label, spoken: rate === null ? t('premium.nothingDue') : label };
}

function earningsBar(amount: Amount, unit: Unit, currency: string): Omit<Bar, 'week'> {
  const value = Number(amount);
  return {
    value,
    label: Number.isInteger(value) ? formatNumber(value) : formatTwoPlaces(value),
    spoken: formatAmount(amount, unit, currency),
  };
}

function totalText(measure: Measure, figures: WeekFigures[], currency: string): string {
  if (measure !== 'completion') {
    const earned = sum(
      figures.map((week) => week[measure]),
      measure,
    );
    return t('premium.earnedInAll', { amount: formatAmount(earned, measure, currency) });
  }
  const { done, due } = totalCompletion(figures);
  return t('premium.doneInAll', {
    count: due,
    done,
    rate: rateText(completionRate({ done, due })),
  });
}

/** One member's weeks, in the numbers and words that a chart shows. */
export function seriesOf(
  measure: Measure,
  weeks: Day[],
  figures: WeekFigures[],
  currency: string,
): Series {
  const bars = weeks.flatMap((week, index) => {
    const ofWeek = figures[index];
    if (!ofWeek) return [];
    const bar =
      measure === 'completion'
        ? completionBar(ofWeek)
        : earningsBar(ofWeek[measure], measure, currency);
    return { week, ...bar };
  });
  return { bars, total: totalText(measure, figures, currency) };
}
