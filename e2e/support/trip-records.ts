import type { Trip } from '@/domain/records';
import { buildTrip } from '../../test/record-builders';

/** Sorriso to Santos, through Cuiabá, Rondonópolis, Rio Verde, São José do Rio Preto and São Paulo. */
const ROUTE_COORDINATES = [
  [-55.7211, -12.5425],
  [-56.0974, -15.601],
  [-54.6372, -16.4673],
  [-50.9192, -17.7923],
  [-49.3758, -20.8113],
  [-46.6395, -23.5329],
  [-46.3336, -23.9608],
];

export function buildRoutedTrip(overrides: Partial<Trip>): Trip {
  const routeGeometry = { type: 'LineString' as const, coordinates: ROUTE_COORDINATES };
  return buildTrip({ routeGeometry, routeKm: 2010, routeSource: 'road', ...overrides });
}

export function getTimestampHoursAgo(hourCount: number): string {
  return new Date(Date.now() - hourCount * 3_600_000).toISOString();
}
