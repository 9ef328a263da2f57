import type { SyncRecord } from '../api/schema.generated';
import type { ReadFailure } from '../storage/readValue';
import { getAccountKey } from '../storage/storageKeys';
import { listKeys, removeKeys } from '../storage/writeQueue';
import { alertCollection, alertMatchCollection, alertUsageStore } from './alertStore';
import { athleteCollection } from './athleteStore';
import { chatMessageCollection } from './chatStore';
import { deriveStore, type ReadableStore } from './core/derivedStore';
import type { PersistedStore } from './core/persistedValue';
import { disputeCollection, queuedDisputeStore } from './disputeStore';
import { entitlementStore, unsentReceiptStore } from './entitlementStore';
import { fitnessNumberCollection } from './fitnessStore';
import { raceCollection } from './raceStore';
import { searchCacheStore } from './searchCacheStore';
import { syncStateStore } from './syncStateStore';
import {
  predictionCollection,
  readinessPointCollection,
  resultCollection,
  trackedRaceCollection,
} from './trackingStore';

export const SYNCED_COLLECTIONS = [
  athleteCollection,
  fitnessNumberCollection,
  resultCollection,
  trackedRaceCollection,
  predictionCollection,
  readinessPointCollection,
  chatMessageCollection,
];

const PERSISTED_STORES: PersistedStore[] = [
  ...SYNCED_COLLECTIONS,
  raceCollection,
  entitlementStore,
  unsentReceiptStore,
  searchCacheStore,
  alertCollection,
  alertMatchCollection,
  alertUsageStore,
  disputeCollection,
  syncStateStore,
];

export const pendingRecordStore = deriveStore(
  SYNCED_COLLECTIONS.map((collection): ReadableStore<SyncRecord[]> => collection.pendingRecords),
  (...recordLists) => recordLists.flat(),
);

/** Everything that the server has not received yet. Its identity changes with every edit. */
export const unsentChangeStore = deriveStore(
  [pendingRecordStore, queuedDisputeStore, unsentReceiptStore],
  (records, disputes, receipts) => ({ count: records.length + disputes.length + receipts.length }),
);

/** Opens all stores of the account, or none if a value fails to load, so that such a value is never overwritten. */
export async function openAccountData(accountId: string): Promise<ReadFailure[]> {
  const storedKeys = new Set(await listKeys(getAccountKey(accountId)));
  const outcomes = await Promise.all(PERSISTED_STORES.map((store) => store.read(accountId, storedKeys)));
  const failures = outcomes.flatMap((outcome) => outcome.failures);
  if (failures.length === 0) outcomes.forEach((outcome) => outcome.open());
  return failures;
}

export function closeAccountData(): void {
  PERSISTED_STORES.forEach((store) => store.close());
}

/** Makes the next sync of the account download everything. Its stores must be closed. */
export function removeSyncState(accountId: string): Promise<void> {
  return removeKeys([syncStateStore.getKey(accountId)]);
}

export async function removeAccountData(accountId: string): Promise<void> {
  // The cursor goes first: if it outlived the records, they would never be downloaded again.
  await removeSyncState(accountId);
  await removeKeys(await listKeys(getAccountKey(accountId)));
}
