import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../bulk-queries.ts';
import type { Row } from '../record-tables.ts';
import type { RecordType } from '../schemas/record-types.ts';
import { attachments, entries, payments, trips } from '../tables.ts';
import type { PushContext } from './push-context.ts';

// A driver's pull selects by version, so a change of visibility needs help. A record that comes
// into view gets a new version; one that leaves it resets the driver's phone.

const TRIP_PARENTS = [
  { type: 'truck', field: 'truckId' },
  { type: 'trailer', field: 'trailerId' },
  { type: 'client', field: 'clientId' },
] as const;

/** The drivers who may pull a trip or a money record. `createDriverConditions` states the same rules in SQL. */
export async function listViewerIds(context: PushContext, row: Row<RecordType>): Promise<string[]> {
  const { store, driverIdsByUserId } = context;
  if ('driverId' in row) return [row.driverId];
  if ('entryId' in row) {
    const entry = await store.get('entry', row.entryId);
    return entry ? listViewerIds(context, entry) : [];
  }
  if (!('createdBy' in row)) return [];
  const viewerIds = [
    row.tripId && (await store.get('trip', row.tripId))?.driverId,
    row.createdBy && driverIdsByUserId.get(row.createdBy),
    'paidByDriverId' in row && row.paidByDriverId,
  ];
  return [...new Set(viewerIds.filter((id) => typeof id === 'string'))];
}

function hasDriverLogin({ driverIdsByUserId }: PushContext, driverId: string): boolean {
  return [...driverIdsByUserId.values()].includes(driverId);
}

export async function resetDriverPhone(context: PushContext, driverId: string): Promise<void> {
  const driver = await context.store.get('driver', driverId);
  if (!driver || !hasDriverLogin(context, driverId)) return;
  context.store.update('driver', driverId, { accessRevision: driver.accessRevision + 1 });
}

async function resendAttachments({ store }: PushContext, entryIds: string[]): Promise<void> {
  for (const { id } of await store.findAll('attachment', isAnyOf(attachments.entryId, entryIds))) {
    store.update('attachment', id, {});
  }
}

async function resendTripChildren(context: PushContext, tripId: string): Promise<void> {
  const { store } = context;
  const entryIds = (await store.findAll('entry', eq(entries.tripId, tripId))).map(({ id }) => id);
  for (const id of entryIds) store.update('entry', id, {});
  for (const { id } of await store.findAll('payment', eq(payments.tripId, tripId))) store.update('payment', id, {});
  await resendAttachments(context, entryIds);
}

/** Call after an existing entry, payment, cash advance or settlement was saved. */
export async function updateRecordVisibility(
  context: PushContext,
  type: RecordType,
  before: Row<RecordType>,
): Promise<void> {
  const after = await context.store.get(type, before.id);
  if (!after) return;
  const idsBefore = await listViewerIds(context, before);
  const idsAfter = await listViewerIds(context, after);
  for (const driverId of idsBefore) {
    if (!idsAfter.includes(driverId)) await resetDriverPhone(context, driverId);
  }
  if (type === 'entry' && idsAfter.some((driverId) => !idsBefore.includes(driverId))) {
    await resendAttachments(context, [after.id]);
  }
}

/** Call after a trip was saved. */
export async function updateTripVisibility(
  context: PushContext,
  before: Row<'trip'> | undefined,
  after: Row<'trip'>,
): Promise<void> {
  const { store } = context;
  const isReassigned = before !== undefined && before.driverId !== after.driverId;
  if (isReassigned) await resetDriverPhone(context, before.driverId);
  if (!hasDriverLogin(context, after.driverId)) return;
  if (isReassigned) await resendTripChildren(context, after.id);

  for (const { type, field } of TRIP_PARENTS) {
    const previousId = isReassigned ? null : before?.[field];
    const currentId = after[field];
    if (previousId === currentId) continue;
    if (currentId && (await store.get(type, currentId))) store.update(type, currentId, {});
    if (!previousId) continue;
    const tripCount = await store.count('trip', and(eq(trips.driverId, after.driverId), eq(trips[field], previousId)));
    if (tripCount === 0) await resetDriverPhone(context, after.driverId);
  }
}
