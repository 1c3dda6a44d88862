import { expect, it } from 'vitest';
import { findTablesContaining } from '../support/database-dump.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestEmail, createTestOwner, TEST_PASSWORD } from '../support/test-users.ts';

const server = useTestServer();

function signUp(email) {
  return server.api.post('/auth/signup').send({ name: 'Ana', email, password: TEST_PASSWORD });
}

it('creates an owner with a trimmed name and a lower-case address', async () => {
  const { user } = await createTestOwner(server, {
    name: ' Ana ',
    email: ' Ana@Example.COM ',
    timeZone: 'America/Manaus',
  });

  expect(user).toMatchObject({
    name: 'Ana',
    email: 'ana@example.com',
    role: 'owner',
    ownerId: null,
    timeZone: 'America/Manaus',
    hasPassword: true,
  });
});

it("creates the owner's own driver record", async () => {
  const { user, api } = await createTestOwner(server, { name: 'Ana' });

  const { body } = await api.get('/sync');

  expect(body.records.filter(({ type }) => type === 'driver')).toMatchObject([
    { id: user.driverId, data: { name: 'Ana', userId: user.id, inviteCode: null } },
  ]);
});

it('refuses an address that differs from a registered one only in case', async () => {
  const { user } = await createTestOwner(server);

  const response = await signUp(user.email.toUpperCase());

  expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

it('creates one account from concurrent sign-ups with one address', async () => {
  const email = createTestEmail();

  const responses = await Promise.all([signUp(email), signUp(email), signUp(email)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

it('stores neither the password nor the token', async () => {
  const { token } = await createTestOwner(server);

  expect(await findTablesContaining(server, TEST_PASSWORD)).toEqual([]);
  expect(await findTablesContaining(server, token)).toEqual([]);
});

it('hashes the password with argon2id', async () => {
  await createTestOwner(server);

  expect(await findTablesContaining(server, '$argon2id$')).toEqual(['users']);
});
