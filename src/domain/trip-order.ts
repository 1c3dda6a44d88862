import type { Trip } from './records';
import { compareStrings } from './text-folding';

/** The time that dates a trip: its start, else its planned start, else its last change. */
export function getTripTimestamp(trip: Trip): string {
  return trip.startedAt ?? trip.plannedStartAt ?? trip.updatedAt;
}

/** Active trips first, then the newest. */
export function compareTrips(first: Trip, second: Trip): number {
  return (
    Number(second.status === 'active') - Number(first.status === 'active') ||
    compareStrings(getTripTimestamp(second), getTripTimestamp(first))
  );
}
