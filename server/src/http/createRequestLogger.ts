import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../runtime/createLogger.js';

/** The route pattern stands in for the URL, whose path and query can hold coordinates and user text. */
function describeRequest(request: Request, response: Response, { responseTime }: { responseTime: number }): object {
  const route = request.route as { path: string } | undefined;
  return { method: request.method, route: route?.path, status: response.statusCode, durationMs: responseTime };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http serializes the whole request for a child logger even in quiet mode, unless told to drop it.
    serializers: { err: serializeError, req: () => undefined, res: () => undefined },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, value: { responseTime: number }) =>
      describeRequest(request, response, value),
  });
}
