import { describe, expect, it } from 'vitest';

import { runDisputesCommand } from '../src/disputes/runDisputesCommand.js';
import { EXAMPLE_DISPUTE } from './support/exampleRequests.js';
import { spawnEntry } from './support/serverProcess.js';
import { setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer();

const runCommand = (...args) => runDisputesCommand(server.database, args, new Date('2027-01-12T09:00:00.000Z'));
const listDisputes = async (request) => (await request.get('/disputes').expect(200)).body.disputes;

async function openDispute(overrides = {}) {
  const account = await server.signIn();
  await account.request
    .post('/disputes')
    .send({ ...EXAMPLE_DISPUTE, ...overrides })
    .expect(200);
  const [, ticketNumber] = /^#(\d+)/.exec(await runCommand('list'));
  return { ...account, ticketNumber };
}

describe('disputes', () => {
  it('lists a new dispute as open, with its values', async () => {
    const { request } = await openDispute();

    expect(await listDisputes(request)).toEqual([{ ...EXAMPLE_DISPUTE, status: 'open' }]);
  });

  it('leaves a resolved dispute unchanged when it is sent again', async () => {
    const { request, ticketNumber } = await openDispute();
    await runCommand('resolve', ticketNumber, 'Fixed');

    await request.post('/disputes').send(EXAMPLE_DISPUTE).expect(200);

    expect(await listDisputes(request)).toMatchObject([{ status: 'resolved' }]);
  });

  it('keeps the disputes of two accounts with the same id apart', async () => {
    await openDispute({ note: 'First' });

    const { request } = await openDispute({ note: 'Second' });

    expect(await listDisputes(request)).toMatchObject([{ note: 'Second' }]);
  });

  it('rejects a note above 2,000 characters', async () => {
    const { request } = await server.signIn();

    expect((await request.post('/disputes').send({ ...EXAMPLE_DISPUTE, note: 'x'.repeat(2001) })).status).toBe(400);
  });
});

describe('disputes command', () => {
  it('prints a dispute without its control characters', async () => {
    const { accountId, ticketNumber } = await openDispute({ note: 'Too\u001b[2J\nslow' });

    expect((await runCommand('list')).split('\n')).toEqual([
      `#${ticketNumber} open, 2027-01-10T08:00:00.000Z, account ${accountId}`,
      '  prediction r_102: Spring Half',
      '    Range: 1:44:00–1:50:00',
      '  Note: Too [2J slow',
    ]);
  });

  it('shows the reply to the athlete', async () => {
    const { request, ticketNumber } = await openDispute();

    await runCommand('resolve', ticketNumber, 'The gain is corrected.');

    expect(await listDisputes(request)).toMatchObject([
      { status: 'resolved', reply: 'The gain is corrected.', resolvedAt: '2027-01-12T09:00:00.000Z' },
    ]);
  });

  it('lists resolved disputes only with --all', async () => {
    await runCommand('resolve', (await openDispute()).ticketNumber, 'Fixed');

    expect(await runCommand('list')).toBe('No disputes');
    expect(await runCommand('list', '--all')).toContain('Reply: Fixed');
  });

  it.each([[[]], [['resolve', '1']], [['resolve', 'one', 'Fixed']], [['resolve', '1', 'Not', 'quoted']]])(
    'answers the arguments %j with the usage',
    async (args) => {
      await expect(runCommand(...args)).rejects.toThrow('Usage:');
    },
  );

  it('exits with status 1 and one line for an unknown number', async () => {
    const entry = spawnEntry('src/disputes/disputesCommand.ts', { DATABASE_URL: server.databaseUrl }, [
      'resolve',
      '999',
      'Fixed',
    ]);

    expect([await entry.exitCode, entry.getOutput()]).toEqual([1, 'No open dispute has the number 999\n']);
  });
});
