import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { closeDatabase, openDatabase, runTransaction } from '../../src/database/Database.js';
import { isConnectionError } from '../../src/database/isConnectionError.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { buildNumberRecords, pullAllRecords } from '../support/syncClient.js';
import { createClient, setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const WAIT_OPTIONS = { timeout: 30_000, interval: 5 };

async function startProxiedApp() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = openDatabase(`${proxy.url}?application_name=proxied`, server.dependencies.logger);
  onTestFinished(() => closeDatabase(database));
  return { proxy, database, url: await server.startApp({ database }) };
}

/** As a restart does: each backend reports its shutdown, then connections are refused. */
async function stopDatabase(proxy) {
  await server.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'proxied'`);
  proxy.goOffline();
}

describe('database outage', () => {
  it('fails the health check only while it lasts', async () => {
    const { proxy, url } = await startProxiedApp();
    const getHealthStatus = async () => (await supertest(url).get('/health')).status;
    const statuses = [await getHealthStatus()];

    await stopDatabase(proxy);
    statuses.push(await getHealthStatus());
    proxy.goOnline();
    statuses.push(await getHealthStatus());

    expect(statuses).toEqual([200, 503, 200]);
  });

  it('returns a connection to the pool when BEGIN fails on it', async () => {
    const { proxy, database } = await startProxiedApp();
    await database.execute(sql`SELECT 1`);

    proxy.goOffline();
    await expect(runTransaction(database, async () => undefined)).rejects.toSatisfy(isConnectionError);

    expect(database.$client.totalCount).toBe(0);
  });

  it('answers only 200 or 503 and loses no acknowledged record across restarts under load', async () => {
    const { proxy, url } = await startProxiedApp();
    const account = await server.signIn();
    const client = createClient(url, account.token);
    const statuses = [];
    const acknowledgedIds = [];
    let isRunning = true;
    onTestFinished(() => void (isRunning = false));

    async function syncRepeatedly() {
      while (isRunning) {
        const records = buildNumberRecords(2);
        const { status } = await client.post('/sync').send({ records });
        statuses.push(status);
        if (status === 200) acknowledgedIds.push(...records.map(({ id }) => id));
      }
    }
    function waitForStatus(status) {
      const startIndex = statuses.length;
      return vi.waitUntil(
        () => statuses.slice(startIndex).filter((other) => other === status).length >= 12,
        WAIT_OPTIONS,
      );
    }

    const phones = Array.from({ length: 12 }, syncRepeatedly);
    for (let restart = 0; restart < 3; restart += 1) {
      await waitForStatus(200);
      await stopDatabase(proxy);
      await waitForStatus(503);
      proxy.goOnline();
    }
    await waitForStatus(200);
    isRunning = false;
    await Promise.all(phones);

    const storedIds = new Set((await pullAllRecords(account.request)).map(({ id }) => id));
    expect(new Set(statuses)).toEqual(new Set([200, 503]));
    expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  });
});
