import { z } from 'zod';

import type { Endpoints } from '../http/Endpoint.js';
import {
  createQueryNumberSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../http/fieldSchemas.js';
import { distanceBandSchema, raceDetailSchema, raceSchema, sportSchema, surfaceKindSchema } from './raceSchemas.js';

const MAX_QUERY_LENGTH = 100;
const MAX_BATCH_SIZE = 200;

const searchQuerySchema = z
  .object({
    sport: sportSchema.optional(),
    query: createTextSchema(MAX_QUERY_LENGTH).optional(),
    band: distanceBandSchema.optional(),
    dateFrom: dateSchema.optional().meta({ description: 'Defaults to the earliest current date in any time zone' }),
    dateTo: dateSchema.optional(),
    lat: createQueryNumberSchema(latitudeSchema).optional(),
    lon: createQueryNumberSchema(longitudeSchema).optional(),
    maxKm: createQueryNumberSchema(z.number().positive()).optional(),
    surface: surfaceKindSchema.optional(),
  })
  .refine(({ lat, lon, maxKm }) => maxKm === undefined || (lat !== undefined && lon !== undefined), {
    path: ['maxKm'],
    message: 'Expected lat and lon together with maxKm',
  });

const searchResponseSchema = z
  .object({ races: z.array(raceSchema), isTruncated: z.boolean() })
  .meta({ id: 'SearchResponse' });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export const raceEndpoints = {
  searchRaces: {
    method: 'get',
    path: '/races/search',
    summary: 'Search races that are not cancelled, soonest first',
    query: searchQuerySchema,
    response: searchResponseSchema,
  },
  getRace: {
    method: 'get',
    path: '/races/:id',
    summary: 'Get one race',
    params: z.object({ id: idSchema }),
    response: raceDetailSchema,
  },
  getRaceBatch: {
    method: 'post',
    path: '/races/batch',
    summary: 'Get several races, omitting unknown ids',
    body: z.object({ ids: z.array(idSchema).max(MAX_BATCH_SIZE) }).meta({ id: 'RaceBatchRequest' }),
    response: z.object({ races: z.array(raceDetailSchema) }).meta({ id: 'RaceBatchResponse' }),
  },
} satisfies Endpoints;
