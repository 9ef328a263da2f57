import { eq, sql } from 'drizzle-orm';

import { accounts } from '../account/tables.js';
import type { Queryable } from '../database/Database.js';
import { AccountDeletedError } from '../http/ApiError.js';
import type { SyncRecord } from './contract.js';
import { mergeRecords } from './mergeRecords.js';
import { readRecords } from './readRecords.js';
import { syncRecords } from './tables.js';

/**
 * Merges `sentRecords` into the account and returns the account's last version from before the merge.
 *
 * Versions are assigned under the lock of the account row, so they become visible in ascending order. With a sequence,
 * a reader could move its cursor past a lower version whose transaction has yet to commit.
 */
export async function storeRecords(
  transaction: Queryable,
  accountId: string,
  sentRecords: SyncRecord[],
  now: Date,
): Promise<number> {
  const isAccount = eq(accounts.id, accountId);
  const [account] = await transaction.select().from(accounts).where(isAccount).for('no key update');
  if (!account) throw new AccountDeletedError();

  const storedRecords = await readRecords(transaction, accountId, sentRecords);
  const rows = mergeRecords(sentRecords, storedRecords, now).map(({ type, id, updatedAt, data }, index) => ({
    accountId,
    type,
    id,
    updatedAt: new Date(updatedAt),
    data,
    version: account.syncVersion + index + 1,
  }));
  if (rows.length === 0) return account.syncVersion;

  await transaction
    .insert(syncRecords)
    .values(rows)
    .onConflictDoUpdate({
      target: [syncRecords.accountId, syncRecords.type, syncRecords.id],
      set: { updatedAt: sql`excluded.updated_at`, data: sql`excluded.data`, version: sql`excluded.version` },
    });
  await transaction
    .update(accounts)
    .set({ syncVersion: account.syncVersion + rows.length })
    .where(isAccount);
  return account.syncVersion;
}
