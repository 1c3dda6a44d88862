import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { deleteExpiredCredentials } from '../../src/auth/expired-credentials.ts';
import { sessions } from '../../src/auth/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestEmail, createTestOwner, logInTestUser, TEST_PASSWORD } from '../support/test-users.ts';

const server = useTestServer();

function setSessionExpiry({ user }, expiresAt) {
  return server.database.update(sessions).set({ expiresAt }).where(eq(sessions.userId, user.id));
}

function selectSessions({ user }) {
  return server.database.select().from(sessions).where(eq(sessions.userId, user.id));
}

describe('login', () => {
  it('accepts the address in another case and with spaces around it', async () => {
    const { user } = await createTestOwner(server);

    const response = await server.api
      .post('/auth/login')
      .send({ email: ` ${user.email.toUpperCase()} `, password: TEST_PASSWORD });

    expect(response).toMatchObject({ status: 200, body: { user } });
  });

  it('accepts the password in another Unicode composition', async () => {
    const { user } = await createTestOwner(server, { password: 'caminhão azul'.normalize('NFC') });

    const response = await server.api
      .post('/auth/login')
      .send({ email: user.email, password: 'caminhão azul'.normalize('NFD') });

    expect(response.status).toBe(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { user } = await createTestOwner(server);

    const wrongPassword = await server.api.post('/auth/login').send({ email: user.email, password: 'wrong' });
    const unknownAddress = await server.api.post('/auth/login').send({ email: createTestEmail(), password: 'wrong' });

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
  });
});

describe('logout', () => {
  it("revokes only the caller's token", async () => {
    const firstPhone = await createTestOwner(server);
    const secondPhone = await logInTestUser(server, firstPhone);

    await firstPhone.api.post('/auth/logout').expect(204);

    expect((await firstPhone.api.get('/account')).body.code).toBe('unauthenticated');
    expect((await secondPhone.api.get('/account')).status).toBe(200);
  });
});

describe('expiry', () => {
  it('refuses an expired session', async () => {
    const owner = await createTestOwner(server);
    await setSessionExpiry(owner, addDays(Date.now(), -1));

    const response = await owner.api.get('/account');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  it('moves to 90 days after the latest request', async () => {
    const owner = await createTestOwner(server);
    await setSessionExpiry(owner, addDays(Date.now(), 1));

    await owner.api.get('/account').expect(200);

    const [{ expiresAt }] = await selectSessions(owner);
    expect(expiresAt.getTime()).toBeGreaterThan(addDays(Date.now(), 89).getTime());
  });

  it.each([
    { daysSinceExpiry: 364, expectedSessionCount: 1 },
    { daysSinceExpiry: 366, expectedSessionCount: 0 },
  ])(
    'leaves $expectedSessionCount rows after a clean-up $daysSinceExpiry days later',
    async ({ daysSinceExpiry, expectedSessionCount }) => {
      const owner = await createTestOwner(server);
      await setSessionExpiry(owner, addDays(Date.now(), -daysSinceExpiry));

      await deleteExpiredCredentials(server.database);

      expect(await selectSessions(owner)).toHaveLength(expectedSessionCount);
    },
  );
});
