import type { Logger } from 'pino';

import { closeDatabase, openDatabase, type Database } from './Database.js';
import { describeDatabaseAddress } from './describeDatabaseAddress.js';
import { migrateDatabase } from './migrateDatabase.js';

/** Opens and migrates the database. */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const database = openDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await closeDatabase(database);
    const address = describeDatabaseAddress(databaseUrl);
    throw new Error(`Cannot open the database ${address}. Check DATABASE_URL.`, { cause: error });
  }
}
