import type { ReceiptVerifier, VerifiedPurchase } from '../src/billing/ReceiptVerifier.js';
import { timestampSchema } from '../src/http/fieldSchemas.js';

/** Each account has one dev subscription, so a later receipt replaces the expiry of an earlier one. */
export function buildDevPurchase(accountId: string, expiresAt: Date): VerifiedPurchase {
  return { id: `dev-${accountId}`, expiresAt };
}

/** Accepts `dev-season:<ISO expiry>` from any account. */
export const devReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: (receipt, accountId) => {
    const expiry = timestampSchema.safeParse(/^dev-season:(.+)$/.exec(receipt)?.[1]);
    return Promise.resolve(expiry.success ? buildDevPurchase(accountId, new Date(expiry.data)) : undefined);
  },
};
