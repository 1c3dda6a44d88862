import type { RecordStore } from '../record-store.ts';
import type { RecordType } from '../schemas/record-types.ts';
import { ChangeRejection } from './change-rejection.ts';

/** Returns `id`, or null if that record was deleted. Rejects an id that the fleet has never used. */
export async function resolveOptionalParent<Id extends string | null | undefined>(
  store: RecordStore,
  type: RecordType,
  field: string,
  id: Id,
): Promise<Id | null> {
  if (!id || (await store.get(type, id))) return id;
  if (await store.getTombstone(type, id)) return null;
  throw new ChangeRejection('missing_parent', field, `${field} names an unknown ${type}: ${id}`);
}

/** Returns `id`, or `fallbackId` if that record was deleted. Without one the change is `invalid`: no retry can help. */
export async function resolveRequiredParent(
  store: RecordStore,
  type: RecordType,
  field: string,
  id: string,
  fallbackId: string | undefined,
): Promise<string> {
  const resolvedId = (await resolveOptionalParent(store, type, field, id)) ?? fallbackId;
  if (!resolvedId) throw new ChangeRejection('invalid', field, `${field} names a deleted ${type}: ${id}`);
  return resolvedId;
}
