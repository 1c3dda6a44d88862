/** The part of MMKV that the app uses. Writes are synchronous and there are no transactions. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export interface KeyValueStorage {
  /** `recoverOnError` keeps what is readable of a damaged file, for data that exists nowhere else. */
  openStore(id: string, options?: { recoverOnError?: boolean }): KeyValueStore;
}
