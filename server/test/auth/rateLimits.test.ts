import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { getClientNetwork } from '../../src/auth/getClientNetwork.js';
import { PRODUCTION_SIGN_IN_LIMITS } from '../../src/auth/signInLimits.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ signInLimits: PRODUCTION_SIGN_IN_LIMITS });

function requestCode(url, email, forwardedFor = '192.0.2.1') {
  return supertest(url).post('/auth/code').set('X-Forwarded-For', forwardedFor).send({ email });
}

async function countStatus(status, requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  return responses.filter((response) => response.status === status).length;
}

describe('sign-in rate limits', () => {
  it('sends 5 codes an hour to one address', async () => {
    expect(await countStatus(204, 8, () => requestCode(server.url, 'ann@example.com'))).toBe(5);
  });

  it('sends 20 codes a day to one address', async () => {
    const codesPerEmailHourly = { requestCount: 100, windowSec: 3600 };
    const url = await server.startApp({ signInLimits: { ...PRODUCTION_SIGN_IN_LIMITS, codesPerEmailHourly } });

    expect(await countStatus(204, 25, () => requestCode(url, 'ann@example.com'))).toBe(20);
  });

  it('says when to retry', async () => {
    await countStatus(204, 5, () => requestCode(server.url, 'ann@example.com'));

    const response = await requestCode(server.url, 'ann@example.com');

    expect([response.status, response.body.code]).toEqual([429, 'rate_limited']);
    expect(response.headers['retry-after']).toMatch(/^3[56]\d\d$/);
  });

  it('sends 30 codes an hour for one client, whatever X-Forwarded-For it sets', async () => {
    const sendRequest = (index) => requestCode(server.url, `athlete${index}@example.com`, `192.0.2.${index}`);

    expect(await countStatus(204, 35, sendRequest)).toBe(30);
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    const url = await server.startApp({ trustedProxyCount: 1 });
    const sendRequest = (index) => requestCode(url, `athlete${index}@example.com`, `192.0.2.${index}`);

    expect(await countStatus(204, 35, sendRequest)).toBe(35);
  });

  it('refuses verifications beyond 100 an hour for one client', async () => {
    const sendRequest = (index) =>
      server.request.post('/auth/verify').send({ email: `athlete${index}@example.com`, code: '123456' });

    expect(await countStatus(429, 103, sendRequest)).toBe(3);
  });
});

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8::1', '8193:3512:0:0'],
    ['2001:db8::ffff:2', '8193:3512:0:0'],
  ])('maps %s to %s', (clientIp, expected) => {
    expect(getClientNetwork(clientIp)).toBe(expected);
  });
});
