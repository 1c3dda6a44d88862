import { groupBy } from './group-by';
import type { Period } from './periods';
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

type TripEntryLister = (tripId: string) => readonly Entry[];

function isFuelEntry(entry: Entry): boolean {
  return entry.categoryId === 'fuel';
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

function listTripConsumptions(trips: readonly Trip[], listTripEntries: TripEntryLister): Consumption[] {
  return (
    trips
      // A trip that was neither driven nor finished has only a planned route, whose km say nothing about its fuel.
      .filter((trip) => trip.drivenKm > 0 || trip.status === 'finished')
      .map((trip) => ({
        km: getTripKm(trip),
        liters: listTripEntries(trip.id)
          .filter(isFuelEntry)
          .reduce((sum, entry) => sum + (entry.liters ?? 0), 0),
      }))
      .filter(({ km, liters }) => km > 0 && liters > 0)
  );
}

function calculateFuelEconomy(
  fuelEntries: readonly Entry[],
  trips: readonly Trip[],
  listTripEntries: TripEntryLister,
): FuelEconomy | null {
  const intervals = listFullTankIntervals(fuelEntries);
  const isApproximate = intervals.length === 0;
  const consumptions = isApproximate ? listTripConsumptions(trips, listTripEntries) : intervals;
  if (consumptions.length === 0) return null;
  const km = consumptions.reduce((sum, consumption) => sum + consumption.km, 0);
  const liters = consumptions.reduce((sum, consumption) => sum + consumption.liters, 0);
  return { km, liters, kmPerLiter: km / liters, isApproximate };
}

export function calculateTripFuelEconomy(trip: Trip, entries: readonly Entry[]): FuelEconomy | null {
  const fuelEntries = entries.filter((entry) => entry.tripId === trip.id && isFuelEntry(entry));
  return calculateFuelEconomy(fuelEntries, [trip], () => fuelEntries);
}

/** An entry's truck is its trip's; without a trip, its own `truckId`. */
export function groupFuelEntriesByTruck(
  trips: readonly Trip[],
  entries: readonly Entry[],
): Map<string | null | undefined, Entry[]> {
  const truckIdsByTripId = new Map(trips.map(({ id, truckId }) => [id, truckId]));
  return groupBy(entries.filter(isFuelEntry), ({ tripId, truckId }) =>
    tripId ? truckIdsByTripId.get(tripId) : truckId,
  );
}

export function calculateTruckFuelEconomy(
  truckId: string,
  trips: readonly Trip[],
  entries: readonly Entry[],
): FuelEconomy | null {
  const fuelEntries = groupFuelEntriesByTruck(trips, entries).get(truckId) ?? [];
  const entriesByTripId = groupBy(fuelEntries, (entry) => entry.tripId);
  const truckTrips = trips.filter((trip) => trip.truckId === truckId);
  return calculateFuelEconomy(fuelEntries, truckTrips, (tripId) => entriesByTripId.get(tripId) ?? []);
}

/**
 * By the id of each truck in `period`'s report. It counts the full tanks among `periodEntries` or, lacking two of them,
 * the whole trips of the report.
 */
export function calculateFleetFuelEconomy(
  trips: readonly Trip[],
  period: Period,
  periodEntries: readonly Entry[],
  listTripEntries: TripEntryLister,
): Map<string, FuelEconomy | null> {
  const entriesByTruckId = groupFuelEntriesByTruck(trips, periodEntries);
  const tripsByTruckId = groupBy(listReportTrips(trips, period), (trip) => trip.truckId);
  return new Map(
    [...tripsByTruckId].map(([truckId, truckTrips]) => [
      truckId,
      calculateFuelEconomy(entriesByTruckId.get(truckId) ?? [], truckTrips, listTripEntries),
    ]),
  );
}
