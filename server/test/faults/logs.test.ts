import { describe, expect, it, onTestFinished } from 'vitest';

import { apiEndpoints } from '../../src/http/apiEndpoints.js';
import { EXAMPLE_REQUESTS, sendRequest } from '../support/exampleRequests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ generateCode: () => '907755' });

const PRIVATE_TEXT_PATTERN = /confidential|example\.com|\b907755\b|53\.48|2\.23|127\.0\.0\.1|dev-season/i;

async function sendEveryExample() {
  const tokens = [];
  for (const [name, example] of Object.entries(EXAMPLE_REQUESTS)) {
    const { request, token } = await server.signIn();
    const { body } = await sendRequest(request, apiEndpoints[name], example);
    await sendRequest(request, apiEndpoints[name], { ...example, body: '{"note": confidential' });
    tokens.push(token, body.token ?? token);
  }
  return tokens;
}

async function hideTables(tableNames) {
  const renameTables = (fromSuffix, toSuffix) =>
    server.database.$client.query(
      tableNames.map((name) => `ALTER TABLE ${name}${fromSuffix} RENAME TO ${name}${toSuffix};`).join(''),
    );
  await renameTables('', '_hidden');
  onTestFinished(() => renameTables('_hidden', ''));
}

describe('logs', () => {
  it('describes a request by its route pattern', async () => {
    await (await server.signIn()).request.get('/races/confidential?lat=53.4871');

    expect(JSON.parse(server.logLines[0])).toMatchObject({ method: 'GET', route: '/races/:id', status: 404 });
  });

  it('contains no address, code, token, coordinates or user text', async () => {
    const tokens = await sendEveryExample();

    const log = server.logLines.join('');
    expect(log).not.toMatch(PRIVATE_TEXT_PATTERN);
    expect(tokens.filter((token) => log.includes(token))).toEqual([]);
  });

  it('gives the SQLSTATE of a failed query, but none of its parameters', async () => {
    await hideTables(['races', 'sync_records', 'disputes', 'alerts', 'push_registrations', 'purchases']);

    await sendEveryExample();

    expect(server.logLines.join('')).toContain('"code":"42P01"');
    expect(server.logLines.join('')).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  it('tells the client nothing about a failed query', async () => {
    await hideTables(['races']);

    const response = await (await server.signIn()).request.get('/races/search');

    expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
  });
});
