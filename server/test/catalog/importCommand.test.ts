import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { alertMatches } from '../../src/alerts/tables.js';
import { runImportCommand } from '../../src/catalog/runImportCommand.js';
import { races } from '../../src/races/tables.js';
import { createAthleteWithAlert, getAlertList } from '../alerts/support.js';
import { insertRaces } from '../support/races.js';
import { setUpTestServer } from '../support/testServer.js';
import { CSV_HEADER, SPRING_HALF, buildCsv, buildCsvRow, setUpFileDirectory } from './support.js';

const server = await setUpTestServer();
const writeCatalogFile = await setUpFileDirectory();
const { database } = server;

const COMMAND_ENVIRONMENT = { ...process.env, DATABASE_URL: server.databaseUrl };
const TWO_BATCHES = Array.from({ length: 1500 }, (_, index) => ({ id: `race-${index}` }));

const runImport = (args, environment = {}) =>
  runImportCommand(database, args, environment, server.dependencies.getNow());
const importCsv = async (csv, ...options) => runImport([await writeCatalogFile(csv), ...options]);
const importJson = async (list) => runImport([await writeCatalogFile(JSON.stringify(list), 'races.json')]);
const getRace = async (id) => (await database.select().from(races).where(eq(races.id, id)))[0];

describe('catalog:import', () => {
  it('counts added, changed and unchanged races', async () => {
    await importCsv(buildCsv({ id: 'a' }, { id: 'b' }, { id: 'c' }));

    const output = await importCsv(buildCsv({ id: 'a' }, { id: 'b' }, { id: 'c', gainM: 5 }, { id: 'd' }));

    expect(output).toBe('Imported: 1 added, 1 changed, 2 unchanged');
  });

  it('changes nothing when a file with a course path is imported again', async () => {
    const race = {
      ...SPRING_HALF,
      coursePath: [
        { lat: 51.5, lon: -0.12 },
        { lat: 51.6, lon: -0.1 },
      ],
    };
    await importJson([race]);

    expect(await importJson([race])).toBe('Imported: 0 added, 0 changed, 1 unchanged');
  });

  it('saves nothing in a dry run', async () => {
    expect(await importCsv(buildCsv({}), '--dry-run')).toBe('Dry run, nothing saved: 1 added, 0 changed, 0 unchanged');
    expect(await database.$count(races)).toBe(0);
  });

  it('saves nothing when npm took --dry-run as its own option', async () => {
    await runImport([await writeCatalogFile(buildCsv({}))], { npm_config_dry_run: 'true' });

    expect(await database.$count(races)).toBe(0);
  });

  it('saves nothing when the last row is invalid', async () => {
    await expect(importCsv(buildCsv(...TWO_BATCHES, { lat: 'x' }))).rejects.toThrow('Invalid lat in row 1502');

    expect(await database.$count(races)).toBe(0);
  });

  it('replaces an estimate and keeps the descriptive fields that the file leaves out', async () => {
    await insertRaces(database, [{ id: 'r_102', seriesId: 'spring', city: 'London', isEstimated: true }]);

    await importJson([SPRING_HALF]);

    expect(await getRace('r_102')).toMatchObject({
      date: '2027-04-13',
      seriesId: 'spring',
      city: 'London',
      isEstimated: false,
    });
  });

  it('clears a descriptive field whose cell is empty', async () => {
    await importJson([{ ...SPRING_HALF, websiteUrl: 'https://example.com' }]);

    await importCsv(`${CSV_HEADER},website\n${buildCsvRow()},`);

    expect((await getRace('r_102')).websiteUrl).toBeNull();
  });

  it('cancels a race', async () => {
    await importJson([SPRING_HALF]);

    await importCsv(`${CSV_HEADER},Cancelled\n${buildCsvRow()},yes`);

    expect((await getRace('r_102')).isCancelled).toBe(true);
  });

  it('reports the columns that it ignored', async () => {
    expect(await importCsv(`${CSV_HEADER},Notes\n${buildCsvRow()},flat`)).toMatch(/^Ignored columns: Notes\n/);
  });

  it('names a missing file', async () => {
    await expect(runImport(['/missing/races.csv'])).rejects.toThrow('Cannot read file /missing/races.csv: ENOENT');
  });

  it('resolves a relative path from the directory in which npm was run', async () => {
    const cwd = dirname(await writeCatalogFile(buildCsv({})));
    const args = ['run', '--silent', 'catalog:import', '--prefix', process.cwd(), '--', 'races.csv'];

    const { stdout } = await promisify(execFile)('npm', args, { cwd, env: COMMAND_ENVIRONMENT });

    expect(stdout).toBe('Imported: 1 added, 0 changed, 0 unchanged\n');
  });
});

describe('catalog:import killed after it wrote every race', () => {
  const date = `${new Date().getUTCFullYear() + 1}-01-01`;

  /** Blocks the import at its matching step, so that the signal always arrives inside the transaction. */
  async function killImport(filePath) {
    const blocker = await database.$client.connect();
    await blocker.query('BEGIN; LOCK TABLE alert_matches');
    const command = spawn(process.execPath, ['--import', 'tsx', 'src/catalog/importCommand.ts', filePath], {
      env: COMMAND_ENVIRONMENT,
    });
    try {
      const waitingLocks = `SELECT FROM pg_locks JOIN pg_database ON oid = database
        WHERE datname = current_database() AND NOT granted`;
      await vi.waitUntil(async () => (await blocker.query(waitingLocks)).rowCount > 0, { timeout: 50_000 });
    } finally {
      command.kill('SIGKILL');
      await once(command, 'exit');
      blocker.release(true);
    }
  }

  it('leaves no race and no match', async () => {
    await createAthleteWithAlert(server);

    await killImport(await writeCatalogFile(buildCsv(...TWO_BATCHES.map((race) => ({ ...race, date })))));

    expect([await database.$count(races), await database.$count(alertMatches)]).toEqual([0, 0]);
  });

  it('counts the match once when the import is repeated', async () => {
    server.setNow(new Date());
    const athlete = await createAthleteWithAlert(server);
    const filePath = await writeCatalogFile(buildCsv({ date }));
    await killImport(filePath);

    await runImport([filePath]);

    expect((await getAlertList(athlete)).usage.sentCount).toBe(1);
  });
});
