import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

const oversizedJson = JSON.stringify({ email: 'a'.repeat(200_000) });

it.each([
  ['truncated JSON', {}, '{"email":', 400, 'body: is not a valid JSON object'],
  ['a JSON string', {}, '"text"', 400, 'body: is not a valid JSON object'],
  ['a missing field', {}, '{"email":"ana@example.com"}', 400, 'password: '],
  ['another content type', { 'Content-Type': 'text/plain' }, 'text', 400, 'body: '],
  ['an unknown charset', { 'Content-Type': 'application/json; charset=latin9' }, '{}', 400, 'charset'],
  ['an unknown encoding', { 'Content-Encoding': 'rot13' }, '{}', 400, 'encoding'],
  ['damaged gzip data', { 'Content-Encoding': 'gzip' }, '{}', 400, 'header check'],
  ['an oversized body', {}, oversizedJson, 413, 'body: exceeds 102400 bytes'],
  ['an oversized gzip body', { 'Content-Encoding': 'gzip' }, gzipSync(oversizedJson), 413, 'body: exceeds'],
])('names the cause when it refuses %s', async (_description, headers, body, expectedStatus, expectedMessage) => {
  const response = await server.api
    .post('/auth/login')
    .set({ 'Content-Type': 'application/json', ...headers })
    .serialize((rawBody) => rawBody)
    .send(body);

  expect(response).toMatchObject({
    status: expectedStatus,
    body: { message: expect.stringContaining(expectedMessage) },
  });
});

it('refuses a path parameter with a broken escape', async () => {
  const { api } = await createTestOwner(server);

  expect(await api.get('/media/%E0%A4%A')).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it('answers an unknown path in the common error shape', async () => {
  const { body } = await server.api.get('/unknown').expect(404);

  expect(body).toEqual({ code: 'not_found', message: 'No endpoint matches GET /unknown' });
});

it('compresses a large response', async () => {
  const { api } = await createTestOwner(server);

  const { headers } = await api.get('/cities').set('Accept-Encoding', 'gzip');

  expect(headers['content-encoding']).toBe('gzip');
});

it('forbids caching and content sniffing of account data', async () => {
  const { api } = await createTestOwner(server);

  const { headers } = await api.get('/account');

  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
});

it.each([
  ['post', '/dev/entitlement'],
  ['get', '/dev/mail/latest'],
])('has no %s %s outside the development entry', async (method, path) => {
  const { api } = await createTestOwner(server);

  expect((await api[method](path).send({ pro: true })).status).toBe(404);
});
