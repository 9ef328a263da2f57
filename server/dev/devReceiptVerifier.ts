import type { ReceiptVerifier } from '../src/billing/ReceiptVerifier.js';
import { timestampSchema } from '../src/http/fieldSchemas.js';

/** Accepts `dev-season:<ISO expiry>` as the one subscription of the account that submits it. */
export const devReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: (receipt, accountId) => {
    const expiry = timestampSchema.safeParse(/^dev-season:(.+)$/.exec(receipt)?.[1]);
    return Promise.resolve(expiry.success ? { id: `dev-${accountId}`, expiresAt: new Date(expiry.data) } : undefined);
  },
};
