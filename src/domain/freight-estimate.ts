import { sumEntries } from './period-totals';
import type { Entry, Trip } from './records';
import { compareStrings } from './text-folding';
import { sumTripResults, type TripResult } from './trip-reports';
import { getTripKm } from './trip-totals';

const RECENT_TRIP_COUNT = 10;

interface HistoryBasis {
  type: 'history';
  tripCount: number;
  km: number;
  expenseCents: number;
}

/** Covers diesel alone: no tolls, food or maintenance. */
export interface FuelBasis {
  type: 'fuel';
  /** In reais. */
  pricePerLiter: number;
  kmPerLiter: number;
}

/** What an estimate rests on. */
export type CostBasis = HistoryBasis | FuelBasis;

export interface FreightEstimateInput {
  freightCents: number;
  routeKm: number;
  includesEmptyReturn: boolean;
  basis: CostBasis;
}

export interface FreightEstimate {
  km: number;
  costPerKmCents: number;
  /** Also the break-even freight. */
  costCents: number;
  profitCents: number;
}

/** From the truck's latest finished trips that have km and expenses; null when it has none. */
export function calculateTruckCostBasis(
  truckId: string,
  trips: readonly Trip[],
  listTripEntries: (tripId: string) => readonly Entry[],
): HistoryBasis | null {
  const finishedTrips = trips
    .filter((trip) => trip.truckId === truckId && trip.status === 'finished' && getTripKm(trip) > 0)
    .sort((a, b) => compareStrings(b.finishedAt ?? '', a.finishedAt ?? ''));
  const results: TripResult[] = [];
  for (const trip of finishedTrips) {
    const totals = sumEntries(listTripEntries(trip.id));
    if (totals.expenseCents > 0) results.push({ trip, ...totals });
    if (results.length === RECENT_TRIP_COUNT) break;
  }
  if (results.length === 0) return null;
  const { km, expenseCents } = sumTripResults(results);
  return { type: 'history', tripCount: results.length, km, expenseCents };
}

/** null without a route, or with a basis that gives no cost. */
export function estimateFreight(input: FreightEstimateInput): FreightEstimate | null {
  const { freightCents, routeKm, includesEmptyReturn, basis } = input;
  const exactCentsPerKm =
    basis.type === 'history' ? basis.expenseCents / basis.km : (basis.pricePerLiter * 100) / basis.kmPerLiter;
  const km = includesEmptyReturn ? routeKm * 2 : routeKm;
  const costCents = Math.round(exactCentsPerKm * km);
  if (!Number.isFinite(costCents) || costCents <= 0) return null;
  return { km, costPerKmCents: Math.round(exactCentsPerKm), costCents, profitCents: freightCents - costCents };
}

/** Tonnes are rounded to kilograms first, so that the product is exact before it is rounded to the cent. */
export function calculateFreightByWeightCents(cargoTonnes: number, ratePerTonneCents: number): number {
  return Math.round((Math.round(cargoTonnes * 1000) * ratePerTonneCents) / 1000);
}

/** Rounded up, so that a freight at this rate covers `costCents`. */
export function calculateBreakEvenRateCents(costCents: number, cargoTonnes: number): number {
  return Math.ceil(costCents / cargoTonnes);
}
