import { disputeListStore, type LocalDispute } from '../../store/disputeStore';
import { refreshDisputes, sendQueuedDisputes } from '../../sync/disputes';
import { type Refresh, useRefresh } from '../core/useRefresh';
import { useStoreValue } from '../core/useStoreValue';

/** Newest first, those that wait to be sent included. */
export function useDisputes(): LocalDispute[] {
  return useStoreValue(disputeListStore);
}

/** Sends the queued disputes first, so that the list shows them as open. */
export function useDisputeRefresh(): Refresh {
  return useRefresh(['disputes'], () => sendQueuedDisputes().then(refreshDisputes));
}
