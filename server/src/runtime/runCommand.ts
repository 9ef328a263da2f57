import { DrizzleQueryError } from 'drizzle-orm';
import type { Logger } from 'pino';

import { closeDatabase, type Database } from '../database/Database.js';
import { prepareDatabase } from '../database/prepareDatabase.js';
import { createLogger } from './createLogger.js';
import { databaseEnvironmentSchema, parseEnvironment } from './environment.js';

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  // The message of a Drizzle error is the whole statement with its parameters.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  return error.cause === undefined ? error.message : `${error.message}\nCause: ${describeError(error.cause)}`;
}

/** Runs the body of an entry point. A failure is printed without a stack trace and exits with status 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    // The callback keeps a long message from being cut off when stderr is a pipe.
    process.stderr.write(`${describeError(error)}\n`, () => process.exit(1));
  }
}

/** Runs an operator command on the migrated database at `DATABASE_URL`. */
export function runCommand(command: (database: Database, logger: Logger) => Promise<void>): Promise<void> {
  return runMain(async () => {
    const logger = createLogger('warn');
    const database = await prepareDatabase(parseEnvironment(databaseEnvironmentSchema).DATABASE_URL, logger);
    await command(database, logger);
    await closeDatabase(database);
  });
}
