import { hasErrorCode } from '../api/ApiRequestError';
import { postSyncBatch } from '../api/endpoints';
import type { SyncRecord } from '../api/schema.generated';
import { pendingRecordStore, SYNCED_COLLECTIONS } from '../store/accountData';
import { sessionStore } from '../store/sessionStore';
import { syncStateStore } from '../store/syncStateStore';
import { reportUnexpectedError } from './runtimeServices';
import { splitIntoBatches } from './splitIntoBatches';

/** 100 records with the longest notes stay below the server's body limit of 1 MB. */
const MAX_BATCH_RECORD_COUNT = 100;

interface SyncProgress {
  cursor: string | undefined;
  sent: SyncRecord[];
  received: SyncRecord[];
}

async function exchangeRecords(records: SyncRecord[], progress: SyncProgress): Promise<void> {
  let hasMore = true;
  for (let batch = records; hasMore; batch = []) {
    const response = await postSyncBatch({ cursor: progress.cursor, records: batch });
    progress.cursor = response.cursor;
    progress.received.push(...response.records);
    hasMore = response.hasMore;
  }
  // Only now has the phone seen the stored version of every record that lost against it.
  progress.sent.push(...records);
}

/** Bisects a refused batch, so that an invalid record stays pending without blocking the others. */
async function exchangeBatch(records: SyncRecord[], progress: SyncProgress): Promise<void> {
  try {
    await exchangeRecords(records, progress);
  } catch (error) {
    if (records.length === 0 || !hasErrorCode(error, 'invalid_request', 'payload_too_large')) throw error;
    if (records.length === 1) {
      reportUnexpectedError(error, 'syncRecord');
      return exchangeRecords([], progress);
    }
    for (const half of splitIntoBatches(records, Math.ceil(records.length / 2))) await exchangeBatch(half, progress);
  }
}

function commitProgress({ cursor, sent, received }: SyncProgress): void {
  for (const collection of SYNCED_COLLECTIONS) {
    const hasType = (record: SyncRecord): boolean => record.type === collection.type;
    collection.applySyncOutcome(sent.filter(hasType), received.filter(hasType));
  }
  syncStateStore.setValue({ ...syncStateStore.getState(), cursor });
}

/**
 * Sends the pending records and applies the remote changes. All pages are applied at once, also after a failure, so
 * that a first sync writes each chunk once.
 */
export async function syncRecords(): Promise<void> {
  const { session } = sessionStore.getState();
  const progress: SyncProgress = { cursor: syncStateStore.getState().cursor, sent: [], received: [] };
  const pendingRecords = pendingRecordStore.getState();
  const [firstBatch = [], ...otherBatches] = splitIntoBatches(pendingRecords, MAX_BATCH_RECORD_COUNT);
  try {
    for (const batch of [firstBatch, ...otherBatches]) await exchangeBatch(batch, progress);
  } finally {
    if (sessionStore.getState().session === session) commitProgress(progress);
  }
  if (progress.sent.length < pendingRecords.length) return;
  syncStateStore.setValue({ ...syncStateStore.getState(), lastBackupAt: new Date().toISOString() });
}
