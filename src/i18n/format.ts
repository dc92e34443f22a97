import { range } from '../../domain/collections';
import { addDays, daysBetween, utcMidnight, type Day, type Weekday } from '../../domain/time/days';
import { dayAt, timeAt, type Time } from '../../domain/time/zones';
import type { Amount, Unit } from '../../domain/wallet/amount';
import { amountText } from '../../domain/words/amountText';
import { locale, t } from './translate';

const A_SUNDAY: Day = '2023-01-01';

// Days and times arrive as the household's wall clock. Formatting in UTC leaves them as they are.
function formatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
}

const dayFormats = {
  long: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
  short: formatter({ weekday: 'short', day: 'numeric', month: 'short' }),
  withYear: formatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  dayAndMonth: formatter({ day: 'numeric', month: 'short' }),
  weekday: formatter({ weekday: 'long' }),
  shortWeekday: formatter({ weekday: 'short' }),
};
const timeFormat = formatter({ hour: 'numeric', minute: '2-digit' });
const numberFormat = new Intl.NumberFormat(locale);
const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

export function formatDay(day: Day, style: keyof typeof dayFormats): string {
  return dayFormats[style].format(utcMidnight(day));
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
  return timeFormat.format(new Date(`${A_SUNDAY}T${time}:00Z`));
}

export function formatInstant(instant: Date, timeZone: string, today: Day): string {
  return `${formatRelativeDay(dayAt(instant, timeZone), today)}, ${formatTime(timeAt(instant, timeZone))}`;
}

export function formatPercent(percent: number): string {
  return percentFormat.format(percent / 100);
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatAmount(amount: Amount, unit: Unit, currency: string): string {
  return amountText({ amount, unit, currency }, locale, formatNumber);
}
