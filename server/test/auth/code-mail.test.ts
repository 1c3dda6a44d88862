import { afterEach, beforeEach, expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { startTestServer } from '../support/test-server.ts';

const email = 'ana@example.com';
let smtp, server;

beforeEach(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ mailer: createSmtpMailer(smtp.url, 'Trecho <no-reply@example.com>') });
});

afterEach(() => Promise.all([server.stop(), smtp.stop()]));

function requestCode(language) {
  return server.api.post('/auth/code/request').send({ email, language });
}

function verifyMailedCode() {
  const [, code] = smtp.messages.at(-1).raw.match(/Your Trecho sign-in code is (\d{6})/);
  return server.api.post('/auth/code/verify').send({ email, code });
}

it('delivers a code that signs in', async () => {
  await requestCode('en').expect(202);

  const response = await verifyMailedCode();

  expect(response.body.user.email).toBe(email);
});

it('sends plain text from the configured sender to the requested address alone', async () => {
  await requestCode('en').expect(202);

  expect(smtp.messages).toEqual([{ recipients: [email], raw: expect.stringContaining('Content-Type: text/plain') }]);
  expect(smtp.messages[0].raw).toContain('From: Trecho <no-reply@example.com>');
});

it('writes in Portuguese by default', async () => {
  await requestCode(undefined).expect(202);

  expect(smtp.messages[0].raw).toContain('Digite-o no aplicativo');
});

it('answers 503 while the mail server is down, without counting towards the limit of the address', async () => {
  await smtp.stop();

  for (let requestIndex = 0; requestIndex < 7; requestIndex++) {
    expect(await requestCode('en')).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  }
});

it('keeps the previous code valid when a resend fails', async () => {
  await requestCode('en').expect(202);
  await smtp.stop();
  await requestCode('en').expect(503);

  const response = await verifyMailedCode();

  expect(response.status).toBe(200);
});

it('delivers again once the mail server is back', async () => {
  await smtp.stop();
  await requestCode('en').expect(503);
  smtp = await startSmtpServer(Number(new URL(smtp.url).port));

  await requestCode('en').expect(202);

  expect((await verifyMailedCode()).status).toBe(200);
});
