import express, { type RequestHandler, type Router } from 'express';
import type { z } from 'zod';
import type { Actor } from '../auth/actor.ts';
import type { Authenticator } from '../auth/authenticator.ts';
import { ApiError } from './api-error.ts';
import type { Endpoint } from './endpoint.ts';
import type { Route } from './route.ts';

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;

function parseInput(schema: z.ZodType | undefined, input: unknown, inputName: string): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || inputName}: ${message}`);
  throw new ApiError('invalid_request', descriptions.join('; '));
}

function checkAccess({ access, allowsArchivedDriver }: Endpoint, actor: Actor): void {
  if (access === 'owner' && actor.role !== 'owner') {
    throw new ApiError('forbidden', 'This endpoint requires the owner role');
  }
  if (actor.archivedAt && !allowsArchivedDriver) {
    throw new ApiError('access_revoked', 'The owner archived this driver');
  }
}

function createAccessGuard(endpoint: Endpoint, authenticate: Authenticator): RequestHandler {
  return async (request, response, next) => {
    const actor = await authenticate(request.headers.authorization);
    checkAccess(endpoint, actor);
    response.locals.actor = actor;
    next();
  };
}

function createRequestHandler({ endpoint, handle }: Route): RequestHandler {
  return async (request, response) => {
    // A phone's HTTP cache would otherwise keep account data on disk after sign-out.
    response.set('Cache-Control', 'no-store');
    const result = await handle({
      params: parseInput(endpoint.params, request.params, 'params'),
      query: parseInput(endpoint.query, request.query, 'query'),
      body: parseInput(endpoint.body, request.body, 'body'),
      actor: response.locals.actor,
      request,
      response: response.status(endpoint.status),
    });
    if (response.headersSent) return;
    if (result === undefined) response.end();
    else response.json(result);
  };
}

/** Access is checked before the body is read, so an anonymous caller cannot make the server parse a large one. */
export function createRouter(routes: Route[], authenticate: Authenticator): Router {
  const router = express.Router();
  for (const route of routes) {
    const { endpoint } = route;
    router[endpoint.method](
      endpoint.path.replaceAll(/\{(\w+)\}/g, ':$1'),
      ...(endpoint.access === 'public' ? [] : [createAccessGuard(endpoint, authenticate)]),
      ...(endpoint.body ? [express.json({ limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES })] : []),
      ...route.middleware,
      createRequestHandler(route),
    );
  }
  return router;
}
