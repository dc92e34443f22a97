import { clockFor, tagOf, type Locale } from '../../domain/words/locale';
import { currentLocale } from './translate';

function createFormatters(locale: Locale) {
  const tag = tagOf(locale);
  // Days arrive as the household's. Formatting in UTC leaves them as they are.
  const dayFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
  return {
    locale,
    days: {
      long: dayFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
      short: dayFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
      withYear: dayFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
      dayAndMonth: dayFormat({ day: 'numeric', month: 'short' }),
      weekday: dayFormat({ weekday: 'long' }),
      shortWeekday: dayFormat({ weekday: 'short' }),
    },
    clock: clockFor(locale),
    number: new Intl.NumberFormat(tag),
    twoPlaces: new Intl.NumberFormat(tag, { minimumFractionDigits: 2 }),
    percent: new Intl.NumberFormat(tag, { style: 'percent', maximumFractionDigits: 2 }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

let latest: Formatters | undefined;

/** Making these is slow on Hermes, so they last until the locale changes. */
export function formatters(): Formatters {
  if (latest?.locale !== currentLocale()) latest = createFormatters(currentLocale());
  return latest;
}
