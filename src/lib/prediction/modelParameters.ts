import type { Sport } from '../../api/schema.generated';

export const CLIMB_SEC_PER_M: Record<Sport, number> = { run: 0.6, ride: 0.25 };

/** Additions as fractions of the flat time. */
export const SLOWDOWN = { gravel: 0.05, trail: 0.12, endurance: 0.06 };

/** Training distances as multiples of the race distance. */
export const TRAINING_RATIO = { weekly: 1.5, longestForEndurance: 0.6, longestForReadiness: 0.75 };

/** Terms of the range's half-width, as fractions of the middle time. */
export const RANGE_MARGIN = { base: 0.03, staleNumbers: 0.02, endurance: 0.02 };

export const MAX_READINESS_POINTS = { weekly: 50, longest: 30, freshness: 20 };

export const FIT_PENALTY = { cutoff: 25, shortNotice: 10 };

/** Numbers older than this widen the range. */
export const MAX_FRESH_AGE_DAYS = 14;

/** The age at which numbers earn no freshness points. */
export const ZERO_FRESHNESS_AGE_DAYS = 28;

/** A race fewer than `days` away loses fit points when readiness is below `minReadiness`. */
export const SHORT_NOTICE = { days: 28, minReadiness: 60 };
