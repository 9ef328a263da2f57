import { subDays } from 'date-fns';

import { alertMatches, alerts } from '../src/alerts/tables.js';
import type { Queryable } from '../src/database/Database.js';

const SEEDED_ALERTS = [
  { filter: { distanceBand: '10k', maxTravelKm: 100 }, raceIds: ['dev-flat-10k', 'dev-hill-10k'] },
  { filter: { surface: 'trail', maxTravelKm: 300 }, raceIds: ['dev-skyline', 'dev-long-name'] },
] as const;

/** Gives the account two alerts near Manchester, each with two sent matches. Needs the fixture races. */
export async function seedAlerts(database: Queryable, accountId: string, now: Date): Promise<void> {
  for (const { filter, raceIds } of SEEDED_ALERTS) {
    const criteria = { sport: 'run' as const, homeLat: 53.48, homeLon: -2.24, months: [], ...filter };
    const [alert] = await database
      .insert(alerts)
      .values({ accountId, ...criteria, active: true, createdAt: subDays(now, 30) })
      .returning({ id: alerts.id });
    const matches = raceIds.map((raceId, index) => {
      const sentAt = subDays(now, index * 4);
      return { accountId, alertId: alert?.id, raceId, matchedAt: sentAt, sentAt };
    });
    await database.insert(alertMatches).values(matches).onConflictDoNothing();
  }
}
