import type { ApiErrorCode } from './schema.generated';

/**
 * The server's error code, or why there is none: `offline` (no connection), `timeout`, or `cancelled` (the caller
 * aborted the request, or its session ended).
 */
export type RequestErrorCode = ApiErrorCode | 'offline' | 'timeout' | 'cancelled';

export class ApiRequestError extends Error {
  override readonly name = 'ApiRequestError';

  constructor(
    readonly code: RequestErrorCode,
    message: string,
    /** From the `Retry-After` header of a rate-limited response. */
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof ApiRequestError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout');
}
