import { addMinutes } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { signInWithCode } from '../support/code-sign-in.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAuthenticatedClient,
  createTestDriver,
  createTestEmail,
  createTestOwner,
  logInTestUser,
  TEST_PASSWORD,
} from '../support/test-users.ts';

const server = useTestServer();
const NEW_PASSWORD = 'another long password';

afterEach(() => {
  vi.useRealTimers();
});

it("renames the user's own driver record with the user", async () => {
  const { user, api } = await createTestOwner(server);
  const { cursor } = (await api.get('/sync')).body;

  const { body } = await api.patch('/account').send({ name: 'Bia Souza' });

  expect(body.user.name).toBe('Bia Souza');
  const { records } = (await api.get('/sync').query({ since: cursor })).body;
  expect(records).toMatchObject([{ type: 'driver', id: user.driverId, data: { name: 'Bia Souza' } }]);
});

describe('the time zone', () => {
  it("applies to the owner's drivers", async () => {
    const owner = await createTestOwner(server, { pro: true });
    const driver = await createTestDriver(server, owner);

    await owner.api.patch('/account').send({ timeZone: 'America/Cuiaba' }).expect(200);

    expect((await driver.api.get('/account')).body.user.timeZone).toBe('America/Cuiaba');
  });

  it('cannot be changed by a driver', async () => {
    const driver = await createTestDriver(server, await createTestOwner(server, { pro: true }));

    const response = await driver.api.patch('/account').send({ timeZone: 'America/Cuiaba' });

    expect(response.body.code).toBe('forbidden');
  });
});

describe('a password change', () => {
  const passwordChange = { password: NEW_PASSWORD, currentPassword: TEST_PASSWORD };

  it('replaces the password', async () => {
    const owner = await createTestOwner(server);

    await owner.api.patch('/account').send(passwordChange).expect(200);

    await expect(logInTestUser(server, owner, NEW_PASSWORD)).resolves.toHaveProperty('token');
    await expect(logInTestUser(server, owner, TEST_PASSWORD)).rejects.toThrow('401');
  });

  it("revokes every session but the caller's", async () => {
    const firstPhone = await createTestOwner(server);
    const secondPhone = await logInTestUser(server, firstPhone);

    await firstPhone.api.patch('/account').send(passwordChange).expect(200);

    expect((await firstPhone.api.get('/account')).status).toBe(200);
    expect((await secondPhone.api.get('/account')).body.code).toBe('unauthenticated');
  });

  it.each(['wrong', undefined])('changes nothing when currentPassword is %s', async (currentPassword) => {
    const { api } = await createTestOwner(server, { name: 'Ana' });

    const response = await api.patch('/account').send({ name: 'Bia', password: NEW_PASSWORD, currentPassword });

    expect(response.body.code).toBe('invalid_credentials');
    expect((await api.get('/account')).body.user.name).toBe('Ana');
  });

  it('needs no current password when the account has none', async () => {
    const { token } = (await signInWithCode(server, createTestEmail())).body;
    vi.setSystemTime(addMinutes(Date.now(), 60));

    const { body } = await createAuthenticatedClient(server, token).patch('/account').send({ password: NEW_PASSWORD });

    expect(body.user.hasPassword).toBe(true);
  });

  it.each([
    { elapsedMinutes: 25, expectedStatus: 200 },
    { elapsedMinutes: 35, expectedStatus: 401 },
  ])(
    'without the current password answers $expectedStatus $elapsedMinutes minutes after a code sign-in',
    async ({ elapsedMinutes, expectedStatus }) => {
      const owner = await createTestOwner(server);
      const { token } = (await signInWithCode(server, owner.user.email, owner.api)).body;
      vi.setSystemTime(addMinutes(Date.now(), elapsedMinutes));

      const response = await createAuthenticatedClient(server, token)
        .patch('/account')
        .send({ password: NEW_PASSWORD });

      expect(response.status).toBe(expectedStatus);
    },
  );
});
