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
  sendReminders: sendReminders.start,
  finishFollowUps,
  markMissed: markMissed.start,
  extendSeries: extendSeries.start,
  advanceEvents: advanceEvents.start,
  payAllowances: payAllowances.start,
  payInterest: payInterest.start,
  payOutAutomatically: payOutAutomatically.start,
  expireChallenges: expireChallenges.start,
  recheckPurchases,
  upgradeData,
};

export type JobName = keyof typeof jobs;
