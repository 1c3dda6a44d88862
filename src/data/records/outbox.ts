import type { components } from '@/api/generated/schema';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';
import { type Fields, formatRecordKey, type RecordKey } from './record-fields';

export type RejectionCode = components['schemas']['RejectionCode'];

/** Immutable: the push compares a change by identity to tell whether it was edited in the meantime. */
export interface PendingChange extends RecordKey {
  readonly updatedAt: string;
  /** The record's writable fields; null deletes it. */
  readonly data: Fields | null;
  /** On a delete: it is not pushed before `expiresAtMs`, by the phone's clock. */
  readonly undo?: { expiresAtMs: number; replacedChange: PendingChange | null };
  /** Queued because the server's database was restored, not by the user. */
  readonly isRecovery?: boolean;
  /** The server-owned state that the restored database may lack. */
  readonly restored?: components['schemas']['Change']['restored'];
  readonly rejection?: { code: RejectionCode; field?: string };
}

/** One pending change per record. Storage is written first, so a failed write changes nothing. */
export class Outbox {
  private readonly changes = new Map<string, PendingChange>();

  constructor(private readonly store: KeyValueStore) {
    for (const storeKey of store.getAllKeys()) {
      const change = readJson<PendingChange>(store, storeKey);
      if (change) this.changes.set(storeKey, change);
    }
  }

  get(key: RecordKey): PendingChange | undefined {
    return this.changes.get(formatRecordKey(key));
  }

  list(): PendingChange[] {
    return [...this.changes.values()];
  }

  put(change: PendingChange): void {
    writeJson(this.store, formatRecordKey(change), change);
    this.changes.set(formatRecordKey(change), change);
  }

  remove(key: RecordKey): void {
    this.store.remove(formatRecordKey(key));
    this.changes.delete(formatRecordKey(key));
  }
}
