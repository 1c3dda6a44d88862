import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';
import { latitudeSchema, longitudeSchema } from '../http/field-schemas.ts';
import { postToService } from '../http/post-to-service.ts';
import { type RouteCalculator, roundRouteKm } from './route-calculator.ts';
import { simplifyRouteGeometry } from './simplify-route-geometry.ts';

/** Below the app's 15 s request timeout, so that the app receives the error code. */
const DEFAULT_TIMEOUT_MS = 12_000;
const METERS_PER_KM = 1000;

const osrmRouteSchema = z.object({
  distance: z.number().min(0),
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema])).min(2),
  }),
});
const successSchema = z.object({ routes: z.tuple([osrmRouteSchema], z.unknown()) });
const noRouteSchema = z.object({ code: z.enum(['NoRoute', 'NoSegment', 'DistanceExceeded']) });

export function createValhallaClient(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): RouteCalculator {
  return async (origin, destination) => {
    const { status, body } = await postToService({
      serviceName: 'The routing server',
      baseUrl,
      path: '/route',
      timeoutMs,
      body: {
        locations: [origin, destination].map(({ lat, lng }) => ({ lat, lon: lng })),
        costing: 'truck',
        directions_type: 'none',
        format: 'osrm',
        shape_format: 'geojson',
      },
    });

    const noRoute = noRouteSchema.safeParse(body);
    if (noRoute.success) {
      throw new ApiError('no_route', `No truck route connects origin and destination (${noRoute.data.code})`);
    }
    const success = successSchema.safeParse(body);
    if (!success.success) {
      throw new ApiError('service_unavailable', `The routing server answered status ${status} without a valid route`);
    }

    const [route] = success.data.routes;
    return {
      routeGeometry: simplifyRouteGeometry(route.geometry),
      routeKm: roundRouteKm(route.distance / METERS_PER_KM),
      routeSource: 'road',
    };
  };
}
