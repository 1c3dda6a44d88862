import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';
import { eraseUserStores, openUserStore } from '../storage/user-stores';
import type { SessionDependencies } from './session-dependencies';
import { getSessionState, type SessionState, type StoredSession } from './session-state';
import { type SignOutReason, UserSession } from './user-session';

const SESSION_KEY = 'session';

export interface SessionSnapshot {
  state: SessionState;
  /** The last session stays here after it ends, because its screens render once more before they unmount. */
  session: UserSession | null;
}

/** Opens and ends the user's session, and keeps the keychain and the stored account in step with it. */
export class SessionLifecycle {
  readonly snapshotStore: StoreApi<SessionSnapshot> = createStore<SessionSnapshot>(() => ({
    state: { status: 'loading' },
    session: null,
  }));
  private current: { session: UserSession; token: string | null; stored: StoredSession } | null = null;
  /** Outlives an archived driver's session, in memory only, so that they can still delete their account. */
  private revokedLogin: { userId: string; token: string | null } | null = null;

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly deviceStore: KeyValueStore,
    private readonly onOpened: (session: UserSession) => void,
  ) {}

  getSession(): UserSession {
    if (!this.current) throw new Error('no user is signed in');
    return this.current.session;
  }

  getToken(): string | null {
    return this.current?.token ?? null;
  }

  getRevokedToken(): string | null {
    return this.revokedLogin?.token ?? null;
  }

  async restore(): Promise<void> {
    const stored = readJson<StoredSession>(this.deviceStore, SESSION_KEY);
    if (!stored) return this.snapshotStore.setState({ state: { status: 'signedOut', reason: null } });
    // undefined: the keychain is unreadable for now, as on a phone that was not unlocked since it started.
    const token = await this.dependencies.tokenStorage.readToken().catch(() => undefined);
    if (token === null) await this.end('expired');
    else this.open(stored, token ?? null);
  }

  async begin(stored: StoredSession, token: string): Promise<void> {
    // Removed first, so that a kill cannot pair one user's account with another's token.
    this.deviceStore.remove(SESSION_KEY);
    await this.dependencies.tokenStorage.writeToken(token);
    this.open(stored, token);
  }

  /** Ignored when `session` has ended since its request began. */
  update(session: UserSession, changes: Partial<StoredSession>): void {
    if (this.current?.session !== session) return;
    const previousAccount = session.getAccount();
    const stored = { ...this.current.stored, account: previousAccount, ...changes };
    if (stored.account.user.ownerId !== previousAccount.user.ownerId) return this.reopenInFleet(stored);

    writeJson(this.deviceStore, SESSION_KEY, stored);
    this.current.stored = stored;
    if (JSON.stringify(stored.account) !== JSON.stringify(previousAccount))
      session.accountStore.setState(stored.account);
    const state = getSessionState(stored);
    if (!shallow(state, this.snapshotStore.getState().state)) this.snapshotStore.setState({ state });
  }

  /**
   * Only `deleted` erases the user's data. The server's copies, which can be pulled again, are dropped on `revoked` and
   * on a sign-out with nothing pending; the outbox and the queues stay.
   */
  async end(reason: SignOutReason | null): Promise<void> {
    const { keyValueStorage, fileStorage, tokenStorage } = this.dependencies;
    const userId = this.current?.session.userId ?? this.revokedLogin?.userId;
    this.revokedLogin = userId && reason === 'revoked' ? { userId, token: this.getToken() } : null;
    const isFullySynced = this.current?.session.records.outbox.list().length === 0;
    const dropsRecords = reason === 'revoked' || (reason === null && isFullySynced);
    this.current?.session.close();
    this.current = null;
    // Erased before the stored session is, so that after a kill the server's answer repeats the erasure.
    if (userId && reason === 'deleted') eraseUserStores(keyValueStorage, userId);
    if (userId && dropsRecords) openUserStore(keyValueStorage, userId, 'records').clearAll();
    try {
      if (userId && reason === 'deleted') await fileStorage.deleteDirectory(userId);
    } finally {
      this.deviceStore.remove(SESSION_KEY);
      this.snapshotStore.setState({ state: { status: 'signedOut', reason } });
    }
    // A token without a stored session is never read, so a keychain failure does not block signing out.
    await tokenStorage.deleteToken().catch(() => undefined);
  }

  private reopenInFleet(stored: StoredSession): void {
    this.current?.session.close();
    openUserStore(this.dependencies.keyValueStorage, stored.account.user.id, 'records').clearAll();
    this.open({ ...stored, hasInvite: false }, this.getToken());
  }

  private open(stored: StoredSession, token: string | null): void {
    this.current?.session.close();
    const onEnded = (reason: SignOutReason): void => void this.end(reason);
    const session = new UserSession(this.dependencies, { account: stored.account, token, onEnded });
    writeJson(this.deviceStore, SESSION_KEY, stored);
    this.current = { session, token, stored };
    this.revokedLogin = null;
    this.onOpened(session);
    session.sync.start(this.dependencies.connectivity);
    this.snapshotStore.setState({ state: getSessionState(stored), session });
  }
}
