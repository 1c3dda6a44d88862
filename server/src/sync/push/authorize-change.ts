import type { RecordType } from '../schemas/record-types.ts';
import { ChangeRejection } from './change-rejection.ts';
import type { ParsedChange } from './parse-change.ts';
import type { PushContext } from './push-context.ts';
import { isServerEntryId } from './server-entries.ts';

const ARCHIVED_DRIVER_TYPES: RecordType[] = ['entry', 'attachment', 'payment'];
const ACTIVE_DRIVER_TYPES: RecordType[] = [...ARCHIVED_DRIVER_TYPES, 'trip'];

/** The checks that need no stored record. */
export function authorizeRecordType({ actor, isActorArchived }: PushContext, { type, id }: ParsedChange): void {
  if (type === 'entry' && isServerEntryId(id)) {
    throw new ChangeRejection('forbidden', 'id', `Only the server writes the entry ${id}`);
  }
  if (actor.role === 'driver' && !(isActorArchived ? ARCHIVED_DRIVER_TYPES : ACTIVE_DRIVER_TYPES).includes(type)) {
    throw new ChangeRejection('forbidden', 'type', `This driver cannot write a record of type ${type}`);
  }
}

async function authorizeTrip({ store, actor, restoredAt }: PushContext, change: ParsedChange): Promise<void> {
  if (change.deleted) throw new ChangeRejection('forbidden', 'deleted', 'A driver cannot delete a trip');
  const trip = await store.get('trip', change.id);
  if (!trip && change.updatedAt < restoredAt) {
    throw new ChangeRejection('missing_parent', 'id', `The owner's phone has not yet restored the trip ${change.id}`);
  }
  if (trip?.driverId !== actor.driverId) {
    throw new ChangeRejection('forbidden', 'driverId', `The trip ${change.id} is not assigned to this driver`);
  }
}

function requireCreator({ actor }: PushContext, row: { id: string; createdBy: string | null } | undefined): void {
  if (row && row.createdBy !== actor.userId) {
    throw new ChangeRejection('forbidden', 'createdBy', `Another user created the record ${row.id}`);
  }
}

/** A driver links a record to a trip that is or was theirs, or leaves the link that the owner set. */
async function authorizeTripLink(
  { store, actor }: PushContext,
  tripId: string | null,
  storedTripId: string | null | undefined,
): Promise<void> {
  const trip = tripId && tripId !== storedTripId ? await store.get('trip', tripId) : undefined;
  if (trip && trip.driverId !== actor.driverId && !trip.formerDriverIds.includes(actor.driverId)) {
    throw new ChangeRejection('forbidden', 'tripId', `The trip ${trip.id} is not assigned to this driver`);
  }
}

async function authorizeEntry(context: PushContext, change: ParsedChange): Promise<void> {
  const stored = await context.store.get('entry', change.id);
  requireCreator(context, stored);
  if (change.deleted || change.type !== 'entry') return;
  const { tripId, paidByDriverId } = change.data;
  await authorizeTripLink(context, tripId, stored?.tripId);
  if (paidByDriverId && paidByDriverId !== context.actor.driverId && paidByDriverId !== stored?.paidByDriverId) {
    throw new ChangeRejection('forbidden', 'paidByDriverId', "paidByDriverId must be the caller's own driver id");
  }
}

async function authorizePayment(context: PushContext, change: ParsedChange): Promise<void> {
  const stored = await context.store.get('payment', change.id);
  requireCreator(context, stored);
  if (change.deleted || change.type !== 'payment') return;
  await authorizeTripLink(context, change.data.tripId, stored?.tripId);
}

async function authorizeAttachment(context: PushContext, change: ParsedChange): Promise<void> {
  const stored = await context.store.get('attachment', change.id);
  const pushedEntryId = !change.deleted && change.type === 'attachment' ? change.data.entryId : undefined;
  const entryId = stored?.entryId ?? pushedEntryId;
  if (entryId) requireCreator(context, await context.store.get('entry', entryId));
}

/** A driver writes their own entries, attachments and payments, and the lifecycle of their own trips. */
export async function authorizeRecord(context: PushContext, change: ParsedChange): Promise<void> {
  if (context.actor.role === 'owner') return;
  if (change.type === 'trip') await authorizeTrip(context, change);
  if (change.type === 'entry') await authorizeEntry(context, change);
  if (change.type === 'payment') await authorizePayment(context, change);
  if (change.type === 'attachment') await authorizeAttachment(context, change);
}
