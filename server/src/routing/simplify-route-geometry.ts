import { simplify } from '@turf/simplify';
import type { Route } from './endpoints.ts';

type RouteGeometry = Route['routeGeometry'];

const MAX_POINT_COUNT = 400;
/** About 55 m. */
const INITIAL_TOLERANCE_DEGREES = 0.0005;
const TOLERANCE_GROWTH_FACTOR = 1.15;
/** 5 decimals are about 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

/** Every phone stores the geometry of every trip, and a raw route has about 30 points per km. */
export function simplifyRouteGeometry(geometry: RouteGeometry): RouteGeometry {
  let simplified = geometry;
  let tolerance = INITIAL_TOLERANCE_DEGREES;
  while (simplified.coordinates.length > MAX_POINT_COUNT) {
    simplified = simplify(simplified, { tolerance });
    tolerance *= TOLERANCE_GROWTH_FACTOR;
  }
  return {
    type: 'LineString',
    coordinates: simplified.coordinates.map((position) =>
      position.map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT))),
    ),
  };
}
