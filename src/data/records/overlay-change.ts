import type { Trip } from '@/domain/records';
import type { PendingChange } from './outbox';
import { type AnyRecord, getServerOwnedDefaults, OPTIONAL_FIELD_DEFAULTS } from './record-fields';
import { isTombstone, type ServerCopy } from './copy-format';
import { pickNewerTripFields, type TripData } from './trip-merge';

/** The record as screens see it; undefined when either side deleted it. */
export function overlayChange(
  copy: ServerCopy | undefined,
  change: PendingChange | undefined,
  userId: string,
): AnyRecord | undefined {
  if (isTombstone(copy)) return undefined;
  if (!change) return copy;
  if (!change.data) return undefined;

  const { type, id, updatedAt, data } = change;
  return {
    ...(copy ?? { ...OPTIONAL_FIELD_DEFAULTS[type], ...getServerOwnedDefaults(type, userId) }),
    ...(copy && type === 'trip' ? pickNewerTripFields(data as TripData, copy as Trip) : data),
    id,
    updatedAt: copy && copy.updatedAt > updatedAt ? copy.updatedAt : updatedAt,
    syncState: 'pending',
  } as AnyRecord;
}
