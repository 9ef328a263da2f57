import type { CrashReporter } from '../../src/services/device';

export const consoleCrashReporter: CrashReporter = {
  recordError(error, operation) {
    console.warn(`Crash report for operation "${operation}":`, error);
  },
};
