import { ApiError } from '@/api/api-error';
import { LIMITS } from '@/api/generated/limits';
import type { MediaMime, TemporaryFile } from '@/services/file-storage';
import type { UserSession } from '../session/user-session';
import { StorageWriteError } from '../storage/user-stores';
import { getMediaStore, type MediaFile } from './media-store';

const EXTENSIONS: Record<MediaMime, string> = {
  'image/jpeg': 'jpg',
  'application/pdf': 'pdf',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
};

/** A file that the server has, such as an attachment's. */
export interface RemoteFile {
  storageKey: string;
  mime: MediaMime;
  sizeBytes: number;
}

export function getFileName({ userId }: UserSession, { id, mime }: Pick<MediaFile, 'id' | 'mime'>): string {
  return `${userId}/media/${id}.${EXTENSIONS[mime]}`;
}

/** Throws the `ApiError` that the server would answer: `payload_too_large` or `empty_file`. */
export function checkFileSize({ sizeBytes }: TemporaryFile): void {
  const message = `sizeBytes must be between 1 and ${LIMITS.maxMediaBytes}, received ${sizeBytes}`;
  if (sizeBytes === 0) throw new ApiError('empty_file', message);
  if (sizeBytes > LIMITS.maxMediaBytes) throw new ApiError('payload_too_large', message);
}

/**
 * Copies a picked file to where it survives a restart, and gives its file id. The caller holds the file until
 * `releaseFile`. Rejects as `checkFileSize` throws, or with `StorageWriteError`.
 */
export async function copyFile(session: UserSession, temporaryFile: TemporaryFile): Promise<string> {
  checkFileSize(temporaryFile);
  const { mime, sizeBytes } = temporaryFile;
  const usedAtMs = session.clock.getDeviceTimeMs();
  const file = { id: session.createId(), mime, sizeBytes, storageKey: null, errorCode: null, isHeld: true, usedAtMs };
  const fileName = getFileName(session, file);
  try {
    await session.fileStorage.importFile(temporaryFile, fileName);
    getMediaStore(session).files.put(file);
  } catch (cause) {
    await session.fileStorage.deleteFile(fileName);
    throw new StorageWriteError(`cannot write the file ${fileName}`, { cause });
  }
  return file.id;
}

/** As `copyFile`, and deletes the original, which would outlive the account in the system's cache directory. */
export async function keepFile(session: UserSession, temporaryFile: TemporaryFile): Promise<string> {
  try {
    return await copyFile(session, temporaryFile);
  } finally {
    await discardOriginal(session, temporaryFile);
  }
}

/** Never rejects: the system clears its cache directory eventually. */
export function discardOriginal({ fileStorage }: UserSession, temporaryFile: TemporaryFile): Promise<void> {
  return fileStorage.deleteTemporaryFile(temporaryFile).catch(() => undefined);
}

/** Ends the hold of `keepFile`. Unless an entry has the file as a receipt, a later sync deletes it on both sides. */
export function releaseFile(session: UserSession, fileId: string): void {
  getMediaStore(session).files.update(fileId, { isHeld: false });
}

/** Gives this phone's record of a server's file, created if needed, and marks it as just used. */
export function trackRemoteFile(session: UserSession, { storageKey, mime, sizeBytes }: RemoteFile): MediaFile {
  const { files } = getMediaStore(session);
  const knownFile = files.list().find((file) => file.storageKey === storageKey);
  const file = {
    ...(knownFile ?? { id: session.createId(), mime, sizeBytes, storageKey, errorCode: null, isHeld: false }),
    usedAtMs: session.clock.getDeviceTimeMs(),
  };
  files.put(file);
  return file;
}

/** A local URI for a file id or a server's file, which is downloaded if the phone lacks it. */
export async function resolveFileUri(session: UserSession, source: string | RemoteFile): Promise<string> {
  const { fileStorage, api } = session;
  const file = typeof source === 'string' ? getMediaStore(session).files.get(source) : trackRemoteFile(session, source);
  if (!file) throw new ApiError('not_found', `no file has the id ${source}`);

  const fileName = getFileName(session, file);
  if (file.storageKey !== null && (await fileStorage.getFileUri(fileName)) === null) {
    const bytes = await api.downloadMedia(file.storageKey);
    // Throws once the session is closed, so that a late download leaves no file of a deleted account.
    getMediaStore(session).files.put({ ...file, ...getMediaStore(session).files.get(file.id) });
    await fileStorage.writeFile(fileName, bytes);
  }
  const uri = await fileStorage.getFileUri(fileName);
  if (uri === null) throw new ApiError('not_found', `the file ${fileName} does not exist`);
  return uri;
}
