import { createStore } from 'zustand/vanilla';
import type { RecordsByType, RecordType } from '@/domain/records';
import type { KeyValueStore } from '@/services/key-value-storage';
import { isTombstone, type SyncRecord } from './copy-format';
import { EntryProjections, isProjectedEntry } from './entry-projections';
import { Outbox, type PendingChange } from './outbox';
import { overlayChange } from './overlay-change';
import { RECORD_TYPES, type RecordKey } from './record-fields';
import type { RecordTable } from './record-table';
import { RecordViews } from './record-views';
import { ServerCopies } from './server-copies';

export interface RecordWriter {
  putChange(change: PendingChange): void;
  removeChange(key: RecordKey): void;
  putServerCopy(record: SyncRecord): void;
  removeServerCopy(key: RecordKey): void;
}

/** One user's records: the outbox over the server's copies, kept in memory and indexed. */
export class RecordStore extends RecordViews {
  /** Notifies once per `write` that changed anything. */
  readonly revisionStore = createStore(() => ({ revision: 0 }));
  /** For reading. Writes go through `write`, which keeps the views current. */
  readonly serverCopies: ServerCopies;
  readonly outbox: Outbox;
  private readonly projections = new EntryProjections(this.tables);

  constructor(
    stores: { records: KeyValueStore; outbox: KeyValueStore },
    private readonly userId: string,
  ) {
    super();
    this.serverCopies = new ServerCopies(stores.records);
    this.outbox = new Outbox(stores.outbox);
    this.serverCopies.forEach((type, copy) => {
      if (!isTombstone(copy)) this.getTable(type).insert(copy.id, copy);
    });
    for (const change of this.outbox.list()) this.refreshView(change);
    for (const trip of this.listRecords('trip')) this.projections.refreshFreight(trip.id);
    this.projections.refreshCommissions();
  }

  /** True from the moment of a delete on this phone, and once another phone's delete is pulled. */
  isDeleted(type: RecordType, id: string): boolean {
    return this.outbox.get({ type, id })?.data === null || isTombstone(this.serverCopies.get({ type, id }));
  }

  /** Runs `operation`, then updates the views. If a write throws, the views show those that preceded it. */
  write(operation: (writer: RecordWriter) => void): void {
    const changedKeys: RecordKey[] = [];
    try {
      operation({
        putChange: (change) => {
          this.outbox.put(change);
          changedKeys.push(change);
        },
        removeChange: (key) => {
          this.outbox.remove(key);
          changedKeys.push(key);
        },
        putServerCopy: (record) => {
          // A later server can send types that this release does not know.
          const isStored = RECORD_TYPES.includes(record.type) && !isProjectedEntry(record);
          if (isStored && this.serverCopies.put(record)) changedKeys.push(record);
        },
        removeServerCopy: (key) => {
          this.serverCopies.remove(key);
          changedKeys.push(key);
        },
      });
    } finally {
      if (changedKeys.length > 0) this.publishChanges(changedKeys);
    }
  }

  private publishChanges(changedKeys: RecordKey[]): void {
    let affectsCommissions = false;
    for (const key of changedKeys) {
      this.refreshView(key);
      if (key.type === 'trip') this.projections.refreshFreight(key.id);
      affectsCommissions ||= key.type === 'trip' || key.type === 'settlement';
    }
    if (affectsCommissions) this.projections.refreshCommissions();
    this.revisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  private refreshView(key: RecordKey): void {
    this.getTable(key.type).set(key.id, overlayChange(this.serverCopies.get(key), this.outbox.get(key), this.userId));
  }

  private getTable<Type extends RecordType>(type: Type): RecordTable<RecordsByType[Type]> {
    return this.tables[type];
  }
}
