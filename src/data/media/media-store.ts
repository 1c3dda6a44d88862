import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiErrorCode } from '@/api/api-error';
import type { MediaMime } from '@/services/file-storage';
import type { KeyValueStore } from '@/services/key-value-storage';
import type { UserSession } from '../session/user-session';
import { readJson, writeJson } from '../storage/json-values';

export interface MediaFile {
  id: string;
  mime: MediaMime;
  sizeBytes: number;
  /** null until the file is uploaded. */
  storageKey: string | null;
  /** Why the last upload failed; null also when it only found no connection. */
  errorCode: ApiErrorCode | null;
  /** True from `keepFile` until `releaseFile`. */
  isHeld: boolean;
  /** By the phone's clock. */
  usedAtMs: number;
}

/** A receipt that waits for its file's upload, and then becomes the attachment record with the same `id`. */
export interface QueuedReceipt {
  id: string;
  entryId: string;
  fileId: string;
  queuedAtMs: number;
}

/** Items by id, in memory and in storage. Storage is written first, so a failed write changes nothing. */
class StoredCollection<Item extends { id: string }> {
  readonly itemsStore: StoreApi<ReadonlyMap<string, Item>>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {
    const keys = store.getAllKeys().filter((key) => key.startsWith(keyPrefix));
    const items = keys.flatMap((key) => readJson<Item>(store, key) ?? []);
    this.itemsStore = createStore<ReadonlyMap<string, Item>>(() => new Map(items.map((item) => [item.id, item])));
  }

  get(id: string): Item | undefined {
    return this.itemsStore.getState().get(id);
  }

  list(): Item[] {
    return [...this.itemsStore.getState().values()];
  }

  put(item: Item): void {
    writeJson(this.store, this.keyPrefix + item.id, item);
    this.itemsStore.setState((items) => new Map(items).set(item.id, item), true);
  }

  /** Ignored when the item is gone. */
  update(id: string, changes: Partial<Item>): void {
    const item = this.get(id);
    if (item) this.put({ ...item, ...changes });
  }

  remove(id: string): void {
    this.store.remove(this.keyPrefix + id);
    this.itemsStore.setState((items) => new Map([...items].filter(([itemId]) => itemId !== id)), true);
  }
}

interface MediaStore {
  files: StoredCollection<MediaFile>;
  queuedReceipts: StoredCollection<QueuedReceipt>;
  /** The uploads in progress, by file id. */
  uploads: Map<string, Promise<string>>;
}

function createMediaStore(session: UserSession): MediaStore {
  const store = session.openStore('uploads');
  return {
    files: new StoredCollection(store, 'file/'),
    queuedReceipts: new StoredCollection(store, 'receipt/'),
    uploads: new Map(),
  };
}

export function getMediaStore(session: UserSession): MediaStore {
  return session.getResource(createMediaStore);
}
