import { groupBy } from './group-by';
import { sumEntries, type Totals } from './period-totals';
import { isInPeriod, type Period } from './periods';
import type { Entry, Trip } from './records';
import { calculateCostPerKmCents, getTripKm } from './trip-totals';

export interface TripResult {
  trip: Trip;
  revenueCents: number;
  expenseCents: number;
}

export interface TripGroupTotals extends Totals {
  trips: Trip[];
  km: number;
  costPerKmCents: number | null;
}

export interface BreakdownRow extends TripGroupTotals {
  /** The truck's or client's id, or the route's two names; null for the trips without a client. */
  key: string | null;
}

export interface DriverPerformance extends TripGroupTotals {
  completedTripCount: number;
}

const GROUP_KEY_GETTERS = {
  route: (trip: Trip) => `${trip.originName} → ${trip.destName}`,
  truck: (trip: Trip) => trip.truckId,
  client: (trip: Trip) => trip.clientId,
};

export type BreakdownDimension = keyof typeof GROUP_KEY_GETTERS;

/** The whole revenue and expenses of each trip, whatever their dates: `entryLists[index]` are those of `trips[index]`. */
export function sumEntriesByTrip(trips: readonly Trip[], entryLists: readonly (readonly Entry[])[]): TripResult[] {
  return trips.map((trip, index) => ({ trip, ...sumEntries(entryLists[index] ?? []) }));
}

/** The trips that a period's report counts: those that started in it and were not cancelled. */
export function listReportTrips(trips: readonly Trip[], period: Period): Trip[] {
  return trips.filter((trip) => trip.status !== 'cancelled' && isInPeriod(trip.startedAt, period));
}

export function sumTripResults(results: readonly TripResult[]): TripGroupTotals {
  let revenueCents = 0;
  let expenseCents = 0;
  let km = 0;
  for (const result of results) {
    revenueCents += result.revenueCents;
    expenseCents += result.expenseCents;
    km += getTripKm(result.trip);
  }
  return {
    trips: results.map(({ trip }) => trip),
    revenueCents,
    expenseCents,
    profitCents: revenueCents - expenseCents,
    km,
    costPerKmCents: calculateCostPerKmCents(expenseCents, km),
  };
}

/** Most profitable first. */
export function calculateBreakdown(results: readonly TripResult[], dimension: BreakdownDimension): BreakdownRow[] {
  return [...groupBy(results, ({ trip }) => GROUP_KEY_GETTERS[dimension](trip))]
    .map(([key, groupResults]) => ({ key, ...sumTripResults(groupResults) }))
    .sort((a, b) => b.profitCents - a.profitCents);
}

export function calculateDriverPerformance(driverId: string, results: readonly TripResult[]): DriverPerformance {
  const totals = sumTripResults(results.filter(({ trip }) => trip.driverId === driverId));
  return { ...totals, completedTripCount: totals.trips.filter(({ status }) => status === 'finished').length };
}
