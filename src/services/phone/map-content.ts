import type { Coordinates } from '@/domain/records';
import { createRouteSegments, splitRouteAtKm } from '@/domain/route-geometry';
import type { MapViewProps } from '../map-view';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const BRAZIL_BOUNDS: Bounds = { south: -33.8, west: -74, north: 5.3, east: -34.8 };

/** About 110 km, so that a lone marker appears among its neighbouring cities. */
const MIN_SPAN_DEGREES = 1;

/** In dp: the margin that keeps a framed marker whole. */
export const FRAME_PADDING = 36;
export const ROUTE_WIDTH = 5;
export const REMAINING_ROUTE_OPACITY = 0.4;

function listRoutePoints(route: MapViewProps['route']): Coordinates[] {
  return route?.coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng })) ?? [];
}

function getRange(values: number[]): [min: number, max: number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

export function calculateBounds(props: MapViewProps): Bounds {
  const points = [...listRoutePoints(props.route), ...listMarkers(props).map((marker) => marker.position)];
  if (points.length === 0) return BRAZIL_BOUNDS;
  const [south, north] = getRange(points.map((point) => point.lat));
  const [west, east] = getRange(points.map((point) => point.lng));
  return { south, west, north, east };
}

export type MarkerKind = 'origin' | 'destination' | 'pin' | 'truck';

export interface Marker {
  kind: MarkerKind;
  position: Coordinates;
}

/** In drawing order: the truck covers the others. */
export function listMarkers({ origin, destination, pin, truckPosition }: MapViewProps): Marker[] {
  const positions = [
    ['origin', origin],
    ['destination', destination],
    ['pin', pin],
    ['truck', truckPosition],
  ] as const;
  return positions.flatMap(([kind, position]) => (position ? [{ kind, position }] : []));
}

export interface RouteParts {
  highlighted: Coordinates[];
  remaining: Coordinates[];
}

export function getRouteParts(route: MapViewProps['route'], drivenRatio: MapViewProps['drivenRatio']): RouteParts {
  if (!route || drivenRatio === null || drivenRatio === undefined) {
    return { highlighted: listRoutePoints(route), remaining: [] };
  }
  // On a route scaled to a length of 1, the ratio is the distance.
  const { driven, remaining } = splitRouteAtKm(createRouteSegments(route, 1), drivenRatio);
  return { highlighted: driven, remaining };
}
