import { distance } from '@turf/distance';
import type { Coordinates } from './records';

/** Along a meridian. */
export const KM_PER_DEGREE = 111.195;

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** The length of a degree of longitude at `lat`, for flat approximations in loops over thousands of points. */
export function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}
