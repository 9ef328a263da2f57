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
    // Every text search would otherwise scan the new index entries one by one until the next vacuum.
    await transaction.execute(sql`SELECT gin_clean_pending_list('races_search_text_index')`);
    await matchAlerts(transaction, now);
    return result;
  });
}
