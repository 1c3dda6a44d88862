import { getKmPerLongitudeDegree, KM_PER_DEGREE } from './geo-distance';
import type { RouteSegment } from './route-geometry';
import { calculateReachableKm, type TrackPoint } from './track-distance';

// A point matches the segment with the lowest cost: its distance from the segment, plus these penalties per km of
// route between the match and the farthest progress so far.
const REACHABLE_PENALTY = 0.002;
const UNREACHABLE_PENALTY = 0.1;
const BACKWARD_PENALTY = 0.2;

/** GPS noise moves a parked truck's match back and forth by less than this. */
const NOISE_TOLERANCE_KM = 0.1;

/** Plain JSON, so that the background task can store it between runs. */
export interface ProgressState {
  progressKm: number;
  farthestKm: number;
  /** When the truck was last at `farthestKm`. The reachable part of the route widens with the time since. */
  farthestAt: string;
}

function calculatePenalty(advanceKm: number, reachableKm: number): number {
  if (advanceKm < 0) return -advanceKm * BACKWARD_PENALTY;
  if (advanceKm <= reachableKm) return advanceKm * REACHABLE_PENALTY;
  return reachableKm * REACHABLE_PENALTY + (advanceKm - reachableKm) * UNREACHABLE_PENALTY;
}

function findMatchKm(
  segments: readonly RouteSegment[],
  { lat, lng }: TrackPoint,
  farthestKm: number,
  reachableKm: number,
): number {
  const kmPerLongitudeDegree = getKmPerLongitudeDegree(lat);
  let matchKm = 0;
  let lowestCost = Infinity;
  for (const { start, end, startKm, endKm } of segments) {
    // On a plane in km, with the point at the origin.
    const startX = (start.lng - lng) * kmPerLongitudeDegree;
    const startY = (start.lat - lat) * KM_PER_DEGREE;
    const deltaX = (end.lng - start.lng) * kmPerLongitudeDegree;
    const deltaY = (end.lat - start.lat) * KM_PER_DEGREE;
    const projection = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);
    const offsetX = startX + deltaX * fraction;
    const offsetY = startY + deltaY * fraction;
    const squaredOffsetKm = offsetX * offsetX + offsetY * offsetY;
    if (squaredOffsetKm >= lowestCost * lowestCost) continue;

    const km = startKm + (endKm - startKm) * fraction;
    const cost = Math.sqrt(squaredOffsetKm) + calculatePenalty(km - farthestKm, reachableKm);
    if (cost < lowestCost) {
      lowestCost = cost;
      matchKm = km;
    }
  }
  return matchKm;
}

/** `state` is null for a trip's first point, and after its route has changed. */
export function advanceProgress(
  state: ProgressState | null,
  segments: readonly RouteSegment[],
  point: TrackPoint,
): ProgressState {
  const farthestKm = state?.farthestKm ?? 0;
  const reachableKm = state ? calculateReachableKm(state.farthestAt, point.recordedAt) : Infinity;
  const progressKm = findMatchKm(segments, point, farthestKm, reachableKm);
  if (state && progressKm < farthestKm - NOISE_TOLERANCE_KM) return { ...state, progressKm };
  return { progressKm, farthestKm: Math.max(farthestKm, progressKm), farthestAt: point.recordedAt };
}
