import { defineSecret, defineString } from 'firebase-functions/params';

export const secrets = {
  smtpUrl: defineSecret('SMTP_URL'),
  googleServiceAccountKey: defineSecret('SERVICE_ACCOUNT_KEY'),
  apnsKey: defineSecret('APNS_KEY'),
  appStoreKey: defineSecret('APP_STORE_KEY'),
};

const parameters = {
  ...secrets,
  appId: defineString('APP_ID', { default: 'com.chorelark.app' }),
  mailFrom: defineString('MAIL_FROM'),
  supportAddress: defineString('SUPPORT_ADDRESS'),
  calendarFeedUrl: defineString('CALENDAR_FEED_URL'),
  appleTeamId: defineString('APPLE_TEAM_ID'),
  apnsKeyId: defineString('APNS_KEY_ID'),
  apnsHost: defineString('APNS_HOST', { default: 'api.push.apple.com' }),
  appStoreKeyId: defineString('APP_STORE_KEY_ID'),
  appStoreIssuerId: defineString('APP_STORE_ISSUER_ID'),
};

export type Settings = Record<keyof typeof parameters, string>;

export function readSettings(): Settings {
  const missing = Object.values(parameters).filter((parameter) => parameter.value().trim() === '');
  if (missing.length > 0)
    throw new Error(`Missing settings: ${missing.map(({ name }) => name).join(', ')}`);
  return Object.fromEntries(
    Object.entries(parameters).map(([key, parameter]) => [key, parameter.value().trim()]),
  ) as Settings;
}
