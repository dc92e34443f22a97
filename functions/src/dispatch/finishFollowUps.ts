import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { householdErasure } from '../accounts/householdErasure';
import { messagePush } from '../chats/announceMessage';
import { reportDelivery } from '../chats/reportMessage';
import { pastAbsenceClearance } from '../chores/absences';
import { extendSeries } from '../chores/extendSeries';
import { markMissed } from '../chores/markMissed';
import { nudgePush } from '../chores/nudge';
import { choreWithdrawal } from '../chores/deleteChore';
import { planCompletion } from '../chores/planChore';
import { priceClearance } from '../chores/priceClearance';
import { departureClearance, replanning } from '../chores/replanning';
import { submissionPush } from '../chores/submissionPush';
import {
  contentsRemoval,
  finishQueued,
  followUpsPath,
  queueAgain,
  type FollowUp,
} from '../core/followUps';
import { forEachGroup } from '../core/forEachDue';
import { transact, type Run } from '../core/scope';
import { pagesOf } from '../database/pages';
import { advanceEvents, eventDeparture, eventRescheduling } from '../events/storeEvent';
import { mailDelivery } from '../family/announceErasure';
import { wishPriceClearance } from '../family/leaveCurrency';
import { personErasure, signInRemoval } from '../family/personErasure';
import { buyerChange } from '../gifts/claimUpkeep';
import { unsharing } from '../links/unsharing';
import { itemDeletion } from '../lists/itemDeletion';
import { expireChallenges } from '../premium/challenges';
import { announcementPush } from '../push/notify';
import { reminderPush } from '../reminders/reminderPush';
import { sendReminders } from '../reminders/sendReminders';
import { payAllowances } from '../wallet/allowances';
import { payOutAutomatically } from '../wallet/autoPayout';
import { payInterest } from '../wallet/interest';

const spreadJobs = [
  advanceEvents,
  expireChallenges,
  extendSeries,
  markMissed,
  payAllowances,
  payInterest,
  payOutAutomatically,
  sendReminders,
];

const followUps: FollowUp<unknown>[] = [
  announcementPush,
  buyerChange,
  choreWithdrawal,
  contentsRemoval,
  departureClearance,
  eventDeparture,
  eventRescheduling,
  householdErasure,
  itemDeletion,
  mailDelivery,
  messagePush,
  nudgePush,
  personErasure,
  planCompletion,
  priceClearance,
  reminderPush,
  replanning,
  reportDelivery,
  signInRemoval,
  submissionPush,
  pastAbsenceClearance,
  unsharing,
  wishPriceClearance,
  ...spreadJobs.map(({ followUp }) => followUp),
];

/** Runs when a follow-up is recorded. */
export function runFollowUp(run: Run, created: QueryDocumentSnapshot): Promise<void> {
  return finishQueued(run, created, followUps);
}

/** Those that failed or were cut off get another try from the trigger. Yields those it never began. */
async function* queueFailedAgain(run: Run): AsyncGenerator<QueryDocumentSnapshot[]> {
  // All are read, as an index on `retryAt` would hold the collection to 500 writes a second.
  for await (const page of pagesOf(run.database.collection(followUpsPath))) {
    const overdue = page.filter((one) => one.data().retryAt <= run.now);
    const failedIds = overdue.filter((one) => !one.data().isQueued).map(({ id }) => id);
    await transact(run, async (scope) => {
      for (const record of await scope.transaction.getAll(followUpsPath, failedIds))
        queueAgain(scope, record);
    });
    yield overdue.filter((one) => one.data().isQueued);
  }
}

/** Does itself what the trigger has not come to, as queueing that again would send it to the back. */
export function finishFollowUps(run: Run): Promise<void> {
  return forEachGroup(
    queueFailedAgain(run),
    ({ id }) => id,
    async (_id, records) => {
      for (const record of records) await runFollowUp(run, record);
    },
  );
}
