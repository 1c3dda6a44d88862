import { createMediaPhone, PHOTO } from '@test/media-phone';
import { buildAttachment, buildEntry } from '@test/record-builders';
import { FUEL_INPUT } from '@test/signed-in-phone';
import { saveRecord } from '../commands/save-record';
import { UNDO_HOLD_MS } from '../sync/undo-hold';
import { MAX_CACHE_BYTES } from './clean-up-media';
import { keepFile, resolveFileUri } from './media-files';
import { attachFile, deleteEntry, listEntryReceipts, removeReceipt } from './receipts';

const OTHER_ENTRY = buildEntry({ id: 'entry-2' });
const ATTACHMENT = buildAttachment({ entryId: 'entry-2', storageKey: 'key-1' });

it("deletes a deleted entry's file on both sides once Undo has expired", async () => {
  const { phone, attachPhoto, syncAfter, countRequests } = await createMediaPhone();
  const { hasLocalFile } = await attachPhoto();
  await phone.sync();
  deleteEntry(phone.session, 'entry-1');

  await syncAfter(UNDO_HOLD_MS);

  expect(await hasLocalFile()).toBe(false);
  expect(countRequests('DELETE /media/key-1')).toBe(1);
});

it('deletes a file on the server that this phone never downloaded', async () => {
  const { phone, syncAfter, countRequests } = await createMediaPhone({
    entry: [OTHER_ENTRY],
    attachment: [ATTACHMENT],
  });
  deleteEntry(phone.session, 'entry-2');

  await syncAfter(UNDO_HOLD_MS);

  expect(countRequests('DELETE /media/key-1')).toBe(1);
});

it("uploads an unsent receipt after its entry's delete is undone", async () => {
  const { phone, attachPhoto, syncAfter } = await createMediaPhone();
  await attachPhoto();
  const deletion = deleteEntry(phone.session, 'entry-1');
  await syncAfter(UNDO_HOLD_MS - 1);

  deletion.undo();
  await phone.sync();

  expect(listEntryReceipts(phone.session, 'entry-1')).toMatchObject([{ uploadState: 'uploaded' }]);
});

it('uploads an unsent receipt after its removal is undone', async () => {
  const { phone, attachPhoto, syncAfter } = await createMediaPhone();
  const removal = removeReceipt(phone.session, (await attachPhoto()).receiptId);
  await syncAfter(UNDO_HOLD_MS - 1);

  removal.undo();
  await phone.sync();

  expect(listEntryReceipts(phone.session, 'entry-1')).toMatchObject([{ uploadState: 'uploaded' }]);
});

it("deletes a deleted entry's unsent file without uploading it", async () => {
  const { phone, attachPhoto, syncAfter, countRequests } = await createMediaPhone();
  const { hasLocalFile } = await attachPhoto();
  deleteEntry(phone.session, 'entry-1');

  await syncAfter(UNDO_HOLD_MS);

  expect(await hasLocalFile()).toBe(false);
  expect(countRequests('POST /media')).toBe(0);
});

it('keeps a file that another entry shares', async () => {
  const { phone, attachPhoto, syncAfter, countRequests } = await createMediaPhone();
  const { fileId, hasLocalFile } = await attachPhoto();
  saveRecord(phone.session, 'entry', { ...FUEL_INPUT, id: 'entry-2' });
  attachFile(phone.session, 'entry-2', fileId);
  await phone.sync();
  deleteEntry(phone.session, 'entry-1');

  await syncAfter(UNDO_HOLD_MS);

  expect(await hasLocalFile()).toBe(true);
  expect(countRequests('DELETE /media/key-1')).toBe(0);
});

it('deletes the original of a kept file', async () => {
  const { phone } = await createMediaPhone();
  const deleteTemporaryFile = jest.spyOn(phone.fileStorage, 'deleteTemporaryFile');

  await keepFile(phone.session, PHOTO);

  expect(deleteTemporaryFile).toHaveBeenCalledWith(PHOTO);
});

it('keeps a file that is still held', async () => {
  const { phone, syncAfter } = await createMediaPhone();
  const fileId = await keepFile(phone.session, PHOTO);

  await syncAfter(UNDO_HOLD_MS);

  expect(await resolveFileUri(phone.session, fileId)).toContain(fileId);
});

it('downloads a file once', async () => {
  const { phone, syncAfter, countRequests } = await createMediaPhone({
    entry: [OTHER_ENTRY],
    attachment: [ATTACHMENT],
  });
  await resolveFileUri(phone.session, ATTACHMENT);
  await syncAfter(UNDO_HOLD_MS);

  await resolveFileUri(phone.session, ATTACHMENT);

  expect(countRequests('GET /media/key-1')).toBe(1);
});

it('evicts the least recently used file from a full cache', async () => {
  const largeAttachment = buildAttachment({
    id: 'large',
    entryId: 'entry-2',
    storageKey: 'key-2',
    sizeBytes: MAX_CACHE_BYTES,
  });
  const { api, phone, attachPhoto, syncAfter } = await createMediaPhone({
    entry: [OTHER_ENTRY],
    attachment: [largeAttachment],
  });
  api.handlers['GET /media/key-2'] = () => new Response('bytes');
  const { hasLocalFile } = await attachPhoto();
  await syncAfter(1_000);
  await resolveFileUri(phone.session, largeAttachment);

  await syncAfter(UNDO_HOLD_MS);

  expect(await hasLocalFile()).toBe(false);
});

it('erases queued files with the account', async () => {
  const { api, phone, attachPhoto } = await createMediaPhone();
  api.handlers['DELETE /account'] = () => new Response(null, { status: 204 });
  const { hasLocalFile } = await attachPhoto();

  await phone.controller.deleteAccount();

  expect(await hasLocalFile()).toBe(false);
  expect(phone.storage.getContents()).not.toHaveProperty(['user-1.uploads']);
});
