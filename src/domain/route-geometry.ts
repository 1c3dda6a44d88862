import { calculateDistanceKm } from './geo-distance';
import type { Coordinates, RouteGeometry } from './records';

export interface RouteSegment {
  start: Coordinates;
  end: Coordinates;
  startKm: number;
  endKm: number;
}

/**
 * The km are scaled so that the last segment ends at `routeKm`: a simplified line is shorter than its road, and an
 * estimate is a single straight segment. Create the segments once per route, not per point.
 */
export function createRouteSegments(geometry: RouteGeometry, routeKm: number): RouteSegment[] {
  const segments: RouteSegment[] = [];
  let start: Coordinates | undefined;
  let lineKm = 0;
  for (const position of geometry.coordinates) {
    const end = { lat: position[1] ?? 0, lng: position[0] ?? 0 };
    if (start) {
      const startKm = lineKm;
      lineKm += calculateDistanceKm(start, end);
      segments.push({ start, end, startKm, endKm: lineKm });
    }
    start = end;
  }
  if (lineKm === 0) return segments;
  for (const segment of segments) {
    segment.startKm = (segment.startKm / lineKm) * routeKm;
    segment.endKm = (segment.endKm / lineKm) * routeKm;
  }
  return segments;
}

/** `km` is clamped to the route; null for a route without segments. */
export function getPositionAtKm(segments: readonly RouteSegment[], km: number): Coordinates | null {
  const segment = segments.find(({ endKm }) => endKm > km);
  if (!segment) return segments.at(-1)?.end ?? null;
  const { start, end, startKm, endKm } = segment;
  if (km <= startKm) return start;
  const fraction = (km - startKm) / (endKm - startKm);
  return { lat: start.lat + (end.lat - start.lat) * fraction, lng: start.lng + (end.lng - start.lng) * fraction };
}

/** Two lines that share the position at `km`. */
export function splitRouteAtKm(
  segments: readonly RouteSegment[],
  km: number,
): { driven: Coordinates[]; remaining: Coordinates[] } {
  const position = getPositionAtKm(segments, km);
  if (!position) return { driven: [], remaining: [] };
  return {
    driven: [...segments.filter(({ startKm }) => startKm < km).map(({ start }) => start), position],
    remaining: [position, ...segments.filter(({ endKm }) => endKm > km).map(({ end }) => end)],
  };
}
