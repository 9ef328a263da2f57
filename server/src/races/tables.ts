import { sql } from 'drizzle-orm';
import { boolean, date, doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { Coordinates, Sport } from './raceSchemas.js';

export const races = pgTable(
  'races',
  {
    id: text().primaryKey(),
    seriesId: text(),
    name: text().notNull(),
    date: date({ mode: 'string' }).notNull(),
    city: text(),
    countryCode: text(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    distanceKm: doublePrecision().notNull(),
    gainM: doublePrecision().notNull(),
    road: doublePrecision().notNull(),
    gravel: doublePrecision().notNull(),
    trail: doublePrecision().notNull(),
    cutoffMin: doublePrecision(),
    sport: text().$type<Sport>().notNull(),
    registrationUrlOpen: boolean().notNull(),
    websiteUrl: text(),
    isEstimated: boolean().notNull(),
    isCancelled: boolean().notNull(),
    coursePath: jsonb().$type<Coordinates[]>(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name || coalesce(' ' || city, ''))`),
  },
  (table) => [
    index('races_sport_date_index').on(table.sport, table.date, table.id),
    index('races_sport_location_index').on(table.sport, table.lat, table.lon),
    index('races_search_text_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);
