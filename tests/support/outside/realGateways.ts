import { generateKeyPairSync } from 'node:crypto';
import { createRealGateways } from '../../../functions/src/gateways/createRealGateways';
import { jsonServer } from '../loopbackServer';
import { APP_ID, appleAnswer, googleAnswer, type Truth } from '../storeAnswers';
import { apnsServer } from './apnsServer';
import { smtpServer } from './smtpServer';

const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

/** What is stored when a key is pasted at the Firebase CLI's prompt. */
export const FIRST_LINE_OF_KEY = privateKey.split('\n')[0];

/** The deployed gateways, with every service behind them on loopback. */
export async function realGateways(changedSettings: Record<string, string> = {}) {
  /** What both stores know, by receipt. */
  const subscriptions = new Map<string, Truth>();
  const storeServer = (answer: typeof appleAnswer) =>
    jsonServer((path) => {
      const truth = subscriptions.get(path.split('/').at(-1)!.replace(':acknowledge', ''));
      return truth ? answer(truth) : [404];
    });
  const [smtp, apns, fcm, appStore, playStore] = await Promise.all([
    smtpServer(),
    apnsServer(),
    jsonServer(() => [200]),
    storeServer(appleAnswer),
    storeServer(googleAnswer),
  ]);

  Object.assign(process.env, {
    SMTP_URL: smtp.url,
    SERVICE_ACCOUNT_KEY: JSON.stringify({
      project_id: 'ours',
      client_email: 'server@chorelark.example',
      private_key: privateKey,
    }),
    APNS_KEY: privateKey,
    APP_STORE_KEY: privateKey,
    APP_ID,
    MAIL_FROM: 'hello@chorelark.example',
    SUPPORT_ADDRESS: 'support@chorelark.example',
    CALENDAR_FEED_URL: 'https://chorelark.example/calendarFeed',
    APPLE_TEAM_ID: 'team',
    APNS_KEY_ID: 'key',
    APNS_HOST: '127.0.0.1',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_ISSUER_ID: 'issuer',
    ...changedSettings,
  });
  const gateways = createRealGateways({
    appStoreUrl: appStore.url,
    appStoreSandboxUrl: appStore.url,
    apnsConnection: apns.connection,
    playStoreUrl: playStore.url,
    fcmUrl: fcm.url,
    // Google's library asks for its token at a fixed address, so it is left out.
    signInToGoogle: () => async () => 'access',
  });
  return { gateways, subscriptions, smtp, apns, fcm };
}
