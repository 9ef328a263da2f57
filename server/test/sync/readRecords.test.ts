import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { runTransaction } from '../../src/database/Database.js';
import { readChanges, readRecords } from '../../src/sync/readRecords.js';
import { buildNumberRecords, postSync } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function createAccountWithRecords(batchCount) {
  const { request, accountId } = await server.signIn();
  for (let index = 0; index < batchCount; index += 1) await postSync(request, buildNumberRecords(500));
  return accountId;
}

async function getFetchedRowCount(transaction) {
  const { rows } = await transaction.execute(sql`
    SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'sync_records'`);
  return Number(rows[0].count);
}

/** The number of rows that PostgreSQL fetches from `sync_records` during `read`. */
function countFetchedRows(read) {
  return runTransaction(server.database, async (transaction) => {
    const initialCount = await getFetchedRowCount(transaction);
    await read(transaction);
    return (await getFetchedRowCount(transaction)) - initialCount;
  });
}

describe('cost of a sync batch', () => {
  it('does not include the rest of the account in a page of changes', async () => {
    const accountId = await createAccountWithRecords(4);

    expect(await countFetchedRows((transaction) => readChanges(transaction, accountId, 0))).toBe(501);
  });

  it('does not include a scan of an account that is newer than the table statistics', async () => {
    await createAccountWithRecords(1);
    await server.database.execute(sql`ANALYZE sync_records`);
    const accountId = await createAccountWithRecords(1);

    expect(await countFetchedRows((transaction) => readRecords(transaction, accountId, buildNumberRecords(10)))).toBe(
      0,
    );
  });
});
