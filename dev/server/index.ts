import { setTimeout as sleep } from 'node:timers/promises';
import { onCall, onRequest } from 'firebase-functions/https';
import * as v from 'valibot';
import { SECOND } from '../../domain/time/durations';
import { followUpsPath } from '../../functions/src/core/followUps';
import { createFunctions } from '../../functions/src/createFunctions';
import { jobs, type JobName } from '../../functions/src/dispatch/jobs';
import { lazyServer } from '../../functions/src/lazyServer';
import { createStandIns, readInbox } from './standIns';
import { triggerInProcess } from './triggerInProcess';

const LONGEST_TRIGGER_DELAY = 20 * SECOND;

const getServer = lazyServer(createStandIns);

// The emulator ignores schedules, so the jobs are left out here and `runJob` starts them.
export const {
  requestSignInCode,
  confirmSignInCode,
  pairPhone,
  pairBoard,
  openBoard,
  reportError,
  command,
  createHousehold,
  joinHousehold,
  switchProfile,
  signOutElsewhere,
  forgetPhone,
  deleteAccount,
  verifyPurchase,
  getCharts,
  exportHistory,
  calendarFeed,
  announceMessage,
  claimDeviceToken,
  runFollowUp,
} = createFunctions(getServer);

const jobRequestSchema = v.object({
  name: v.picklist(Object.keys(jobs) as JobName[]),
  now: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => new Date(Number(text) || text)),
      v.date(),
    ),
  ),
});

/** A command's pushes, mail and replanning come after its reply, and may still be under way. */
async function waitForFollowUps(): Promise<void> {
  const { docs } = await getServer().database.collection(followUpsPath).get();
  for (const { ref, createTime } of docs) {
    const deadline = createTime.toMillis() + LONGEST_TRIGGER_DELAY;
    while (Date.now() < deadline && (await ref.get()).exists) await sleep(SECOND / 20);
  }
}

/** `now` is an ISO time or milliseconds, and the present if left out. */
export const runJob = onRequest(async (request, response) => {
  const parsed = v.safeParse(jobRequestSchema, request.query);
  if (!parsed.success) return void response.status(400).json({ error: v.summarize(parsed.issues) });
  const { name, now = new Date() } = parsed.output;
  await waitForFollowUps();
  await jobs[name]({ ...getServer(), handToTrigger: triggerInProcess, now });
  response.json({ name, now });
});

export const inbox = onRequest({ cors: true }, async (_request, response) => {
  await waitForFollowUps();
  response.json(await readInbox(getServer().database));
});

/** The bench's yardstick: the least that a callable can do to change one document. */
export const bareWrite = onCall<{ path: string; fields: object }>(async ({ data }) => {
  await getServer().database.firestore.doc(data.path).set(data.fields, { merge: true });
});
