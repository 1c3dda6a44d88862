import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRoutes } from './account/routes.ts';
import { createAssistantRoutes } from './assistant/routes.ts';
import { createAuthenticator } from './auth/authenticator.ts';
import { createAuthRoutes } from './auth/routes.ts';
import { createCityRoutes } from './cities/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { createHealthRoutes } from './health/routes.ts';
import { ApiError } from './http/api-error.ts';
import { createErrorMiddleware } from './http/error-middleware.ts';
import { createRequestLogging } from './http/request-logging.ts';
import type { Route } from './http/route.ts';
import { createRouter } from './http/router.ts';
import { createMediaRoutes } from './media/routes.ts';
import { createRoutingRoutes } from './routing/routes.ts';
import { createSyncRoutes } from './sync/routes.ts';
import { createTrackingRoutes } from './tracking/routes.ts';

function createFeatureRoutes(dependencies: Dependencies): Route[] {
  return [
    // One line per feature directory.
    ...createHealthRoutes(dependencies),
    ...createAuthRoutes(dependencies),
    ...createAccountRoutes(dependencies),
    ...createSyncRoutes(dependencies),
    ...createTrackingRoutes(dependencies),
    ...createAssistantRoutes(dependencies),
    ...createMediaRoutes(dependencies),
    ...createRoutingRoutes(dependencies),
    ...createCityRoutes(),
  ];
}

export function createApp(dependencies: Dependencies, additionalRoutes: Route[] = []): Express {
  const { database, logger, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogging(logger), helmet(), compression());
  app.use(createRouter([...createFeatureRoutes(dependencies), ...additionalRoutes], createAuthenticator(database)));
  app.use((request) => {
    throw new ApiError('not_found', `No endpoint matches ${request.method} ${request.path}`);
  });
  app.use(createErrorMiddleware(logger));
  return app;
}
