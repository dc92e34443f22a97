import { randomUUID } from 'node:crypto';
import { after, DAY } from '../../../domain/time/durations';
import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import { platform } from '../../../src/services/platform';
import { productId, type Truth } from '../storeAnswers';

/** Stands for the native billing module, and tells the store's server what is bought through it. */
export class StoreAccount implements StoreBillingModule {
  unfinished: StorePurchase[] = [];
  private readonly purchases: StorePurchase[] = [];

  constructor(
    private readonly subscriptions: Map<string, Truth>,
    private readonly clock: { now: Date },
  ) {}

  /** The store's record of the latest purchase, which a test may change. */
  get subscription() {
    return this.subscriptions.get(this.purchases.at(-1)!.receipt)!;
  }

  async getProducts() {
    return [{ id: productId, price: '£3.99' }];
  }

  /** As StoreKit may, it sells nothing new while a transaction is unfinished. */
  async purchase(_productId: string, accountToken: string) {
    return { outcome: 'bought' as const, ...(this.unfinished[0] ?? this.sell(accountToken)) };
  }

  async restore() {
    return this.purchases.filter(
      ({ receipt }) => this.subscriptions.get(receipt)!.state === 'active',
    );
  }

  async getUnfinished() {
    return this.unfinished;
  }

  async finish(receipt: string) {
    this.unfinished = this.unfinished.filter((purchase) => purchase.receipt !== receipt);
  }

  addListener() {
    return { remove() {} };
  }

  private sell(householdId: string) {
    const purchase = { receipt: randomUUID(), accountToken: householdId };
    const until = after(this.clock.now, 30 * DAY).toISOString();
    // Apple's first receipt stands for the subscription for good. Google's stays with its purchase.
    const firstReceipt = (this.purchases[0] ?? purchase).receipt;
    const truth: Truth = { state: 'active', until, householdId, firstReceipt };
    if (platform === 'ios') this.subscriptions.set(firstReceipt, truth);
    this.subscriptions.set(purchase.receipt, truth);
    this.purchases.push(purchase);
    this.unfinished.push(purchase);
    return purchase;
  }
}
