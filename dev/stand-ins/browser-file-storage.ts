import { del, get, keys, set } from 'idb-keyval';
import type { FileStorage } from '@/services/file-storage';

const MIME_BY_EXTENSION: Record<string, string> = { jpg: 'image/jpeg', pdf: 'application/pdf' };

const objectUrls = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function storeFile(fileName: string, content: BlobPart, type: string | undefined): Promise<void> {
  objectUrls.delete(fileName);
  await set(fileName, new File([content], fileName, { type }));
}

async function deleteFile(fileName: string): Promise<void> {
  objectUrls.delete(fileName);
  await del(fileName);
}

export async function readBlobSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

/** Keeps files in IndexedDB, so that they survive a reload as the phone's survive a restart. */
export const browserFileStorage: FileStorage = {
  importFile: async (file, fileName) => storeFile(fileName, await readBlob(file.uri), file.mime),
  writeFile: (fileName, bytes) => storeFile(fileName, bytes, MIME_BY_EXTENSION[fileName.split('.').pop() ?? '']),
  async getFileUri(fileName) {
    const file = await get<File>(fileName);
    if (!file) return null;
    const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(file);
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  },
  getUploadPart: async (fileName) => (await get<File>(fileName)) ?? null,
  deleteFile,
  deleteTemporaryFile: async ({ uri }) => URL.revokeObjectURL(uri),
  async deleteDirectory(directoryName) {
    const fileNames = (await keys<string>()).filter((fileName) => fileName.startsWith(`${directoryName}/`));
    await Promise.all(fileNames.map(deleteFile));
  },
};
