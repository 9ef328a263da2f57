import { randomBytes } from 'node:crypto';

import { getDevDatabaseUrl, replaceDatabaseName, runOnDatabaseServer } from '../../dev/localDatabase.js';
import { closeDatabase, openDatabase } from '../../src/database/Database.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createLogger } from '../../src/runtime/createLogger.js';

/** Migrates the template that test files clone. The random prefix keeps concurrent test runs apart. */
export default async function createTemplateDatabase(project) {
  const serverUrl = getDevDatabaseUrl();
  const prefix = `startworthy_${randomBytes(4).toString('hex')}`;
  const templateName = `${prefix}_template_test`;
  project.provide('databasePrefix', prefix);

  await runOnDatabaseServer(serverUrl, (client) => client.query(`CREATE DATABASE ${templateName}`));
  const template = openDatabase(replaceDatabaseName(serverUrl, templateName), createLogger('silent'));
  await migrateDatabase(template);
  await closeDatabase(template);

  return () =>
    runOnDatabaseServer(serverUrl, async (client) => {
      const { rows } = await client.query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [prefix]);
      for (const { datname } of rows) await client.query(`DROP DATABASE ${datname}`);
    });
}
