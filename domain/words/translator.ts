import { I18n } from 'i18n-js';
import { catalogues, type TextKey } from './catalogues';

export const DEFAULT_LOCALE = 'en';

export type Translate = (
  key: TextKey,
  values?: Record<string, string | number | undefined>,
) => string;

const i18n = new I18n(catalogues, { defaultLocale: DEFAULT_LOCALE, enableFallback: true });

/** The locale goes with each call, as the server writes to many people at once. */
export function translatorFor(locale: string): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}
