import { groupBy } from './group-by';
import { isInPeriod, type Period } from './periods';
import type { Entry, Trip } from './records';
import { compareStrings } from './text-folding';
import { listReportTrips } from './trip-reports';
import { getTripKm } from './trip-totals';

// Outside this range, an odometer reading was mistyped or a refuelling was not recorded.
const MIN_KM_PER_LITER = 0.5;
const MAX_KM_PER_LITER = 15;

interface Consumption {
  km: number;
  liters: number;
}

export interface FuelEconomy extends Consumption {
  kmPerLiter: number;
  /** True when it is trip km ÷ trip litres, which ignores the fuel in the tank at either end. */
  isApproximate: boolean;
}

/** In reais, to three decimals. */
export function calculatePricePerLiter(amountCents: number, liters: number | null): number | null {
  return liters ? Math.round((amountCents * 10) / liters) / 1000 : null;
}

export function calculateFuelAmountCents(liters: number, pricePerLiter: number): number {
  return Math.round((Math.round(liters * 1000) * Math.round(pricePerLiter * 1000)) / 10_000);
}

/** Each stretch from one full tank with an odometer reading to the next, if all its litres are known. */
function listFullTankIntervals(fuelEntries: readonly Entry[]): Consumption[] {
  const sortedEntries = [...fuelEntries].sort(
    (a, b) => compareStrings(a.occurredAt, b.occurredAt) || (a.odometerKm ?? 0) - (b.odometerKm ?? 0),
  );
  const intervals: Consumption[] = [];
  let startKm: number | null = null;
  let liters = 0;
  for (const entry of sortedEntries) {
    if (entry.liters === null) startKm = null;
    else liters += entry.liters;
    if (!entry.fullTank || entry.odometerKm === null) continue;
    if (startKm !== null) intervals.push({ km: entry.odometerKm - startKm, liters });
    startKm = entry.odometerKm;
    liters = 0;
  }
  return intervals.filter(({ km, liters }) => km >= liters * MIN_KM_PER_LITER && km <= liters * MAX_KM_PER_LITER);
}

function listTripConsumptions(trips: readonly Trip[], fuelEntries: readonly Entry[]): Consumption[] {
  const entriesByTripId = groupBy(fuelEntries, (entry) => entry.tripId);
  return (
    trips
      // A trip that was neither driven nor finished has only a planned route, whose km say nothing about its fuel.
      .filter((trip) => trip.drivenKm > 0 || trip.status === 'finished')
      .map((trip) => ({
        km: getTripKm(trip),
        liters: (entriesByTripId.get(trip.id) ?? []).reduce((sum, entry) => sum + (entry.liters ?? 0), 0),
      }))
      .filter(({ km, liters }) => km > 0 && liters > 0)
  );
}

function calculateFuelEconomy(
  trips: readonly Trip[],
  fuelEntries: readonly Entry[],
  period?: Period,
): FuelEconomy | null {
  const periodEntries = period ? fuelEntries.filter(({ occurredAt }) => isInPeriod(occurredAt, period)) : fuelEntries;
  const periodTrips = period ? listReportTrips(trips, period) : trips;
  const intervals = listFullTankIntervals(periodEntries);
  const isApproximate = intervals.length === 0;
  const consumptions = isApproximate ? listTripConsumptions(periodTrips, fuelEntries) : intervals;
  if (consumptions.length === 0) return null;
  const km = consumptions.reduce((sum, consumption) => sum + consumption.km, 0);
  const liters = consumptions.reduce((sum, consumption) => sum + consumption.liters, 0);
  return { km, liters, kmPerLiter: km / liters, isApproximate };
}

export function calculateTripFuelEconomy(trip: Trip, entries: readonly Entry[]): FuelEconomy | null {
  return calculateFuelEconomy(
    [trip],
    entries.filter((entry) => entry.tripId === trip.id && entry.categoryId === 'fuel'),
  );
}

/** Narrows the entries once before `calculateTruckFuelEconomy` is called for each truck of a fleet. */
export function listFuelEntries(entries: readonly Entry[]): Entry[] {
  return entries.filter((entry) => entry.categoryId === 'fuel');
}

/**
 * An entry's truck is its trip's; without a trip, its own `truckId`. With `period`, it counts the full tanks dated in
 * it or, lacking two of them, the whole trips that started in it.
 */
export function calculateTruckFuelEconomy(
  truckId: string,
  trips: readonly Trip[],
  entries: readonly Entry[],
  period?: Period,
): FuelEconomy | null {
  const truckTrips = trips.filter((trip) => trip.truckId === truckId);
  const tripIds = new Set(truckTrips.map((trip) => trip.id));
  const fuelEntries = entries.filter(
    (entry) => entry.categoryId === 'fuel' && (entry.tripId ? tripIds.has(entry.tripId) : entry.truckId === truckId),
  );
  return calculateFuelEconomy(truckTrips, fuelEntries, period);
}
