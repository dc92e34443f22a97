import { logger } from 'firebase-functions/logger';
import { paths } from '../../../domain/paths';
import type { DeviceToken, Notification } from '../../../domain/reminders/notification';
import { after, HOUR } from '../../../domain/time/durations';
import { followUpsPath, retryLater, type FollowUp } from '../core/followUps';
import { localeOf } from '../core/locale';
import type { Run, Server } from '../core/scope';
import type { Recipient } from './audience';
import type { Notice } from './notice';
import { renderNotice } from './renderNotice';

const TRIED_FOR = HOUR;

export interface Push {
  recipient: Recipient;
  notice: Notice;
}

/** What is stored of some pushes until all have gone out. */
export interface News {
  householdId: string;
  /** The push tokens that the last try failed to reach. The others are not sent it again. */
  failedIds?: string[];
}

export function isStillOwed({ failedIds }: News, { id }: DeviceToken): boolean {
  return failedIds?.includes(id) ?? true;
}

/** Whether that phone needs no further try. */
async function pushToPhone(
  { database, gateways }: Server,
  householdId: string,
  { id, platform, token }: DeviceToken,
  notification: Notification,
): Promise<boolean> {
  try {
    if ((await gateways.pushSenders[platform].send(token, notification)) === 'deadToken') {
      await database.collection(paths.deviceTokens(householdId)).doc(id).delete();
      // The only sign of a wrong APNS_HOST, under which Apple calls every token bad.
      logger.warn('A push token was dropped as bad', { householdId, platform });
    }
    return true;
  } catch (error) {
    logger.warn('A push was not sent', error);
    return false;
  }
}

/** Sends to all phones at once, so that none waits for another's service. Gives what is left. */
async function send<Input extends News>(
  server: Server,
  news: Input,
  pushes: Push[],
): Promise<Input | undefined> {
  const failedIds: string[] = [];
  await Promise.all(
    pushes.flatMap(({ recipient, notice }) =>
      recipient.pushTokens
        .filter((pushToken) => isStillOwed(news, pushToken))
        .map(async (pushToken) => {
          const notification = renderNotice(notice, localeOf(recipient));
          if (!(await pushToPhone(server, recipient.householdId, pushToken, notification)))
            failedIds.push(pushToken.id);
        }),
    ),
  );
  return failedIds.length > 0 ? { ...news, failedIds } : undefined;
}

/** Each try composes its pushes afresh, and gets none once the news is no longer true. */
export function pushFollowUp<Input extends News>(
  name: string,
  compose: (run: Run, news: Input) => Promise<Push[]>,
): FollowUp<Input> {
  return {
    name,
    finish: async (run, news) => send(run, news, await compose(run, news)),
    expiryOf: ({ householdId }, now) => ({ householdId, deleteAt: after(now, TRIED_FOR) }),
  };
}

/**
 * For a job or a trigger, which keeps no reply waiting. It makes the first try itself, from what it
 * has read already, and records a follow-up only if that fails. Never rejects.
 */
export async function pushNow<Input extends News>(
  run: Run,
  followUp: FollowUp<Input>,
  news: NoInfer<Input>,
  composing: Promise<Push[]>,
): Promise<void> {
  await composing
    .then((pushes) => send(run, news, pushes))
    .catch((error: unknown) => {
      logger.warn('A push was not sent', error);
      return news;
    })
    .then((rest) => rest && retryLater(run, followUp, rest))
    .catch((error: unknown) => logger.error('A push was lost', error));
}

/** For an erasure, as any of them may name whoever is erased. */
export function dropWaitingPushes({ database }: Server, householdId: string): Promise<void> {
  return database.deleteAll(database.where(followUpsPath, { householdId }));
}
