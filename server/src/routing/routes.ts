import type { Dependencies } from '../dependencies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { routingEndpoints } from './endpoints.ts';

export function createRoutingRoutes({ calculateRoute }: Dependencies): Route[] {
  return [defineRoute(routingEndpoints.calculateRoute, ({ body }) => calculateRoute(body.origin, body.destination))];
}
