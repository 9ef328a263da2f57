import { ApiRequestError, hasErrorCode } from '../api/ApiRequestError';
import type { Services } from '../services/Services';

export type RuntimeServices = Pick<Services, 'apiBaseUrl' | 'tokenStore' | 'billing' | 'crashReporter'>;

let runtimeServices: RuntimeServices | undefined;

export function setRuntimeServices(services: RuntimeServices): void {
  runtimeServices = services;
}

export function getRuntimeServices(): RuntimeServices {
  if (runtimeServices === undefined) throw new Error('getRuntimeServices must be called after startRuntime');
  return runtimeServices;
}

/** Reports `error` unless it is a network or server condition, which the app shows and retries. */
export function reportUnexpectedError(error: unknown, operation: string): void {
  const isExpected = error instanceof ApiRequestError && !hasErrorCode(error, 'invalid_request', 'payload_too_large');
  if (!isExpected) getRuntimeServices().crashReporter.recordError(error, operation);
}
