import { settings } from '../settings';
import { createApnsSender } from './apns';
import { createAppStore } from './appStore';
import { failingFast } from './failFast';
import { createFcmSender } from './fcm';
import type { Gateways } from './gateways';
import { createSmtpMailer } from './mail';
import { createPlayStore } from './playStore';
import type { Vendors } from './vendors';

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const PLAY_STORE_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

function onFirstUse<Gateway>(create: () => Gateway): () => Gateway {
  let gateway: Gateway | undefined;
  return () => (gateway ??= create());
}

/** A gateway with a bad setting rejects as it would in an outage, and the others carry on. */
export function createRealGateways(vendors: Vendors): Gateways {
  const mailer = onFirstUse(() => createSmtpMailer(settings.smtpUrl(), settings.mailFrom()));
  const fcm = onFirstUse(() => {
    const key = settings.serviceAccountKey();
    return createFcmSender({
      projectUrl: `${vendors.fcmUrl}/v1/projects/${key.project_id}`,
      getAccessToken: vendors.signInToGoogle(key, FCM_SCOPE),
    });
  });
  const apns = onFirstUse(() =>
    createApnsSender(settings.appId(), {
      ...vendors.apnsConnection,
      address: settings.apnsHost(),
      token: {
        key: Buffer.from(settings.apnsKey()),
        keyId: settings.apnsKeyId(),
        teamId: settings.appleTeamId(),
      },
    }),
  );
  const playStore = onFirstUse(() =>
    createPlayStore({
      url: vendors.playStoreUrl,
      appId: settings.appId(),
      getAccessToken: vendors.signInToGoogle(settings.serviceAccountKey(), PLAY_STORE_SCOPE),
    }),
  );
  const appStore = onFirstUse(() =>
    createAppStore({
      productionUrl: vendors.appStoreUrl,
      sandboxUrl: vendors.appStoreSandboxUrl,
      appId: settings.appId(),
      issuerId: settings.appStoreIssuerId(),
      keyId: settings.appStoreKeyId(),
      privateKey: settings.appStoreKey(),
    }),
  );

  return {
    get supportAddress() {
      return settings.supportAddress();
    },
    get calendarFeedUrl() {
      return settings.calendarFeedUrl();
    },
    mailer: { send: async (mail) => mailer().send(mail) },
    pushSenders: {
      android: failingFast({ send: (token, notification) => fcm().send(token, notification) }),
      ios: failingFast({ send: (token, notification) => apns().send(token, notification) }),
    },
    stores: {
      android: { lookUp: async (receipt) => playStore().lookUp(receipt) },
      ios: { lookUp: async (receipt) => appStore().lookUp(receipt) },
    },
  };
}
