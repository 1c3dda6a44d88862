import { randomUUID } from 'node:crypto';
import { createSessionController } from '@/data/session/session-controller';
import type { UserSession } from '@/data/session/user-session';
import type { TokenStorage } from '@/services/token-storage';
import { createMemoryFiles, createMemoryStorage } from './memory-storage';

interface PhoneOptions {
  apiUrl: string;
  fetch: typeof fetch;
  getTimeMs?(): number;
  storage?: ReturnType<typeof createMemoryStorage>;
}

/**
 * The app's real data code on memory storage, without React Native. It reports no network until `setOnline(true)`, so
 * it syncs only when a test calls `sync`.
 */
export function createSimulatedPhone({ apiUrl, fetch, getTimeMs, storage = createMemoryStorage() }: PhoneOptions) {
  let token: string | null = null;
  let isOnline = false;
  let networkListener = (_isOnline: boolean) => {};
  let foregroundListener = (_isForeground: boolean) => {};
  const fileStorage = createMemoryFiles();
  const tokenStorage: TokenStorage = {
    readToken: async () => token,
    writeToken: async (value) => void (token = value),
    deleteToken: async () => void (token = null),
  };

  const createController = () =>
    createSessionController({
      apiUrl,
      fetch,
      createId: randomUUID,
      keyValueStorage: storage,
      tokenStorage,
      fileStorage,
      getDeviceTimeMs: (): number => (getTimeMs ?? Date.now)() + phone.clockSkewMs,
      connectivity: {
        subscribeToNetwork(listener) {
          networkListener = listener;
          listener(isOnline);
          return () => {};
        },
        subscribeToForeground(listener) {
          foregroundListener = listener;
          return () => {};
        },
      },
    });

  const phone = {
    storage,
    tokenStorage,
    fileStorage,
    clockSkewMs: 0,
    controller: createController(),
    get session(): UserSession {
      const { session } = phone.controller.snapshotStore.getState();
      if (!session) throw new Error('no user has signed in on this phone');
      return session;
    },
    getState: () => phone.controller.snapshotStore.getState().state,
    getSyncStatus: () => phone.session.sync.statusStore.getState(),
    sync: () => phone.session.sync.syncNow(),
    setOnline: (value: boolean) => networkListener((isOnline = value)),
    setForeground: (value: boolean) => foregroundListener(value),
    /** Loses everything that is not in storage. */
    async restart(): Promise<void> {
      phone.controller.snapshotStore.getState().session?.close();
      storage.failWritesAfter(Infinity);
      phone.controller = createController();
      await phone.controller.restore();
    },
  };
  return phone;
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
