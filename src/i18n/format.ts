import { range } from '../../domain/collections';
import { addDays, daysBetween, utcMidnight, type Day, type Weekday } from '../../domain/time/days';
import { dayAt, timeAt, type Time } from '../../domain/time/zones';
import type { Amount, Unit } from '../../domain/wallet/amount';
import { amountText } from '../../domain/words/amountText';
import { tagOf } from '../../domain/words/locale';
import { listOf } from '../../domain/words/translator';
import { formatters, type Formatters } from './formatters';
import { currentLocale, t } from './translate';

const A_SUNDAY: Day = '2023-01-01';

export function formatDay(day: Day, style: keyof Formatters['days']): string {
  return formatters().days[style].format(utcMidnight(day));
}

export function formatRelativeDay(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  if (distance === 0) return t('common.today');
  if (distance === 1) return t('common.tomorrow');
  if (distance === -1) return t('common.yesterday');
  return formatDay(day, Math.abs(distance) < 180 ? 'short' : 'withYear');
}

export function formatDayOfMonth(day: Day): string {
  return formatNumber(utcMidnight(day).getUTCDate());
}

export function formatWeekday(
  weekday: Weekday,
  style: 'weekday' | 'shortWeekday' = 'weekday',
): string {
  return formatDay(addDays(A_SUNDAY, weekday), style);
}

export function weekdaysFrom(weekStart: Weekday): Weekday[] {
  return range(7).map((offset) => (weekStart + offset) % 7);
}

export function formatTime(time: Time): string {
  return formatters().clock(time);
}

export function formatInstant(instant: Date, timeZone: string, today: Day): string {
  return `${formatRelativeDay(dayAt(instant, timeZone), today)}, ${formatTime(timeAt(instant, timeZone))}`;
}

export function formatPercent(percent: number): string {
  return formatters().percent.format(percent / 100);
}

export function formatNumber(value: number): string {
  return formatters().number.format(value);
}

export function formatTwoPlaces(value: number): string {
  return formatters().twoPlaces.format(value);
}

export function formatAmount(amount: Amount, unit: Unit, currency: string): string {
  return amountText({ amount, unit, currency }, currentLocale(), formatNumber);
}

export function formatList(items: readonly string[]): string {
  return listOf(items, t);
}

/** Hermes has no `Intl.DisplayNames`, so the name is cut out of an amount. */
export function formatCurrencyName(currency: string): string {
  const format = new Intl.NumberFormat(tagOf(currentLocale()), {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
  });
  return format
    .format(2)
    .replace(/2([.,]0+)?/, '')
    .trim();
}

export function withRegionsDecimalMark(number: string): string {
  return formatNumber(0.5).includes(',') ? number.replace(/^(\d+)\.(\d\d?)$/, '$1,$2') : number;
}
