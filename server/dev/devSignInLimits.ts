import type { SignInLimits } from '../src/auth/signInLimits.js';

const HIGH_LIMIT = { requestCount: 100_000, windowSec: 3600 };

export const DEV_SIGN_IN_LIMITS: SignInLimits = {
  codesPerEmailHourly: HIGH_LIMIT,
  codesPerEmailDaily: HIGH_LIMIT,
  codesPerClient: HIGH_LIMIT,
  verificationsPerClient: HIGH_LIMIT,
};
