import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Path } from '../../domain/paths';
import { followUpsPath, type FollowUpRecord } from '../../functions/src/core/followUps';
import type { Run, Server } from '../../functions/src/core/scope';
import { runFollowUp } from '../../functions/src/dispatch/finishFollowUps';

/** Out of sight of the emulator's trigger, which would race for the work on the real clock. */
const unwatchedPath: Path<FollowUpRecord> = 'devFollowUps';

async function fire(run: Run, id: string): Promise<void> {
  const { firestore } = run.database;
  const reference = firestore.collection(unwatchedPath).doc(id);
  // A real trigger is handed its document without a read, and the bench does not count `getAll`.
  const [created] = await firestore.getAll(reference);
  try {
    await runFollowUp(run, created as QueryDocumentSnapshot);
  } finally {
    const unfinished = (await firestore.getAll(reference))[0]?.data();
    const forTheJob = firestore.collection(followUpsPath).doc(id);
    if (unfinished) await firestore.batch().delete(reference).set(forTheJob, unfinished).commit();
  }
}

/** Runs a queued follow-up straight after its commit, to its end and at that commit's `now`. */
export const triggerInProcess: Server['handToTrigger'] = (scope, record) => {
  scope.transaction.set(unwatchedPath, record);
  scope.transaction.afterCommit(() => fire(scope, record.id));
};
