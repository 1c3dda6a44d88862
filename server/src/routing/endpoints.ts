import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';
import { coordinatesSchema } from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';

const positionSchema = z.array(z.number().min(-180).max(180)).length(2).describe('[longitude, latitude]');

export const routeGeometrySchema = z
  .object({ type: z.literal('LineString'), coordinates: z.array(positionSchema).min(2).max(LIMITS.maxRoutePointCount) })
  .meta({ id: 'RouteGeometry' });

export const routeSourceSchema = z.enum(['road', 'estimate']);

const routeSchema = z
  .object({ routeGeometry: routeGeometrySchema, routeKm: z.number(), routeSource: routeSourceSchema })
  .meta({ id: 'Route' });

export type Route = z.infer<typeof routeSchema>;

export const routingEndpoints = {
  calculateRoute: {
    method: 'post',
    path: '/routes',
    summary: 'Gives the truck route between two points, or a labelled estimate when no router is configured',
    access: 'user',
    body: z.object({ origin: coordinatesSchema, destination: coordinatesSchema }),
    status: 200,
    response: routeSchema,
    errorCodes: ['no_route', 'service_unavailable'],
  },
} as const satisfies Record<string, Endpoint>;
