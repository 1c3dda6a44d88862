import { eq } from 'drizzle-orm';
import { isBuiltInCategoryId } from '../built-in-categories.ts';
import type { RecordStore } from '../record-store.ts';
import { REFERENCES, type Row } from '../record-tables.ts';
import type { RecordType } from '../schemas/record-types.ts';
import { createNewerTimestamp } from '../timestamps.ts';
import { ChangeRejection } from './change-rejection.ts';
import { resetDriverPhone } from './driver-visibility.ts';
import type { Deletion } from './parse-change.ts';
import type { PushContext } from './push-context.ts';
import { removeRecord } from './remove-record.ts';

type ArchivableType = 'truck' | 'trailer' | 'client' | 'driver' | 'category';

async function isReferenced(store: RecordStore, type: RecordType, id: string): Promise<boolean> {
  for (const { childType, column, parentType } of REFERENCES) {
    if (parentType === type && (await store.count(childType, eq(column, id))) > 0) return true;
  }
  return false;
}

function requireDeletable({ actor }: PushContext, { type, id }: Deletion): void {
  if (type === 'category' && isBuiltInCategoryId(id)) {
    throw new ChangeRejection('forbidden', 'deleted', `The built-in category ${id} cannot be deleted`);
  }
  if (type === 'driver' && id === actor.driverId) {
    throw new ChangeRejection('forbidden', 'deleted', "The owner's own driver record cannot be deleted");
  }
  if (type === 'settlement') {
    // Its id derives from its driver and period, so a tombstone would block that period for good.
    throw new ChangeRejection('invalid', 'deleted', 'A settlement cannot be deleted; set its status to open');
  }
}

async function deleteTrip(context: PushContext, trip: Row<'trip'>, deletedAt: string): Promise<void> {
  if (trip.startedAt || (await isReferenced(context.store, 'trip', trip.id))) {
    throw new ChangeRejection('invalid', 'deleted', `The trip ${trip.id} has started or has entries or payments`);
  }
  await removeRecord(context, 'trip', trip.id, deletedAt);
  await resetDriverPhone(context, trip.driverId);
}

/** A deletion beats any edit, whatever its `updatedAt`. A registry record in use is archived instead. */
export async function applyDeletion(context: PushContext, change: Deletion): Promise<void> {
  const { store } = context;
  const { type, id, updatedAt } = change;
  requireDeletable(context, change);
  const stored = await store.get(type, id);
  if (stored && 'planUpdatedAt' in stored) return deleteTrip(context, stored, updatedAt);

  const isInUse =
    stored &&
    'archived' in stored &&
    (('userId' in stored && stored.userId !== null) || (await isReferenced(store, type, id)));
  if (!isInUse) return removeRecord(context, type, id, updatedAt);
  if (stored.archived) return;

  store.update(type as ArchivableType, id, {
    archived: true,
    updatedAt: createNewerTimestamp(stored.updatedAt, Date.parse(updatedAt)),
  });
  if (type === 'driver') store.update('driver', id, { archivedAt: new Date().toISOString() });
}
