import { buildAccount, createErrorResponse, createFakeApi } from '@test/fake-api';
import { buildCategory, buildEntry, buildTrip } from '@test/record-builders';
import { createSignedInPhone, FUEL_INPUT, TEST_CREDENTIALS } from '@test/signed-in-phone';
import { createSimulatedPhone } from '@test/simulated-phone';
import { deleteRecord } from '../commands/delete-record';
import { saveRecord } from '../commands/save-record';

const DRIVER_ACCOUNT = buildAccount({ role: 'driver', ownerId: 'user-2' });
const SIGN_UP = { ...TEST_CREDENTIALS, name: 'João' };

function createNewPhone(account = buildAccount()) {
  const api = createFakeApi(account);
  return { api, phone: createSimulatedPhone({ apiUrl: 'http://api.test', fetch: api.fetch }) };
}

async function createPhoneWithPendingEntry(account = buildAccount()) {
  const context = await createSignedInPhone({ trip: [buildTrip()] }, account);
  saveRecord(context.session, 'entry', FUEL_INPUT);
  return context;
}

describe('launch', () => {
  it('is signed out on a new install, even with a token left in the keychain', async () => {
    const { phone } = createNewPhone();
    await phone.tokenStorage.writeToken('left-over');

    await phone.controller.restore();

    expect(phone.getState()).toEqual({ status: 'signedOut', reason: null });
  });

  it('restores the session and its records without a request', async () => {
    const { api, phone } = await createSignedInPhone({ entry: [buildEntry()] });

    await phone.restart();

    expect([phone.getState().status, phone.session.records.listEntries().length]).toEqual(['signedIn', 1]);
    expect(api.requests).toEqual([]);
  });

  it('stays signed in through a keychain error, and syncs once it can be read', async () => {
    const { phone } = await createPhoneWithPendingEntry();
    const readToken = jest.spyOn(phone.tokenStorage, 'readToken').mockRejectedValue(new Error('locked'));
    await phone.restart();
    await phone.sync();

    readToken.mockRestore();
    await phone.sync();

    expect([phone.getState().status, phone.getSyncStatus().pendingCount]).toEqual(['signedIn', 0]);
  });
});

describe('onboarding', () => {
  it('signs in when the connection drops right after sign-up', async () => {
    const { api, phone } = createNewPhone();
    delete api.handlers['GET /account'];

    await phone.controller.signUp(SIGN_UP);

    expect(phone.getState()).toEqual({ status: 'signedIn' });
  });

  it('holds a user with an invite, also across a restart', async () => {
    const { phone } = createNewPhone();

    await phone.controller.signUp({ ...SIGN_UP, hasInvite: true });
    await phone.restart();

    expect(phone.getState()).toEqual({ status: 'onboarding', step: 'invite' });
  });

  it('holds a user without a name until they give one', async () => {
    const { api, phone } = createNewPhone(buildAccount({ name: '' }));
    api.handlers['PATCH /account'] = () => buildAccount();
    await phone.controller.verifyCode({ email: TEST_CREDENTIALS.email, code: '123456' });
    const stateBefore = phone.getState();

    await phone.controller.updateAccount({ name: 'João' });

    expect([stateBefore, phone.getState()]).toEqual([{ status: 'onboarding', step: 'name' }, { status: 'signedIn' }]);
  });

  it("drops the account's own records when it joins a fleet", async () => {
    const { api, phone } = await createSignedInPhone({ category: [buildCategory()] });
    api.handlers['POST /auth/invite'] = () => (api.account = DRIVER_ACCOUNT);

    await phone.controller.acceptInvite('ABCDEFGHJK');

    expect([phone.session.getAccount().user.role, phone.session.records.listRecords('category')]).toEqual([
      'driver',
      [],
    ]);
  });

  it('refuses an invite while changes are pending', async () => {
    const { phone } = await createPhoneWithPendingEntry();

    await expect(phone.controller.acceptInvite('ABCDEFGHJK')).rejects.toMatchObject({ code: 'account_not_empty' });
  });
});

