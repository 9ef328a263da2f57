import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/Database.js';
import { raceColumns, toRace } from '../races/raceRows.js';
import { races } from '../races/tables.js';
import type { AlertMatch } from './contract.js';
import type { LockedAccount } from '../account/lockAccount.js';
import { buildHeldCondition } from './releaseHeldMatches.js';
import { alertMatches } from './tables.js';

const MAX_MATCH_COUNT_PER_STATUS = 500;

async function selectMatches(database: Queryable, where: SQL | undefined): Promise<AlertMatch[]> {
  const rows = await database
    .select({ match: alertMatches, race: raceColumns })
    .from(alertMatches)
    .innerJoin(races, eq(races.id, alertMatches.raceId))
    .where(where)
    .orderBy(desc(alertMatches.sentAt), races.date, races.id)
    .limit(MAX_MATCH_COUNT_PER_STATUS);
  return rows.map(({ match, race }) => ({
    id: match.id,
    alertId: match.alertId ?? undefined,
    race: toRace(race),
    status: match.sentAt ? 'sent' : 'paused',
    matchedAt: match.matchedAt.toISOString(),
    sentAt: match.sentAt?.toISOString(),
  }));
}

/** Returns the sent matches, newest first, then the paused ones in the order of their release. */
export async function listMatches(database: Queryable, account: LockedAccount, now: Date): Promise<AlertMatch[]> {
  return [
    ...(await selectMatches(database, and(eq(alertMatches.accountId, account.id), isNotNull(alertMatches.sentAt)))),
    ...(await selectMatches(database, buildHeldCondition(database, account, now))),
  ];
}
