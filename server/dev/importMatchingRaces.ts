import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns';
import { and, desc, eq } from 'drizzle-orm';

import { accounts } from '../src/account/tables.js';
import { alerts } from '../src/alerts/tables.js';
import type { CatalogRace } from '../src/catalog/catalogRace.js';
import { importRaces } from '../src/catalog/importRaces.js';
import type { Database } from '../src/database/Database.js';
import { toCalendarDate } from '../src/dates/calendarDate.js';
import type { DistanceBand } from '../src/races/raceSchemas.js';
import { MANCHESTER, buildFixtureRace } from './fixtureRaces.js';

const NAMES = ['Riverside', 'Old Mill', 'Beacon Hill', 'Lakeside', 'Heritage', 'Greenway', 'Castle Park'];
const COURSES: Record<DistanceBand, { label: string; distanceKm: number }> = {
  '5k': { label: '5K', distanceKm: 5 },
  '10k': { label: '10K', distanceKm: 10 },
  half: { label: 'Half', distanceKm: 21.1 },
  marathon: { label: 'Marathon', distanceKm: 42.195 },
  ultra: { label: 'Ultra', distanceKm: 55 },
  short: { label: 'Sportive 50', distanceKm: 50 },
  medium: { label: 'Sportive 100', distanceKm: 100 },
  long: { label: 'Sportive 150', distanceKm: 150 },
  epic: { label: 'Sportive 200', distanceKm: 200 },
};

/** Returns the dates of the next year in the alert's months, starting five weeks ahead. */
function listMatchingDates(months: number[], now: Date): string[] {
  const dates = Array.from({ length: 360 }, (_, index) => toCalendarDate(addDays(now, ((index + 34) % 360) + 1)));
  return dates.filter((date) => months.length === 0 || months.includes(Number(date.slice(5, 7))));
}

function buildMatchingRace(alert: typeof alerts.$inferSelect, index: number, now: Date): CatalogRace {
  const { label, distanceKm } = COURSES[alert.distanceBand ?? (alert.sport === 'run' ? '10k' : 'medium')];
  const dates = listMatchingDates(alert.months, now);
  return buildFixtureRace({
    id: `dev-alert-${randomBytes(4).toString('hex')}`,
    name: `${NAMES[index % NAMES.length]} ${label}`,
    date: dates[(index * 7) % dates.length] ?? toCalendarDate(now),
    countryCode: null,
    lat: alert.homeLat ?? MANCHESTER.lat,
    lon: alert.homeLon ?? MANCHESTER.lon,
    sport: alert.sport,
    distanceKm,
    gainM: Math.round(distanceKm * 8),
    surface: { road: 0, gravel: 0, trail: 0, [alert.surface ?? 'road']: 1 },
  });
}

/** Imports races that match the newest active alert of the account with `email`, or of any account without it. */
export async function importMatchingRaces(
  database: Database,
  { email, raceCount }: { email?: string; raceCount: number },
  now: Date,
): Promise<CatalogRace[]> {
  const [row] = await database
    .select({ alert: alerts })
    .from(alerts)
    .innerJoin(accounts, eq(accounts.id, alerts.accountId))
    .where(and(eq(alerts.active, true), email === undefined ? undefined : eq(accounts.email, email.toLowerCase())))
    .orderBy(desc(alerts.createdAt))
    .limit(1);
  if (!row) throw new Error(`No active alert found for ${email ?? 'any account'}. Create one in the app first.`);

  const races = Array.from({ length: raceCount }, (_, index) => buildMatchingRace(row.alert, index, now));
  await importRaces(database, races, now);
  return races;
}
