import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';
const DEFAULT_DATABASE_NAME = 'startworthy_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** `DATABASE_URL`, or else the dev database of the OS user on this machine. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const hasSocket = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  const host = hasSocket ? encodeURIComponent(SOCKET_DIRECTORY) : 'localhost';
  return `postgresql://${encodeURIComponent(userInfo().username)}@${host}/${DEFAULT_DATABASE_NAME}`;
}

/** The URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  // `URL` cannot parse the valid form `postgresql://user@/name?host=…`.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs `work` on the server of `databaseUrl`, outside that database, so that it can create and drop databases. */
export async function runOnDatabaseServer<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const connectionString = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
