import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention (statement timeout too).
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
// pg reports these conditions without an error code.
const CLIENT_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded|Query read timeout)/;

/** Whether `error` or one of its causes shows that PostgreSQL is unreachable, as opposed to a faulty query. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isConnectionError);
  if (!(error instanceof Error)) return false;
  return 'syscall' in error || CLIENT_MESSAGE_PATTERN.test(error.message) || isConnectionError(error.cause);
}
