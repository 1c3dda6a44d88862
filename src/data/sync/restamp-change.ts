import type { PendingChange } from '../records/outbox';
import type { TripData } from '../records/trip-merge';
import type { SyncContext } from './sync-context';

/** Replaces the stamps of a change that was rejected as `clock_skew`. Only the server's copy counts as previous. */
export function restampChange({ records, clock }: SyncContext, change: PendingChange): PendingChange {
  const updatedAt = clock.createStamp(records.serverCopies.get(change)?.updatedAt);
  const now = clock.getTimestamp();
  if (change.type !== 'trip' || !change.data) return { ...change, updatedAt };

  const data = { ...change.data } as TripData;
  const copy = records.serverCopies.getRecord('trip', change.id);
  for (const name of ['planUpdatedAt', 'lifecycleUpdatedAt'] as const) {
    // A group that this phone did not change must keep losing to other phones' edits.
    const isStampedHere = !copy || data[name] > copy[name];
    if (isStampedHere && data[name] > now) data[name] = clock.createStamp(copy?.[name]);
  }
  // Start and Finish took their times from the same wrong clock.
  for (const name of ['startedAt', 'finishedAt'] as const) {
    if ((data[name] ?? now) > now && data[name] !== copy?.[name]) data[name] = now;
  }
  return { ...change, updatedAt, data };
}
