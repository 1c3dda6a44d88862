import type { RecordsByType, RecordType } from '@/domain/records';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';
import { isTombstone, parseCopy, serializeCopy, type ServerCopy, type SyncRecord } from './copy-format';
import { formatRecordKey, RECORD_TYPES, type RecordKey } from './record-fields';

interface PullPosition {
  cursor?: string;
  epoch?: string;
}

const PULL_POSITION_KEY = 'pullPosition';
const TYPES_BY_KEY_PREFIX = new Map(RECORD_TYPES.map((type) => [formatRecordKey({ type, id: '' }), type]));

/** The `records` store: one key per record or tombstone, and the cursor. */
export class ServerCopies {
  constructor(private readonly store: KeyValueStore) {}

  get(key: RecordKey): ServerCopy | undefined {
    const text = this.store.getString(formatRecordKey(key));
    return text === undefined ? undefined : parseCopy(key.type, text);
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined {
    const copy = this.get({ type, id });
    return isTombstone(copy) ? undefined : (copy as RecordsByType[Type] | undefined);
  }

  forEach(visit: (type: RecordType, copy: ServerCopy) => void): void {
    this.store.getAllKeys().forEach((storeKey) => {
      const type = TYPES_BY_KEY_PREFIX.get(storeKey.slice(0, storeKey.indexOf('/') + 1));
      const text = this.store.getString(storeKey);
      if (type && text) visit(type, parseCopy(type, text));
    });
  }

  /** Returns false when the stored copy was already identical. */
  put(record: SyncRecord): boolean {
    const storeKey = formatRecordKey(record);
    const text = serializeCopy(record);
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
