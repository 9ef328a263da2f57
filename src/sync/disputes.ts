import { hasErrorCode } from '../api/ApiRequestError';
import { fetchDisputes, postDispute } from '../api/endpoints';
import { disputeCollection, queuedDisputeStore } from '../store/disputeStore';
import { reportUnexpectedError } from './runtimeServices';

export async function sendQueuedDisputes(): Promise<void> {
  for (const { status, ...request } of queuedDisputeStore.getState()) {
    try {
      disputeCollection.mergeItems([await postDispute(request)]);
    } catch (error) {
      // A refused dispute stays queued and must not block the others.
      if (!hasErrorCode(error, 'invalid_request')) throw error;
      reportUnexpectedError(error, 'sendDispute');
    }
  }
}

export async function refreshDisputes(): Promise<void> {
  const { disputes } = await fetchDisputes();
  disputeCollection.mergeItems(disputes);
}
