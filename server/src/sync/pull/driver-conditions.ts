import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder, type PgColumn } from 'drizzle-orm/pg-core';
import type { Actor } from '../../auth/actor.ts';
import type { RecordType } from '../schemas/record-types.ts';
import {
  attachments,
  cashAdvances,
  clients,
  drivers,
  entries,
  payments,
  settlements,
  tombstones,
  trailers,
  trips,
  trucks,
} from '../tables.ts';

export type PullSource = RecordType | 'tombstone';

/** What a driver may pull. `listViewerIds` states the same rules for a single record. */
export function createDriverConditions({ ownerId, userId, driverId }: Actor): Record<PullSource, SQL | undefined> {
  const query = new QueryBuilder({ casing: 'snake_case' });
  const isOnOwnTrip = (column: PgColumn, tripColumn: PgColumn): SQL =>
    inArray(
      column,
      query
        .select({ id: tripColumn })
        .from(trips)
        .where(and(eq(trips.ownerId, ownerId), eq(trips.driverId, driverId))),
    );
  const isEntryVisible = or(
    eq(entries.createdBy, userId),
    eq(entries.paidByDriverId, driverId),
    isOnOwnTrip(entries.tripId, trips.id),
  );

  return {
    truck: isOnOwnTrip(trucks.id, trips.truckId),
    trailer: isOnOwnTrip(trailers.id, trips.trailerId),
    client: isOnOwnTrip(clients.id, trips.clientId),
    driver: eq(drivers.id, driverId),
    category: undefined,
    trip: eq(trips.driverId, driverId),
    entry: isEntryVisible,
    attachment: inArray(
      attachments.entryId,
      query
        .select({ id: entries.id })
        .from(entries)
        .where(and(eq(entries.ownerId, ownerId), isEntryVisible)),
    ),
    payment: or(eq(payments.createdBy, userId), isOnOwnTrip(payments.tripId, trips.id)),
    cashAdvance: eq(cashAdvances.driverId, driverId),
    settlement: eq(settlements.driverId, driverId),
    tombstone: or(eq(tombstones.type, 'category'), sql`${tombstones.driverIds} ? ${driverId}`),
  };
}
