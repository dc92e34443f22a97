import type { PlanId } from '../../domain/premium/purchase';
import type { PurchaseOutcome, StorePurchase } from '../../modules/store-billing';

export type { PurchaseOutcome, StorePurchase };

export interface Plan {
  id: PlanId;
  /** As the store writes it for this buyer. */
  price: string;
}

export interface Billing {
  /** The store's page on which a subscription is changed or cancelled. */
  manageUrl: string;
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId, householdId: string): Promise<PurchaseOutcome>;
  restore(): Promise<StorePurchase[]>;
  /** Gives purchases that were never finished, and those that complete later, as after Ask to Buy. */
  onUnfinished(listener: (purchase: StorePurchase) => void): () => void;
  /** Tells the store that the server has accepted the purchase, or found that it has ended. */
  finish(purchase: StorePurchase): Promise<void>;
}
