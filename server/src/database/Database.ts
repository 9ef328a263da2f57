import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
// Migrations, imports and periodic jobs can wait for each other.
const DEFAULT_QUERY_TIMEOUT_MS = 10 * 60_000;
// Below the app's request timeout of 10 s, so that the app receives `service_unavailable`.
export const REQUEST_QUERY_TIMEOUT_MS = 7000;
const CANCELLATION_TIMEOUT_MS = 1000;
const CASING = 'snake_case';

/** A pool or a transaction. `transaction` is omitted in favour of `runTransaction`. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;
export type Database = Queryable & { $client: pg.Pool };

export function openDatabase(databaseUrl: string, logger: Logger, queryTimeoutMs = DEFAULT_QUERY_TIMEOUT_MS): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // PostgreSQL cancels a slow statement and frees the locks of a stalled process.
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
    // The driver gives up on a database that does not answer at all.
    query_timeout: queryTimeoutMs + CANCELLATION_TIMEOUT_MS,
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
    await client.query('BEGIN');
    const result = await work(drizzle(client, { casing: CASING }));
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back. ROLLBACK would queue behind a query that timed out.
    client.release(true);
    throw error;
  }
}
