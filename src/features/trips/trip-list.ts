import type { Trip, TripStatus } from '@/domain/records';
import { compareTrips } from '@/domain/trip-order';
import { findConflictingActiveTrip } from '@/domain/trip-status';

export const TRIP_FILTERS = ['all', 'active', 'planned', 'finished', 'cancelled'] as const;
export type TripFilter = (typeof TRIP_FILTERS)[number];

const STATUS_RANKS: Record<TripStatus, number> = { active: 0, planned: 1, finished: 2, cancelled: 2 };

function compareListedTrips(first: Trip, second: Trip): number {
  const rankDifference = STATUS_RANKS[first.status] - STATUS_RANKS[second.status];
  if (rankDifference !== 0) return rankDifference;
  return first.status === 'planned' ? compareTrips(second, first) : compareTrips(first, second);
}

/** Active trips, then planned ones with the next departure first, then past ones with the newest first. */
export function listTrips(trips: readonly Trip[], filter: TripFilter): Trip[] {
  return trips.filter(({ status }) => filter === 'all' || status === filter).sort(compareListedTrips);
}

/** The oldest active trip whose driver has another one, as after two phones started trips offline. */
export function findOldestConflictingTrip(trips: readonly Trip[]): Trip | undefined {
  const activeTrips = listTrips(trips, 'active').reverse();
  return activeTrips.find((trip) => findConflictingActiveTrip(trip, activeTrips));
}
