import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from '../src/database/Database.js';
import { describeDatabaseAddress } from '../src/database/describeDatabaseAddress.js';
import { prepareDatabase } from '../src/database/prepareDatabase.js';
import { getDevDatabaseUrl, runOnDatabaseServer } from './localDatabase.js';

async function createDatabaseIfMissing(client: pg.Client, databaseName: string): Promise<void> {
  // The lock, which ends with the connection, keeps two starting servers from both creating the database.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [databaseName]);
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
}

/** Opens the dev database, which is created if it is missing, and migrates it. */
export async function openDevDatabase(logger: Logger): Promise<Database> {
  const databaseUrl = getDevDatabaseUrl();
  const { database: databaseName = '' } = new pg.Client(databaseUrl);
  if (!/_(dev|test)$/.test(databaseName)) {
    throw new Error(
      `Invalid DATABASE_URL: expected a database name ending in _dev or _test, received "${databaseName}"`,
    );
  }

  try {
    await runOnDatabaseServer(databaseUrl, (client) => createDatabaseIfMissing(client, databaseName));
  } catch (error) {
    const message = [
      `Cannot reach or create the database ${describeDatabaseAddress(databaseUrl)}.`,
      'Start PostgreSQL and let your user create databases (on Debian: sudo -u postgres createuser --createdb "$(whoami)"),',
      'or set DATABASE_URL to another server.',
    ].join('\n');
    throw new Error(message, { cause: error });
  }
  return prepareDatabase(databaseUrl, logger);
}
