import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { runTransaction } from '../../src/database/Database.js';
import { readRecords } from '../../src/sync/readRecords.js';
import { buildNumberRecords, postSync } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

it('looks up records without scanning an account that is newer than the table statistics', async () => {
  await postSync((await server.signIn()).request, buildNumberRecords(500));
  await server.database.execute(sql`ANALYZE sync_records`);
  const { request, accountId } = await server.signIn();
  await postSync(request, buildNumberRecords(100));
  const countFetchedRows = async (transaction) =>
    (await transaction.execute(sql`SELECT * FROM pg_stat_xact_user_tables WHERE relname = 'sync_records'`)).rows
      .map((row) => Number(row.seq_tup_read) + Number(row.idx_tup_fetch))
      .at(0);

  const fetchedRowCount = await runTransaction(server.database, async (transaction) => {
    const initialCount = await countFetchedRows(transaction);
    await readRecords(transaction, accountId, buildNumberRecords(10));
    return (await countFetchedRows(transaction)) - initialCount;
  });

  expect(fetchedRowCount).toBe(0);
});
