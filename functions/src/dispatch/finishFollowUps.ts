import { householdErasure } from '../accounts/householdErasure';
import { reportDelivery } from '../chats/reportMessage';
import { pastAbsenceClearance } from '../chores/absences';
import { priceClearance } from '../chores/priceClearance';
import { departureClearance, replanning } from '../chores/replanning';
import { contentsRemoval, finishFollowUp, followUpsPath, type FollowUp } from '../core/followUps';
import { forEachDue } from '../core/forEachDue';
import type { Run } from '../core/scope';
import { mailDelivery } from '../family/announceErasure';
import { personErasure, signInRemoval } from '../family/personErasure';
import { buyerChange } from '../gifts/claimUpkeep';
import { unsharing } from '../links/unsharing';

const followUps: FollowUp<unknown>[] = [
  buyerChange,
  contentsRemoval,
  departureClearance,
  householdErasure,
  mailDelivery,
  personErasure,
  priceClearance,
  replanning,
  reportDelivery,
  signInRemoval,
  pastAbsenceClearance,
  unsharing,
];

/** Picks up the large changes that were cut off halfway. */
export function finishFollowUps(run: Run): Promise<void> {
  return forEachDue(
    run.database.collection(followUpsPath).where('retryAt', '<=', run.now),
    async (record) => {
      const followUp = followUps.find(({ name }) => name === record.name);
      if (!followUp) throw new Error(`Unknown follow-up: ${record.name}`);
      await finishFollowUp(run, followUp, record);
    },
  );
}
