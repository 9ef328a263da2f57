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

/** The returned function counts a request under the key `<name>:<subjectHash>` and throws beyond the limit. */
export function createRateLimiter(
  database: Database,
  limits: SignInLimits,
): (name: LimitName, subjectHash: string) => Promise<void> {
  return async (name, subjectHash) => {
    const limiter = new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name].requestCount,
      duration: limits[name].windowSec,
    });
    try {
      await limiter.consume(subjectHash);
    } catch (error) {
      throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
    }
  };
}
