import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { inject } from 'vitest';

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

export async function listTableNames(database) {
  const { rows } = await database.execute(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  return rows.map((row) => row.tablename);
}

export async function emptyTables(database) {
  const tableNames = await listTableNames(database);
  await database.$client.query(tableNames.map((tableName) => `DELETE FROM ${tableName};`).join(''));
}
