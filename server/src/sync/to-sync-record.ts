import type { Actor } from '../auth/actor.ts';
import type { SyncRecord } from './endpoints.ts';
import type { Row, Tombstone } from './record-tables.ts';
import { RECORD_SCHEMAS, type RecordType } from './schemas/record-types.ts';

/** Returns the values that replace what a driver may not read of `row`. */
function getRedactions(type: RecordType, row: Row<RecordType>, actor: Actor): object | undefined {
  if (type === 'truck') return { year: null, odometerKm: 0 };
  if (type === 'client') return { taxId: null, phone: null };
  if (type === 'driver') return { inviteCode: null, inviteExpiresAt: null };
  // The coordinates of another user's entry are that user's position.
  if (type === 'entry' && 'createdBy' in row && row.createdBy !== actor.userId) return { lat: null, lng: null };
  return undefined;
}

/** Copies only the fields of the type's record schema, so a bookkeeping column never reaches a phone. */
export function toSyncRecords(type: RecordType, rows: Row<RecordType>[], actor: Actor): SyncRecord[] {
  const fields = Object.keys(RECORD_SCHEMAS[type].record.shape);
  return rows.map((row) => {
    const values: Record<string, unknown> = row;
    const data: Record<string, unknown> = {};
    for (const field of fields) data[field] = values[field];
    if (actor.role === 'driver') Object.assign(data, getRedactions(type, row, actor));
    return { type, id: row.id, updatedAt: row.updatedAt, deleted: false, data: data as SyncRecord['data'] };
  });
}

export function toDeletedSyncRecord({ type, id, updatedAt }: Tombstone): SyncRecord {
  return { type, id, updatedAt, deleted: true, data: null };
}
