import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { toCamelCase } from 'drizzle-orm/casing';
import { z } from 'zod';

import { sportSchema } from '../races/raceSchemas.js';

const SERIES_FILE_URL = new URL('../../catalog/race-series.csv', import.meta.url);

/** In the order of `Date.getUTCDay()`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export const LAST_WEEK_OF_MONTH = -1;

const numberSchema = z.string().transform(Number).pipe(z.number());

const raceSeriesSchema = z.object({
  seriesId: z.string(),
  name: z.string(),
  sport: sportSchema,
  city: z.string(),
  countryCode: z.string(),
  lat: numberSchema,
  lon: numberSchema,
  distanceKm: numberSchema,
  gainM: numberSchema,
  road: numberSchema,
  gravel: numberSchema,
  trail: numberSchema,
  cutoffMin: numberSchema.optional(),
  month: numberSchema.pipe(z.int().min(1).max(12)),
  weekday: z.enum(WEEKDAYS),
  weekOfMonth: numberSchema.pipe(z.literal([1, 2, 3, 4, LAST_WEEK_OF_MONTH])),
  website: z.url({ protocol: /^https$/ }).optional(),
});

export type RaceSeries = z.infer<typeof raceSeriesSchema>;

/** Reads the starter catalog. */
export async function readRaceSeries(): Promise<RaceSeries[]> {
  const records = parse(await readFile(SERIES_FILE_URL), {
    columns: (headings) => headings.map((heading) => toCamelCase(heading)),
    cast: (text) => text || undefined,
  });
  return z.array(raceSeriesSchema).parse(records);
}
