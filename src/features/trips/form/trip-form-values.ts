import { LIMITS } from '@/api/generated/limits';
import type { RecordStore } from '@/data/records/record-store';
import { calculateFreightByWeightCents } from '@/domain/freight-estimate';
import { formatAmountInput, parseAmountCents } from '@/domain/money';
import { formatDecimalInput, parseDecimal } from '@/domain/numbers';
import { getTripDestination, getTripOrigin, type NamedPosition } from '@/domain/places';
import type { Language, Trip } from '@/domain/records';
import { compareStrings } from '@/domain/text-folding';
import { getTripTimestamp } from '@/domain/trip-order';

const MAX_RECENT_PLACE_COUNT = 8;

export interface TripFormValues {
  origin: NamedPosition | null;
  destination: NamedPosition | null;
  truckId: string | null;
  trailerId: string | null;
  clientId: string | null;
  driverId: string | null;
  freightMode: 'total' | 'weight';
  freight: string;
  cargoTonnes: string;
  ratePerTonne: string;
  plannedStartAt: string | null;
  paymentDueDate: string | null;
}

export const EMPTY_TRIP_VALUES: TripFormValues = {
  origin: null,
  destination: null,
  truckId: null,
  trailerId: null,
  clientId: null,
  driverId: null,
  freightMode: 'total',
  freight: '',
  cargoTonnes: '',
  ratePerTonne: '',
  plannedStartAt: null,
  paymentDueDate: null,
};

export type Freight = Pick<Trip, 'freightCents' | 'cargoTonnes' | 'ratePerTonneCents'>;

function listTripsNewestFirst(records: RecordStore): Trip[] {
  return records
    .listRecords('trip')
    .filter(({ status }) => status !== 'cancelled')
    .sort((first, second) => compareStrings(getTripTimestamp(second), getTripTimestamp(first)));
}

function getSoleRecordId(records: RecordStore, type: 'truck' | 'trailer' | 'driver'): string | null {
  const [first, second] = records.listRecords(type).filter(({ archived }) => !archived);
  return first && !second ? first.id : null;
}

/** The ends of the latest trips, one per name. */
export function listRecentPlaces(records: RecordStore): NamedPosition[] {
  const ends = listTripsNewestFirst(records).flatMap((trip) => [getTripDestination(trip), getTripOrigin(trip)]);
  const names = [...new Set(ends.map(({ name }) => name))].slice(0, MAX_RECENT_PLACE_COUNT);
  return names.flatMap((name) => ends.find((end) => end.name === name) ?? []);
}

export function createNewTripValues(records: RecordStore, now: string): TripFormValues {
  const [lastTrip] = listTripsNewestFirst(records);
  return {
    ...EMPTY_TRIP_VALUES,
    origin: lastTrip ? getTripDestination(lastTrip) : null,
    truckId: getSoleRecordId(records, 'truck'),
    trailerId: getSoleRecordId(records, 'trailer'),
    driverId: getSoleRecordId(records, 'driver'),
    plannedStartAt: now,
  };
}

export function createTripValues(trip: Trip, language: Language): TripFormValues {
  const { truckId, trailerId, clientId, driverId, plannedStartAt, paymentDueDate, ratePerTonneCents } = trip;
  return {
    origin: getTripOrigin(trip),
    destination: getTripDestination(trip),
    truckId,
    trailerId,
    clientId,
    driverId,
    freightMode: trip.cargoTonnes !== null && ratePerTonneCents !== null ? 'weight' : 'total',
    freight: formatAmountInput(trip.freightCents, language),
    cargoTonnes: formatDecimalInput(trip.cargoTonnes, language),
    ratePerTonne: ratePerTonneCents === null ? '' : formatAmountInput(ratePerTonneCents, language),
    plannedStartAt,
    paymentDueDate,
  };
}

/** null while the fields of the chosen mode do not give an amount. */
export function parseFreight(values: TripFormValues): Freight | null {
  if (values.freightMode === 'total') {
    const freightCents = parseAmountCents(values.freight);
    return freightCents === null ? null : { freightCents, cargoTonnes: null, ratePerTonneCents: null };
  }
  const cargoTonnes = parseDecimal(values.cargoTonnes, LIMITS.maxCargoTonnes);
  const ratePerTonneCents = parseAmountCents(values.ratePerTonne);
  if (cargoTonnes === null || ratePerTonneCents === null) return null;
  return {
    freightCents: calculateFreightByWeightCents(cargoTonnes, ratePerTonneCents),
    cargoTonnes,
    ratePerTonneCents,
  };
}
