import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { inject, vi } from 'vitest';

import { getDevDatabaseUrl, replaceDatabaseName, runOnDatabaseServer } from '../../dev/localDatabase.js';

/** The URL of a database that does not exist yet, and that is dropped after the test run if it gets created. */
export function reserveDatabase() {
  const name = `${inject('databasePrefix')}_${randomBytes(4).toString('hex')}_test`;
  return { name, url: replaceDatabaseName(getDevDatabaseUrl(), name) };
}

/** Returns the URL of a new database, cloned from the migrated template by default. */
export async function createTestDatabase(templateName = `${inject('databasePrefix')}_template_test`) {
  const { name, url } = reserveDatabase();
  await runOnDatabaseServer(url, (client) => client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`));
  return url;
}

async function listTableNames(database) {
  const { rows } = await database.execute(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  return rows.map((row) => row.tablename);
}

export async function emptyTables(database) {
  const tableNames = await listTableNames(database);
  await database.$client.query(tableNames.map((tableName) => `DELETE FROM ${tableName};`).join(''));
}

export async function countRowsByTable(database) {
  const rowCountByTable = {};
  for (const tableName of await listTableNames(database)) {
    rowCountByTable[tableName] = await database.$count(sql`${sql.identifier(tableName)}`);
  }
  return rowCountByTable;
}

/** Runs `statement` in a transaction that keeps its locks until `release` commits it. */
export async function holdLock(database, statement) {
  const client = await database.$client.connect();
  await client.query(`BEGIN; ${statement}`);
  return {
    waitForBlockedQuery: (queryPrefix = '') =>
      vi.waitUntil(
        () =>
          database.$count(
            sql`pg_stat_activity`,
            sql`datname = current_database() AND wait_event_type = 'Lock' AND starts_with(query, ${queryPrefix})`,
          ),
        { timeout: 30_000 },
      ),
    release: async () => {
      await client.query('COMMIT');
      client.release();
    },
  };
}
