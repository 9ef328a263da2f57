import { inArray } from 'drizzle-orm';

import type { Database } from '../database/Database.js';
import type { Dependencies } from '../Dependencies.js';
import { ApiError } from '../http/ApiError.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { raceEndpoints } from './contract.js';
import { raceColumns, toRace } from './raceRows.js';
import type { RaceDetail } from './raceSchemas.js';
import { searchRaces } from './searchRaces.js';
import { races } from './tables.js';

async function findRaceDetails(database: Database, raceIds: string[]): Promise<RaceDetail[]> {
  const rows = await database
    .select({ ...raceColumns, coursePath: races.coursePath })
    .from(races)
    .where(inArray(races.id, raceIds))
    .orderBy(races.date, races.id);
  return rows.map((row) => ({ ...toRace(row), coursePath: row.coursePath ?? undefined }));
}

export function createRaceRoutes({ database, getNow }: Dependencies): Route[] {
  return [
    createRoute(raceEndpoints.searchRaces, ({ query }) => searchRaces(database, query, getNow())),

    createRoute(raceEndpoints.getRace, async ({ params }) => {
      const [race] = await findRaceDetails(database, [params.id]);
      if (!race) throw new ApiError('not_found', `No race has the id "${params.id}"`);
      return race;
    }),

    createRoute(raceEndpoints.getRaceBatch, async ({ body }) => ({ races: await findRaceDetails(database, body.ids) })),
  ];
}
