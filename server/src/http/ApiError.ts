import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'account_deleted',
    'code_invalid',
    'code_expired',
    'code_attempts_exceeded',
    'rate_limited',
    'not_found',
    'payload_too_large',
    'alert_limit_reached',
    'receipt_rejected',
    'mail_unavailable',
    'service_unavailable',
    'internal_error',
  ])
  .meta({ id: 'ApiErrorCode' });

export const apiErrorSchema = z.object({ code: errorCodeSchema, message: z.string() }).meta({ id: 'ApiError' });

type ErrorCode = z.infer<typeof errorCodeSchema>;

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  alert_limit_reached: 409,
  payload_too_large: 413,
  receipt_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSec: number;

  constructor(retryAfterSec: number) {
    super('rate_limited', `Too many requests: retry in ${retryAfterSec} s`);
    this.retryAfterSec = retryAfterSec;
  }
}

export class AccountDeletedError extends ApiError {
  constructor() {
    super('account_deleted', 'The account was deleted');
  }
}
