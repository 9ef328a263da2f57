import { z } from 'zod';

import type { Alert, AlertMatch, AlertUsage, Entitlement, RaceDetail } from '../api/schema.generated';

export const sportSchema = z.enum(['run', 'ride']);
export const surfaceSchema = z.object({ road: z.number(), gravel: z.number(), trail: z.number() });
const surfaceKindSchema = z.enum(['road', 'gravel', 'trail']);
const distanceBandSchema = z.enum(['5k', '10k', 'half', 'marathon', 'ultra', 'short', 'medium', 'long', 'epic']);

const raceSchema = z.object({
  id: z.string(),
  seriesId: z.string().optional(),
  name: z.string(),
  date: z.string(),
  city: z.string().optional(),
  countryCode: z.string().optional(),
  lat: z.number(),
  lon: z.number(),
  distanceKm: z.number(),
  gainM: z.number(),
  surface: surfaceSchema,
  cutoffMin: z.number().optional(),
  sport: sportSchema,
  registrationUrlOpen: z.boolean(),
  websiteUrl: z.string().optional(),
  isEstimated: z.boolean(),
  isCancelled: z.boolean(),
});

export const raceDetailSchema: z.ZodType<RaceDetail> = raceSchema.extend({
  coursePath: z.array(z.object({ lat: z.number(), lon: z.number() })).optional(),
});

export const searchCacheSchema = z.object({
  parameters: z.object({
    sport: sportSchema.optional(),
    query: z.string().optional(),
    band: distanceBandSchema.optional(),
    dateFrom: z.string().optional(),
    dateTo: z.string().optional(),
    lat: z.number().optional(),
    lon: z.number().optional(),
    maxKm: z.number().optional(),
    surface: surfaceKindSchema.optional(),
  }),
  races: z.array(raceSchema),
  savedAt: z.string(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  tier: z.enum(['free', 'season']),
  expiresAt: z.string().optional(),
});

export const alertSchema: z.ZodType<Alert> = z.object({
  id: z.string(),
  sport: sportSchema,
  homeLat: z.number().optional(),
  homeLon: z.number().optional(),
  filter: z.object({
    distanceBand: distanceBandSchema.optional(),
    maxTravelKm: z.number().optional(),
    months: z.array(z.number()),
    surface: surfaceKindSchema.optional(),
  }),
  active: z.boolean(),
  createdAt: z.string(),
});

export const alertMatchSchema: z.ZodType<AlertMatch> = z.object({
  id: z.string(),
  alertId: z.string().optional(),
  race: raceSchema,
  status: z.enum(['sent', 'paused']),
  matchedAt: z.string(),
  sentAt: z.string().optional(),
});

export const alertUsageSchema: z.ZodType<AlertUsage> = z.object({
  sentCount: z.number(),
  monthlyLimit: z.number().optional(),
});

export const disputeSchema = z.object({
  id: z.string(),
  targetType: z.enum(['prediction', 'number', 'race']),
  targetId: z.string(),
  targetLabel: z.string(),
  note: z.string(),
  values: z.array(z.object({ label: z.string(), value: z.string() })),
  createdAt: z.string(),
  /** `queued` exists on the phone only, until the server has accepted the dispute. */
  status: z.enum(['queued', 'open', 'resolved']),
  reply: z.string().optional(),
  resolvedAt: z.string().optional(),
});
