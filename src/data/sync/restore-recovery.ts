import type { Account, RecordType, Trip } from '@/domain/records';
import type { PendingChange } from '../records/outbox';
import { pickWritableFields } from '../records/record-fields';
import { isTombstone, type ServerCopy } from '../records/copy-format';
import { pickNewerTripFields, type TripData } from '../records/trip-merge';
import { addMilliseconds, getLaterStamp } from './server-clock';
import type { SyncContext } from './sync-context';

const DRIVER_DELETABLE_TYPES: RecordType[] = ['entry', 'attachment', 'payment'];

function canWrite({ records }: SyncContext, user: Account['user'], type: RecordType, copy: ServerCopy): boolean {
  if ('builtIn' in copy && copy.builtIn) return false;
  if (user.role === 'owner') return true;
  // A tombstone does not say whose record it was, so the server decides.
  if (isTombstone(copy)) return DRIVER_DELETABLE_TYPES.includes(type);
  if ('createdBy' in copy) return copy.createdBy === user.id;
  if ('entryId' in copy) return records.getRecord('entry', copy.entryId)?.createdBy === user.id;
  return type === 'trip';
}

/** A truck's trips finish one after another, so its odometer includes those up to the last one that this phone pulled. */
function getOdometerReadAt({ records }: SyncContext, truck: ServerCopy): string {
  return records
    .listRecords('trip')
    .filter(({ id, truckId }) => truckId === truck.id && records.serverCopies.getRecord('trip', id)?.finishedAt)
    .map(({ lifecycleUpdatedAt }) => addMilliseconds(lifecycleUpdatedAt, 1))
    .reduce(getLaterStamp, truck.updatedAt);
}

function getRestoredState(context: SyncContext, type: RecordType, copy: ServerCopy): PendingChange['restored'] {
  if ('createdBy' in copy) return { createdBy: copy.createdBy };
  const hasPendingReading = context.records.outbox.get({ type, id: copy.id })?.data?.odometerKm !== undefined;
  return type === 'truck' && !hasPendingReading ? { odometerReadAt: getOdometerReadAt(context, copy) } : undefined;
}

/** After a restore from a backup, the phone may hold the only copy of a record. Stamps are kept. */
export function queueRecoveryChanges(context: SyncContext): void {
  const { records } = context;
  const { user } = context.getAccount();
  records.write((writer) => {
    records.serverCopies.forEach((type, copy) => {
      if (!canWrite(context, user, type, copy)) return;
      const { id, updatedAt } = copy;
      const pending = records.outbox.get({ type, id });
      const record = records.getRecord(type, id);
      const data = record ? pickWritableFields(type, record) : null;
      const restored = getRestoredState(context, type, copy);
      // A pending change lacks what showed through from the copy, which the rebuild is about to replace.
      writer.putChange({ type, id, updatedAt, isRecovery: !pending, restored, ...pending, data });
    });
  });
}

function isNewerThanCopy(change: PendingChange, copy: ServerCopy | undefined): boolean {
  if (isTombstone(copy)) return false;
  if (!copy || !change.data) return true;
  if (change.type !== 'trip') return change.updatedAt > copy.updatedAt;
  return Object.keys(pickNewerTripFields(change.data as TripData, copy as Trip)).length > 0;
}

/** Once the records are rebuilt, only what the backup lacks needs a push. */
export function pruneRecoveryChanges({ records }: SyncContext): void {
  records.write((writer) => {
    for (const change of records.outbox.list()) {
      if (change.isRecovery && !isNewerThanCopy(change, records.serverCopies.get(change))) writer.removeChange(change);
    }
  });
}
