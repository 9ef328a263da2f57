import { addMinutes } from 'date-fns/addMinutes';

import type { SyncRecord } from './contract.js';

const MAX_CLOCK_SKEW_MINUTES = 5;

function getRecordKey({ type, id }: SyncRecord): string {
  return `${type}:${id}`;
}

export function countRecordKeys(records: SyncRecord[]): number {
  return new Set(records.map(getRecordKey)).size;
}

/** Orders by `updatedAt`, then by content, so that a tie has the same winner in any order of arrival. */
function compareRecords(first: SyncRecord, second: SyncRecord): number {
  const timeDifferenceMs = Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  if (timeDifferenceMs !== 0) return timeDifferenceMs;

  // The empty string makes a deletion lose a tie.
  const firstJson = first.data ? JSON.stringify(first.data) : '';
  const secondJson = second.data ? JSON.stringify(second.data) : '';
  return Number(firstJson > secondJson) - Number(firstJson < secondJson);
}

/** Without this limit, one edit on a phone whose clock is years ahead would win against every later edit. */
function clampUpdatedAt(record: SyncRecord, now: Date): SyncRecord {
  const maxUpdatedAt = addMinutes(now, MAX_CLOCK_SKEW_MINUTES);
  return new Date(record.updatedAt) > maxUpdatedAt ? { ...record, updatedAt: maxUpdatedAt.toISOString() } : record;
}

/** The latest of `records` for each type and id. */
function indexLatestRecords(records: SyncRecord[]): Map<string, SyncRecord> {
  return new Map(records.toSorted(compareRecords).map((record) => [getRecordKey(record), record]));
}

/**
 * Returns the records to write under a new version: the winner for each sent record that differs from the stored one.
 * A stored winner is included so that the sender receives it even if its cursor is already past it.
 */
export function mergeRecords(sentRecords: SyncRecord[], storedRecords: SyncRecord[], now: Date): SyncRecord[] {
  const storedRecordByKey = indexLatestRecords(storedRecords);

  return [...indexLatestRecords(sentRecords)].flatMap(([key, record]) => {
    const sentRecord = clampUpdatedAt(record, now);
    const storedRecord = storedRecordByKey.get(key);
    if (!storedRecord) return [sentRecord];

    const order = compareRecords(sentRecord, storedRecord);
    if (order === 0) return [];
    return [order > 0 ? sentRecord : storedRecord];
  });
}
