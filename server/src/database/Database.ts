import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const CASING = 'snake_case';

/** A pool or a transaction. `transaction` is omitted in favour of `runTransaction`. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;
export type Database = Queryable & { $client: pg.Pool };

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits `error` on its client, and on the pool when it is idle. Either ends the process if unheard.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection removed'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  return drizzle(pool, { casing: CASING });
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Drizzle's own pooled transaction leaks its connection when BEGIN fails, so a database restart drains the pool. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, { casing: CASING }).transaction(work);
  } finally {
    client.release();
  }
}
