import { describe, expect, it } from 'vitest';

import { accounts } from '../../src/account/tables.js';
import {
  buildAthleteRecord,
  buildNumberRecord,
  buildNumberRecords,
  buildResultRecord,
  postSync,
  pullAllRecords,
} from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const EARLIER_EDIT = buildNumberRecord({ id: 'pace', value: 300, updatedAt: '2027-01-10T08:00:00.000Z' });
const LATER_EDIT = buildNumberRecord({ id: 'pace', value: 290, updatedAt: '2027-01-10T09:00:00.000Z' });

describe('sync', () => {
  it('returns only the changes after the cursor', async () => {
    const { request } = await server.signIn();
    const { cursor } = await postSync(request, [buildNumberRecord()]);
    await postSync(request, [LATER_EDIT]);

    expect((await postSync(request, [], cursor)).records).toEqual([LATER_EDIT]);
  });

  it('replaces a record with a later edit', async () => {
    const { request } = await server.signIn();

    await postSync(request, [EARLIER_EDIT]);
    await postSync(request, [LATER_EDIT]);

    expect(await pullAllRecords(request)).toEqual([LATER_EDIT]);
  });

  it('answers an earlier edit with the stored record, even if the cursor is past it', async () => {
    const { request } = await server.signIn();
    const { cursor } = await postSync(request, [LATER_EDIT]);

    expect((await postSync(request, [EARLIER_EDIT], cursor)).records).toEqual([LATER_EDIT]);
  });

  it('keeps the later of two edits in one request', async () => {
    const { request } = await server.signIn();

    expect((await postSync(request, [LATER_EDIT, EARLIER_EDIT])).records).toEqual([LATER_EDIT]);
  });

  it('keeps a deletion marker against an earlier edit', async () => {
    const { request } = await server.signIn();
    const deletion = { type: 'fitnessNumber', id: 'pace', updatedAt: '2027-01-10T08:30:00.000Z' };

    for (const record of [EARLIER_EDIT, deletion, EARLIER_EDIT]) await postSync(request, [record]);

    expect(await pullAllRecords(request)).toEqual([deletion]);
  });

  it('keeps records of different types with the same id apart', async () => {
    const { request } = await server.signIn();

    await postSync(request, [LATER_EDIT]);
    await postSync(request, [buildResultRecord('note', 'pace')]);

    expect(await pullAllRecords(request)).toHaveLength(2);
  });

  it('answers a repeated request identically', async () => {
    const { request } = await server.signIn();
    const records = [LATER_EDIT, buildResultRecord('tired')];
    const { cursor } = await postSync(request, records);

    expect(await postSync(request, records)).toEqual({
      cursor,
      records: [records[1], records[0]],
      hasMore: false,
    });
  });

  it('lets an edit replace a record that was stamped years ahead', async () => {
    const { request } = await server.signIn();
    await postSync(request, [buildNumberRecord({ id: 'pace', updatedAt: '2099-01-01T00:00:00.000Z' })]);
    server.setNow('2027-01-11T12:06:00.000Z');
    const edit = buildNumberRecord({ id: 'pace', value: 280, updatedAt: '2027-01-11T12:06:00.000Z' });

    await postSync(request, [edit]);

    expect(await pullAllRecords(request)).toEqual([edit]);
  });

  it('stores a note with NUL, an unpaired surrogate and quotes unchanged', async () => {
    const { request } = await server.signIn();

    const { records } = await postSync(request, [buildResultRecord('a\u0000b \ud83d "ok"\n\\')]);

    expect(records[0].data.note).toBe('a\u0000b \ud83d "ok"\n\\');
  });

  it('stores nothing from a request with one invalid record', async () => {
    const { request } = await server.signIn();

    const { body } = await request.post('/sync').send({ records: [LATER_EDIT, buildNumberRecord({ value: -1 })] });

    expect(body.message).toContain('body.records.1.data.value');
    expect(await pullAllRecords(request)).toEqual([]);
  });

  it('starts again from the first record for a cursor that it never issued', async () => {
    const { request } = await server.signIn();
    await postSync(request, [LATER_EDIT]);

    expect((await postSync(request, [], '999999999999999')).records).toEqual([LATER_EDIT]);
  });

  it('keeps the last known time zone when a device reports an unknown one', async () => {
    const { request } = await server.signIn();

    for (const timeZone of ['Europe/Paris', 'Mars/Olympus'])
      await request.post('/sync').send({ records: [], timeZone }).expect(200);

    expect(await server.database.select({ timeZone: accounts.timeZone }).from(accounts)).toEqual([
      { timeZone: 'Europe/Paris' },
    ]);
  });
});

describe('sync batches', () => {
  it('returns at most 500 records', async () => {
    const { request } = await server.signIn();
    await postSync(request, buildNumberRecords(500));

    const firstBatch = await postSync(request, buildNumberRecords(1));
    const secondBatch = await postSync(request, [], firstBatch.cursor);

    expect([firstBatch.records.length, firstBatch.hasMore]).toEqual([500, true]);
    expect([secondBatch.records.length, secondBatch.hasMore]).toEqual([1, false]);
  });

  it('splits long records into batches of at most 512 kB', async () => {
    const { request } = await server.signIn();

    const firstBatch = await postSync(
      request,
      Array.from({ length: 300 }, () => buildResultRecord('x'.repeat(2000))),
    );

    expect(firstBatch.records.map((record) => JSON.stringify(record)).join('').length).toBeLessThanOrEqual(524_288);
    expect(await pullAllRecords(request)).toHaveLength(300);
  });

  it('rejects more than 500 records', async () => {
    const { request } = await server.signIn();

    expect((await request.post('/sync').send({ records: buildNumberRecords(501) })).status).toBe(400);
  });

  it('skips no record while other phones commit', async () => {
    const { request } = await server.signIn();
    const receivedIds = new Set();
    let cursor;
    let isWriting = true;
    async function pullBatch() {
      const batch = await postSync(request, [], cursor);
      for (const record of batch.records) receivedIds.add(record.id);
      cursor = batch.cursor;
    }

    const writes = Array.from({ length: 40 }, () => postSync(request, buildNumberRecords(10)));
    const allWrites = Promise.all(writes).finally(() => (isWriting = false));
    while (isWriting) await pullBatch();
    await allWrites;
    await pullBatch();

    expect(receivedIds.size).toBe(400);
  });
});

describe('sync between accounts', () => {
  it('neither returns nor changes the record of another account with the same id', async () => {
    const ann = await server.signIn();
    const bob = await server.signIn();
    await postSync(ann.request, [EARLIER_EDIT, buildResultRecord('private')]);

    await postSync(bob.request, [LATER_EDIT]);

    expect(await pullAllRecords(bob.request)).toEqual([LATER_EDIT]);
    expect(await pullAllRecords(ann.request)).toContainEqual(EARLIER_EDIT);
  });

  it('rejects the athlete record of another account', async () => {
    const ann = await server.signIn();
    const bob = await server.signIn();

    expect((await bob.request.post('/sync').send({ records: [buildAthleteRecord(ann.accountId)] })).status).toBe(400);
  });

  it('takes no tier from an athlete record', async () => {
    const { request, accountId } = await server.signIn();

    const { records } = await postSync(request, [buildAthleteRecord(accountId, { tier: 'season' })]);

    expect(records[0].data).not.toHaveProperty('tier');
    expect((await request.get('/entitlement')).body.tier).toBe('free');
  });
});
