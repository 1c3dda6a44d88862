import { and, eq, isNotNull } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client.ts';
import { trackBatches } from '../tracking/tables.ts';
import { isAnyOf } from './bulk-queries.ts';
import { runFleetTransaction } from './fleet-transaction.ts';
import type { Row } from './record-tables.ts';
import { entries, payments, trips } from './tables.ts';
import { createNewerTimestamp } from './timestamps.ts';

interface DriverKey {
  ownerId: string;
  driverId: string;
}

type DriverFields = Partial<Pick<Row<'driver'>, 'name' | 'userId' | 'inviteCode' | 'inviteExpiresAt'>>;

/** Stored like any name, so the owner can replace it. */
const ERASED_DRIVER_NAME = 'Ex-motorista';
const NO_POSITION = { lastLat: null, lastLng: null, lastSeenAt: null };

/**
 * Locks the fleet and gives the driver a new version. Returns undefined for an unknown `driverId`.
 * Only a new `name` advances `updatedAt`, so a server-owned field never beats an offline edit.
 */
export function updateDriver(
  executor: QueryExecutor,
  { ownerId, driverId }: DriverKey,
  fields: DriverFields,
): Promise<Row<'driver'> | undefined> {
  return runFleetTransaction(executor, ownerId, async (store) => {
    const driver = await store.get('driver', driverId);
    if (!driver) return undefined;
    const isRenamed = fields.name !== undefined && fields.name !== driver.name;
    const updatedAt = isRenamed ? createNewerTimestamp(driver.updatedAt) : driver.updatedAt;
    store.update('driver', driverId, { ...fields, updatedAt });
    return store.get('driver', driverId);
  });
}

/** For a driver's account deletion: erases the name, licence data and positions, and unlinks what the user recorded. */
export function detachDriver(
  executor: QueryExecutor,
  { ownerId, driverId, userId }: DriverKey & { userId: string },
): Promise<void> {
  return runFleetTransaction(executor, ownerId, async (store) => {
    const driver = await store.get('driver', driverId);
    if (!driver) return;
    store.update('driver', driverId, {
      ...NO_POSITION,
      userId: null,
      name: ERASED_DRIVER_NAME,
      licenceNumber: null,
      licenceCategory: null,
      licenceExpiry: null,
      updatedAt: createNewerTimestamp(driver.updatedAt),
    });

    for (const { id } of await store.findAll('entry', eq(entries.createdBy, userId))) {
      store.update('entry', id, { createdBy: null, lat: null, lng: null });
    }
    for (const { id } of await store.findAll('payment', eq(payments.createdBy, userId))) {
      store.update('payment', id, { createdBy: null });
    }

    const startedTrips = await store.findAll('trip', and(eq(trips.driverId, driverId), isNotNull(trips.startedAt)));
    for (const { id, lastSeenAt } of startedTrips) {
      if (lastSeenAt) store.update('trip', id, NO_POSITION);
    }
    const tripIds = startedTrips.map(({ id }) => id);
    await store.transaction
      .delete(trackBatches)
      .where(and(eq(trackBatches.ownerId, ownerId), isAnyOf(trackBatches.tripId, tripIds)));
  });
}
