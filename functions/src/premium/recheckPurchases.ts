import { logger } from 'firebase-functions/logger';
import { forEachDue } from '../core/forEachDue';
import { transactIn, type Run } from '../core/scope';
import { ended, purchasesPath, recordPurchase, type Purchase } from './purchases';

export async function recheckPurchase(
  run: Run,
  { id, householdId, platform, receipt }: Purchase,
): Promise<void> {
  const subscription = await run.gateways.stores[platform]
    .lookUp(receipt)
    .catch((error: unknown) => {
      logger.warn('A store could not be reached', error);
      return null;
    });

  await transactIn(run, householdId, async (scope) => {
    const purchase = await scope.transaction.get(purchasesPath, id);
    if (!purchase) return;
    // Only the store's clear word takes time away. Without it, what it last said stands.
    if (!subscription) return recordPurchase(scope, purchase);
    const { paidUntil, willRenew } = subscription;
    await recordPurchase(
      scope,
      paidUntil === null ? ended(purchase, run.now) : { ...purchase, paidUntil, willRenew },
    );
  });
  if (subscription?.paidUntil) await subscription.acknowledge?.();
}

/** Renewals and refunds happen while the app is closed. */
export function recheckPurchases(run: Run): Promise<void> {
  return forEachDue(
    run.database.collection(purchasesPath).where('recheckAt', '<=', run.now),
    (purchase) => recheckPurchase(run, purchase),
  );
}
