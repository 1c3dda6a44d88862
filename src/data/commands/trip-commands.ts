import type { Trip } from '@/domain/records';
import {
  canApplyTripAction,
  createCancelLifecycle,
  createFinishLifecycle,
  createStartLifecycle,
  findConflictingActiveTrip,
  type TripLifecycle,
} from '@/domain/trip-status';
import type { UserSession } from '../session/user-session';
import { getLaterStamp } from '../sync/server-clock';
import { queueEdit } from './queue-edit';

/** `not_allowed`: the trip is gone or its status does not allow the action, as after a double tap or another phone's. */
export type TripCommandResult = { status: 'applied' } | { status: 'not_allowed' };
export type StartTripResult = TripCommandResult | { status: 'driver_busy'; activeTrip: Trip };

const NOT_ALLOWED = { status: 'not_allowed' } as const;

function applyLifecycle(session: UserSession, trip: Trip, lifecycle: Partial<TripLifecycle>): TripCommandResult {
  queueEdit(session, 'trip', trip.id, lifecycle);
  return { status: 'applied' };
}

export function startTrip(session: UserSession, tripId: string): StartTripResult {
  const trip = session.records.getRecord('trip', tripId);
  if (!trip || !canApplyTripAction(trip, 'start')) return NOT_ALLOWED;
  const activeTrip = findConflictingActiveTrip(trip, session.records.listRecords('trip'));
  if (activeTrip) return { status: 'driver_busy', activeTrip };
  return applyLifecycle(session, trip, createStartLifecycle(trip, session.clock.getTimestamp()));
}

export function finishTrip(session: UserSession, tripId: string, drivenKm: number): TripCommandResult {
  const trip = session.records.getRecord('trip', tripId);
  if (!trip || !canApplyTripAction(trip, 'finish')) return NOT_ALLOWED;
  // Another phone, with a faster clock, may have started it.
  const finishedAt = getLaterStamp(session.clock.getTimestamp(), trip.startedAt ?? '');
  return applyLifecycle(session, trip, createFinishLifecycle(trip, drivenKm, finishedAt));
}

/** `dueFreightCents` is the part of the freight that the client still pays. */
export function cancelTrip(session: UserSession, tripId: string, dueFreightCents: number): TripCommandResult {
  const trip = session.records.getRecord('trip', tripId);
  if (!trip || !canApplyTripAction(trip, 'cancel')) return NOT_ALLOWED;
  return applyLifecycle(session, trip, createCancelLifecycle(trip, dueFreightCents));
}

export function correctTripKm(session: UserSession, tripId: string, drivenKm: number): TripCommandResult {
  const trip = session.records.getRecord('trip', tripId);
  return trip?.status === 'finished' ? applyLifecycle(session, trip, { drivenKm }) : NOT_ALLOWED;
}
