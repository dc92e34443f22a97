import { catalogues, type TextKey } from './catalogues';
import { DEFAULT_LANGUAGE, type Language } from './locale';

import { I18n } from 'i18n-js';

export type Translate = (
  key: TextKey,
  values?: Record<string, string | number | undefined>,
) => string;

const i18n = new I18n(catalogues, { defaultLocale: DEFAULT_LANGUAGE, enableFallback: true });

// German and Spanish count as English does. French takes the singular for zero too.
i18n.pluralization.register('fr', (_i18n, count) => {
  if (count === 0) return ['zero', 'one', 'other'];
  return count < 2 ? ['one', 'other'] : ['other'];
});

/** The language goes with each call, as the server writes to many people at once. */
export function translatorFor(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}

/** Spanish turns “y” into “e” before this sound. */
const STARTS_WITH_I = /^h?[ií](?![aeou])/i;

/** Such as “Sam, Mia and Leo”. Hermes has no `Intl.ListFormat`. */
export function listOf(items: readonly string[], t: Translate): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t(STARTS_WITH_I.test(last) ? 'common.listBeforeI' : 'common.list', {
    others: items.slice(0, -1).join(', '),
    last,
  });
}
