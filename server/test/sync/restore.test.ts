import { describe, expect, it } from 'vitest';

import { buildNumberRecord, buildNumberRecords, postSync } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** Returns a function that restores the sync state of the only account, an hour later. */
async function createBackup() {
  const client = server.database.$client;
  await client.query('CREATE SCHEMA backup CREATE TABLE accounts (LIKE public.accounts)');
  await client.query('INSERT INTO backup.accounts TABLE accounts; CREATE TABLE backup.records AS TABLE sync_records');
  return async () => {
    await client.query(`
      UPDATE accounts SET sync_version = (SELECT sync_version FROM backup.accounts);
      DELETE FROM sync_records;
      INSERT INTO sync_records TABLE backup.records;
      DROP SCHEMA backup CASCADE`);
    server.setNow('2027-01-11T13:00:00.000Z');
  };
}

describe('sync after the restore of a backup', () => {
  it('delivers every later record to a phone whose cursor is from after the backup', async () => {
    const { request } = await server.signIn();
    const restoreBackup = await createBackup();
    const { cursor } = await postSync(request, buildNumberRecords(3));
    await restoreBackup();

    await postSync(request, buildNumberRecords(5));

    expect((await postSync(request, [], cursor)).records).toHaveLength(5);
  });

  it('does not send an outdated record to the phone that edited it after the backup', async () => {
    const { request } = await server.signIn();
    await postSync(request, [buildNumberRecord({ id: 'pace', value: 300 })]);
    const restoreBackup = await createBackup();
    const edit = buildNumberRecord({ id: 'pace', value: 290, updatedAt: '2027-01-11T09:00:00.000Z' });
    const { cursor } = await postSync(request, [edit]);

    await restoreBackup();

    expect((await postSync(request, [], cursor)).records).toEqual([]);
  });
});
