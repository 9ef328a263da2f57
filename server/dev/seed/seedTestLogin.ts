import { randomUUID } from 'node:crypto';
import { addDays, addMonths } from 'date-fns';
import { and, gt, inArray } from 'drizzle-orm';

import type { LockedAccount } from '../../src/account/lockAccount.js';
import { accounts } from '../../src/account/tables.js';
import { savePurchase } from '../../src/billing/entitlements.js';
import { runTransaction, type Database, type Queryable } from '../../src/database/Database.js';
import { disputes } from '../../src/disputes/tables.js';
import { findRaces } from '../../src/races/findRaces.js';
import { toRaceRow } from '../../src/races/raceRows.js';
import type { Race } from '../../src/races/raceSchemas.js';
import { races } from '../../src/races/tables.js';
import { storeRecords } from '../../src/sync/storeRecords.js';
import { buildDevPurchase } from '../devReceiptVerifier.js';
import { seedAlerts } from '../seedAlerts.js';
import { buildPastRace } from './buildRaceRecords.js';
import { buildSeedRecords, type SeedContext } from './buildSeedRecords.js';
import { rider } from './rider.js';
import { runner } from './runner.js';
import { season } from './season.js';
import type { SeedAthlete, SeedDispute } from './SeedAthlete.js';
import { getSundayNoon, toLocalDate } from './seedDates.js';

const ATHLETE_BY_NAME = new Map(Object.entries({ runner, rider, season }));
const SEASON_REMAINING_MONTHS = 8;

async function loadNextEditions(
  database: Queryable,
  athlete: SeedAthlete,
  now: Date,
): Promise<(seriesId: string) => Race> {
  const seriesIds = athlete.upcomingRaces.map(({ seriesId }) => seriesId);
  const editions = await findRaces(database, {
    where: and(inArray(races.seriesId, seriesIds), gt(races.date, toLocalDate(now))),
    orderBy: [races.date],
    limit: 100,
  });

  return (seriesId) => {
    const edition = editions.find((race) => race.seriesId === seriesId);
    if (!edition) throw new Error(`The catalog has no upcoming edition of the series "${seriesId}"`);
    return edition;
  };
}

function buildDisputeRow(
  { weeksAgo, seriesId, ...dispute }: SeedDispute,
  context: SeedContext,
): typeof disputes.$inferInsert {
  const race = context.getNextEdition(seriesId);
  const createdAt = getSundayNoon(context.now, weeksAgo);
  return {
    ...dispute,
    accountId: context.accountId,
    id: randomUUID(),
    targetId: race.id,
    targetLabel: race.name,
    createdAt,
    resolvedAt: dispute.reply ? addDays(createdAt, 2) : undefined,
  };
}

async function seedAccount(
  transaction: Queryable,
  account: LockedAccount,
  athlete: SeedAthlete,
  now: Date,
): Promise<void> {
  const accountId = account.id;
  const context = { accountId, now, getNextEdition: await loadNextEditions(transaction, athlete, now) };
  const pastRaceRows = athlete.pastRaces.map((pastRace) => toRaceRow(buildPastRace(pastRace, now)));
  await transaction.insert(races).values(pastRaceRows).onConflictDoNothing();
  await storeRecords(transaction, account, buildSeedRecords(athlete, context), now);

  if (athlete.disputes) {
    await transaction.insert(disputes).values(athlete.disputes.map((dispute) => buildDisputeRow(dispute, context)));
  }
  if (athlete.hasSeason) {
    await savePurchase(transaction, accountId, buildDevPurchase(accountId, addMonths(now, SEASON_REMAINING_MONTHS)));
  }
  if (athlete.hasAlerts) await seedAlerts(transaction, accountId, now);
}

/**
 * Creates an account with history if `email` is `runner@`, `rider@` or `season@example.com` and has no account. An
 * address such as `runner+anything@example.com` gets a copy of its own.
 */
export async function seedTestLogin(database: Database, email: string, now: Date): Promise<void> {
  const athlete = ATHLETE_BY_NAME.get(/^(\w+)(\+.*)?@example\.com$/.exec(email)?.[1] ?? '');
  if (!athlete) return;

  await runTransaction(database, async (transaction) => {
    const [account] = await transaction.insert(accounts).values({ email }).onConflictDoNothing().returning();
    if (account) await seedAccount(transaction, account, athlete, now);
  });
}
