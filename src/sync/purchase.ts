import type { PurchaseOutcome, ReceiptOutcome } from '../services/billing';
import { tierStore } from '../store/entitlementStore';
import { sessionStore } from '../store/sessionStore';
import { submitReceipt } from './entitlement';
import { getRuntimeServices, reportUnexpectedError } from './runtimeServices';

export type PurchaseKind = 'purchase' | 'restore';

/** `none`: there is nothing to restore. `expired`: the server verified a receipt whose Season is over. */
export type PurchaseResult =
  | Exclude<(PurchaseOutcome | ReceiptOutcome)['status'], 'purchased' | 'found'>
  | 'subscribed'
  | 'expired'
  | 'rejected'
  | 'queued'
  | 'failed';

function getAccountId(): string | undefined {
  return sessionStore.getState().session?.accountId;
}

/** Buys or restores Season and submits the receipt, however late the store answers. Never rejects. */
export async function requestSeason(kind: PurchaseKind): Promise<PurchaseResult> {
  const accountId = getAccountId();
  try {
    const outcome = await getRuntimeServices().billing[kind]();
    if (!('receipt' in outcome)) return outcome.status;
    // The store keeps the receipt, so the account that bought it can restore it.
    if (getAccountId() !== accountId) return 'failed';

    const receiptStatus = await submitReceipt(outcome.receipt);
    if (receiptStatus !== 'accepted') return receiptStatus;
    return tierStore.getState() === 'season' ? 'subscribed' : 'expired';
  } catch (error) {
    reportUnexpectedError(error, kind);
    return 'failed';
  }
}
