import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Actor } from '../auth/actor.ts';
import type { Endpoint } from './endpoint.ts';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface HandlerContext<E extends Endpoint> {
  body: Parsed<E['body']>;
  query: Parsed<E['query']>;
  params: Parsed<E['params']>;
  actor: E['access'] extends 'public' ? undefined : Actor;
  request: Request;
  response: Response;
}

type HandlerResult<E extends Endpoint> = E['response'] extends z.ZodType ? z.input<E['response']> : void;

export interface Route {
  endpoint: Endpoint;
  middleware: RequestHandler[];
  handle(context: Record<keyof HandlerContext<Endpoint>, unknown>): unknown;
}

/**
 * Pairs an endpoint with its handler, whose result is sent as JSON with the endpoint's status.
 * The handler of a `binary` endpoint writes to `response` itself. `middleware` runs after authentication.
 */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (context: HandlerContext<E>) => Promise<HandlerResult<E>> | HandlerResult<E>,
  middleware: RequestHandler[] = [],
): Route {
  return { endpoint, middleware, handle: handle as Route['handle'] };
}
