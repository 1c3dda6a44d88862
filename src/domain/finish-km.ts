import type { Trip } from './records';

// The share of the route below which a track is taken to have gaps. An estimated route can be a quarter too long.
const MIN_ROAD_COVERAGE = 0.9;
const MIN_ESTIMATE_COVERAGE = 0.75;

export interface FinishKmProposal {
  /** Whole km; null when there is neither a track nor a route. */
  km: number | null;
  /** With `tracking_gaps` and `not_tracked`, `km` is the route's. */
  basis: 'tracked' | 'tracking_gaps' | 'not_tracked';
}

export function proposeFinishKm(trip: Trip, trackedKm: number): FinishKmProposal {
  const routeKm = Math.round(trip.routeKm);
  if (Math.round(trackedKm) === 0) return { km: routeKm > 0 ? routeKm : null, basis: 'not_tracked' };
  const minCoverage = trip.routeSource === 'estimate' ? MIN_ESTIMATE_COVERAGE : MIN_ROAD_COVERAGE;
  if (trackedKm < routeKm * minCoverage) return { km: routeKm, basis: 'tracking_gaps' };
  return { km: Math.round(trackedKm), basis: 'tracked' };
}
