import { useCalendars, useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import * as v from 'valibot';
import {
  DEFAULT_LANGUAGE,
  languageSchema,
  regionSchema,
  type Locale,
} from '../../domain/words/locale';
import { currentLocale, setCurrentLocale } from '../i18n/translate';
import { usePhoneState } from './PhoneStateContext';
import { useRequired } from './useRequired';

const LocaleContext = createContext<Locale | null>(null);

/** The first of the phone's languages that the app speaks, unless another has been chosen. */
export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { chosenLanguage } = usePhoneState();
  const preferred = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const phonesLanguage = preferred
    .map(({ languageCode }) => languageCode)
    .find((code) => v.is(languageSchema, code));
  const { regionCode } = preferred[0];

  // Before the children draw, as they read it through `t`.
  setCurrentLocale({
    language: chosenLanguage ?? phonesLanguage ?? DEFAULT_LANGUAGE,
    isChosen: Boolean(chosenLanguage),
    region: v.is(regionSchema, regionCode) ? regionCode : null,
    uses24HourClock: uses24hourClock,
  });
  return <LocaleContext value={currentLocale()}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequired(LocaleContext);
}
