import { getLocales } from 'expo-localization';
import { translatorFor, type Translate } from '../../domain/words/translator';

export const locale = getLocales()[0].languageTag;

export const t: Translate = translatorFor(locale);
