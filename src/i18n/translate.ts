import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import accounts from './en/accounts.json';
import away from './en/away.json';
import chats from './en/chats.json';
import chores from './en/chores.json';
import common from './en/common.json';
import family from './en/family.json';
import links from './en/links.json';
import lists from './en/lists.json';
import premium from './en/premium.json';
import problems from './en/problems.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import today from './en/today.json';
import wallet from './en/wallet.json';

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
