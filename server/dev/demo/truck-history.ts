import { addDays, set, startOfMonth, subDays } from 'date-fns';
import { sumBy } from 'es-toolkit';
import type { TrackBatch } from '../../src/tracking/endpoints.ts';
import { type DemoContext, type DemoRecord, formatTimestamp } from './demo-records.ts';
import { createActiveTripEntries, createBreakdownEntry, createTripExpenses } from './trip-entries.ts';
import {
  createPayments,
  createStartedTripRecord,
  createTrackBatch,
  createTripRecord,
  isPastDueDate,
} from './trip-records.ts';
import { type Itinerary, planTrip, scheduleTrips, type StartedTrip } from './trip-schedule.ts';

export interface TruckHistory {
  itinerary: Itinerary;
  startedTrips: StartedTrip[];
  /** The trips and their payments, which the owner records. */
  ownerRecords: DemoRecord[];
  /** What the driver records on the road, oldest first. */
  entries: DemoRecord<'entry'>[];
  trackBatches: TrackBatch[];
  /** The reading after the last finished trip. */
  odometerKm: number;
}

function createPlannedTrip(itinerary: Itinerary, context: DemoContext): DemoRecord<'trip'> {
  const plannedStartAt = set(addDays(context.now, 4), { hours: 7, minutes: 0, seconds: 0, milliseconds: 0 });
  return createTripRecord(planTrip(itinerary, 1, context), { plannedStartAt: formatTimestamp(plannedStartAt) });
}

function createCancelledTrip(trip: StartedTrip): DemoRecord<'trip'> {
  const plannedStartAt = formatTimestamp(subDays(trip.startedAt, 1));
  return createTripRecord({ ...trip, id: `${trip.id}-cancelled` }, { status: 'cancelled', plannedStartAt });
}

/** `hasIncidents` adds a cancelled trip, a trip at a loss and an overdue balance. */
export function createTruckHistory(
  itinerary: Itinerary,
  context: DemoContext,
  { hasIncidents = false } = {},
): TruckHistory {
  const { now } = context;
  const startedTrips = scheduleTrips(itinerary, context);
  const activeTrips = startedTrips.filter((trip) => trip.finishedAt === null);
  const incidentCandidates = hasIncidents ? startedTrips : [];
  const overdueTrip = incidentCandidates.findLast((trip) => isPastDueDate(trip, now));
  const lossTrip = incidentCandidates.findLast((trip) => trip.startedAt < subDays(startOfMonth(now), 10));
  const getOdometerAfter = (trips: StartedTrip[]): number =>
    itinerary.initialOdometerKm + sumBy(trips, (trip) => trip.drivenKm);

  return {
    itinerary,
    startedTrips,
    ownerRecords: [
      ...startedTrips.map(createStartedTripRecord),
      ...(itinerary.hasPlannedTrip ? [createPlannedTrip(itinerary, context)] : []),
      ...(overdueTrip ? [createCancelledTrip(overdueTrip)] : []),
      ...startedTrips.flatMap((trip) => createPayments(trip, now, trip === overdueTrip)),
    ],
    entries: [
      ...(lossTrip ? [createBreakdownEntry(lossTrip, context)] : []),
      ...startedTrips.flatMap((trip, index) =>
        createTripExpenses(trip, getOdometerAfter(startedTrips.slice(0, index)), context),
      ),
      ...activeTrips.flatMap((trip) => createActiveTripEntries(trip, context)),
    ],
    trackBatches: activeTrips.map((trip) => createTrackBatch(trip, now)),
    odometerKm: getOdometerAfter(startedTrips.filter((trip) => trip.finishedAt !== null)),
  };
}
