import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { PRODUCTION_ENVIRONMENT, spawnEntry, startProductionServer } from '../support/serverProcess.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { buildNumberRecords, postSync, pullAllRecords } from '../support/syncClient.js';
import { createTestDatabase, holdLock } from '../support/testDatabase.js';
import { createClient, setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ getNow: () => new Date() });

/** Starts a sync on a production process and holds it after it wrote its records and before it commits. */
async function startBlockedSync(records) {
  const production = await startProductionServer({ DATABASE_URL: server.databaseUrl });
  server.setNow(Date.now());
  const { token, request } = await server.signIn();
  // SHARE mode admits the row lock at the start of a sync, and blocks the update of the account at its end.
  const lock = await holdLock(server.database, 'LOCK TABLE accounts IN SHARE MODE');
  const outcome = createClient(production.url, token)
    .post('/sync')
    .send({ records })
    .then(
      ({ status }) => status,
      ({ code }) => code,
    );
  await lock.waitForBlockedQuery('update "accounts"');
  return { production, lock, outcome, request };
}

describe('production process', () => {
  it('lists every invalid variable without its value, and exits', async () => {
    const environment = {
      ...PRODUCTION_ENVIRONMENT,
      DATABASE_URL: undefined,
      AUTH_SECRET: 'hunter2',
      SMTP_URL: 'mail.example.com',
      TRUSTED_PROXY_COUNT: '',
    };
    const entry = spawnEntry('src/main.ts', environment);

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput().trimEnd().split('\n')).toEqual([
      'Invalid environment variables:',
      '  DATABASE_URL: required',
      '  SMTP_URL: expected an smtp:// or smtps:// URL',
      '  AUTH_SECRET: expected at least 32 characters',
      '  TRUSTED_PROXY_COUNT: expected a non-negative integer',
    ]);
  });

  it('has no test login, fixture race, dev receipt or CORS', async () => {
    const smtp = await startSmtpServer();
    const { url } = await startProductionServer({ DATABASE_URL: server.databaseUrl, SMTP_URL: smtp.url });
    server.setNow(Date.now());
    const client = createClient(url, (await server.signIn()).token);
    await client.post('/auth/code').send({ email: 'runner@example.com' }).expect(204);

    const verification = await client.post('/auth/verify').send({ email: 'runner@example.com', code: '000000' });
    const receipt = await client.post('/entitlement/receipts').send({ receipt: 'dev-season:2099-01-01T00:00:00Z' });
    const search = await client.get('/races/search');

    expect([verification.body.code, receipt.body.code]).toEqual(['code_invalid', 'receipt_rejected']);
    expect(new Set(search.body.races.map((race) => race.isEstimated))).toEqual(new Set([true]));
    expect(search.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('keeps an idle connection open for longer than a proxy reuses it', async () => {
    const { url } = await startProductionServer({ DATABASE_URL: server.databaseUrl });

    expect((await fetch(`${url}/health`)).headers.get('keep-alive')).toBe('timeout=75');
  });

  it('finishes a request in progress on SIGTERM, then exits with status 0', async () => {
    const { production, lock, outcome } = await startBlockedSync(buildNumberRecords(3));

    production.child.kill('SIGTERM');
    await vi.waitUntil(() => production.getOutput().includes('Shutting down'), { timeout: 10_000 });
    await lock.release();

    expect([await outcome, await production.exitCode]).toEqual([200, 0]);
  });

  it('stores nothing from a sync during which it is killed, and everything from the retry', async () => {
    const records = buildNumberRecords(200);
    const { production, lock, outcome, request } = await startBlockedSync(records);

    production.child.kill('SIGKILL');
    await production.exitCode;
    await lock.release();

    expect([await outcome, await pullAllRecords(request)]).toEqual(['ECONNRESET', []]);
    expect((await postSync(request, records)).records).toEqual(records);
  });

  it('shares migrations, codes, limits, sessions and records with a second process', async () => {
    const smtp = await startSmtpServer();
    const environment = { DATABASE_URL: await createTestDatabase('template0'), SMTP_URL: smtp.url };
    const urls = (await Promise.all([environment, environment].map(startProductionServer))).map(({ url }) => url);
    const email = 'ann@example.com';

    const statuses = [];
    for (const url of [...urls, ...urls, ...urls])
      statuses.push((await supertest(url).post('/auth/code').send({ email })).status);
    const [, code] = /Subject: (\d{6})/.exec(smtp.messages.at(-1).source);
    const { body } = await supertest(urls[1]).post('/auth/verify').send({ email, code }).expect(200);
    const clients = urls.map((url) => createClient(url, body.token));
    await Promise.all(Array.from({ length: 20 }, (_, index) => postSync(clients[index % 2], buildNumberRecords(5))));

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await pullAllRecords(clients[0])).toHaveLength(100);
  });
});
