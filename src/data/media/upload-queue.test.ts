import { createErrorResponse } from '@test/fake-api';
import { createMediaPhone, PHOTO } from '@test/media-phone';
import { FUEL_INPUT } from '@test/signed-in-phone';
import { LIMITS } from '@/api/generated/limits';
import { saveRecord } from '../commands/save-record';
import { keepFile } from './media-files';
import { attachFile, countUnsentReceipts, listEntryReceipts, retryReceipt } from './receipts';
import { UPLOAD_RETRY_DELAY_MS } from './upload-queue';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('lists a receipt as pending, without an attachment record, before its upload', async () => {
  const { phone, attachPhoto } = await createMediaPhone();

  await attachPhoto();

  expect(listEntryReceipts(phone.session, 'entry-1')).toMatchObject([{ uploadState: 'pending' }]);
  expect(phone.session.records.listRecords('attachment')).toEqual([]);
  expect(countUnsentReceipts(phone.session)).toBe(1);
});

it('uploads a receipt that was queued before a restart', async () => {
  const { phone, attachPhoto } = await createMediaPhone();
  await attachPhoto();

  await phone.restart();
  await phone.sync();

  expect(listEntryReceipts(phone.session, 'entry-1')).toMatchObject([
    { uploadState: 'uploaded', source: { storageKey: 'key-1' } },
  ]);
});

it('uploads a file once for two entries', async () => {
  const { phone, attachPhoto, countRequests } = await createMediaPhone();
  const { fileId } = await attachPhoto();
  saveRecord(phone.session, 'entry', { ...FUEL_INPUT, id: 'entry-2' });
  attachFile(phone.session, 'entry-2', fileId);

  await phone.sync();

  expect(countRequests('POST /media')).toBe(1);
  expect(phone.session.records.listRecords('attachment')).toHaveLength(2);
});

it('syncs entries while an upload is in progress', async () => {
  const { api, phone, attachPhoto } = await createMediaPhone();
  await attachPhoto();
  const uploadStarted = new Promise<void>((resolve) => {
    api.handlers['POST /media'] = () => new Promise(() => resolve());
  });
  void phone.sync();
  await uploadStarted;
  jest.advanceTimersByTime(2_000);

  saveRecord(phone.session, 'entry', { ...FUEL_INPUT, id: 'entry-2' });
  await phone.sync();

  expect(phone.session.records.getRecord('entry', 'entry-2')?.syncState).toBe('synced');
});

it('keeps a receipt pending when the upload finds no connection', async () => {
  const { api, phone, attachPhoto } = await createMediaPhone();
  api.handlers['POST /media'] = () => Promise.reject(new TypeError('Network request failed'));
  await attachPhoto();

  await phone.sync();

  expect(listEntryReceipts(phone.session, 'entry-1')).toMatchObject([{ uploadState: 'pending' }]);
});

describe('after a failed upload', () => {
  async function failUpload(errorResponse: Response) {
    const mediaPhone = await createMediaPhone();
    const responses = [errorResponse];
    mediaPhone.api.handlers['POST /media'] = () => responses.shift() ?? { storageKey: 'key-1' };
    const { receiptId } = await mediaPhone.attachPhoto();
    await mediaPhone.phone.sync();
    const getUploadState = () => listEntryReceipts(mediaPhone.phone.session, 'entry-1')[0]?.uploadState;
    return { ...mediaPhone, receiptId, getUploadState };
  }

  it('stays failed until the retry delay has passed', async () => {
    const { syncAfter, getUploadState } = await failUpload(createErrorResponse(503, 'service_unavailable'));

    await syncAfter(UPLOAD_RETRY_DELAY_MS - 1);

    expect(getUploadState()).toBe('failed');
  });

  it('retries a transient error after the delay', async () => {
    const { syncAfter, getUploadState } = await failUpload(createErrorResponse(503, 'service_unavailable'));

    await syncAfter(UPLOAD_RETRY_DELAY_MS);

    expect(getUploadState()).toBe('uploaded');
  });

  it('does not resend a file that the server refused', async () => {
    const { syncAfter, countRequests } = await failUpload(createErrorResponse(415, 'unsupported_media'));

    await syncAfter(UPLOAD_RETRY_DELAY_MS);

    expect(countRequests('POST /media')).toBe(1);
  });

  it('uploads at once on Retry', async () => {
    const { phone, receiptId, getUploadState } = await failUpload(createErrorResponse(415, 'unsupported_media'));

    retryReceipt(phone.session, receiptId);
    await phone.sync();

    expect(getUploadState()).toBe('uploaded');
  });
});

it('refuses a file over the size limit', async () => {
  const { phone } = await createMediaPhone();

  const result = keepFile(phone.session, { ...PHOTO, sizeBytes: LIMITS.maxMediaBytes + 1 });

  await expect(result).rejects.toMatchObject({ code: 'payload_too_large' });
});

it('refuses a sixth receipt', async () => {
  const { attachPhoto } = await createMediaPhone();
  for (let index = 0; index < LIMITS.maxAttachmentsPerEntry; index++) await attachPhoto();

  await expect(attachPhoto()).rejects.toMatchObject({ code: 'too_many_receipts' });
});
