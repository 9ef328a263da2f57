export interface VerifiedPurchase {
  /** The store's id of the subscription, constant across renewals. */
  id: string;
  /** The expiry that the store reports now, which is in the past after a refund or a lapse. */
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to `undefined` for an invalid receipt, and rejects if the store cannot be asked. */
  verifyReceipt(receipt: string, accountId: string): Promise<VerifiedPurchase | undefined>;
}

/** The verifier for as long as no store is bound. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(undefined),
};
