import type { KeyValueStore } from '@/services/key-value-storage';

export function readJson<Value>(store: KeyValueStore, key: string): Value | undefined {
  const text = store.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

export function writeJson(store: KeyValueStore, key: string, value: unknown): void {
  store.set(key, JSON.stringify(value));
}
