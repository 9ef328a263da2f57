import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/Database.js';
import { RateLimitError } from '../http/ApiError.js';
import { rateLimits } from './tables.js';

const HOUR_SEC = 3600;
const DAY_SEC = 24 * HOUR_SEC;

interface RateLimit {
  requestCount: number;
  windowSec: number;
}

export const PRODUCTION_SIGN_IN_LIMITS = {
  codesPerEmailHourly: { requestCount: 5, windowSec: HOUR_SEC },
  codesPerEmailDaily: { requestCount: 20, windowSec: DAY_SEC },
  codesPerClient: { requestCount: 30, windowSec: HOUR_SEC },
  verificationsPerClient: { requestCount: 100, windowSec: HOUR_SEC },
} satisfies Record<string, RateLimit>;

type LimitName = keyof typeof PRODUCTION_SIGN_IN_LIMITS;
export type SignInLimits = Record<LimitName, RateLimit>;

interface RateLimiter {
  /** Counts a request and throws `RateLimitError` beyond the limit. */
  consume(name: LimitName, subjectHash: string): Promise<void>;
  refund(name: LimitName, subjectHash: string): Promise<void>;
}

/** Counters are rows of `rate_limits` with the key `<name>:<subjectHash>`, so all processes share them. */
export function createRateLimiter(database: Database, limits: SignInLimits): RateLimiter {
  function createCounter(name: LimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name].requestCount,
      duration: limits[name].windowSec,
    });
  }

  return {
    async consume(name, subjectHash) {
      try {
        await createCounter(name).consume(subjectHash);
      } catch (error) {
        throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
      }
    },
    async refund(name, subjectHash) {
      await createCounter(name).reward(subjectHash);
    },
  };
}
