import accounts from './accounts.json';
import away from './away.json';
import board from './board.json';
import calendar from './calendar.json';
import chats from './chats.json';
import chores from './chores.json';
import common from './common.json';
import events from './events.json';
import family from './family.json';
import links from './links.json';
import lists from './lists.json';
import mail from './mail.json';
import notices from './notices.json';
import payDay from './payDay.json';
import premium from './premium.json';
import problems from './problems.json';
import reminders from './reminders.json';
import saving from './saving.json';
import settings from './settings.json';
import spreadsheet from './spreadsheet.json';
import today from './today.json';
import wallet from './wallet.json';
import week from './week.json';

export const fr = {
  accounts,
  away,
  board,
  calendar,
  chats,
  chores,
  common,
  events,
  family,
  links,
  lists,
  mail,
  notices,
  payDay,
  premium,
  problems,
  reminders,
  saving,
  settings,
  spreadsheet,
  today,
  wallet,
  week,
};
