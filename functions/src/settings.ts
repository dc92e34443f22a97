import { defineSecret, defineString } from 'firebase-functions/params';
import { createPrivateKey } from 'node:crypto';
import * as v from 'valibot';

export const secrets = {
  smtpUrl: defineSecret('SMTP_URL'),
  serviceAccountKey: defineSecret('SERVICE_ACCOUNT_KEY'),
  apnsKey: defineSecret('APNS_KEY'),
  appStoreKey: defineSecret('APP_STORE_KEY'),
};

function isPrivateKey(text: string): boolean {
  try {
    createPrivateKey(text);
    return true;
  } catch {
    return false;
  }
}

const anyText = v.string();
const url = v.pipe(v.string(), v.url());
const privateKey = v.pipe(v.string(), v.check(isPrivateKey));
const serviceAccountKey = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ project_id: v.string(), client_email: v.string(), private_key: privateKey }),
);

export type ServiceAccountKey = v.InferOutput<typeof serviceAccountKey>;

function setting<Value>(
  parameter: { name: string; value(): string },
  schema: v.GenericSchema<string, Value>,
): () => Value {
  return () => {
    const text = parameter.value().trim();
    if (text === '') throw new Error(`The setting ${parameter.name} is missing`);
    const parsed = v.safeParse(schema, text);
    // A parser's own message quotes the value, which must not reach the log.
    if (!parsed.success) throw new Error(`The setting ${parameter.name} is malformed`);
    return parsed.output;
  };
}

/** Each is read when it is needed, so that a bad one stops only what depends on it. */
export const settings = {
  smtpUrl: setting(secrets.smtpUrl, v.pipe(url, v.regex(/^smtps?:/))),
  serviceAccountKey: setting(secrets.serviceAccountKey, serviceAccountKey),
  apnsKey: setting(secrets.apnsKey, privateKey),
  appStoreKey: setting(secrets.appStoreKey, privateKey),
  appId: setting(defineString('APP_ID', { default: 'com.chorelark.app' }), anyText),
  mailFrom: setting(defineString('MAIL_FROM'), anyText),
  supportAddress: setting(defineString('SUPPORT_ADDRESS'), anyText),
  calendarFeedUrl: setting(defineString('CALENDAR_FEED_URL'), url),
  appleTeamId: setting(defineString('APPLE_TEAM_ID'), anyText),
  apnsKeyId: setting(defineString('APNS_KEY_ID'), anyText),
  apnsHost: setting(defineString('APNS_HOST', { default: 'api.push.apple.com' }), anyText),
  appStoreKeyId: setting(defineString('APP_STORE_KEY_ID'), anyText),
  appStoreIssuerId: setting(defineString('APP_STORE_ISSUER_ID'), anyText),
};
