import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApiClient, createApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { Account } from '@/domain/records';
import type { FileStorage } from '@/services/file-storage';
import type { KeyValueStore } from '@/services/key-value-storage';
import { createUserPreferences, type PreferenceStore, type UserPreferences } from '../preferences/preference-stores';
import { RecordStore } from '../records/record-store';
import { checkStorageFormat } from '../storage/storage-format';
import { guardWrites, openUserStore, type UserStoreName } from '../storage/user-stores';
import { ServerClock } from '../sync/server-clock';
import { SyncLoop } from '../sync/sync-loop';
import type { SessionDependencies } from './session-dependencies';

export type SignOutReason = 'expired' | 'deleted' | 'revoked';

interface UserSessionOptions {
  account: Account;
  /** null when the keychain could not be read: each request then reads it again. */
  token: string | null;
  onEnded(reason: SignOutReason): void;
}

/** Everything that belongs to the signed-in user. Commands take it as their first argument. */
export class UserSession {
  readonly userId: string;
  readonly accountStore: StoreApi<Account>;
  readonly api: ApiClient;
  readonly settings: KeyValueStore;
  readonly records: RecordStore;
  readonly clock: ServerClock;
  readonly sync: SyncLoop;
  readonly preferenceStore: PreferenceStore<UserPreferences>;
  /** Files named `<userId>/...` are erased with the account. */
  readonly fileStorage: FileStorage;
  readonly createId: () => string;
  private readonly resources = new Map<unknown, unknown>();
  private token: string | null;
  private isClosed = false;

  constructor(
    private readonly dependencies: Omit<SessionDependencies, 'connectivity'>,
    { account, token, onEnded }: UserSessionOptions,
  ) {
    this.userId = account.user.id;
    this.token = token;
    this.accountStore = createStore(() => account);
    this.fileStorage = dependencies.fileStorage;
    this.createId = dependencies.createId;
    this.api = createApiClient({
      apiUrl: dependencies.apiUrl,
      fetch: dependencies.fetch,
      getToken: () => this.getToken(),
      onError: ({ code }) => {
        if (this.isClosed) return;
        if (code === 'unauthenticated') onEnded('expired');
        if (code === 'account_deleted') onEnded('deleted');
      },
    });
    this.settings = this.openStore('settings');
    checkStorageFormat(this.settings);
    this.preferenceStore = createUserPreferences(this.settings);
    this.clock = new ServerClock(this.settings, dependencies.getDeviceTimeMs ?? (() => Date.now()));
    this.records = new RecordStore(
      { records: this.openStore('records'), outbox: this.openStore('outbox') },
      this.userId,
    );
    this.sync = new SyncLoop(this, () => onEnded('revoked'));
  }

  getAccount(): Account {
    return this.accountStore.getState();
  }

  /** A store that is kept at sign-out and erased with the account. Its writes throw `StorageWriteError`. */
  openStore(name: UserStoreName): KeyValueStore {
    return guardWrites(openUserStore(this.dependencies.keyValueStorage, this.userId, name), () => this.isClosed);
  }

  /** Calls `createResource` once per session, such as to build a queue that adds a sync step. */
  getResource<Resource>(createResource: (session: UserSession) => Resource): Resource {
    if (!this.resources.has(createResource)) this.resources.set(createResource, createResource(this));
    return this.resources.get(createResource) as Resource;
  }

  /** Stops the sync. Records stay readable for the screens that are about to unmount. */
  close(): void {
    this.isClosed = true;
    this.sync.stop();
  }

  private async getToken(): Promise<string> {
    // By now the keychain may hold the next user's token.
    if (this.isClosed) throw new ApiError('unauthenticated', 'the session is closed');
    this.token ??= await this.dependencies.tokenStorage.readToken().catch((cause: unknown) => {
      throw new ApiError('offline', 'the keychain cannot be read', { cause });
    });
    if (this.token === null) throw new ApiError('unauthenticated', 'the keychain holds no token');
    return this.token;
  }
}
