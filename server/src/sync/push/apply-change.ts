import { applyDeletion } from './apply-deletion.ts';
import { applyTrip } from './apply-trip.ts';
import { authorizeRecord, authorizeRecordType } from './authorize-change.ts';
import { updateRecordVisibility } from './driver-visibility.ts';
import type { ParsedChange, Upsert } from './parse-change.ts';
import type { PushContext } from './push-context.ts';
import { saveAttachment, saveCashAdvance, saveEntry, savePayment } from './save-money-records.ts';
import { saveCategory, saveClient, saveDriver, saveTrailer, saveTruck } from './save-registry-records.ts';
import { saveSettlement } from './save-settlement.ts';

function saveRecord(context: PushContext, change: Exclude<Upsert, { type: 'trip' }>): Promise<void> | void {
  switch (change.type) {
    case 'truck':
      return saveTruck(context, change);
    case 'trailer':
      return saveTrailer(context, change);
    case 'client':
      return saveClient(context, change);
    case 'driver':
      return saveDriver(context, change);
    case 'category':
      return saveCategory(context, change);
    case 'entry':
      return saveEntry(context, change);
    case 'attachment':
      return saveAttachment(context, change);
    case 'payment':
      return savePayment(context, change);
    case 'cashAdvance':
      return saveCashAdvance(context, change);
    case 'settlement':
      return saveSettlement(context, change);
  }
}

/** Returns false if the stored record or its tombstone wins. Throws a `ChangeRejection`. */
export async function applyChange(context: PushContext, change: ParsedChange): Promise<boolean> {
  const { store, restoredAt } = context;
  const { type, id, updatedAt } = change;
  authorizeRecordType(context, change);
  if (await store.getTombstone(type, id)) return false;

  const stored = await store.get(type, id);
  const isStale = !change.deleted && type !== 'trip' && stored !== undefined && stored.updatedAt >= updatedAt;
  // After a restore the owner's phone may push a driver's entry first, and so become its creator.
  if (isStale && updatedAt < restoredAt) return false;
  await authorizeRecord(context, change);
  if (isStale) return false;

  if (change.deleted) {
    await applyDeletion(context, change);
    return true;
  }
  if (change.type === 'trip') return applyTrip(context, change);
  await saveRecord(context, change);
  if (stored) await updateRecordVisibility(context, type, stored);
  return (await store.get(type, id)) !== undefined;
}
