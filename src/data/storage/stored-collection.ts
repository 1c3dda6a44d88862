import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from './json-values';

/** Items by id, in memory and in storage. Storage is written first, so a failed write changes nothing. */
export class StoredCollection<Item extends { id: string }> {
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
