import * as v from 'valibot';
import { ANDROID_CHANNEL_ID } from '../../../domain/reminders/notification';
import { GATEWAY_TIMEOUT } from './timeout';
import { lifetimeOf, PushDeclined, type PushSender } from './push';

interface FcmOptions {
  projectUrl: string;
  getAccessToken(): Promise<string>;
}

/** A 404 alone is not enough: a wrong project id gives one too, and would delete every token. */
const deadTokenReply = v.object({
  error: v.object({
    details: v.pipe(
      v.array(v.object({ errorCode: v.optional(v.string()) })),
      v.someItem(({ errorCode }) => errorCode === 'UNREGISTERED'),
    ),
  }),
});

export function createFcmSender({ projectUrl, getAccessToken }: FcmOptions): PushSender {
  return {
    async send(token, notification) {
      const { title, body, destination, tag } = notification;
      const android = {
        priority: 'HIGH',
        ttl: `${lifetimeOf(notification)}s`,
        notification: { channel_id: ANDROID_CHANNEL_ID, tag },
      };
      const response = await fetch(`${projectUrl}/messages:send`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${await getAccessToken()}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({
          message: { token, notification: { title, body }, data: destination, android },
        }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
      });
      const reply = await response.text();
      if (response.ok) return 'sent';
      if (v.is(v.pipe(v.string(), v.parseJson(), deadTokenReply), reply)) return 'deadToken';
      throw new PushDeclined(`FCM answered ${response.status}`);
    },
  };
}
