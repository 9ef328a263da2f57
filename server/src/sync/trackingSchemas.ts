import { z } from 'zod';

import { dateSchema, idSchema, MAX_NOTE_LENGTH, timestampSchema } from '../http/fieldSchemas.js';
import { sportSchema, surfaceSchema } from '../races/raceSchemas.js';

const secondsSchema = z.number().nonnegative();
const scoreSchema = z.number().min(0).max(100);
const rangeShape = { lowSec: secondsSchema, midSec: secondsSchema, highSec: secondsSchema };

export const trackedRaceDataSchema = z
  .object({
    raceId: idSchema,
    status: z.enum(['interested', 'registered', 'completed', 'dropped']).meta({ id: 'TrackedRaceStatus' }),
    isGoal: z.boolean(),
    goalChosenAt: timestampSchema.optional(),
    role: z.enum(['none', 'focus', 'peak']).meta({ id: 'RaceRole' }),
    roleChosenAt: timestampSchema.optional(),
    targetSec: secondsSchema.optional(),
    splitStrategy: z.enum(['even', 'negative']).meta({ id: 'SplitStrategy' }).optional(),
    dateOverride: dateSchema.optional(),
    catalogDate: dateSchema,
    addedAt: timestampSchema,
  })
  .meta({ id: 'TrackedRaceData' });

const trainingShape = { avgWeeklyKm: z.number(), longestKm: z.number(), daysSinceLastUpdate: z.number() };

const fitnessSummarySchema = z
  .discriminatedUnion('sport', [
    z
      .object({ sport: z.literal(sportSchema.enum.run), thresholdPaceSecPerKm: z.number(), ...trainingShape })
      .meta({ id: 'RunFitnessSummary' }),
    z
      .object({
        sport: z.literal(sportSchema.enum.ride),
        massKg: z.number(),
        power60mW: z.number().optional(),
        power20mW: z.number().optional(),
        ...trainingShape,
      })
      .meta({ id: 'RideFitnessSummary' }),
  ])
  .meta({ id: 'FitnessSummary' });

const courseSchema = z
  .object({ distanceKm: z.number(), gainM: z.number(), surface: surfaceSchema, cutoffMin: z.number().optional() })
  .meta({ id: 'Course' });

export const predictionDataSchema = z
  .object({
    raceId: idSchema,
    trackedRaceId: idSchema,
    raceDate: dateSchema,
    ...rangeShape,
    conservativeSec: secondsSchema,
    limiter: z.enum(['climbing', 'surface', 'endurance', 'distance']).meta({ id: 'Limiter' }),
    fitScore: scoreSchema,
    readiness: scoreSchema,
    inputsSnapshot: z.object({ fitness: fitnessSummarySchema, course: courseSchema }),
    computedAt: timestampSchema,
  })
  .meta({ id: 'PredictionData' });

export const readinessPointDataSchema = z
  .object({ raceId: idSchema, date: dateSchema, readiness: scoreSchema })
  .meta({ id: 'ReadinessPointData' });

export const resultDataSchema = z
  .object({
    trackedRaceId: idSchema,
    didFinish: z.boolean(),
    finishSec: secondsSchema.optional(),
    effort: z.int().min(1).max(10).optional(),
    note: z.string().max(MAX_NOTE_LENGTH).optional(),
    range: z.object(rangeShape).meta({ id: 'PredictedRange' }).optional(),
    insideRange: z.boolean().optional(),
    loggedAt: timestampSchema,
  })
  .meta({ id: 'ResultData' });
