import { saveRecord } from '@/data/commands/save-record';
import { getFileName, keepFile, releaseFile } from '@/data/media/media-files';
import { attachFile } from '@/data/media/receipts';
import type { TemporaryFile } from '@/services/file-storage';
import { createSignedInPhone, FUEL_INPUT, type RecordLists } from './signed-in-phone';

export const PHOTO: TemporaryFile = { uri: 'file:///cache/photo.jpg', mime: 'image/jpeg', sizeBytes: 1_000 };

/** A signed-in phone with the unsent entry `entry-1`. The fake API stores each upload as `key-1`. */
export async function createMediaPhone(records: RecordLists = {}) {
  const { api, phone } = await createSignedInPhone(records);
  api.handlers['POST /media'] = () => ({ storageKey: 'key-1' });
  api.handlers['GET /media/key-1'] = () => new Response('bytes');
  api.handlers['DELETE /media/key-1'] = () => new Response(null, { status: 204 });
  saveRecord(phone.session, 'entry', FUEL_INPUT);

  return {
    api,
    phone,
    /** Gives the receipt's id, and a check of whether its file is on the phone. */
    async attachPhoto() {
      const fileId = await keepFile(phone.session, PHOTO);
      const fileName = getFileName(phone.session, { id: fileId, mime: PHOTO.mime });
      const receiptId = attachFile(phone.session, 'entry-1', fileId);
      releaseFile(phone.session, fileId);
      return { fileId, receiptId, hasLocalFile: async () => (await phone.fileStorage.getFileUri(fileName)) !== null };
    },
    async syncAfter(delayMs: number) {
      const timeMs = api.getTimeMs() + delayMs;
      api.getTimeMs = () => timeMs;
      await phone.sync();
    },
    countRequests: (route: string) => api.requests.filter((request) => request === route).length,
  };
}
