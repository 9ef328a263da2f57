import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';

import type { DisputeRequest } from '../api/schema.generated';
import { compareStrings } from '../lib/dates/calendarDate';
import { disputeSchema } from '../storage/cacheSchemas';
import { deriveList } from './core/derivedStore';
import { isWithinDoubleTap } from './core/doubleTap';
import { createPersistedCollection } from './core/persistedCollection';

/** A dispute whose `status` is `queued` until the server has accepted it. */
export type LocalDispute = z.infer<typeof disputeSchema>;

export const disputeCollection = createPersistedCollection({ name: 'dispute', itemSchema: disputeSchema });

/** Newest first. */
export const disputeListStore = deriveList([disputeCollection], (disputes) =>
  disputes.toArray().sort((first, second) => compareStrings(second.createdAt, first.createdAt)),
);

export const queuedDisputeStore = deriveList([disputeListStore], (disputes) =>
  disputes.filter(({ status }) => status === 'queued'),
);

/** Stores the dispute at once. Sync sends it when there is a connection. */
export function queueDispute(draft: Omit<DisputeRequest, 'id' | 'createdAt'>): void {
  const [newest] = disputeListStore.getState();
  if (newest?.targetId === draft.targetId && newest.note === draft.note && isWithinDoubleTap(newest.createdAt)) return;

  disputeCollection.mergeItems([{ ...draft, id: randomUUID(), createdAt: new Date().toISOString(), status: 'queued' }]);
}
