import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { accounts } from '../src/account/tables.js';
import { disputes } from '../src/disputes/tables.js';
import { buildNumberRecord, buildNumberRecords, postSync, pullAllRecords } from './support/syncClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer();

describe('quota of 100,000 sync records', () => {
  async function fillQuota() {
    const { request } = await server.signIn();
    await server.database.update(accounts).set({ syncRecordCount: 99_999 });
    await postSync(request, [buildNumberRecord({ id: 'pace' })]);
    return request;
  }

  it('refuses a new record', async () => {
    const request = await fillQuota();

    const { status, body } = await request.post('/sync').send({ records: buildNumberRecords(1) });

    expect([status, body.message]).toEqual([400, 'An account can have at most 100000 records']);
  });

  it('accepts an edit', async () => {
    const request = await fillQuota();
    const edit = buildNumberRecord({ id: 'pace', value: 290, updatedAt: '2027-01-11T09:00:00.000Z' });

    await postSync(request, [edit]);

    expect(await pullAllRecords(request)).toEqual([edit]);
  });
});

describe('quota of 1,000 disputes', () => {
  function buildDispute() {
    const target = { targetType: 'race', targetId: 'r_102', targetLabel: 'Spring Half' };
    return { id: randomUUID(), ...target, note: 'Wrong gain', values: [], createdAt: new Date(2027, 0, 10) };
  }

  async function insertDisputes(disputeCount) {
    const { request, accountId } = await server.signIn();
    const rows = Array.from({ length: disputeCount }, () => ({ ...buildDispute(), accountId }));
    await server.database.insert(disputes).values(rows);
    return { request, rows };
  }

  it('admits one of several parallel disputes at 999', async () => {
    const { request } = await insertDisputes(999);

    const responses = await Promise.all([1, 2, 3].map(() => request.post('/disputes').send(buildDispute())));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('accepts the repetition of a stored dispute', async () => {
    const { request, rows } = await insertDisputes(1000);

    expect((await request.post('/disputes').send(rows[0])).status).toBe(200);
  });
});
