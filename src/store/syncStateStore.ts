import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedValue } from './core/persistedValue';

export const syncStateStore = createPersistedValue({
  name: 'syncState',
  schema: z.object({
    cursor: z.string().optional(),
    /** Whether this phone has downloaded the account's records, races and entitlement at least once. */
    isRestored: z.boolean(),
    lastBackupAt: z.string().optional(),
  }),
  initialValue: { isRestored: false },
  isCheckpoint: true,
});

/** `hasFailed` describes the last finished attempt. */
export const syncActivityStore = createStore(() => ({ isSyncing: false, hasFailed: false }));

export const onlineStore = createStore<boolean>(() => true);
