import { rm } from 'node:fs/promises';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { renderFuelReceipt } from '../../dev/demo/receipt-image.ts';
import { startLoopbackServer } from '../support/loopback-server.ts';
import { buildRelease, runProgram, startServerProcess } from '../support/server-process.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { buildChange, createStamp } from '../support/sync-changes.ts';
import { createRecord, pullType } from '../support/sync-client.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { uploadTestFile } from '../support/test-media.ts';
import { createTestOwner, logInTestUser } from '../support/test-users.ts';

const BUILD_TIMEOUT_MS = 180_000;
let releaseDirectory, smtp, env, respondToServiceRequest, serviceRequests;

beforeAll(async () => {
  releaseDirectory = await buildRelease();
  smtp = await startSmtpServer();
  return () => Promise.all([smtp.stop(), rm(releaseDirectory, { recursive: true })]);
}, BUILD_TIMEOUT_MS);

beforeEach(async () => {
  const service = await startLoopbackServer((response) => respondToServiceRequest(response));
  serviceRequests = service.requests;
  env = {
    DATABASE_URL: await createTestDatabase({ isMigrated: false }),
    HMAC_SECRET: 'a'.repeat(32),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'no-reply@example.com',
    S3_ENDPOINT: service.url,
    S3_BUCKET: 'trecho',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'key',
    TRANSCRIPTION_URL: service.url,
    NODE_NO_WARNINGS: '1',
  };
});

function startProductionServer() {
  return startServerProcess(['dist/main.js'], { cwd: releaseDirectory, env });
}

function runReleaseScript(nodeArguments, variables) {
  return runProgram(process.execPath, nodeArguments, { cwd: releaseDirectory, env: { ...env, ...variables } });
}

async function requestDraft(user, message) {
  const { body } = await user.api
    .post('/assistant/messages')
    .send({ id: 'message', sentAt: createStamp(), ...message });
  return body.drafts?.[0] ?? body;
}

it('refuses to start without a setting, naming each one', async () => {
  const start = runReleaseScript(['dist/main.js'], { SMTP_URL: '', S3_BUCKET: '' });

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: 'Invalid configuration:\n  SMTP_URL: is not set\n  S3_BUCKET: is not set\n',
  });
});

it('serves a message and its entry from two processes that migrate an empty database together', async () => {
  const [firstServer, secondServer] = await Promise.all([startProductionServer(), startProductionServer()]);
  const firstPhone = await createTestOwner(firstServer);
  const secondPhone = await logInTestUser(secondServer, firstPhone);

  const { categoryId, amountCents } = await requestDraft(firstPhone, { text: 'abasteci 480 reais' });
  await createRecord(firstPhone, 'entry', { categoryId, amountCents });

  expect(await pullType(secondPhone, 'entry')).toMatchObject([{ data: { categoryId: 'fuel', amountCents: 48_000 } }]);
});

it('mails a code through SMTP_URL', async () => {
  const { api } = await startProductionServer();

  await api.post('/auth/code/request').send({ email: 'ana@example.com' }).expect(202);

  expect(smtp.messages).toMatchObject([{ recipients: ['ana@example.com'] }]);
});

it('reads a photo from the S3 store in the compiled OCR worker', async () => {
  const photo = await renderFuelReceipt(buildChange('entry', { note: 'Posto', liters: 100, odometerKm: 1000 }).data);
  respondToServiceRequest = (response) => response.end(response.req.method === 'GET' ? photo : undefined);
  const owner = await createTestOwner(await startProductionServer());

  const draft = await requestDraft(owner, { mediaKey: await uploadTestFile(owner, photo) });

  expect(draft).toMatchObject({ categoryId: 'fuel', amountCents: 62_000 });
});

it('has no route that grants the paid tier', async () => {
  const { api } = await createTestOwner(await startProductionServer());

  await api.post('/dev/entitlement').send({ pro: true }).expect(404);

  expect((await api.get('/account')).body.entitlement.pro).toBe(false);
});

it('grants the paid tier through the operator command', async () => {
  const { user, api } = await createTestOwner(await startProductionServer());

  await runReleaseScript(['dist/entitlements/command.js', 'grant', user.email]);

  expect((await api.get('/account')).body.entitlement.pro).toBe(true);
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await startProductionServer();
  const storeResponse = new Promise((resolve) => (respondToServiceRequest = resolve));
  const upload = uploadTestFile(await createTestOwner(server));
  await storeResponse;

  server.child.kill('SIGTERM');
  await expect.poll(server.readOutput, { timeout: 20_000 }).toContain('Shutting down');
  (await storeResponse).end();

  expect(serviceRequests[0].path).toContain(await upload);
  expect(await server.exitCode).toBe(0);
});
