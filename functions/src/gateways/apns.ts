import { Notification, Provider, type ProviderOptions } from '@parse/node-apn';
import { GATEWAY_TIMEOUT } from './timeout';
import { lifetimeOf, PushDeclined, type PushSender } from './push';

const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

export function createApnsSender(
  appId: string,
  options: ProviderOptions,
): PushSender & { close(): Promise<void> } {
  const provider = new Provider({ requestTimeout: GATEWAY_TIMEOUT, ...options });
  return {
    async send(token, notification) {
      const { title, body, destination, tag } = notification;
      const message = new Notification({
        topic: appId,
        pushType: 'alert',
        alert: { title, body },
        collapseId: tag,
        sound: 'default',
        expiry: Math.floor(Date.now() / 1000) + lifetimeOf(notification),
        // expo-notifications reads custom data from this key.
        payload: { body: destination },
      });
      const [failure] = (await provider.send(message, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? '';
      if (DEAD_TOKEN_REASONS.includes(reason)) return 'deadToken';
      // The library can also give a status of its own, such as "(timeout)".
      if (typeof failure.status !== 'number')
        throw new Error('APNs did not answer', { cause: failure.error });
      throw new PushDeclined(`APNs answered ${failure.status} ${reason}`, { cause: failure.error });
    },
    close: () => provider.shutdown(),
  };
}
