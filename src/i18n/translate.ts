import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import accounts from '../../domain/words/en/accounts.json';
import away from '../../domain/words/en/away.json';
import chats from '../../domain/words/en/chats.json';
import chores from '../../domain/words/en/chores.json';
import common from '../../domain/words/en/common.json';
import family from '../../domain/words/en/family.json';
import links from '../../domain/words/en/links.json';
import lists from '../../domain/words/en/lists.json';
import premium from '../../domain/words/en/premium.json';
import problems from '../../domain/words/en/problems.json';
import reminders from '../../domain/words/en/reminders.json';
import settings from '../../domain/words/en/settings.json';
import today from '../../domain/words/en/today.json';
import wallet from '../../domain/words/en/wallet.json';

const en = {
  accounts,
  away,
  chats,
  chores,
  common,
  family,
  links,
  lists,
  premium,
  problems,
  reminders,
  settings,
  today,
  wallet,
};

/** Every dotted path that ends at a text, or at its forms for one and for many. */
type KeysOf<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeysOf<Table[Key]>}`;
}[keyof Table & string];

export const locale = getLocales()[0].languageTag;

const i18n = new I18n({ en }, { locale, defaultLocale: 'en', enableFallback: true });

export function t(
  key: KeysOf<typeof en>,
  values?: Record<string, string | number | undefined>,
): string {
  return i18n.t(key, values);
}
