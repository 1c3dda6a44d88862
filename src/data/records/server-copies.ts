import type { components } from '@/api/generated/schema';
import type { RecordsByType, RecordType } from '@/domain/records';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';
import {
  type AnyRecord,
  type Fields,
  formatRecordKey,
  OPTIONAL_FIELD_DEFAULTS,
  RECORD_TYPES,
  type RecordKey,
} from './record-fields';

export type SyncRecord = components['schemas']['SyncRecord'];

export interface Tombstone {
  id: string;
  updatedAt: string;
  deleted: true;
}

export type ServerCopy = AnyRecord | Tombstone;

interface PullPosition {
  cursor?: string;
  epoch?: string;
}

const PULL_POSITION_KEY = 'pullPosition';

export function isTombstone(copy: ServerCopy | undefined): copy is Tombstone {
  return copy !== undefined && 'deleted' in copy;
}

/** The `records` store. A copy is stored in the shape that screens read, so that loading it is one `JSON.parse`. */
export class ServerCopies {
  constructor(private readonly store: KeyValueStore) {}

  get(key: RecordKey): ServerCopy | undefined {
    const copy = readJson<ServerCopy>(this.store, formatRecordKey(key));
    if (copy) addMissingFields(copy, Object.entries(OPTIONAL_FIELD_DEFAULTS[key.type]));
    return copy;
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined {
    const copy = this.get({ type, id });
    return isTombstone(copy) ? undefined : (copy as RecordsByType[Type] | undefined);
  }

  forEach(visit: (type: RecordType, copy: ServerCopy) => void): void {
    const defaultsByType = new Map(RECORD_TYPES.map((type) => [type, Object.entries(OPTIONAL_FIELD_DEFAULTS[type])]));
    for (const storeKey of this.store.getAllKeys()) {
      const type = storeKey.slice(0, storeKey.indexOf('/')) as RecordType;
      const defaults = defaultsByType.get(type);
      const copy = defaults && readJson<ServerCopy>(this.store, storeKey);
      if (!copy) continue;
      addMissingFields(copy, defaults);
      visit(type, copy);
    }
  }

  /** Returns false when the stored copy was already identical. */
  put(record: SyncRecord): boolean {
    const { id, updatedAt, deleted, data } = record;
    const storeKey = formatRecordKey(record);
    const text = JSON.stringify(deleted ? { id, updatedAt, deleted } : { ...data, id, updatedAt, syncState: 'synced' });
    if (this.store.getString(storeKey) === text) return false;
    this.store.set(storeKey, text);
    return true;
  }

  remove(key: RecordKey): void {
    this.store.remove(formatRecordKey(key));
  }

  getPullPosition(): PullPosition {
    return readJson<PullPosition>(this.store, PULL_POSITION_KEY) ?? {};
  }

  setPullPosition(position: PullPosition): void {
    const { cursor, epoch } = this.getPullPosition();
    if (position.cursor !== cursor || position.epoch !== epoch) writeJson(this.store, PULL_POSITION_KEY, position);
  }
}

/** Completes, in place, a copy that was stored before an optional field existed. */
function addMissingFields(copy: ServerCopy, defaults: [string, unknown][]): void {
  if ('deleted' in copy) return;
  const fields: Fields = copy;
  for (const [name, value] of defaults) {
    if (fields[name] === undefined) fields[name] = value;
  }
}
