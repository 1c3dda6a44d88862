import { distance } from '@turf/distance';
import type { Route } from './endpoints.ts';
import { type Coordinates, roundRouteKm } from './route-calculator.ts';

/** Typical ratio of road distance to great-circle distance between Brazilian cities. */
const ROAD_DETOUR_FACTOR = 1.28;

export async function estimateRoute(origin: Coordinates, destination: Coordinates): Promise<Route> {
  const start = [origin.lng, origin.lat];
  const end = [destination.lng, destination.lat];
  return {
    routeGeometry: { type: 'LineString', coordinates: [start, end] },
    routeKm: roundRouteKm(distance(start, end) * ROAD_DETOUR_FACTOR),
    routeSource: 'estimate',
  };
}
