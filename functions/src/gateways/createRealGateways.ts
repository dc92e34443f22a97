import { JWT } from 'google-auth-library';
import type { Settings } from '../settings';
import { createApnsSender } from './apns';
import { createAppStore } from './appStore';
import { createFcmSender } from './fcm';
import type { Gateways } from './gateways';
import { createSmtpMailer } from './mail';
import { createPlayStore } from './playStore';

const GOOGLE_SCOPES = [
  'https://www.googleapis.com/auth/firebase.messaging',
  'https://www.googleapis.com/auth/androidpublisher',
];

export function createRealGateways(settings: Settings): Gateways {
  const { appId, supportAddress, calendarFeedUrl } = settings;
  const google = new JWT({ scopes: GOOGLE_SCOPES });
  google.fromJSON(JSON.parse(settings.googleServiceAccountKey));
  const getAccessToken = async (): Promise<string> => (await google.getAccessToken()).token ?? '';

  return {
    supportAddress,
    calendarFeedUrl,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    pushSenders: {
      android: createFcmSender({
        projectUrl: `https://fcm.googleapis.com/v1/projects/${google.projectId}`,
        getAccessToken,
      }),
      ios: createApnsSender(appId, {
        address: settings.apnsHost,
        token: {
          key: Buffer.from(settings.apnsKey),
          keyId: settings.apnsKeyId,
          teamId: settings.appleTeamId,
        },
      }),
    },
    stores: {
      android: createPlayStore({
        url: 'https://androidpublisher.googleapis.com',
        appId,
        getAccessToken,
      }),
      ios: createAppStore({
        productionUrl: 'https://api.storekit.apple.com',
        sandboxUrl: 'https://api.storekit-sandbox.apple.com',
        appId,
        issuerId: settings.appStoreIssuerId,
        keyId: settings.appStoreKeyId,
        privateKey: settings.appStoreKey,
      }),
    },
  };
}
