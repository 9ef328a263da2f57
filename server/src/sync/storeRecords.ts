import { eq, sql } from 'drizzle-orm';

import type { LockedAccount } from '../account/lockAccount.js';
import { accounts } from '../account/tables.js';
import type { Queryable } from '../database/Database.js';
import { ApiError } from '../http/ApiError.js';
import type { SyncRecord } from './contract.js';
import { countRecordKeys, mergeRecords } from './mergeRecords.js';
import { readRecords } from './readRecords.js';
import { syncRecords } from './tables.js';

// Ten years with three records every day are 11,000 records.
const MAX_ACCOUNT_RECORD_COUNT = 100_000;
const VERSIONS_PER_MS = 100;

/**
 * An upper bound of every cursor issued for the account. It follows the clock because the restore of a backup sets
 * `syncVersion` back, and versions that a phone's cursor has already passed must not be assigned again.
 */
export function getVersionBound(account: LockedAccount, now: Date): number {
  return Math.max(account.syncVersion, now.getTime() * VERSIONS_PER_MS);
}

/** One array parameter per column, which is several times faster than a parameter for each value. */
async function writeRecords(
  transaction: Queryable,
  accountId: string,
  records: SyncRecord[],
  afterVersion: number,
): Promise<void> {
  const types = sql.param(records.map(({ type }) => type));
  const ids = sql.param(records.map(({ id }) => id));
  const timestamps = sql.param(records.map(({ updatedAt }) => new Date(updatedAt).toISOString()));
  const documents = sql.param(records.map(({ data }) => (data ? JSON.stringify(data) : null)));
  await transaction.execute(sql`
    INSERT INTO ${syncRecords} (account_id, type, id, updated_at, data, version)
    SELECT ${accountId}::uuid, type, id, updated_at, data, ${afterVersion}::bigint + row_number
    FROM unnest(${types}::text[], ${ids}::text[], ${timestamps}::timestamptz[], ${documents}::json[])
      WITH ORDINALITY AS record (type, id, updated_at, data, row_number)
    ON CONFLICT (account_id, type, id)
    DO UPDATE SET updated_at = excluded.updated_at, data = excluded.data, version = excluded.version`);
}

/**
 * Merges `sentRecords` into the account. Versions are assigned under its lock, so they become visible in ascending
 * order. With a sequence, a reader could move its cursor past a lower version whose transaction has yet to commit.
 */
export async function storeRecords(
  transaction: Queryable,
  account: LockedAccount,
  sentRecords: SyncRecord[],
  now: Date,
): Promise<void> {
  if (sentRecords.length === 0) return;

  const storedRecords = await readRecords(transaction, account.id, sentRecords);
  const changedRecords = mergeRecords(sentRecords, storedRecords, now);
  if (changedRecords.length === 0) return;

  const syncRecordCount = account.syncRecordCount + countRecordKeys(sentRecords) - countRecordKeys(storedRecords);
  if (syncRecordCount > MAX_ACCOUNT_RECORD_COUNT) {
    throw new ApiError('invalid_request', `An account can have at most ${MAX_ACCOUNT_RECORD_COUNT} records`);
  }

  const afterVersion = getVersionBound(account, now);
  await writeRecords(transaction, account.id, changedRecords, afterVersion);
  await transaction
    .update(accounts)
    .set({ syncVersion: afterVersion + changedRecords.length, syncRecordCount })
    .where(eq(accounts.id, account.id));
}
