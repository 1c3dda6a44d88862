import { addDays, addHours, format, subMinutes } from 'date-fns';
import { formatPlaceName } from '../../src/cities/place-name.ts';
import type { RecordData } from '../../src/sync/schemas/record-types.ts';
import type { TrackBatch } from '../../src/tracking/endpoints.ts';
import { type DemoRecord, formatTimestamp } from './demo-records.ts';
import { interpolatePosition } from './demo-route.ts';
import type { StartedTrip, TripPlan } from './trip-schedule.ts';

const ADVANCE_FRACTION = 0.7;
const PAYMENT_TERM_DAYS = 10;
const USUAL_PAYMENT_DELAY_DAYS = 7;

export function createTripRecord(plan: TripPlan, fields: Partial<RecordData<'trip'>>): DemoRecord<'trip'> {
  const { id, itinerary, route, clientId, freightCents, cargoTonnes, ratePerTonneCents } = plan;
  const { origin, destination, waypoints, routeKm } = route;
  return {
    type: 'trip',
    id,
    data: {
      driverId: itinerary.driverId,
      truckId: itinerary.truckId,
      trailerId: itinerary.trailerId,
      clientId,
      originName: formatPlaceName(origin),
      originLat: origin.lat,
      originLng: origin.lng,
      destName: formatPlaceName(destination),
      destLat: destination.lat,
      destLng: destination.lng,
      routeGeometry: { type: 'LineString', coordinates: waypoints.map(({ lat, lng }) => [lng, lat]) },
      routeKm,
      routeSource: 'road',
      freightCents,
      cargoTonnes,
      ratePerTonneCents,
      status: 'planned',
      startedAt: null,
      finishedAt: null,
      drivenKm: 0,
      ...fields,
    },
  };
}

export function createStartedTripRecord(trip: StartedTrip): DemoRecord<'trip'> {
  const startedAt = formatTimestamp(trip.startedAt);
  if (!trip.finishedAt) return createTripRecord(trip, { status: 'active', plannedStartAt: startedAt, startedAt });
  return createTripRecord(trip, {
    status: 'finished',
    plannedStartAt: startedAt,
    startedAt,
    finishedAt: formatTimestamp(trip.finishedAt),
    // Older than the truck's odometer reading, which already includes the trip.
    lifecycleUpdatedAt: formatTimestamp(trip.finishedAt),
    drivenKm: trip.drivenKm,
    paymentDueDate: format(addDays(trip.finishedAt, PAYMENT_TERM_DAYS), 'yyyy-MM-dd'),
  });
}

export function isPastDueDate({ finishedAt }: StartedTrip, now: Date): boolean {
  return finishedAt !== null && addDays(finishedAt, PAYMENT_TERM_DAYS + 1) < now;
}

/** The advance arrives at loading and the balance a week after delivery, unless the client is late. */
export function createPayments(trip: StartedTrip, now: Date, isOverdue: boolean): DemoRecord<'payment'>[] {
  const advanceCents = Math.round(trip.freightCents * ADVANCE_FRACTION);
  const balancePaidAt = trip.finishedAt && !isOverdue ? addDays(trip.finishedAt, USUAL_PAYMENT_DELAY_DAYS) : null;
  const payments = [
    { paymentType: 'advance', amountCents: advanceCents, paidAt: addHours(trip.startedAt, 1) },
    { paymentType: 'balance', amountCents: trip.freightCents - advanceCents, paidAt: balancePaidAt },
  ] as const;

  return payments.flatMap(({ paidAt, ...payment }) => {
    if (!paidAt || paidAt > now) return [];
    const data = { ...payment, tripId: trip.id, paidAt: formatTimestamp(paidAt), note: 'Pix' };
    return [{ type: 'payment', id: `${trip.id}-${payment.paymentType}`, data }];
  });
}

export function createTrackBatch({ id, route, drivenKm }: StartedTrip, now: Date): TrackBatch {
  const point = { ...interpolatePosition(route, drivenKm), recordedAt: formatTimestamp(subMinutes(now, 2)) };
  return { id: `${id}-batch`, tripId: id, points: [point], drivenKm, progressKm: drivenKm };
}
