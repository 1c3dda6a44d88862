import type { StoreApi } from 'zustand/vanilla';
import { type ApiClient, createApiClient, type RequestBody, type ResponseBody } from '@/api/api-client';
import { ApiError, hasApiErrorCode } from '@/api/api-error';
import { addMessageStep } from '../assistant/message-queue';
import { type CityState, createCityStore } from '../cities/city-store';
import { addMediaStep } from '../media/upload-queue';
import {
  createDevicePreferences,
  type DevicePreferences,
  type PreferenceStore,
} from '../preferences/preference-stores';
import { guardWrites } from '../storage/user-stores';
import type { SessionDependencies } from './session-dependencies';
import { SessionLifecycle, type SessionSnapshot } from './session-lifecycle';
import { createProvisionalAccount } from './session-state';
import type { UserSession } from './user-session';

const ACCOUNT_REFRESH_INTERVAL_MS = 120_000;

/** `hasInvite` holds the user in the `onboarding` state until `acceptInvite` or `skipInvite`. */
type WithInvite<Body> = Body & { hasInvite?: boolean };
type CodeVerification = WithInvite<RequestBody<'verifyCode'>> & { isPasswordReset?: boolean };

/** Methods that need the server reject with an `ApiError`. */
export interface SessionController {
  snapshotStore: StoreApi<SessionSnapshot>;
  preferenceStore: PreferenceStore<DevicePreferences>;
  cityStore: StoreApi<CityState>;
  /** Leaves the `loading` state, without the network. Call it once at launch. */
  restore(): Promise<void>;
  signUp(request: WithInvite<RequestBody<'signUp'>>): Promise<void>;
  logIn(request: WithInvite<RequestBody<'logIn'>>): Promise<void>;
  requestCode(request: RequestBody<'requestCode'>): Promise<void>;
  verifyCode(request: CodeVerification): Promise<void>;
  /** Returns a signed-in owner to the invite step. */
  beginInvite(): void;
  acceptInvite(inviteCode: string): Promise<void>;
  skipInvite(): void;
  skipPassword(): void;
  updateAccount(changes: RequestBody<'updateAccount'>): Promise<void>;
  refreshAccount(): Promise<void>;
  /** Works offline. Pending changes wait for this user's next sign-in. */
  signOut(): Promise<void>;
  /** Also works while signed out with the reason `revoked`. */
  deleteAccount(): Promise<void>;
}

export function createSessionController(dependencies: SessionDependencies): SessionController {
  const { apiUrl, fetch, keyValueStorage } = dependencies;
  const deviceStore = guardWrites(keyValueStorage.openStore('device', { recoverOnError: true }));
  const createClient = (token: string | null): ApiClient =>
    createApiClient({ apiUrl, fetch, getToken: () => Promise.resolve(token) });
  const publicApi = createClient(null);
  const cityStore = createCityStore(keyValueStorage.openStore('cities'), publicApi);
  const lifecycle = new SessionLifecycle(dependencies, deviceStore, addSessionSteps);

  function addSessionSteps(session: UserSession): void {
    let refreshedAtMs = -Infinity;
    session.sync.addStep('account', async () => {
      if (Math.abs(session.clock.getDeviceTimeMs() - refreshedAtMs) < ACCOUNT_REFRESH_INTERVAL_MS) return;
      await refreshAccount(session);
      refreshedAtMs = session.clock.getDeviceTimeMs();
    });
    // Not awaited: the first download must not delay the queues behind it.
    session.sync.addStep('cities', async () => void cityStore.getState().loadCities());
    addMessageStep(session, () => refreshAccount(session));
    addMediaStep(session);
  }

  async function refreshAccount(session: UserSession): Promise<void> {
    const accountBefore = session.getAccount();
    const account = await session.api.getAccount();
    // An update that finished in the meantime is newer than this answer.
    if (session.getAccount() === accountBefore) lifecycle.update(session, { account });
  }

  async function beginSession(
    { token, user }: ResponseBody<'logIn'>,
    hasInvite = false,
    offersPassword = false,
  ): Promise<void> {
    const account = await createClient(token)
      .getAccount()
      .catch(() => createProvisionalAccount(user));
    await lifecycle.begin({ account, hasInvite, offersPassword }, token);
  }

  async function verifyCode({ hasInvite, isPasswordReset = false, ...body }: CodeVerification): Promise<void> {
    // With the current token, if any: verifying one's own address must not revoke the other phones.
    const response = await createClient(lifecycle.getToken()).verifyCode(body);
    // The first verification of an address clears its password, so the user may have just lost one.
    const lacksPassword = !response.isNewUser && !response.user.hasPassword;
    await beginSession(response, hasInvite, isPasswordReset || lacksPassword);
  }

  async function acceptInvite(inviteCode: string): Promise<void> {
    const session = lifecycle.getSession();
    const { pendingCount } = session.sync.statusStore.getState();
    if (pendingCount > 0) throw new ApiError('account_not_empty', `pendingCount must be 0, found ${pendingCount}`);
    const { user } = await session.api.acceptInvite({ inviteCode });
    const account = await session.api.getAccount().catch(() => createProvisionalAccount(user));
    lifecycle.update(session, { account });
  }

  async function signOut(): Promise<void> {
    const token = lifecycle.getToken();
    await lifecycle.end(null);
    // Not awaited, and allowed to fail: the token is gone from the phone either way.
    if (token)
      void createClient(token)
        .logOut()
        .catch(() => undefined);
  }

  async function deleteAccount(): Promise<void> {
    const revokedToken = lifecycle.getRevokedToken();
    try {
      await (revokedToken ? createClient(revokedToken) : lifecycle.getSession().api).deleteAccount();
    } catch (error) {
      // `account_deleted` answers a retry whose first attempt succeeded. An open session has already ended on it.
      if (!hasApiErrorCode(error, 'account_deleted')) throw error;
      if (!revokedToken) return;
    }
    await lifecycle.end('deleted');
  }

  return {
    snapshotStore: lifecycle.snapshotStore,
    preferenceStore: createDevicePreferences(deviceStore),
    cityStore,
    restore: () => lifecycle.restore(),
    signUp: async ({ hasInvite, ...body }) => beginSession(await publicApi.signUp(body), hasInvite),
    logIn: async ({ hasInvite, ...body }) => beginSession(await publicApi.logIn(body), hasInvite),
    requestCode: publicApi.requestCode,
    verifyCode,
    beginInvite: () => lifecycle.update(lifecycle.getSession(), { hasInvite: true }),
    acceptInvite,
    skipInvite: () => lifecycle.update(lifecycle.getSession(), { hasInvite: false }),
    skipPassword: () => lifecycle.update(lifecycle.getSession(), { offersPassword: false }),
    async updateAccount(changes) {
      const session = lifecycle.getSession();
      const account = await session.api.updateAccount(changes);
      lifecycle.update(session, changes.password ? { account, offersPassword: false } : { account });
      session.sync.requestSync();
    },
    async refreshAccount() {
      const session = lifecycle.getSession();
      await refreshAccount(session);
      // An upgrade lets changes that met the plan's limit through.
      session.sync.requestSync();
    },
    signOut,
    deleteAccount,
  };
}
