import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createDevMailer } from '../dev/createDevMailer.js';
import { loadFixtureRaces } from '../dev/fixtureRaces.js';
import { seedTestLogin } from '../dev/seed/seedTestLogin.js';
import { generateEditions } from '../src/catalog/generateEditions.js';
import { syncEndpoints } from '../src/sync/contract.js';
import { spawnEntry, startDevServer } from './support/serverProcess.js';
import { pullAllRecords } from './support/syncClient.js';
import { reserveDatabase } from './support/testDatabase.js';
import { createClient, setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer();

async function signInSeeded(email) {
  const now = server.dependencies.getNow();
  await generateEditions(server.database, now);
  await loadFixtureRaces(server.database, now);
  await seedTestLogin(server.database, email, now);
  const { request } = await server.signIn(email);
  const records = await pullAllRecords(request);
  const listData = (type) => records.filter((record) => record.type === type).map((record) => record.data);
  return { request, records, listData };
}

describe('dev server', () => {
  it('creates its database and serves a test login to a browser', async () => {
    const { url } = await startDevServer(reserveDatabase().url);
    await supertest(url).post('/auth/code').send({ email: 'runner@example.com' }).expect(204);
    const { body } = await supertest(url).post('/auth/verify').send({ email: 'runner@example.com', code: '000000' });

    const response = await createClient(url, body.token).get('/races/search?query=spring half');

    expect(body.isOnboarded).toBe(true);
    expect(response.body.races.map((race) => race.name)).toContain('Spring Half');
    expect(response.headers['access-control-allow-origin']).toBe('*');
  });

  it('refuses a database whose name does not end in _dev or _test', async () => {
    const entry = spawnEntry('dev/main.ts', { DATABASE_URL: 'postgresql://127.0.0.1:1/startworthy' });

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toContain('expected a database name ending in _dev or _test, received "startworthy"');
  });

  it('names the address and the fix, but not the password, when the database is unreachable', async () => {
    const entry = spawnEntry('dev/main.ts', { DATABASE_URL: 'postgresql://ann:hunter2@127.0.0.1:1/startworthy_dev' });

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toMatch(/ann@127.0.0.1:1\/startworthy_dev.\nStart PostgreSQL/);
    expect(entry.getOutput()).not.toContain('hunter2');
  });
});

describe('test logins', () => {
  it.each(['runner', 'rider', 'season'])('gives %s records that the API accepts', async (name) => {
    const { records } = await signInSeeded(`${name}@example.com`);

    expect(syncEndpoints.syncRecords.body.safeParse({ records }).error).toBeUndefined();
  });

  it('gives the runner a rising readiness history for the goal race', async () => {
    const { listData } = await signInSeeded('runner@example.com');

    expect(listData('readinessPoint').at(0)).toEqual({
      raceId: 'manchester-marathon-2027',
      date: '2026-10-18',
      readiness: 52,
    });
    expect(listData('readinessPoint').at(-1)).toEqual({
      raceId: 'manchester-marathon-2027',
      date: '2027-01-10',
      readiness: 79,
    });
  });

  it('gives the rider a past race without a result', async () => {
    const { listData } = await signInSeeded('rider@example.com');

    expect(listData('trackedRace').at(-1)).toMatchObject({ catalogDate: '2027-01-10', status: 'registered' });
    expect(listData('result')).toEqual([]);
  });

  it('gives the Season athlete results inside and outside the range, and one without a finish', async () => {
    const { listData } = await signInSeeded('season@example.com');

    expect(listData('result').map((result) => result.insideRange)).toEqual([
      true,
      false,
      true,
      undefined,
      true,
      false,
      true,
    ]);
  });

  it('gives a plus address its own copy, with the tier, alerts and disputes', async () => {
    await signInSeeded('season@example.com');

    const { request } = await signInSeeded('season+copy@example.com');

    expect((await request.get('/entitlement')).body.tier).toBe('season');
    expect((await request.get('/alerts')).body.alerts).toHaveLength(2);
    expect((await request.get('/disputes')).body.disputes.map(({ status }) => status)).toEqual(['open', 'resolved']);
  });

  it('leaves any other address without history', async () => {
    const { records } = await signInSeeded('runners@example.com');

    expect(records).toEqual([]);
  });

  it('does not seed a deleted account again', async () => {
    const mailer = createDevMailer(server.database);
    await generateEditions(server.database, new Date());
    await mailer.sendSignInCode('runner@example.com', '000000');
    await (await server.signIn('runner@example.com')).request.delete('/account').expect(204);

    await mailer.sendSignInCode('runner@example.com', '000000');

    expect(await pullAllRecords((await server.signIn('runner@example.com')).request)).toEqual([]);
  });
});
