import { hasErrorCode } from '../api/ApiRequestError';
import { fetchEntitlement, postReceipt } from '../api/endpoints';
import type { Entitlement } from '../api/schema.generated';
import { updateClock } from '../store/clockStore';
import { entitlementStore, unsentReceiptStore } from '../store/entitlementStore';
import { sessionStore } from '../store/sessionStore';
import { getRuntimeServices, reportUnexpectedError } from './runtimeServices';

/** `accepted` does not imply Season: the receipt can be an expired one. `queued`: sync will resend it. */
type ReceiptStatus = 'accepted' | 'rejected' | 'queued';

let acceptedReceiptCount = 0;

function saveEntitlement(entitlement: Entitlement): void {
  updateClock();
  entitlementStore.setValue(entitlement);
}

function removeUnsentReceipt(receipt: string): void {
  unsentReceiptStore.setValue(unsentReceiptStore.getState().filter((other) => other !== receipt));
}

async function sendReceipt(receipt: string): Promise<ReceiptStatus> {
  try {
    saveEntitlement(await postReceipt(receipt));
  } catch (error) {
    if (!hasErrorCode(error, 'receipt_rejected', 'invalid_request')) throw error;
    removeUnsentReceipt(receipt);
    return 'rejected';
  }
  acceptedReceiptCount += 1;
  removeUnsentReceipt(receipt);
  return 'accepted';
}

export async function sendUnsentReceipts(): Promise<void> {
  for (const receipt of unsentReceiptStore.getState()) await sendReceipt(receipt);
}

export async function refreshEntitlement(): Promise<void> {
  const receiptCountAtStart = acceptedReceiptCount;
  const entitlement = await fetchEntitlement();
  // A receipt that was accepted during the request makes this response stale.
  if (acceptedReceiptCount === receiptCountAtStart) saveEntitlement(entitlement);
}

/** Keeps `receipt` until the server has accepted or rejected it. The tier is up to date when this resolves. */
export async function submitReceipt(receipt: string): Promise<ReceiptStatus> {
  unsentReceiptStore.setValue([...new Set([...unsentReceiptStore.getState(), receipt])]);
  try {
    return await sendReceipt(receipt);
  } catch (error) {
    reportUnexpectedError(error, 'submitReceipt');
    return 'queued';
  }
}

/** Submits the store's newest receipt, which is how a renewal, an expiry or an approved purchase arrives. */
export async function submitStoreReceipt(): Promise<void> {
  const { session } = sessionStore.getState();
  try {
    const outcome = await getRuntimeServices().billing.entitlement();
    // Sent without queueing: the store returns the receipt again at the next refresh.
    if (outcome.status === 'found' && sessionStore.getState().session === session) await sendReceipt(outcome.receipt);
  } catch (error) {
    reportUnexpectedError(error, 'submitStoreReceipt');
  }
}
