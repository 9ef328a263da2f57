import { readFile } from 'node:fs/promises';
import pg from 'pg';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { accounts } from '../src/account/tables.js';
import { closeDatabase } from '../src/database/Database.js';
import { prepareDatabase } from '../src/database/prepareDatabase.js';
import { syncEndpoints } from '../src/sync/contract.js';
import { pullAllRecords } from './support/syncClient.js';
import { createTestDatabase } from './support/testDatabase.js';
import { createClient, setUpTestServer } from './support/testServer.js';

async function restoreDump(fileName) {
  const databaseUrl = await createTestDatabase('template0');
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8'));
  await client.end();
  return databaseUrl;
}

const server = await setUpTestServer();
const database = await prepareDatabase(await restoreDump('database-v1.sql'), server.dependencies.logger);
const url = await server.startApp({ database });
const client = createClient(url, 'fixture-token');
afterAll(() => closeDatabase(database));

describe('a database of the first release, after migration', () => {
  it('returns every synced record in a shape that the API accepts', async () => {
    const records = await pullAllRecords(client);

    expect(records).toHaveLength(55);
    expect(syncEndpoints.syncRecords.body.safeParse({ records }).error).toBeUndefined();
  });

  it('counts the synced records towards the quota', async () => {
    expect(await database.select({ count: accounts.syncRecordCount }).from(accounts)).toEqual([{ count: 55 }]);
  });

  it('keeps the tier', async () => {
    expect((await client.get('/entitlement')).body).toEqual({ tier: 'season', expiresAt: '2027-09-11T12:00:00.000Z' });
  });

  it('keeps the alerts and their matches', async () => {
    const { alerts, matches } = (await client.get('/alerts')).body;

    expect([alerts.length, matches.length]).toEqual([2, 4]);
  });

  it('keeps the disputes', async () => {
    expect((await client.get('/disputes')).body.disputes.map(({ status }) => status)).toEqual(['open', 'resolved']);
  });

  it('finds its races by text', async () => {
    const { races } = (await client.get('/races/search?query=manchster marathon')).body;

    expect(races.map(({ id }) => id)).toEqual(['manchester-marathon-2027']);
  });

  it('accepts a code that was sent before the migration', async () => {
    const { body } = await supertest(url).post('/auth/verify').send({ email: 'season@example.com', code: '048213' });

    expect(body.isOnboarded).toBe(true);
  });

  it('recognizes the token of a deleted account', async () => {
    expect((await createClient(url, 'deleted-token').get('/entitlement')).body.code).toBe('account_deleted');
  });
});
