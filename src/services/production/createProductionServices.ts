import { z } from 'zod';

import type { Services } from '../Services';
import { createCrashReporter } from './createCrashReporter';
import { createDeviceServices } from './createDeviceServices';
import { unavailableBilling, unavailablePush } from './unavailableServices';

export function createProductionServices(): Services {
  // First, so that an error in the remaining steps is reported.
  const crashReporter = createCrashReporter();

  return {
    apiBaseUrl: getApiBaseUrl(),
    billing: unavailableBilling,
    push: unavailablePush,
    crashReporter,
    ...createDeviceServices(crashReporter),
  };
}

function getApiBaseUrl(): string {
  const value = process.env.EXPO_PUBLIC_API_URL;
  const result = z.url({ protocol: /^https$/ }).safeParse(value);
  if (!result.success) throw new Error(`Invalid EXPO_PUBLIC_API_URL: expected an https URL, received "${value ?? ''}"`);
  return result.data;
}
