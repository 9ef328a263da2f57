import axios, { AxiosError, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { ApiRequestError } from './ApiRequestError';
import type { ApiError } from './schema.generated';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiSession {
  token: string;
  /** Called for the first 401 only. */
  onUnauthorized(error: ApiRequestError): void;
}

const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

let currentSession: ApiSession | undefined;

export function setApiBaseUrl(baseUrl: string): void {
  client.defaults.baseURL = baseUrl;
}

/** Replaces the session. Requests of the previous one reject with `cancelled`, whatever the server answers. */
export function setApiSession(session: ApiSession | undefined): void {
  currentSession = session;
}

function toRequestError(error: unknown): unknown {
  if (isCancel(error)) return new ApiRequestError('cancelled', 'Request aborted by the caller');
  if (!isAxiosError<Partial<ApiError> | null>(error)) return error;
  if (error.response === undefined) {
    return new ApiRequestError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline', error.message);
  }
  // A proxy's error page has no `code`.
  const body = error.response.data;
  const retryAfterSec = Number(error.response.headers['retry-after']) || undefined;
  return new ApiRequestError(body?.code ?? 'service_unavailable', body?.message ?? error.message, retryAfterSec);
}

export async function sendPublicRequest<Response>(config: AxiosRequestConfig): Promise<Response> {
  try {
    return (await client.request<Response>(config)).data;
  } catch (error) {
    throw toRequestError(error);
  }
}

function createSessionEndedError(): ApiRequestError {
  return new ApiRequestError('cancelled', 'The session of this request has ended');
}

export async function sendRequest<Response>(config: AxiosRequestConfig): Promise<Response> {
  const session = currentSession;
  if (session === undefined) throw createSessionEndedError();

  let response: Response;
  try {
    response = await sendPublicRequest({ ...config, headers: { Authorization: `Bearer ${session.token}` } });
  } catch (error) {
    if (session !== currentSession) throw createSessionEndedError();
    if (error instanceof ApiRequestError && (error.code === 'unauthorized' || error.code === 'account_deleted')) {
      currentSession = undefined;
      session.onUnauthorized(error);
    }
    throw error;
  }
  if (session !== currentSession) throw createSessionEndedError();
  return response;
}
