import { once } from 'node:events';
import supertest from 'supertest';
import { beforeAll, expect, it } from 'vitest';
import { useTestServer } from '../test/support/test-server.ts';
import { createTestOwner } from '../test/support/test-users.ts';
import { createDevApp } from './dev-app.ts';
import { createMailOutbox } from './mail-outbox.ts';

const server = useTestServer();
const printedLines = [];
let devServer, api;

beforeAll(async () => {
  const mailer = createMailOutbox((line) => printedLines.push(line));
  devServer = createDevApp({ ...server.dependencies, mailer }, mailer).listen(0, '127.0.0.1');
  await once(devServer, 'listening');
  api = supertest(devServer);
  return () => devServer.close();
});

it.each([true, false])('sets the paid tier to %s', async (pro) => {
  const owner = await createTestOwner(server, { pro: !pro });

  await api.post('/dev/entitlement').auth(owner.token, { type: 'bearer' }).send({ pro }).expect(200);

  expect((await owner.api.get('/account')).body.entitlement.pro).toBe(pro);
});

it('serves the code of the latest mail', async () => {
  const email = 'ana@example.com';
  await api.post('/auth/code/request').send({ email }).expect(202);

  const { code } = (await api.get('/dev/mail/latest').query({ email })).body;

  expect((await api.post('/auth/code/verify').send({ email, code })).status).toBe(200);
});

it('prints the code', async () => {
  await api.post('/auth/code/request').send({ email: 'bia@example.com' }).expect(202);

  expect(printedLines.at(-1)).toMatch(/^Mail to bia@example.com: \d{6} /);
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', undefined],
])('answers the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const { headers } = await api.get('/health').set('Origin', origin);

  expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
});
