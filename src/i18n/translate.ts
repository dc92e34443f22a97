import isEqual from 'fast-deep-equal';
import { unknownLocale, type Locale } from '../../domain/words/locale';
import { translatorFor, type Translate } from '../../domain/words/translator';

let locale = unknownLocale;

export function currentLocale(): Locale {
  return locale;
}

/** For `LocaleProvider`, which also has the screens drawn again. */
export function setCurrentLocale(wanted: Locale): void {
  if (!isEqual(wanted, locale)) locale = wanted;
}

/** Call it while drawing, and never as a module loads: the language can change. */
export const t: Translate = (key, values) => translatorFor(locale.language)(key, values);
