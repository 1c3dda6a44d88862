import { addMinutes } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { findTablesContaining } from '../support/database-dump.ts';
import { startServerForTest, useTestServer } from '../support/test-server.ts';
import { createTestEmail, createTestOwner, TEST_PASSWORD } from '../support/test-users.ts';

const server = useTestServer();

afterEach(() => {
  vi.useRealTimers();
});

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

function logIn({ user }, password, api = server.api) {
  return api.post('/auth/login').send({ email: user.email, password });
}

describe('password attempts', () => {
  it('are refused after 10 failures, even with the right password', async () => {
    const owner = await createTestOwner(server);
    await repeatRequest(10, () => logIn(owner, 'wrong').expect(401));

    const response = await logIn(owner, TEST_PASSWORD);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('are allowed again after 15 minutes', async () => {
    const owner = await createTestOwner(server);
    await repeatRequest(11, () => logIn(owner, 'wrong'));
    vi.setSystemTime(addMinutes(Date.now(), 16));

    expect((await logIn(owner, TEST_PASSWORD)).status).toBe(200);
  });

  it('are counted from zero after a success', async () => {
    const owner = await createTestOwner(server);
    await repeatRequest(9, () => logIn(owner, 'wrong'));
    await logIn(owner, TEST_PASSWORD).expect(200);

    expect((await logIn(owner, 'wrong')).status).toBe(401);
  });

  it('are counted across server processes', async () => {
    const secondServer = await startServerForTest({ databaseUrl: server.databaseUrl });
    const owner = await createTestOwner(server);
    await repeatRequest(10, () => logIn(owner, 'wrong'));

    expect((await logIn(owner, 'wrong', secondServer.api)).status).toBe(429);
  });
});

describe('code requests', () => {
  it('send at most 5 mails an hour to one address', async () => {
    const email = createTestEmail();

    await repeatRequest(8, () => server.api.post('/auth/code/request').send({ email }));

    expect(server.sentMails.filter(({ to }) => to === email)).toHaveLength(5);
  });

  it('store neither the e-mail address nor the IP address', async () => {
    const email = createTestEmail();

    await server.api.post('/auth/code/request').send({ email }).expect(202);

    expect(await findTablesContaining(server, email)).toEqual([]);
    expect(await findTablesContaining(server, '127.0.0.1')).toEqual([]);
  });
});

it('refuses the eleventh invite attempt of a user', async () => {
  const { api } = await createTestOwner(server);
  const acceptInvite = () => api.post('/auth/invite').send({ inviteCode: 'AAAAAAAAAA' });
  await repeatRequest(10, () => acceptInvite().expect(401));

  expect((await acceptInvite()).status).toBe(429);
});

it.each([
  { trustedProxyCount: 0, expectedStatus: 429 },
  { trustedProxyCount: 1, expectedStatus: 201 },
])(
  'answers $expectedStatus to a sign-up from another forwarded address with $trustedProxyCount trusted proxies',
  async ({ trustedProxyCount, expectedStatus }) => {
    const { api } = await startServerForTest({ settings: { trustedProxyCount, signUpsPerIpPerHour: 1 } });
    const signUpFrom = (ipAddress) =>
      api
        .post('/auth/signup')
        .set('X-Forwarded-For', ipAddress)
        .send({ name: 'Ana', email: createTestEmail(), password: TEST_PASSWORD });
    await signUpFrom('192.0.2.1').expect(201);

    expect((await signUpFrom('192.0.2.2')).status).toBe(expectedStatus);
  },
);
