import type { Entitlement, Tier } from '../../api/schema.generated';
import { entitlementStore, tierStore, unsentReceiptStore } from '../../store/entitlementStore';
import { useStoreSelection, useStoreValue } from '../core/useStoreValue';

/** An expired Season is `free`, also offline. */
export function useTier(): Tier {
  return useStoreValue(tierStore);
}

/** `hasUnsentReceipt`: a purchase is waiting for the server to verify it. */
export function useSubscription(): Entitlement & { hasUnsentReceipt: boolean } {
  const tier = useTier();
  const expiresAt = useStoreSelection(entitlementStore, (entitlement) => entitlement.expiresAt);
  const hasUnsentReceipt = useStoreSelection(unsentReceiptStore, (receipts) => receipts.length > 0);
  return { tier, expiresAt, hasUnsentReceipt };
}
