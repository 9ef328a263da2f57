export interface Offer {
  /** The store's localized price, such as "£29.99". */
  priceText: string;
  billingPeriod: 'month' | 'year';
}

export type OfferOutcome = { status: 'available'; offer: Offer } | { status: 'unavailable' };

export type PurchaseOutcome =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'pending' | 'refused' | 'unavailable' };

export type ReceiptOutcome = { status: 'found'; receipt: string } | { status: 'none' | 'unavailable' };

/** The store's billing. A receipt changes the tier only after the server has verified it. */
export interface Billing {
  getOffer(): Promise<OfferOutcome>;
  purchase(): Promise<PurchaseOutcome>;
  /** Asks the store for earlier purchases, which can show the store's sign-in. */
  restore(): Promise<ReceiptOutcome>;
  /** Returns the newest receipt on this phone without a prompt: a renewal, an expiry or an approved pending purchase. */
  entitlement(): Promise<ReceiptOutcome>;
}
