import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createCleanupJob } from '../../src/auth/createCleanupJob.js';
import { buildAthleteRecord, postSync } from '../support/syncClient.js';
import { countRowsByTable, holdLock } from '../support/testDatabase.js';
import { createClient, setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const EMAIL = 'ann@example.com';

async function requestCode(email = EMAIL) {
  await server.request.post('/auth/code').send({ email }).expect(204);
  return server.sentCodes.at(-1).code;
}

const verifyCode = (code, email = EMAIL) => server.request.post('/auth/verify').send({ email, code });
const getOtherCode = (code) => (code === '111111' ? '222222' : '111111');
const repeatInParallel = (count, action) => Promise.all(Array.from({ length: count }, action));
const countOutcomes = (responses, code) => responses.filter((response) => response.body.code === code).length;

describe('sign-in codes', () => {
  it('opens a session for a new account', async () => {
    const { body } = await verifyCode(await requestCode());

    expect(body).toMatchObject({ email: 'ann@example.com', isOnboarded: false });
    await createClient(server.url, body.token).get('/entitlement').expect(200);
  });

  it('finds the same account whatever the case and surrounding spaces of the address', async () => {
    const { accountId } = await server.signIn(EMAIL);

    const { body } = await verifyCode(await requestCode(' Ann@Example.COM '), 'ANN@example.com');

    expect(body.accountId).toBe(accountId);
  });

  it('opens a session while a catalog import holds the key of the account', async () => {
    await server.signIn(EMAIL);
    const lock = await holdLock(server.database, 'SELECT FROM accounts FOR KEY SHARE');
    onTestFinished(lock.release);

    expect((await verifyCode(await requestCode()).timeout(10_000)).status).toBe(200);
  });

  it('reports an account whose synced athlete finished onboarding', async () => {
    const { request, accountId } = await server.signIn(EMAIL);
    await postSync(request, [buildAthleteRecord(accountId)]);

    const { body } = await verifyCode(await requestCode());

    expect(body.isOnboarded).toBe(true);
  });

  it('answers alike for an address with and without an account', async () => {
    await server.signIn(EMAIL);

    const responses = [await verifyCode('123456', EMAIL), await verifyCode('123456', 'nobody@example.com')];

    expect(responses.map(({ status, body }) => [status, body.code])).toEqual([
      [400, 'code_expired'],
      [400, 'code_expired'],
    ]);
  });

  it('rejects an incorrect code with 400', async () => {
    const response = await verifyCode(getOtherCode(await requestCode()));

    expect([response.status, response.body.code]).toEqual([400, 'code_invalid']);
  });

  it('rejects the code of another address', async () => {
    const code = await requestCode('bob@example.com');

    expect((await verifyCode(code, EMAIL)).status).toBe(400);
  });

  it.each([
    ['2027-01-11T12:09:59.000Z', undefined],
    ['2027-01-11T12:10:00.000Z', 'code_expired'],
  ])('answers a code from 12:00 at %s with the error %s', async (now, expectedCode) => {
    const code = await requestCode();

    server.setNow(now);

    expect((await verifyCode(code)).body.code).toBe(expectedCode);
  });

  it.each([
    [4, undefined],
    [5, 'code_attempts_exceeded'],
  ])('answers the correct code after %i failed attempts with the error %s', async (attemptCount, expectedCode) => {
    const code = await requestCode();

    await repeatInParallel(attemptCount, () => verifyCode(getOtherCode(code)));

    expect((await verifyCode(code)).body.code).toBe(expectedCode);
  });

  it('allows new attempts on a new code', async () => {
    const firstCode = await requestCode();
    await repeatInParallel(5, () => verifyCode(getOtherCode(firstCode)));

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  it('compares only 5 of 50 parallel incorrect attempts', async () => {
    const code = await requestCode();

    const responses = await repeatInParallel(50, () => verifyCode(getOtherCode(code)));

    expect([countOutcomes(responses, 'code_invalid'), countOutcomes(responses, 'code_attempts_exceeded')]).toEqual([
      5, 45,
    ]);
  });

  it('accepts only 1 of 50 parallel correct attempts', async () => {
    const code = await requestCode();

    const responses = await repeatInParallel(50, () => verifyCode(code));

    expect([countOutcomes(responses, undefined), countOutcomes(responses, 'code_expired')]).toEqual([1, 49]);
  });

  it('stores only hashes of the address and the code', async () => {
    await requestCode();

    const { rows } = await server.database.execute(sql`SELECT email_hash, code_hash FROM sign_in_codes`);

    expect(Object.values(rows[0]).join()).toMatch(/^[0-9a-f]{64},[0-9a-f]{64}$/);
  });
});

describe('sessions', () => {
  it('does not store the token', async () => {
    const { token } = await server.signIn();

    const { rows } = await server.database.execute(sql`SELECT * FROM sessions`);

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('revokes only the session that signs out', async () => {
    const firstPhone = await server.signIn(EMAIL);
    const secondPhone = await server.signIn(EMAIL);

    await firstPhone.request.post('/auth/sign-out').expect(204);

    expect((await firstPhone.request.get('/entitlement')).body.code).toBe('unauthorized');
    expect((await secondPhone.request.get('/entitlement')).status).toBe(200);
  });

  it('expires a session after 180 days without use', async () => {
    const { request } = await server.signIn();

    server.setNow('2027-07-11T12:00:00.000Z');

    expect((await request.get('/entitlement')).status).toBe(401);
  });

  it('extends a session that is used', async () => {
    const { request } = await server.signIn();
    server.setNow('2027-06-01T12:00:00.000Z');
    await request.get('/entitlement').expect(200);

    server.setNow('2027-10-01T12:00:00.000Z');

    expect((await request.get('/entitlement')).status).toBe(200);
  });
});

describe('cleanup', () => {
  it('deletes expired rows and keeps the others', async () => {
    await requestCode();
    await server.signIn();
    await (await server.signIn()).request.delete('/account').expect(204);
    server.setNow('2100-01-01T00:00:00.000Z');
    await server.signIn();

    await createCleanupJob(server.dependencies).run();

    expect(await countRowsByTable(server.database)).toMatchObject({
      sign_in_codes: 0,
      rate_limits: 0,
      deleted_account_tokens: 0,
      sessions: 1,
    });
  });
});
