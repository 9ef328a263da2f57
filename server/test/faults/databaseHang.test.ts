import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { closeDatabase, openDatabase, runTransaction } from '../../src/database/Database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { buildNumberRecords } from '../support/syncClient.js';
import { holdLock } from '../support/testDatabase.js';
import { createClient, setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const QUERY_TIMEOUT_MS = 1000;

async function startProxiedApp() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = openDatabase(proxy.url, server.dependencies.logger, QUERY_TIMEOUT_MS);
  onTestFinished(() => closeDatabase(database));
  await database.execute(sql`SELECT 1`);
  return { proxy, database, url: await server.startApp({ database }) };
}

describe('database that stops answering', () => {
  it('fails the health check, then recovers on a new connection', async () => {
    const { proxy, url } = await startProxiedApp();
    const getHealthStatus = async () => (await supertest(url).get('/health').timeout(10_000)).status;

    proxy.stallConnections();

    expect([await getHealthStatus(), await getHealthStatus()]).toEqual([503, 200]);
  });

  it('removes the connection of a stalled transaction from the pool', async () => {
    const { proxy, database } = await startProxiedApp();

    const outcome = runTransaction(database, async () => proxy.stallConnections());

    await expect(outcome).rejects.toThrow('Query read timeout');
    expect(database.$client.totalCount).toBe(0);
  });

  it('answers 503 to a request that waits for a lock', async () => {
    const { url } = await startProxiedApp();
    const client = createClient(url, (await server.signIn()).token);
    const lock = await holdLock(server.database, 'SELECT FROM accounts FOR UPDATE');
    onTestFinished(lock.release);

    const { body } = await client
      .post('/sync')
      .timeout(10_000)
      .send({ records: buildNumberRecords(1) });

    expect(body.code).toBe('service_unavailable');
  });
});
