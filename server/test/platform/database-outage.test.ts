import { afterEach, beforeEach, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { startTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };
let proxy, server, owner;

beforeEach(async () => {
  proxy = await startDatabaseProxy(await createTestDatabase());
  server = await startTestServer({ databaseUrl: proxy.databaseUrl });
  owner = await createTestOwner(server, { name: 'Ana' });
});

afterEach(async () => {
  await server.stop();
  proxy.stop();
});

it('passes the health check while the database answers', async () => {
  expect(await server.api.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('fails the health check during an outage', async () => {
  proxy.stop();

  expect(await server.api.get('/health')).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('answers a valid token with 503, not 401, during an outage', async () => {
  proxy.stop();

  expect(await owner.api.get('/account')).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('serves again once the database is back', async () => {
  proxy.stop();
  await owner.api.get('/account').expect(503);

  await proxy.restart();

  await expect.poll(async () => (await owner.api.get('/account')).status, { timeout: 20_000 }).toBe(200);
});

it('rolls back a transaction that loses its connection', async () => {
  proxy.fatalStatement = 'update "fleets"';

  const response = await owner.api.patch('/account').send({ name: 'Bia' });

  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  expect((await owner.api.get('/account')).body.user.name).toBe('Ana');
});

it('frees the pool slot of a transaction that loses its connection at BEGIN', async () => {
  proxy.fatalStatement = 'begin';

  await owner.api.patch('/account').send({ name: 'Bia' }).expect(503);

  const { totalCount, idleCount } = server.database.$client;
  expect(totalCount - idleCount).toBe(0);
});

it('names DATABASE_URL and its address without the password when start-up finds no database', async () => {
  proxy.stop();
  const databaseUrl = Object.assign(new URL(proxy.databaseUrl), { password: 'secret-password' });

  const { message } = await migrateDatabase(databaseUrl.href).catch((error) => error);

  expect(message).toContain(`${databaseUrl.host}${databaseUrl.pathname} (DATABASE_URL)`);
  expect(message).not.toContain('secret-password');
});
