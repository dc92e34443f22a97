/** What a store says about one subscription. */
export interface Subscription {
  /** Stays the same through renewals, and can be looked up again. */
  receipt: string;
  productId: string;
  /** The household that the app named when it was bought. */
  accountToken: string | null;
  /** Includes a grace period. Null when it gives nothing: expired, refunded, on hold or unpaid. */
  paidUntil: Date | null;
  willRenew: boolean;
  /** Set while the store waits to hear that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

export interface Store {
  /** Null if the store knows of no such purchase in this app. Rejects if it could not be asked. */
  lookUp(receipt: string): Promise<Subscription | null>;
}
