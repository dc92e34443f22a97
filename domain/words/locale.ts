import * as v from 'valibot';
import type { Time } from '../time/zones';

/** Each in its own words. */
export const languageNames = { en: 'English', de: 'Deutsch', es: 'Español', fr: 'Français' };
export type Language = keyof typeof languageNames;
export const languages = Object.keys(languageNames) as Language[];
export const DEFAULT_LANGUAGE = 'en';

export const languageSchema = v.picklist(languages);
export const regionSchema = v.pipe(v.string(), v.regex(/^([A-Z]{2}|\d{3})$/));

/** How someone reads words, dates and amounts. */
export const localeSchema = v.object({
  language: languageSchema,
  /** It was picked in Settings, and so does not follow the phone. */
  isChosen: v.boolean(),
  region: v.nullable(regionSchema),
  uses24HourClock: v.nullable(v.boolean()),
});

export type Locale = v.InferOutput<typeof localeSchema>;

/** For someone whose phone has not said yet. */
export const unknownLocale: Locale = {
  language: DEFAULT_LANGUAGE,
  isChosen: false,
  region: null,
  uses24HourClock: null,
};

/** Such as `de-AT`. */
export function tagOf({ language, region }: Locale): string {
  return region ? `${language}-${region}` : language;
}

/** Undefined leaves it to the region. */
function hourCycleOf({ region, uses24HourClock }: Locale): 'h23' | 'h12' | undefined {
  if (uses24HourClock === null) return region ? undefined : 'h23';
  return uses24HourClock ? 'h23' : 'h12';
}

/** A time is the household's wall clock. Formatting in UTC leaves it as it is. */
export function clockFor(locale: Locale): (time: Time) => string {
  const format = new Intl.DateTimeFormat(tagOf(locale), {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: hourCycleOf(locale),
    timeZone: 'UTC',
  });
  return (time) => format.format(new Date(`2000-01-01T${time}:00Z`));
}
