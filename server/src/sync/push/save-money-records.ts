import { LIMITS } from '../../limits.ts';
import { claimFileForAttachment } from '../../media/media-holds.ts';
import { registerRestoredFile } from '../../media/register-restored-file.ts';
import { FALLBACK_CATEGORY_IDS } from '../built-in-categories.ts';
import type { RecordStore } from '../record-store.ts';
import type { RecordData } from '../schemas/record-types.ts';
import { ChangeRejection } from './change-rejection.ts';
import type { Upsert } from './parse-change.ts';
import type { PushContext } from './push-context.ts';
import { removeRecord } from './remove-record.ts';
import { resolveOptionalParent, resolveRequiredParent } from './resolve-parents.ts';

/** Falls back to Other if another phone deleted the category, or changed its kind, while the entry was unsent. */
async function resolveCategoryId(store: RecordStore, { categoryId, kind }: RecordData<'entry'>): Promise<string> {
  await resolveOptionalParent(store, 'category', 'categoryId', categoryId);
  const category = await store.get('category', categoryId);
  if (category?.kind === kind) return categoryId;
  if (category?.builtIn) {
    throw new ChangeRejection('invalid', 'categoryId', `The category ${categoryId} does not accept the kind ${kind}`);
  }
  return FALLBACK_CATEGORY_IDS[kind];
}

/** The caller, unless the owner's phone restores what someone else recorded: a driver, or a login that is gone. */
function getCreatorId({ actor, driverIdsByUserId }: PushContext, { restored }: Upsert): string | null {
  const userId = actor.role === 'owner' ? restored?.createdBy : undefined;
  if (userId === undefined || userId === actor.userId) return actor.userId;
  return userId !== null && driverIdsByUserId.has(userId) ? userId : null;
}

export async function saveEntry(context: PushContext, change: Upsert<'entry'>): Promise<void> {
  const { store } = context;
  const { id, updatedAt, data } = change;
  const stored = await store.get('entry', id);
  store.save('entry', {
    ...data,
    id,
    updatedAt,
    createdBy: stored ? stored.createdBy : getCreatorId(context, change),
    categoryId: await resolveCategoryId(store, data),
    tripId: await resolveOptionalParent(store, 'trip', 'tripId', data.tripId),
    truckId: await resolveOptionalParent(store, 'truck', 'truckId', data.truckId),
    paidByDriverId: await resolveOptionalParent(store, 'driver', 'paidByDriverId', data.paidByDriverId),
  });
}

/** An attachment is immutable. Its `mime` and `sizeBytes` are those of the uploaded file. */
export async function saveAttachment(
  context: PushContext,
  { id, updatedAt, data }: Upsert<'attachment'>,
): Promise<void> {
  const { store, actor, restoredAt } = context;
  const stored = await store.get('attachment', id);
  if (stored) {
    const field = (['entryId', 'storageKey'] as const).find((name) => stored[name] !== data[name]);
    if (field) throw new ChangeRejection('invalid', field, `${field} of the attachment ${id} cannot be changed`);
    return store.update('attachment', id, { updatedAt });
  }

  const entryId = await resolveOptionalParent(store, 'entry', 'entryId', data.entryId);
  if ((await store.listAttachments(data.entryId)).length >= LIMITS.maxAttachmentsPerEntry) {
    throw new ChangeRejection(
      'invalid',
      'entryId',
      `An entry has at most ${LIMITS.maxAttachmentsPerEntry} attachments`,
    );
  }
  if (updatedAt < restoredAt) await registerRestoredFile(store.transaction, actor, data);
  // Claimed for a deleted entry too: that ends the upload's hold, so the file is deleted.
  const file = await claimFileForAttachment(store.transaction, actor, data.storageKey);
  if (!entryId) return removeRecord(context, 'attachment', id, updatedAt);
  if (!file)
    throw new ChangeRejection('invalid', 'storageKey', `No JPEG or PDF has the storage key ${data.storageKey}`);
  const mime = file.mime === 'application/pdf' ? file.mime : 'image/jpeg';
  store.save('attachment', { ...data, id, updatedAt, mime, sizeBytes: file.sizeBytes });
}

export async function savePayment(context: PushContext, change: Upsert<'payment'>): Promise<void> {
  const { store } = context;
  const { id, updatedAt, data } = change;
  const stored = await store.get('payment', id);
  const tripId = await resolveRequiredParent(store, 'trip', 'tripId', data.tripId, stored?.tripId);
  const createdBy = stored ? stored.createdBy : getCreatorId(context, change);
  store.save('payment', { ...data, id, updatedAt, tripId, createdBy });
}

export async function saveCashAdvance(
  { store }: PushContext,
  { id, updatedAt, data }: Upsert<'cashAdvance'>,
): Promise<void> {
  const stored = await store.get('cashAdvance', id);
  const driverId = await resolveRequiredParent(store, 'driver', 'driverId', data.driverId, stored?.driverId);
  store.save('cashAdvance', { ...data, id, updatedAt, driverId });
}
