import { and, eq, gte } from 'drizzle-orm';
import { LIMITS } from '../../limits.ts';
import type { RecordStore } from '../record-store.ts';
import type { Row } from '../record-tables.ts';
import { trips } from '../tables.ts';
import { getEarlier } from '../timestamps.ts';
import type { Upsert } from './parse-change.ts';
import type { PushContext } from './push-context.ts';

function getAddedKm(trip: Row<'trip'> | undefined, truck: Pick<Row<'truck'>, 'id' | 'odometerReadAt'>): number {
  if (!trip?.finishRecordedAt || trip.truckId !== truck.id) return 0;
  if (truck.odometerReadAt && trip.finishRecordedAt < truck.odometerReadAt) return 0;
  return Math.round(trip.drivenKm > 0 ? trip.drivenKm : trip.routeKm);
}

function clampOdometerKm(odometerKm: number): number {
  return Math.min(Math.max(odometerKm, 0), LIMITS.maxOdometerKm);
}

/** The odometer is the user's reading plus the trips finished since, in whichever order they reach the server. */
export async function mergeOdometerReading(
  context: PushContext,
  { id, updatedAt, data, restored }: Upsert<'truck'>,
): Promise<{ odometerKm: number; odometerReadAt: string } | undefined> {
  const stored = await context.store.get('truck', id);
  if (data.odometerKm === undefined || data.odometerKm === (stored?.odometerKm ?? 0)) return undefined;
  const odometerReadAt = getEarlier(
    new Date(restored?.odometerReadAt ?? updatedAt).toISOString(),
    new Date().toISOString(),
  );
  const laterTrips = await context.store.findAll(
    'trip',
    and(eq(trips.truckId, id), gte(trips.finishRecordedAt, odometerReadAt)),
  );
  const odometerKm = laterTrips.reduce((km, trip) => km + getAddedKm(trip, { id, odometerReadAt }), data.odometerKm);
  return { odometerKm: clampOdometerKm(odometerKm), odometerReadAt };
}

/** Adds the difference between two states of a trip, so a finish counts once and a correction adjusts it. */
export async function adjustOdometers(
  store: RecordStore,
  before: Row<'trip'> | undefined,
  after: Row<'trip'>,
): Promise<void> {
  for (const truckId of new Set([after.truckId, before?.truckId ?? after.truckId])) {
    const truck = await store.get('truck', truckId);
    if (!truck) continue;
    const differenceKm = getAddedKm(after, truck) - getAddedKm(before, truck);
    if (differenceKm !== 0)
      store.update('truck', truckId, { odometerKm: clampOdometerKm(truck.odometerKm + differenceKm) });
  }
}
