import type { NextFunction, Request, Response } from 'express';
import pg from 'pg';

import { isConnectionError } from '../database/isConnectionError.js';
import { AccountDeletedError, ApiError, RateLimitError } from './ApiError.js';

const FOREIGN_KEY_VIOLATION = '23503';

/** A write that lost a race against the deletion of its account. */
function isMissingAccountError(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  if (!(cause instanceof pg.DatabaseError) || cause.code !== FOREIGN_KEY_VIOLATION) return false;
  return cause.constraint?.endsWith('_accounts_id_fk') ?? false;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser set `status` on the errors that a request causes.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('payload_too_large', 'Request body exceeds 1 MB');
  if (status < 500) return new ApiError('invalid_request', 'Malformed URL or JSON body');

  if (isMissingAccountError(error)) return new AccountDeletedError();
  if (isConnectionError(error)) return new ApiError('service_unavailable', 'The database is unavailable');
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const apiError = toApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error, code: apiError.code }, 'Request failed');
  if (apiError instanceof RateLimitError) response.set('Retry-After', String(apiError.retryAfterSec));
  response.status(apiError.status).json({ code: apiError.code, message: apiError.message });
}
