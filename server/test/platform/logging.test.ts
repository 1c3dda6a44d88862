import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { startServerForTest } from '../support/test-server.ts';
import { createTestOwner, TEST_PASSWORD } from '../support/test-users.ts';

async function startLoggingServer() {
  const logLines = [];
  const server = await startServerForTest({ logger: createLogger('trace', { write: (line) => logLines.push(line) }) });
  return { ...server, readLog: () => logLines.join('') };
}

async function causeQueryFailure(server) {
  await server.database.execute(sql`alter table users add constraint always_fails check (false)`);
  return server.api.post('/auth/signup').send({ name: 'Ana', email: 'ana@example.com', password: TEST_PASSWORD });
}

it('logs the route and status of a request without its token, parameters or body', async () => {
  const server = await startLoggingServer();
  const { token, user, api } = await createTestOwner(server);

  await api.get('/media/secret-key?secret-query').expect(404);

  await expect.poll(server.readLog).toContain('"route":"/media/:key","status":404');
  for (const secret of [token, user.email, TEST_PASSWORD, 'secret-']) expect(server.readLog()).not.toContain(secret);
});

it('logs the cause of a failed query without its parameters', async () => {
  const server = await startLoggingServer();

  await causeQueryFailure(server);

  expect(server.readLog()).toContain('always_fails');
  expect(server.readLog()).not.toMatch(/ana@example|argon2id/);
});

it('tells the client nothing about the cause of a failed query', async () => {
  const server = await startLoggingServer();

  const { status, body } = await causeQueryFailure(server);

  expect(status).toBe(500);
  expect(body).toEqual({ code: 'internal_error', message: 'The server failed to handle the request' });
});
