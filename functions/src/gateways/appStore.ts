import { SignJWT, decodeJwt, importPKCS8 } from 'jose';
import * as v from 'valibot';
import { isPlanId } from '../../../domain/premium/purchase';
import { GATEWAY_TIMEOUT } from './timeout';
import type { Store, Subscription } from './store';

interface AppStoreOptions {
  productionUrl: string;
  sandboxUrl: string;
  appId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
}

const ACTIVE = 1;
const GRACE_PERIOD = 4;

// These come straight from Apple over TLS and never from a phone, so their signatures add nothing.
const decoded = v.pipe(
  v.string(),
  v.transform((signed): unknown => decodeJwt(signed)),
);

const statusSchema = v.object({
  status: v.number(),
  originalTransactionId: v.string(),
  signedTransactionInfo: v.pipe(
    decoded,
    v.object({
      productId: v.string(),
      expiresDate: v.number(),
      appAccountToken: v.optional(v.string()),
    }),
  ),
  signedRenewalInfo: v.pipe(
    decoded,
    v.object({ autoRenewStatus: v.number(), gracePeriodExpiresDate: v.optional(v.number()) }),
  ),
});

const replySchema = v.object({
  bundleId: v.string(),
  data: v.array(v.object({ lastTransactions: v.array(statusSchema) })),
});

function subscriptionOf(latest: v.InferOutput<typeof statusSchema>): Subscription {
  const { signedTransactionInfo: transaction, signedRenewalInfo: renewal } = latest;
  const endsByStatus: Record<number, number | undefined> = {
    [ACTIVE]: transaction.expiresDate,
    [GRACE_PERIOD]: renewal.gracePeriodExpiresDate,
  };
  const end = endsByStatus[latest.status];
  return {
    receipt: latest.originalTransactionId,
    productId: transaction.productId,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    paidUntil: end === undefined ? null : new Date(end),
    willRenew: renewal.autoRenewStatus === 1,
  };
}

/** The App Store Server API. */
export function createAppStore(options: AppStoreOptions): Store {
  async function getStatuses(url: string, receipt: string): Promise<Response> {
    const token = await new SignJWT({ bid: options.appId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(await importPKCS8(options.privateKey, 'ES256'));
    return fetch(`${url}/inApps/v1/subscriptions/${encodeURIComponent(receipt)}`, {
      headers: { Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
    });
  }

  async function askProductionThenSandbox(receipt: string): Promise<Response> {
    const production = await getStatuses(options.productionUrl, receipt);
    // App Review buys in the sandbox, and production answers 401 until an app's first release.
    if (production.status !== 404 && production.status !== 401) return production;
    const sandbox = await getStatuses(options.sandboxUrl, receipt);
    return sandbox.status === 404 ? production : sandbox;
  }

  return {
    async lookUp(receipt) {
      const response = await askProductionThenSandbox(receipt);
      if (response.status === 400 || response.status === 404) return null;
      if (!response.ok) throw new Error(`The App Store answered ${response.status}`);
      const { bundleId, data } = v.parse(replySchema, await response.json());
      if (bundleId !== options.appId) return null;
      const ours = data
        .flatMap(({ lastTransactions }) => lastTransactions.map(subscriptionOf))
        .filter(({ productId }) => isPlanId(productId));
      return ours.find(({ paidUntil }) => paidUntil !== null) ?? ours[0] ?? null;
    },
  };
}
