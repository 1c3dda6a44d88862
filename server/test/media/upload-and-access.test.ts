import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { LIMITS } from '../../src/limits.ts';
import { buildChange, STARTED } from '../support/sync-changes.ts';
import { createRecord, createTestFleetWithDriver, pushOne } from '../support/sync-client.ts';
import { attachTestFile, FILE_HEADERS, uploadTestFile } from '../support/test-media.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

describe('POST /media', () => {
  let owner;

  beforeEach(async () => {
    owner = await createTestOwner(server);
  });

  it.each([
    ['jpeg', 'image/jpeg'],
    ['pdf', 'application/pdf'],
    ['iosRecording', 'audio/mp4'],
    ['androidRecording', 'audio/mp4'],
    ['webmRecording', 'audio/webm'],
  ])('serves a %s upload as %s', async (fileKind, expectedMime) => {
    const storageKey = await uploadTestFile(owner, FILE_HEADERS[fileKind]);

    const response = await owner.api.get(`/media/${storageKey}`).responseType('blob');

    expect([response.type, response.body]).toEqual([expectedMime, FILE_HEADERS[fileKind]]);
  });

  it('accepts a file of exactly the size limit', async () => {
    const content = Buffer.concat([FILE_HEADERS.jpeg], LIMITS.maxMediaBytes);

    const { status } = await owner.api.post('/media').attach('file', content, 'photo.jpg');

    expect(status).toBe(201);
  });

  it.each([
    ['HTML named as a photo', Buffer.from('<html></html>'), 'unsupported_media'],
    ['HEIC', FILE_HEADERS.heic, 'unsupported_media'],
    ['an MP4 video', FILE_HEADERS.mp4Video, 'unsupported_media'],
    ['a WebM video', FILE_HEADERS.webmVideo, 'unsupported_media'],
    ['a truncated header', FILE_HEADERS.webmRecording.subarray(0, 6), 'unsupported_media'],
    ['an empty file', Buffer.alloc(0), 'empty_file'],
    ['one byte too many', Buffer.concat([FILE_HEADERS.jpeg], LIMITS.maxMediaBytes + 1), 'payload_too_large'],
  ])('rejects %s', async (_case, content, expectedCode) => {
    const { body } = await owner.api.post('/media').attach('file', content, 'photo.jpg');

    expect(body.code).toBe(expectedCode);
  });

  it.each([
    ['a JSON body', (request) => request.send({})],
    ['another field name', (request) => request.attach('photo', FILE_HEADERS.jpeg, 'photo.jpg')],
    ['a truncated form', (request) => request.type('multipart/form-data; boundary=x').send(Buffer.from('--x\r\n'))],
  ])('names the file field for %s', async (_case, addBody) => {
    const { body } = await addBody(owner.api.post('/media'));

    expect(body).toEqual({ code: 'invalid_request', message: expect.stringMatching(/^file: /) });
  });

  it('answers service_unavailable while the store is down', async () => {
    const { mediaStore } = server.dependencies;
    mediaStore.isAvailable = false;
    onTestFinished(() => void (mediaStore.isAvailable = true));

    const { body } = await owner.api.post('/media').attach('file', FILE_HEADERS.jpeg, 'photo.jpg');

    expect(body.code).toBe('service_unavailable');
  });
});

describe('media access', () => {
  let owner;
  let driver;
  let trip;

  beforeEach(async () => {
    ({ owner, driver, trip } = await createTestFleetWithDriver(server, STARTED));
  });

  it.each(['get', 'delete'])('answers 404 to %s by another owner', async (method) => {
    const storageKey = await uploadTestFile(owner);
    const otherOwner = await createTestOwner(server);

    expect((await otherOwner.api[method](`/media/${storageKey}`)).status).toBe(404);
  });

  it("shows the owner a driver's receipt", async () => {
    const { storageKey } = await attachTestFile(driver);

    expect((await owner.api.get(`/media/${storageKey}`)).status).toBe(200);
  });

  it("hides a driver's unattached upload from the owner", async () => {
    const storageKey = await uploadTestFile(driver);

    expect((await owner.api.get(`/media/${storageKey}`)).status).toBe(404);
  });

  it("shows a driver the owner's receipt on their trip", async () => {
    const { storageKey } = await attachTestFile(owner, { tripId: trip.id });

    expect((await driver.api.get(`/media/${storageKey}`)).status).toBe(200);
  });

  it('shows a driver the receipt of an expense that they paid', async () => {
    const { storageKey } = await attachTestFile(owner, { paidByDriverId: driver.user.driverId });

    expect((await driver.api.get(`/media/${storageKey}`)).status).toBe(200);
  });

  it("hides the owner's other receipts from a driver", async () => {
    const { storageKey } = await attachTestFile(owner);

    expect((await driver.api.get(`/media/${storageKey}`)).status).toBe(404);
  });

  it('rejects an attachment of a file that the driver cannot see', async () => {
    const { storageKey } = await attachTestFile(owner);
    const entry = await createRecord(driver, 'entry');

    const result = await pushOne(driver, buildChange('attachment', { entryId: entry.id, storageKey }));

    expect(result).toMatchObject({ status: 'rejected', field: 'storageKey' });
  });
});
