import { z } from 'zod';

import { dateSchema, idSchema, latitudeSchema, longitudeSchema, timestampSchema } from '../http/fieldSchemas.js';
import { sportSchema } from '../races/raceSchemas.js';

export const unitSystemSchema = z.enum(['metric', 'imperial']).meta({ id: 'UnitSystem' });

export const athleteDataSchema = z
  .object({
    sport: sportSchema,
    unitSystem: unitSystemSchema,
    massKg: z.number().positive().optional(),
    massUpdatedAt: timestampSchema.optional(),
    homeLat: latitudeSchema.optional(),
    homeLon: longitudeSchema.optional(),
    homeCity: z.string().max(200).optional(),
    completedOnboardingStepCount: z.int().min(0).max(3),
    isOnboarded: z.boolean(),
    keptRaceIds: z.array(idSchema).max(50).optional(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AthleteData' });

export const fitnessNumberKindSchema = z
  .enum(['thresholdPace', 'power5s', 'power1m', 'power5m', 'power20m', 'power60m', 'weeklyKm', 'longestKm'])
  .meta({ id: 'FitnessNumberKind' });

export const fitnessNumberDataSchema = z
  .object({
    kind: fitnessNumberKindSchema,
    sport: sportSchema,
    value: z.number().nonnegative(),
    weekStart: dateSchema.optional(),
    enteredAt: timestampSchema,
    source: z.enum(['typed', 'chat']),
  })
  .meta({ id: 'FitnessNumberData' });
