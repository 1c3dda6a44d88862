import type { RecordStore } from '../record-store.ts';
import { REFERENCES } from '../record-tables.ts';
import { RECORD_TYPES, type RecordType } from '../schemas/record-types.ts';
import type { ParsedChange } from './parse-change.ts';
import { getServerEntryId } from './server-entries.ts';

function listNeededIds(type: RecordType, changes: ParsedChange[]): string[] {
  const references = REFERENCES.filter(({ parentType }) => parentType === type);
  const ids: string[] = [];
  for (const change of changes) {
    if (change.type === type) ids.push(change.id);
    if (change.deleted) continue;
    if (change.type === 'trip' && type === 'entry') {
      ids.push(getServerEntryId('freight', change.id), getServerEntryId('commission', change.id));
    }
    const data: Record<string, unknown> = change.data;
    for (const { childType, field } of references) {
      if (childType === change.type && typeof data[field] === 'string') ids.push(data[field]);
    }
  }
  return ids;
}

function listEntryIdsNeedingAttachments(change: ParsedChange): string[] {
  if (change.deleted) return change.type === 'entry' ? [change.id] : [];
  return change.type === 'attachment' ? [change.data.entryId] : [];
}

/** Reads the changed records and their parents by type. A record that this misses costs a query, not correctness. */
export async function preloadRecords(store: RecordStore, changes: ParsedChange[]): Promise<void> {
  for (const type of RECORD_TYPES) await store.preload(type, listNeededIds(type, changes));
  await store.preloadAttachments(changes.flatMap(listEntryIdsNeedingAttachments));
}
