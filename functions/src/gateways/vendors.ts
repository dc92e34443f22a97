import type { ProviderOptions } from '@parse/node-apn';
import { JWT } from 'google-auth-library';
import type { ServiceAccountKey } from '../settings';
import { GATEWAY_TIMEOUT } from './timeout';

/** How Apple and Google are reached, which is the same for every deployment. */
export interface Vendors {
  appStoreUrl: string;
  appStoreSandboxUrl: string;
  apnsConnection: Pick<ProviderOptions, 'port' | 'ca'>;
  playStoreUrl: string;
  fcmUrl: string;
  /** Returns a function that gives a current access token. */
  signInToGoogle(key: ServiceAccountKey, scope: string): () => Promise<string>;
}

export const vendors: Vendors = {
  appStoreUrl: 'https://api.storekit.apple.com',
  appStoreSandboxUrl: 'https://api.storekit-sandbox.apple.com',
  apnsConnection: { port: 443 },
  playStoreUrl: 'https://androidpublisher.googleapis.com',
  fcmUrl: 'https://fcm.googleapis.com',
  signInToGoogle(key, scope) {
    const client = new JWT({
      email: key.client_email,
      key: key.private_key,
      scopes: scope,
      transporterOptions: { timeout: GATEWAY_TIMEOUT },
    });
    return async () => (await client.getAccessToken()).token ?? '';
  },
};
