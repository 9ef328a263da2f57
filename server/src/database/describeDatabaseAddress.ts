import pg from 'pg';

/** The user, host, port and database of `databaseUrl`, without the password. */
export function describeDatabaseAddress(databaseUrl: string): string {
  const { user, host, port, database } = new pg.Client(databaseUrl);
  return `${user}@${host}:${port}/${database}`;
}
