import { z } from 'zod';

import type {
  AthleteData,
  ChatMessageData,
  FitnessNumberData,
  PredictionData,
  ReadinessPointData,
  ResultData,
  TrackedRaceData,
} from '../api/schema.generated';
import { sportSchema, surfaceSchema } from './cacheSchemas';

// These schemas check structure, not limits: a stricter one than the server's would make a synced record unloadable.

const fitnessNumberKindSchema = z.enum([
  'thresholdPace',
  'power5s',
  'power1m',
  'power5m',
  'power20m',
  'power60m',
  'weeklyKm',
  'longestKm',
]);
const rangeShape = { lowSec: z.number(), midSec: z.number(), highSec: z.number() };
const trainingShape = { avgWeeklyKm: z.number(), longestKm: z.number(), daysSinceLastUpdate: z.number() };

export const athleteSchema: z.ZodType<AthleteData> = z.object({
  sport: sportSchema,
  unitSystem: z.enum(['metric', 'imperial']),
  massKg: z.number().optional(),
  massUpdatedAt: z.string().optional(),
  homeLat: z.number().optional(),
  homeLon: z.number().optional(),
  homeCity: z.string().optional(),
  completedOnboardingStepCount: z.number(),
  isOnboarded: z.boolean(),
  keptRaceIds: z.array(z.string()).optional(),
  createdAt: z.string(),
});

export const fitnessNumberSchema: z.ZodType<FitnessNumberData> = z.object({
  kind: fitnessNumberKindSchema,
  sport: sportSchema,
  value: z.number(),
  weekStart: z.string().optional(),
  enteredAt: z.string(),
  source: z.enum(['typed', 'chat']),
});

export const trackedRaceSchema: z.ZodType<TrackedRaceData> = z.object({
  raceId: z.string(),
  status: z.enum(['interested', 'registered', 'completed', 'dropped']),
  isGoal: z.boolean(),
  goalChosenAt: z.string().optional(),
  role: z.enum(['none', 'focus', 'peak']),
  roleChosenAt: z.string().optional(),
  targetSec: z.number().optional(),
  splitStrategy: z.enum(['even', 'negative']).optional(),
  dateOverride: z.string().optional(),
  catalogDate: z.string(),
  addedAt: z.string(),
});

export const predictionSchema: z.ZodType<PredictionData> = z.object({
  raceId: z.string(),
  trackedRaceId: z.string(),
  raceDate: z.string(),
  ...rangeShape,
  conservativeSec: z.number(),
  limiter: z.enum(['climbing', 'surface', 'endurance', 'distance']),
  fitScore: z.number(),
  readiness: z.number(),
  inputsSnapshot: z.object({
    fitness: z.discriminatedUnion('sport', [
      z.object({ sport: z.literal('run'), thresholdPaceSecPerKm: z.number(), ...trainingShape }),
      z.object({
        sport: z.literal('ride'),
        massKg: z.number(),
        power60mW: z.number().optional(),
        power20mW: z.number().optional(),
        ...trainingShape,
      }),
    ]),
    course: z.object({
      distanceKm: z.number(),
      gainM: z.number(),
      surface: surfaceSchema,
      cutoffMin: z.number().optional(),
    }),
  }),
  computedAt: z.string(),
});

export const readinessPointSchema: z.ZodType<ReadinessPointData> = z.object({
  raceId: z.string(),
  date: z.string(),
  readiness: z.number(),
});

export const resultSchema: z.ZodType<ResultData> = z.object({
  trackedRaceId: z.string(),
  didFinish: z.boolean(),
  finishSec: z.number().optional(),
  effort: z.number().optional(),
  note: z.string().optional(),
  range: z.object(rangeShape).optional(),
  insideRange: z.boolean().optional(),
  loggedAt: z.string(),
});

export const chatMessageSchema: z.ZodType<ChatMessageData> = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  proposedAction: z
    .object({
      type: z.enum(['add', 'drop', 'register', 'setNumber']),
      raceId: z.string().optional(),
      number: z.object({ kind: fitnessNumberKindSchema, value: z.number(), sport: sportSchema }).optional(),
    })
    .optional(),
  candidateRaceIds: z.array(z.string()).optional(),
  confirmed: z.boolean().optional(),
  at: z.string(),
});
