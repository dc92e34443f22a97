import * as v from 'valibot';
import { isPlanId } from '../../../domain/premium/purchase';
import { GATEWAY_TIMEOUT } from './timeout';
import type { Store } from './store';

interface PlayStoreOptions {
  url: string;
  appId: string;
  getAccessToken(): Promise<string>;
}

/** A cancelled subscription keeps its access until it expires. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Malformed or another app's, never issued, and long expired. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const replySchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  externalAccountIdentifiers: v.optional(
    v.object({ obfuscatedExternalAccountId: v.optional(v.string()) }),
  ),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      expiryTime: v.optional(v.string()),
      autoRenewingPlan: v.optional(v.object({ autoRenewEnabled: v.optional(v.boolean()) })),
    }),
  ),
});

/** The Google Play Developer API. */
export function createPlayStore({ url, appId, getAccessToken }: PlayStoreOptions): Store {
  async function request(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${url}/androidpublisher/v3/applications/${appId}/purchases/${path}`, {
      method,
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
    });
  }

  function requireSuccess(response: Response): void {
    if (!response.ok) throw new Error(`Google Play answered ${response.status}`);
  }

  return {
    async lookUp(receipt) {
      const token = encodeURIComponent(receipt);
      const response = await request('GET', `subscriptionsv2/tokens/${token}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      requireSuccess(response);

      const reply = v.parse(replySchema, await response.json());
      const item = reply.lineItems.find(({ productId }) => isPlanId(productId));
      if (!item) return null;
      const { productId, expiryTime, autoRenewingPlan } = item;
      const acknowledge = async (): Promise<void> =>
        requireSuccess(
          await request('POST', `subscriptions/${productId}/tokens/${token}:acknowledge`),
        );
      return {
        receipt,
        productId,
        accountToken: reply.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        paidUntil:
          expiryTime && STATES_WITH_ACCESS.includes(reply.subscriptionState)
            ? new Date(expiryTime)
            : null,
        willRenew: autoRenewingPlan?.autoRenewEnabled ?? false,
        ...(reply.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
      };
    },
  };
}
