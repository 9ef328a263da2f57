import { onlineStore } from '../../store/syncStateStore';
import { useStoreValue } from './useStoreValue';

/** False only when the phone reports no connection. A request can still fail while this is true. */
export function useIsOnline(): boolean {
  return useStoreValue(onlineStore);
}
