import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../key-value-storage';

export const mmkvStorage: KeyValueStorage = {
  openStore: (id, options) =>
    createMMKV({ id, recoveryStrategy: options?.recoverOnError ? 'recover-on-error' : 'discard-on-error' }),
};
