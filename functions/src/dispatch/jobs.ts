import { extendSeries } from '../chores/extendSeries';
import { markMissed } from '../chores/markMissed';
import { advanceEvents } from '../events/storeEvent';
import { expireChallenges } from '../premium/challenges';
import { recheckPurchases } from '../premium/recheckPurchases';
import { sendReminders } from '../reminders/sendReminders';
import { upgradeData } from '../upgrade/upgradeData';
import { payAllowances } from '../wallet/allowances';
import { payOutAutomatically } from '../wallet/autoPayout';
import { payInterest } from '../wallet/interest';
import { finishFollowUps } from './finishFollowUps';

/** Each queries only the work that is due across all households, and is safe to run twice. */
export const jobs = {
  sendReminders,
  finishFollowUps,
  markMissed,
  extendSeries,
  advanceEvents,
  payAllowances,
  payInterest,
  payOutAutomatically,
  expireChallenges,
  recheckPurchases,
  upgradeData,
};

export type JobName = keyof typeof jobs;
