import { describe, expect, it } from 'vitest';

import { apiEndpoints } from '../../src/http/apiEndpoints.js';
import { EXAMPLE_REQUESTS, sendRequest } from '../support/exampleRequests.js';
import { insertRaces } from '../support/races.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const ENDPOINTS = Object.entries(apiEndpoints).map(([name, endpoint]) => ({
  name,
  endpoint,
  example: EXAMPLE_REQUESTS[name],
}));

const INVALID_VALUES = [
  null,
  true,
  [],
  { a: 1 },
  '',
  'a\u0000b',
  '\ud800',
  "'; --\\",
  'x'.repeat(3000),
  -1,
  0.5,
  1e308,
  5e-324,
  2 ** 31,
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999Z',
  '+05:30',
];

/** Copies of `value` in which one nested value is replaced by an invalid one. */
function listMutations(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [...INVALID_VALUES, ...listMutations(child)].map((replacement) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: replacement }),
    ),
  );
}

describe.each(ENDPOINTS)('$name', ({ endpoint, example }) => {
  async function getErrorCode(body) {
    const { request } = await server.signIn();
    return (await sendRequest(request, endpoint, { ...example, body })).body.code;
  }

  it('rejects a body above 1 MB', async () => {
    expect(await getErrorCode({ text: 'x'.repeat(1_100_000) })).toBe('payload_too_large');
  });

  it('rejects truncated JSON', async () => {
    expect(await getErrorCode('{"email": "a')).toBe('invalid_request');
  });

  if (endpoint.body) {
    it.each([
      ['no body', undefined],
      ['deeply nested arrays', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
    ])('rejects %s', async (_description, body) => {
      expect(await getErrorCode(body)).toBe('invalid_request');
    });
  }

  if (!endpoint.isPublic) {
    it('requires a token', async () => {
      expect((await sendRequest(server.request, endpoint, example)).status).toBe(401);
    });
  }

  if (endpoint.params || endpoint.query || endpoint.body) {
    it('answers no invalid value with a server error', async () => {
      await insertRaces(server.database, [{ id: 'r_102', name: 'Confidential Half', lat: 53.4871, lon: -2.2374 }]);
      const { request } = await server.signIn();
      const failingMutations = [];
      expect((await sendRequest(request, endpoint, example)).body.code).not.toBe('invalid_request');

      for (const [part, value] of Object.entries(example)) {
        for (const mutation of listMutations(value)) {
          const { status } = await sendRequest(request, endpoint, { ...example, [part]: mutation });
          if (status >= 500) failingMutations.push(mutation);
        }
      }

      expect(failingMutations).toEqual([]);
    });
  }
});

describe('transport errors', () => {
  it.each([
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Type', 'text/plain'],
  ])('rejects a JSON body labelled %s: %s', async (header, value) => {
    const response = await server.request
      .post('/auth/code')
      .type('json')
      .set(header, value)
      .send('{"email":"a@example.com"}');

    expect(response.body.code).toBe('invalid_request');
  });

  it('rejects a path with invalid percent-encoding', async () => {
    expect((await server.request.get('/races/%E0%A4%A')).body.code).toBe('invalid_request');
  });

  it('answers an unknown path in the shared error shape', async () => {
    expect((await server.request.get('/admin')).body).toEqual({ code: 'not_found', message: 'No such endpoint' });
  });
});
