import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountRoutes } from './account/routes.js';
import { createAlertRoutes } from './alerts/routes.js';
import { createAuthRoutes } from './auth/routes.js';
import { createAuthenticator } from './auth/sessions.js';
import { createBillingRoutes } from './billing/routes.js';
import { createChatRoutes } from './chat/routes.js';
import type { Dependencies } from './Dependencies.js';
import { createDisputeRoutes } from './disputes/routes.js';
import { createHealthRoutes } from './health/routes.js';
import { ApiError } from './http/ApiError.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createRouter } from './http/createRouter.js';
import { handleError } from './http/handleError.js';
import { createRaceRoutes } from './races/routes.js';
import { createSyncRoutes } from './sync/routes.js';

export function createApp(dependencies: Dependencies): Express {
  const { database, logger, getNow, trustedProxyCount } = dependencies;
  const routes = [
    ...createHealthRoutes(dependencies),
    ...createAuthRoutes(dependencies),
    ...createRaceRoutes(dependencies),
    ...createSyncRoutes(dependencies),
    ...createChatRoutes(dependencies),
    ...createAlertRoutes(dependencies),
    ...createDisputeRoutes(dependencies),
    ...createAccountRoutes(dependencies),
    ...createBillingRoutes(dependencies),
  ];

  return express()
    .set('trust proxy', trustedProxyCount)
    .disable('etag')
    .use(createRequestLogger(logger), helmet(), compression())
    .use(createRouter(routes, createAuthenticator(database, getNow)))
    .use(() => {
      throw new ApiError('not_found', 'No such endpoint');
    })
    .use(handleError);
}
