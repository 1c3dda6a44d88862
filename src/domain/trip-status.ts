import type { Trip, TripStatus } from './records';
import { compareStrings } from './text-folding';

export type TripAction = 'start' | 'finish' | 'cancel';

export type TripLifecycle = Pick<Trip, 'status' | 'startedAt' | 'finishedAt' | 'drivenKm' | 'cancelledFreightCents'>;

const ACTIONS_BY_STATUS: Record<TripStatus, readonly TripAction[]> = {
  planned: ['start', 'cancel'],
  active: ['finish', 'cancel'],
  finished: [],
  cancelled: [],
};

export function canApplyTripAction(trip: Trip, action: TripAction): boolean {
  return ACTIONS_BY_STATUS[trip.status].includes(action);
}

/** The same driver's other active trip, which forbids starting `trip`. */
export function findConflictingActiveTrip(trip: Trip, trips: readonly Trip[]): Trip | undefined {
  return trips.find((other) => other.status === 'active' && other.driverId === trip.driverId && other.id !== trip.id);
}

function getLifecycleForAction(trip: Trip, action: TripAction): TripLifecycle {
  if (!canApplyTripAction(trip, action)) throw new Error(`cannot ${action} trip ${trip.id} with status ${trip.status}`);
  const { status, startedAt, finishedAt, drivenKm, cancelledFreightCents } = trip;
  return { status, startedAt, finishedAt, drivenKm, cancelledFreightCents };
}

export function createStartLifecycle(trip: Trip, now: string): TripLifecycle {
  return { ...getLifecycleForAction(trip, 'start'), status: 'active', startedAt: now };
}

export function createFinishLifecycle(trip: Trip, drivenKm: number, now: string): TripLifecycle {
  return { ...getLifecycleForAction(trip, 'finish'), status: 'finished', finishedAt: now, drivenKm };
}

/** `dueFreightCents` is the part of the freight that the client still pays. A trip that never started earns none. */
export function createCancelLifecycle(trip: Trip, dueFreightCents: number): TripLifecycle {
  const cancelledFreightCents = trip.startedAt ? dueFreightCents : 0;
  return { ...getLifecycleForAction(trip, 'cancel'), status: 'cancelled', cancelledFreightCents };
}

/** The planned trip with the earliest planned start; one without a date comes last. */
export function findNextPlannedTrip(trips: readonly Trip[]): Trip | undefined {
  const getSortKey = ({ plannedStartAt, id }: Trip): string => `${plannedStartAt ?? '9999'} ${id}`;
  return trips
    .filter(({ status }) => status === 'planned')
    .sort((a, b) => compareStrings(getSortKey(a), getSortKey(b)))[0];
}
