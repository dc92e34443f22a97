import type { Stage } from '../../dev/stage/stage';
import { followUpsPath, storeForTrigger } from '../../functions/src/core/followUps';
import { runFollowUp } from '../../functions/src/dispatch/finishFollowUps';

/** Acts as the deployed server would, and gives a function that fires the triggers that it owes. */
export async function withLateTriggers(stage: Stage, act: () => Promise<unknown>) {
  const records = stage.database.firestore.collection(followUpsPath);
  const earlierIds = (await records.get()).docs.map(({ id }) => id);
  const { handToTrigger } = stage.server;
  stage.server.handToTrigger = storeForTrigger;
  await act().finally(() => (stage.server.handToTrigger = handToTrigger));
  const created = (await records.get()).docs.filter(({ id }) => !earlierIds.includes(id));
  return () => Promise.all(created.map((snapshot) => runFollowUp(stage.run, snapshot)));
}
