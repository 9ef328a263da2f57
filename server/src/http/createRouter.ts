import { promisify } from 'node:util';
import { json, Router } from 'express';

import type { Session } from '../auth/sessions.js';
import type { Route } from './createRoute.js';

const parseJsonBody = promisify(json({ limit: '1mb' }));

/** Registers `routes` in order. A request is authenticated before its body is read. */
export function createRouter(routes: Route[], authenticate: (token: string | undefined) => Promise<Session>): Router {
  const router = Router();
  for (const { endpoint, handle } of routes) {
    router[endpoint.method](endpoint.path, async (request, response) => {
      const token = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      const session = endpoint.isPublic ? undefined : await authenticate(token);
      await parseJsonBody(request, response);

      const responseBody = await handle(request, session);
      response.set('Cache-Control', 'no-store');
      if (endpoint.response) response.json(responseBody);
      else response.status(204).end();
    });
  }
  return router;
}
