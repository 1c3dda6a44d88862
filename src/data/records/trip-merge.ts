import type { Trip, TripStatus } from '@/domain/records';
import type { DataByType } from './record-fields';

export const LIFECYCLE_FIELDS = [
  'status',
  'startedAt',
  'finishedAt',
  'drivenKm',
  'cancelledFreightCents',
  'lifecycleUpdatedAt',
] as const;

const STATUS_ORDER: TripStatus[] = ['planned', 'active', 'cancelled', 'finished'];

export type TripData = DataByType['trip'] & Pick<Trip, 'planUpdatedAt' | 'lifecycleUpdatedAt'>;

function hasNewerLifecycle(pending: TripData, stored: Trip): boolean {
  const statusDifference = STATUS_ORDER.indexOf(pending.status) - STATUS_ORDER.indexOf(stored.status);
  return statusDifference === 0 ? pending.lifecycleUpdatedAt > stored.lifecycleUpdatedAt : statusDifference > 0;
}

/**
 * The fields of `pending` that the server will accept over `stored`. A group that the phone did not change keeps its
 * old stamp, so the server's newer freight or live km show through.
 */
export function pickNewerTripFields(pending: TripData, stored: Trip): Partial<TripData> {
  const isPlanNewer = pending.planUpdatedAt > stored.planUpdatedAt;
  const isLifecycleNewer = hasNewerLifecycle(pending, stored);
  return Object.fromEntries(
    Object.entries(pending).filter(([name]) =>
      LIFECYCLE_FIELDS.some((field) => field === name) ? isLifecycleNewer : isPlanNewer,
    ),
  );
}
