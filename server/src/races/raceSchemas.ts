import { z } from 'zod';

import { dateSchema, idSchema, latitudeSchema, longitudeSchema } from '../http/fieldSchemas.js';

export const MAX_COURSE_PATH_LENGTH = 500;

export const sportSchema = z.enum(['run', 'ride']).meta({ id: 'Sport' });
export const surfaceKindSchema = z.enum(['road', 'gravel', 'trail']).meta({ id: 'SurfaceKind' });
export const distanceBandSchema = z
  .enum(['5k', '10k', 'half', 'marathon', 'ultra', 'short', 'medium', 'long', 'epic'])
  .meta({ id: 'DistanceBand' });

const fractionSchema = z.number().min(0).max(1);
export const surfaceSchema = z
  .object({ road: fractionSchema, gravel: fractionSchema, trail: fractionSchema })
  .meta({ id: 'Surface' });

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema }).meta({ id: 'Coordinates' });

export const raceSchema = z
  .object({
    id: idSchema,
    seriesId: idSchema.optional(),
    name: z.string(),
    date: dateSchema,
    city: z.string().optional(),
    countryCode: z.string().optional(),
    lat: latitudeSchema,
    lon: longitudeSchema,
    distanceKm: z.number().positive(),
    gainM: z.number().nonnegative(),
    surface: surfaceSchema,
    cutoffMin: z.number().positive().optional(),
    sport: sportSchema,
    registrationUrlOpen: z.boolean(),
    websiteUrl: z.string().optional(),
    isEstimated: z.boolean(),
    isCancelled: z.boolean(),
  })
  .meta({ id: 'Race' });

export const raceDetailSchema = z
  .object({ ...raceSchema.shape, coursePath: z.array(coordinatesSchema).max(MAX_COURSE_PATH_LENGTH).optional() })
  .meta({ id: 'RaceDetail' });

export type Sport = z.infer<typeof sportSchema>;
export type SurfaceKind = z.infer<typeof surfaceKindSchema>;
export type DistanceBand = z.infer<typeof distanceBandSchema>;
export type Coordinates = z.infer<typeof coordinatesSchema>;
export type Race = z.infer<typeof raceSchema>;
export type RaceDetail = z.infer<typeof raceDetailSchema>;
