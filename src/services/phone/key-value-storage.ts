import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../key-value-storage';

// Each createMMKV call adds AppState listeners, and the tracking task opens its stores at every fix.
const storesById = new Map<string, MMKV>();

export const mmkvStorage: KeyValueStorage = {
  openStore(id, options) {
    const recoveryStrategy = options?.recoverOnError ? 'recover-on-error' : 'discard-on-error';
    const store = storesById.get(id) ?? createMMKV({ id, recoveryStrategy });
    storesById.set(id, store);
    return store;
  },
};
