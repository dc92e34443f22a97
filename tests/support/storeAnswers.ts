import { UnsecuredJWT } from 'jose';

export const APP_ID = 'com.chorelark.app';
export const productId = 'chorelark_premium_monthly';

/** What the store on loopback says about the one subscription that it knows. */
export interface Truth {
  state: 'active' | 'cancelled' | 'grace' | 'expired' | 'refunded' | 'otherApp' | 'down';
  until: string;
  householdId: string;
  firstReceipt?: string;
}

export function appleAnswer(truth: Truth): [number, object?] {
  const { state, until, householdId, firstReceipt = '1000' } = truth;
  if (state === 'down') return [503];
  const status = { active: 1, cancelled: 1, otherApp: 1, expired: 2, grace: 4, refunded: 5 }[state];
  const transaction = {
    productId,
    appAccountToken: householdId.toUpperCase(),
    expiresDate: state === 'grace' ? 0 : Date.parse(until),
  };
  const renewal = {
    autoRenewStatus: state === 'cancelled' ? 0 : 1,
    ...(state === 'grace' && { gracePeriodExpiresDate: Date.parse(until) }),
  };
  const latest = {
    status,
    originalTransactionId: firstReceipt,
    signedTransactionInfo: new UnsecuredJWT(transaction).encode(),
    signedRenewalInfo: new UnsecuredJWT(renewal).encode(),
  };
  return [
    200,
    {
      bundleId: state === 'otherApp' ? 'com.example.other' : APP_ID,
      data: [{ lastTransactions: [latest] }],
    },
  ];
}

export function googleAnswer({ state, until, householdId }: Truth): [number, object?] {
  if (state === 'down') return [503];
  if (state === 'otherApp') return [400];
  const name = {
    active: 'ACTIVE',
    cancelled: 'CANCELED',
    grace: 'IN_GRACE_PERIOD',
    expired: 'EXPIRED',
    refunded: 'EXPIRED',
  }[state];
  const purchase = {
    subscriptionState: `SUBSCRIPTION_STATE_${name}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: householdId },
    lineItems: [
      {
        productId,
        expiryTime: until,
        autoRenewingPlan: state === 'cancelled' ? {} : { autoRenewEnabled: true },
      },
    ],
  };
  return [200, purchase];
}
