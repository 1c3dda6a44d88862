import type { Route } from './endpoints.ts';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Rejects with the ApiError `no_route` or `service_unavailable`. */
export type RouteCalculator = (origin: Coordinates, destination: Coordinates) => Promise<Route>;

export function roundRouteKm(km: number): number {
  return Math.round(km * 10) / 10;
}
