import { z } from 'zod';

import type { Entitlement, Tier } from '../api/schema.generated';
import { entitlementSchema } from '../storage/cacheSchemas';
import { clockStore } from './clockStore';
import { deriveStore } from './core/derivedStore';
import { createPersistedValue } from './core/persistedValue';

export const entitlementStore = createPersistedValue<Entitlement>({
  name: 'entitlement',
  schema: entitlementSchema,
  initialValue: { tier: 'free' },
});

export const tierStore = deriveStore([entitlementStore, clockStore], ({ tier, expiresAt }, nowMs): Tier => {
  const isExpired = expiresAt !== undefined && Date.parse(expiresAt) <= nowMs;
  return isExpired ? 'free' : tier;
});

/** Receipts that the server has neither accepted nor rejected yet, oldest first. */
export const unsentReceiptStore = createPersistedValue<string[]>({
  name: 'unsentReceipts',
  schema: z.array(z.string()),
  initialValue: [],
});
