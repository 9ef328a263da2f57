import { describe, expect, it } from 'vitest';

import { loadFixtureRaces } from '../dev/fixtureRaces.js';
import { seedTestLogin } from '../dev/seed/seedTestLogin.js';
import { rateLimits } from '../src/auth/tables.js';
import { generateEditions } from '../src/catalog/generateEditions.js';
import { EXAMPLE_DISPUTE } from './support/exampleRequests.js';
import { buildNumberRecord, postSync, pullAllRecords } from './support/syncClient.js';
import { countRowsByTable, holdLock } from './support/testDatabase.js';
import { setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer();

const EMAIL = 'season@example.com';

async function listTables(hasRows) {
  const rowCounts = Object.entries(await countRowsByTable(server.database));
  return rowCounts.filter(([, rowCount]) => rowCount > 0 === hasRows).map(([tableName]) => tableName);
}

describe('account deletion', () => {
  it('leaves no row of the athlete in any table', async () => {
    const now = server.dependencies.getNow();
    await generateEditions(server.database, now);
    await loadFixtureRaces(server.database, now);
    await seedTestLogin(server.database, EMAIL, now);
    const { request } = await server.signIn(EMAIL);
    await request.post('/push/registrations').send({ pushToken: 'push-token' }).expect(204);
    await request.post('/auth/code').send({ email: EMAIL }).expect(204);
    // A table added later must get a row above, or this fails.
    expect(await listTables(false)).toEqual(['deleted_account_tokens']);

    await request.delete('/account').expect(204);

    expect(await listTables(true)).toEqual(['available_races', 'deleted_account_tokens', 'races', 'rate_limits']);
    expect((await server.database.select().from(rateLimits)).map(({ key }) => key.split(':')[0])).toEqual([
      'codesPerClient',
    ]);
  });

  it('keeps the data of other accounts', async () => {
    const other = await server.signIn();
    await postSync(other.request, [buildNumberRecord()]);

    await (await server.signIn()).request.delete('/account').expect(204);

    expect(await pullAllRecords(other.request)).toHaveLength(1);
  });

  it('answers a second phone with account_deleted, also after the address signs up again', async () => {
    const firstPhone = await server.signIn(EMAIL);
    const secondPhone = await server.signIn(EMAIL);
    await firstPhone.request.delete('/account').expect(204);
    const newAccount = await server.signIn(EMAIL);

    const response = await secondPhone.request.post('/sync').send({ records: [buildNumberRecord()] });

    expect([response.status, response.body.code]).toEqual([401, 'account_deleted']);
    expect(await pullAllRecords(newAccount.request)).toEqual([]);
  });

  it.each([
    ['/sync', 'sync_records', { records: [buildNumberRecord()] }],
    ['/disputes', 'disputes', EXAMPLE_DISPUTE],
  ])('stores nothing from a request to %s that the deletion overtakes', async (path, tableName, body) => {
    const { request } = await server.signIn();
    const deletion = await holdLock(server.database, 'DELETE FROM accounts');
    const pendingResponse = request.post(path).send(body).then();
    await deletion.waitForBlockedQuery();

    await deletion.release();

    expect((await pendingResponse).body.code).toBe('account_deleted');
    expect((await countRowsByTable(server.database))[tableName]).toBe(0);
  });
});
