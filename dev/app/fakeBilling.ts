import type { Billing, PurchaseOutcome, StorePurchase } from '../../src/services/billing';
import { fakeReceipt } from '../fakeReceipt';

export interface FakeBilling extends Billing {
  /** How the next purchase ends. */
  outcome: PurchaseOutcome['outcome'] | 'failed';
  unfinished: Set<StorePurchase>;
  /** Completes the purchases that were pending, as a parent's approval in the store would. */
  approvePending(): void;
}

export function createFakeBilling(): FakeBilling {
  const owned: StorePurchase[] = [];
  const pending: StorePurchase[] = [];
  const listeners = new Set<(purchase: StorePurchase) => void>();

  function complete(purchase: StorePurchase): void {
    owned.push(purchase);
    billing.unfinished.add(purchase);
  }

  const billing: FakeBilling = {
    outcome: 'bought',
    unfinished: new Set(),
    manageUrl: 'https://chorelark.example/subscriptions',
    getPlans: async () => [
      { id: 'chorelark_premium_yearly', price: '£29.99' },
      { id: 'chorelark_premium_monthly', price: '£3.99' },
    ],
    async purchase(planId, householdId) {
      const { outcome } = billing;
      if (outcome === 'failed') throw new Error('The fake store declined the card');
      const purchase = {
        outcome,
        receipt: fakeReceipt({ planId, householdId, boughtAt: new Date() }),
        accountToken: householdId,
      };
      if (outcome === 'pending') pending.push(purchase);
      if (outcome === 'bought') complete(purchase);
      return purchase;
    },
    approvePending() {
      for (const purchase of pending.splice(0)) {
        complete(purchase);
        listeners.forEach((listener) => listener(purchase));
      }
    },
    restore: async () => owned,
    onUnfinished(listener) {
      listeners.add(listener);
      billing.unfinished.forEach((purchase) => listener(purchase));
      return () => listeners.delete(listener);
    },
    async finish(purchase) {
      billing.unfinished.delete(purchase);
    },
  };
  return billing;
}
