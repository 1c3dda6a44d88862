import { and, eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { QueryExecutor } from '../database/client.ts';
import { isAnyOf } from '../sync/bulk-queries.ts';
import { runFleetTransaction } from '../sync/fleet-transaction.ts';
import type { RecordStore } from '../sync/record-store.ts';
import type { Row } from '../sync/record-tables.ts';
import type { TrackBatch } from './endpoints.ts';
import { trackBatches } from './tables.ts';

type BatchStatus = 'applied' | 'missing_parent' | 'forbidden';
type BatchResult = { id: string; status: BatchStatus; hasTripEnded?: true };
type Position = { lastLat: number; lastLng: number; lastSeenAt: string };

/** The time is capped at now: one point from a fast clock would otherwise outrank every later one. */
function getLastPosition({ points }: TrackBatch): Position {
  const { lat, lng, recordedAt } = points.reduce((newest, point) =>
    Date.parse(point.recordedAt) >= Date.parse(newest.recordedAt) ? point : newest,
  );
  return {
    lastLat: lat,
    lastLng: lng,
    lastSeenAt: new Date(Math.min(Date.parse(recordedAt), Date.now())).toISOString(),
  };
}

function isNewest(position: Position, { lastSeenAt }: { lastSeenAt: string | null }): boolean {
  return lastSeenAt === null || position.lastSeenAt >= lastSeenAt;
}

async function getBatchStatus(store: RecordStore, actor: Actor, tripId: string): Promise<BatchStatus> {
  const trip = await store.get('trip', tripId);
  if (!trip) return (await store.getTombstone('trip', tripId)) ? 'forbidden' : 'missing_parent';
  if (trip.driverId !== actor.driverId) return 'forbidden';
  // The Start of a planned trip is still in the phone's outbox.
  return trip.status === 'planned' ? 'missing_parent' : 'applied';
}

/** Leaves `updatedAt` alone, so that a position never beats an edit. */
async function copyLatestFigures(
  store: RecordStore,
  trip: Row<'trip'>,
  batch: TrackBatch,
  position: Position,
): Promise<void> {
  if (trip.status === 'active' && isNewest(position, trip)) {
    const drivenKm = Math.max(trip.drivenKm, batch.drivenKm);
    store.update('trip', trip.id, { ...position, drivenKm, progressKm: batch.progressKm });
  }
  const driver = await store.get('driver', trip.driverId);
  if (driver && isNewest(position, driver)) store.update('driver', driver.id, position);
}

async function findStoredBatchIds({ transaction, ownerId }: RecordStore, ids: string[]): Promise<Set<string>> {
  const rows = await transaction
    .select({ id: trackBatches.id })
    .from(trackBatches)
    .where(and(eq(trackBatches.ownerId, ownerId), isAnyOf(trackBatches.id, ids)));
  return new Set(rows.map(({ id }) => id));
}

/** A batch is immutable: an id that is already stored is `applied` and changes nothing. */
export function pushTrackBatches(executor: QueryExecutor, actor: Actor, batches: TrackBatch[]): Promise<BatchResult[]> {
  return runFleetTransaction(executor, actor.ownerId, async (store) => {
    const storedIds = await findStoredBatchIds(
      store,
      batches.map(({ id }) => id),
    );
    const newRows: (typeof trackBatches.$inferInsert)[] = [];
    const results: BatchResult[] = [];
    for (const batch of batches) {
      const { id, tripId, points } = batch;
      const status = await getBatchStatus(store, actor, tripId);
      const trip = await store.get('trip', tripId);
      const hasTripEnded = status === 'applied' && trip?.status !== 'active';
      results.push({ id, status, ...(hasTripEnded && { hasTripEnded }) });
      // A trip that was cancelled before its Start arrived keeps no track: it can still be deleted.
      if (status !== 'applied' || !trip?.startedAt || storedIds.has(id)) continue;

      const position = getLastPosition(batch);
      storedIds.add(id);
      newRows.push({ ownerId: actor.ownerId, id, tripId, points, recordedAt: position.lastSeenAt });
      await copyLatestFigures(store, trip, batch, position);
    }
    if (newRows.length > 0) await store.transaction.insert(trackBatches).values(newRows);
    return results;
  });
}