describe('end of a session', () => {
  it("keeps pending changes for that user's next sign-in", async () => {
    const { phone } = await createPhoneWithPendingEntry();

    await phone.controller.signOut();
    await phone.controller.logIn(TEST_CREDENTIALS);

    expect(phone.getSyncStatus().pendingCount).toBe(1);
  });

  it('leaves no synced record behind after a sign-out with nothing pending', async () => {
    const { phone } = await createSignedInPhone({ entry: [buildEntry()] });

    await phone.controller.signOut();

    expect(phone.storage.getContents()['user-1.records']).toBeUndefined();
  });

  it("shows another user none of the first user's records", async () => {
    const { api, phone } = await createPhoneWithPendingEntry();
    await phone.controller.signOut();
    api.account = buildAccount({ id: 'user-2' });

    await phone.controller.logIn(TEST_CREDENTIALS);

    expect(phone.session.records.listEntries()).toEqual([]);
  });

  it('erases nothing when the token has expired', async () => {
    const { api, phone } = await createPhoneWithPendingEntry();
    api.handlers['GET /sync'] = () => createErrorResponse(401, 'unauthenticated');

    await phone.sync();

    expect(phone.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
    expect(Object.keys(phone.storage.getContents())).toEqual(
      expect.arrayContaining(['user-1.outbox', 'user-1.records']),
    );
  });

  it.each([
    ['this phone deletes the account', (phone) => phone.controller.deleteAccount()],
    ['the server answers account_deleted', (phone) => phone.sync()],
  ])('erases every store, file and token when %s', async (_name, act) => {
    const { api, phone, session } = await createPhoneWithPendingEntry();
    session.openStore('messages').set('message-1', '{}');
    await phone.fileStorage.writeFile('user-1/receipt.jpg', new Uint8Array());
    api.handlers['DELETE /account'] = () => new Response(null, { status: 204 });
    api.handlers['GET /sync'] = () => createErrorResponse(401, 'account_deleted');

    await act(phone);
    await new Promise(setImmediate);

    expect(phone.getState()).toEqual({ status: 'signedOut', reason: 'deleted' });
    expect(phone.storage.getContents()).toEqual({});
    expect(await phone.fileStorage.getFileUri('user-1/receipt.jpg')).toBeNull();
    expect(await phone.tokenStorage.readToken()).toBeNull();
  });

  it('stores nothing from a response that arrives after the deletion', async () => {
    const { api, phone } = await createSignedInPhone();
    api.putRecords('entry', buildEntry());
    api.handlers['DELETE /account'] = () => new Response(null, { status: 204 });
    const answerPull = api.handlers['GET /sync'];
    api.handlers['GET /sync'] = (request) => phone.controller.deleteAccount().then(() => answerPull(request));

    await phone.sync();

    expect(phone.storage.getContents()).toEqual({});
  });

  it("pushes an archived driver's entries, then drops the fleet's records", async () => {
    const { api, phone } = await createPhoneWithPendingEntry(DRIVER_ACCOUNT);
    api.handlers['GET /sync'] = () => createErrorResponse(403, 'access_revoked');

    await phone.sync();

    expect(api.pushes.flat().map(({ id }) => id)).toEqual(['entry-1']);
    expect(phone.getState()).toEqual({ status: 'signedOut', reason: 'revoked' });
    expect(phone.storage.getContents()['user-1.records']).toBeUndefined();
  });

  it("erases an archived driver's stores when they delete their account after the sign-out", async () => {
    const { api, phone } = await createPhoneWithPendingEntry(DRIVER_ACCOUNT);
    api.handlers['GET /sync'] = () => createErrorResponse(403, 'access_revoked');
    api.handlers['DELETE /account'] = () => new Response(null, { status: 204 });
    await phone.sync();

    await phone.controller.deleteAccount();

    expect(Object.keys(phone.storage.getContents()).filter((id) => id.startsWith('user-1.'))).toEqual([]);
  });

  it('keeps an archived driver signed in while a delete waits for its Undo to expire', async () => {
    const { api, phone } = await createPhoneWithPendingEntry(DRIVER_ACCOUNT);
    api.handlers['GET /sync'] = () => createErrorResponse(403, 'access_revoked');
    deleteRecord(phone.session, 'entry', 'entry-1');

    await phone.sync();

    expect(phone.getState().status).toBe('signedIn');
  });

  it('keeps an archived driver signed in while their push fails', async () => {
    const { api, phone } = await createPhoneWithPendingEntry(DRIVER_ACCOUNT);
    api.handlers['GET /sync'] = () => createErrorResponse(403, 'access_revoked');
    delete api.handlers['POST /sync'];

    await phone.sync();

    expect(phone.getState().status).toBe('signedIn');
  });
});

describe('stored data', () => {
  it('refreshes the account during a later sync', async () => {
    const { api, phone, session } = await createSignedInPhone();
    api.account = buildAccount({}, { entitlement: { pro: true, expiresAt: null } });
    phone.clockSkewMs = 120_000;

    await phone.sync();

    expect(session.getAccount().entitlement.pro).toBe(true);
  });

  it('has the cities without a request after a restart', async () => {
    const { api, phone } = createNewPhone();
    const cities = [{ name: 'Sorriso', state: 'MT', lat: -12.54, lng: -55.72 }];
    api.handlers['GET /cities'] = () => ({ cities });
    await phone.controller.cityStore.getState().loadCities();
    await phone.restart();

    await phone.controller.cityStore.getState().loadCities();

    expect([phone.controller.cityStore.getState().cities, api.requests]).toEqual([cities, ['GET /cities']]);
  });

  it('keeps the preferences across a restart', async () => {
    const { phone, session } = await createSignedInPhone();
    phone.controller.preferenceStore.getState().setPreferences({ theme: 'dark' });
    session.preferenceStore.getState().setPreferences({ lastCategoryId: 'toll' });

    await phone.restart();

    expect(phone.controller.preferenceStore.getState()).toMatchObject({ theme: 'dark', language: 'system' });
    expect(phone.session.preferenceStore.getState().lastCategoryId).toBe('toll');
  });
});
