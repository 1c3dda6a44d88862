import { addMinutes } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { requestTestCode, signInWithCode } from '../support/code-sign-in.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestEmail, createTestOwner, logInTestUser, TEST_PASSWORD } from '../support/test-users.ts';

const server = useTestServer();

afterEach(() => {
  vi.useRealTimers();
});

function verifyCode(email, code) {
  return server.api.post('/auth/code/verify').send({ email, code });
}

describe('a one-time code', () => {
  it('creates an account for a new address', async () => {
    const email = createTestEmail();

    const { body } = await signInWithCode(server, email);

    expect(body).toMatchObject({ isNewUser: true, user: { email, name: '', role: 'owner', hasPassword: false } });
  });

  it('signs in to the account of a known address', async () => {
    const { user } = await createTestOwner(server);

    const { body } = await signInWithCode(server, user.email);

    expect(body).toMatchObject({ isNewUser: false, user: { id: user.id } });
  });

  it('is accepted as pasted, with separators', async () => {
    const email = createTestEmail();
    const code = await requestTestCode(server, email);

    const response = await verifyCode(email, ` ${code.slice(0, 3)}-${code.slice(3)}.\n`);

    expect(response.status).toBe(200);
  });

  it('works once, also when verified concurrently', async () => {
    const email = createTestEmail();
    const code = await requestTestCode(server, email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('is refused for another address', async () => {
    const code = await requestTestCode(server, createTestEmail());

    const response = await verifyCode(createTestEmail(), code);

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_code' } });
  });

  it.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 401 },
  ])('answers $expectedStatus after $failureCount wrong attempts', async ({ failureCount, expectedStatus }) => {
    const email = createTestEmail();
    const code = await requestTestCode(server, email);
    await Promise.all(Array.from({ length: failureCount }, () => verifyCode(email, `${code}0`)));

    const response = await verifyCode(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    { elapsedMinutes: 9, expectedStatus: 200 },
    { elapsedMinutes: 11, expectedStatus: 401 },
  ])('answers $expectedStatus after $elapsedMinutes minutes', async ({ elapsedMinutes, expectedStatus }) => {
    const email = createTestEmail();
    const code = await requestTestCode(server, email);
    vi.setSystemTime(addMinutes(Date.now(), elapsedMinutes));

    const response = await verifyCode(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('has new attempts after a resend', async () => {
    const email = createTestEmail();
    await requestTestCode(server, email);
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, 'wrong')));

    const response = await signInWithCode(server, email);

    expect(response.status).toBe(200);
  });
});

describe('the first verification of an address', () => {
  it("revokes the registrant's tokens", async () => {
    const registrant = await createTestOwner(server);

    await signInWithCode(server, registrant.user.email);

    expect((await registrant.api.get('/account')).body.code).toBe('unauthenticated');
  });

  it("clears the registrant's password", async () => {
    const { user } = await createTestOwner(server);

    await signInWithCode(server, user.email);

    const response = await server.api.post('/auth/login').send({ email: user.email, password: TEST_PASSWORD });
    expect(response.body.code).toBe('invalid_credentials');
  });

  it('keeps the password and tokens when the caller is signed in to that account', async () => {
    const firstPhone = await createTestOwner(server);
    const secondPhone = await logInTestUser(server, firstPhone);

    await signInWithCode(server, firstPhone.user.email, firstPhone.api);

    expect((await secondPhone.api.get('/account')).body.user.hasPassword).toBe(true);
  });

  it('revokes the tokens when the caller is signed in to another account', async () => {
    const registrant = await createTestOwner(server);
    const caller = await createTestOwner(server);

    await signInWithCode(server, registrant.user.email, caller.api);

    expect((await registrant.api.get('/account')).status).toBe(401);
  });
});

it('keeps the password and tokens at a later verification', async () => {
  const owner = await createTestOwner(server);
  await signInWithCode(server, owner.user.email, owner.api);

  await signInWithCode(server, owner.user.email);

  expect((await owner.api.get('/account')).body.user.hasPassword).toBe(true);
});
