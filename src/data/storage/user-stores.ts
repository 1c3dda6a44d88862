import type { KeyValueStorage, KeyValueStore } from '@/services/key-value-storage';

/** Every store that holds a user's data. Deleting the account erases exactly these. */
const USER_STORE_NAMES = ['records', 'outbox', 'settings', 'messages', 'uploads', 'tracking'] as const;

export type UserStoreName = (typeof USER_STORE_NAMES)[number];

export class StorageWriteError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageWriteError';
  }
}

export function openUserStore(storage: KeyValueStorage, userId: string, name: UserStoreName): KeyValueStore {
  // A damaged `records` is discarded with its cursor and pulled again. The other stores exist nowhere else.
  return storage.openStore(`${userId}.${name}`, { recoverOnError: name !== 'records' });
}

export function eraseUserStores(storage: KeyValueStorage, userId: string): void {
  for (const name of USER_STORE_NAMES) openUserStore(storage, userId, name).clearAll();
}

/**
 * Reports a failed write as a `StorageWriteError`, and refuses writes once `isClosed()`, so that a late response cannot
 * refill the stores of a deleted account.
 */
export function guardWrites(store: KeyValueStore, isClosed = (): boolean => false): KeyValueStore {
  function runWrite(key: string, operation: () => void): void {
    if (isClosed()) throw new StorageWriteError(`cannot write key ${key}: the session is closed`);
    try {
      operation();
    } catch (cause) {
      throw new StorageWriteError(`cannot write key ${key}`, { cause });
    }
  }

  return {
    getString: (key) => store.getString(key),
    getAllKeys: () => store.getAllKeys(),
    set: (key, value) => runWrite(key, () => store.set(key, value)),
    remove: (key) => runWrite(key, () => store.remove(key)),
    clearAll: () => runWrite('*', () => store.clearAll()),
  };
}
