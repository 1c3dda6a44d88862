import { sumEntries, type Totals } from './period-totals';
import type { Entry, Trip } from './records';

export interface TripTotals extends Totals {
  freightCents: number;
  otherRevenueCents: number;
  fuelCents: number;
  tollCents: number;
  maintenanceCents: number;
  otherCostCents: number;
  km: number;
  costPerKmCents: number | null;
}

export function getTripKm(trip: Trip): number {
  return trip.drivenKm > 0 ? trip.drivenKm : trip.routeKm;
}

/** Rounded to the cent; null without km. */
export function calculateCostPerKmCents(expenseCents: number, km: number): number | null {
  return km > 0 ? Math.round(expenseCents / km) : null;
}

/** `entries` may include those of other trips, which are ignored. */
export function calculateTripTotals(trip: Trip, entries: readonly Entry[]): TripTotals {
  const tripEntries = entries.filter((entry) => entry.tripId === trip.id);
  const sumCategory = (categoryId: string): Totals =>
    sumEntries(tripEntries.filter((entry) => entry.categoryId === categoryId));

  const totals = sumEntries(tripEntries);
  const freightCents = sumCategory('freight').revenueCents;
  const fuelCents = sumCategory('fuel').expenseCents;
  const tollCents = sumCategory('toll').expenseCents;
  const maintenanceCents = sumCategory('maintenance').expenseCents;
  const km = getTripKm(trip);
  return {
    ...totals,
    freightCents,
    otherRevenueCents: totals.revenueCents - freightCents,
    fuelCents,
    tollCents,
    maintenanceCents,
    otherCostCents: totals.expenseCents - fuelCents - tollCents - maintenanceCents,
    km,
    costPerKmCents: calculateCostPerKmCents(totals.expenseCents, km),
  };
}

/** From 0 to 1; null when the trip is not tracked or has no route. */
export function calculateProgressFraction(progressKm: number | null, routeKm: number): number | null {
  return progressKm === null || routeKm <= 0 ? null : Math.min(progressKm / routeKm, 1);
}
