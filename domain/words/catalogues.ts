import accounts from './en/accounts.json';
import away from './en/away.json';
import calendar from './en/calendar.json';
import chats from './en/chats.json';
import chores from './en/chores.json';
import common from './en/common.json';
import family from './en/family.json';
import links from './en/links.json';
import lists from './en/lists.json';
import mail from './en/mail.json';
import notices from './en/notices.json';
import premium from './en/premium.json';
import problems from './en/problems.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import spreadsheet from './en/spreadsheet.json';
import today from './en/today.json';
import wallet from './en/wallet.json';

const en = {
  accounts,
  away,
  calendar,
  chats,
  chores,
  common,
  family,
  links,
  lists,
  mail,
  notices,
  premium,
  problems,
  reminders,
  settings,
  spreadsheet,
  today,
  wallet,
};

/** By language. */
export const catalogues = { en };

export type Catalogue = typeof en;

/** Every dotted path that ends at a text, or at its forms for one and for many. */
type KeysOf<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeysOf<Table[Key]>}`;
}[keyof Table & string];

export type TextKey = KeysOf<Catalogue>;
