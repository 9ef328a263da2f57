import type { Request } from 'express';
import type { z } from 'zod';

import type { Session } from '../auth/sessions.js';
import { ApiError } from './ApiError.js';
import type { Endpoint } from './Endpoint.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

type RequestPart = 'params' | 'query' | 'body';

type HandlerInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> } & {
  session: E extends { isPublic: true } ? undefined : Session;
  clientIp: string;
};

type HandlerResult<E extends Endpoint> = E extends { response: infer Schema }
  ? Promise<z.output<Schema>>
  : Promise<void>;

export interface Route {
  endpoint: Endpoint;
  handle: (request: Request, session: Session | undefined) => Promise<unknown>;
}

function parseRequestPart(endpoint: Endpoint, request: Request, part: RequestPart): unknown {
  const result = endpoint[part]?.safeParse(request[part]);
  if (!result?.error) return result?.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const descriptions = issues.map(({ path, message }) => `${[part, ...path].join('.')}: ${message}`);
  throw new ApiError('invalid_request', descriptions.join('; '));
}

/** Binds `handler` to `endpoint`. The handler receives validated input and returns the response body. */
export function createRoute<E extends Endpoint>(
  endpoint: E,
  handler: (input: HandlerInput<E>) => HandlerResult<E>,
): Route {
  return {
    endpoint,
    handle: (request, session) => {
      const input = {
        params: parseRequestPart(endpoint, request, 'params'),
        query: parseRequestPart(endpoint, request, 'query'),
        body: parseRequestPart(endpoint, request, 'body'),
        session,
        clientIp: request.ip ?? '',
      };
      return handler(input as HandlerInput<E>);
    },
  };
}
