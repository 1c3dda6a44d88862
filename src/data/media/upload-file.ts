import { ApiError } from '@/api/api-error';
import type { TemporaryFile } from '@/services/file-storage';
import type { UserSession } from '../session/user-session';
import { checkFileSize, getFileName } from './media-files';
import { getMediaStore, type MediaFile } from './media-store';

async function sendFile({ fileStorage, api }: UserSession, fileName: string): Promise<string> {
  const part = await fileStorage.getUploadPart(fileName);
  if (!part) throw new ApiError('not_found', `the file ${fileName} does not exist`);
  return (await api.uploadMedia(part)).storageKey;
}

async function runUpload(session: UserSession, file: MediaFile): Promise<string> {
  const { files } = getMediaStore(session);
  files.update(file.id, { errorCode: null });
  try {
    const storageKey = await sendFile(session, getFileName(session, file));
    files.update(file.id, { storageKey });
    return storageKey;
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'offline') {
      files.update(file.id, { errorCode: error.code, usedAtMs: session.clock.getDeviceTimeMs() });
    }
    throw error;
  }
}

/** Gives a kept file's storage key, uploading it at most once however many callers ask. Rejects with an `ApiError`. */
export async function uploadFile(session: UserSession, fileId: string): Promise<string> {
  const { files, uploads } = getMediaStore(session);
  const file = files.get(fileId);
  if (!file) throw new ApiError('not_found', `no file has the id ${fileId}`);
  if (file.storageKey !== null) return file.storageKey;

  const upload = uploads.get(fileId) ?? runUpload(session, file).finally(() => uploads.delete(fileId));
  uploads.set(fileId, upload);
  return upload;
}

/** Uploads at once and keeps no copy, for a file that the server reads and deletes, such as a licence photo. */
export async function uploadTemporaryFile(session: UserSession, file: TemporaryFile): Promise<string> {
  checkFileSize(file);
  const fileName = getFileName(session, { id: session.createId(), mime: file.mime });
  await session.fileStorage.importFile(file, fileName);
  try {
    return await sendFile(session, fileName);
  } finally {
    await session.fileStorage.deleteFile(fileName);
  }
}
