import { sql } from 'drizzle-orm';

import { matchAlerts } from '../alerts/matchAlerts.js';
import { runTransaction, type Database, type Queryable } from '../database/Database.js';

/**
 * Runs `change` and then alert matching in one transaction, so that a crash keeps both or neither. The advisory lock
 * serializes catalog changes across processes.
 */
export function changeCatalog<Result>(
  database: Database,
  now: Date,
  change: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('startworthy:catalog'))`);
    const result = await change(transaction);
    await matchAlerts(transaction, now);
    return result;
  });
}
