import { applyDeletion } from './apply-deletion.ts';
import { applyTrip } from './apply-trip.ts';
import { authorizeRecord, authorizeRecordType } from './authorize-change.ts';
import { isSupersededByBalance, renumberBalance } from './balance-payments.ts';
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
  const { store } = context;
  const { type, id, updatedAt } = change;
  authorizeRecordType(context, change);
  const tombstone = await store.getTombstone(type, id);
  if (tombstone) {
    const renumberedChange = renumberBalance(change, tombstone.updatedAt);
    if (renumberedChange) await applyChange(context, renumberedChange);
    return false;
  }
  if (await isSupersededByBalance(context, change)) return false;

  await authorizeRecord(context, change);

  if (change.deleted) {
    await applyDeletion(context, change);
    return true;
  }
  if (change.type === 'trip') return applyTrip(context, change);

  const stored = await store.get(type, id);
  if (stored && stored.updatedAt >= updatedAt) return false;
  await saveRecord(context, change);
  if (stored) await updateRecordVisibility(context, type, stored);
  return (await store.get(type, id)) !== undefined;
}
