import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../file-storage';

function findFile(fileName: string): File | null {
  const file = new File(Paths.document, fileName);
  return file.exists ? file : null;
}

function prepareDestination(fileName: string): File {
  const file = new File(Paths.document, fileName);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const documentFileStorage: FileStorage = {
  async importFile(file, fileName) {
    await new File(file.uri).copy(prepareDestination(fileName), { overwrite: true });
  },
  async writeFile(fileName, bytes) {
    prepareDestination(fileName).write(bytes);
  },
  async getFileUri(fileName) {
    return findFile(fileName)?.uri ?? null;
  },
  async getUploadPart(fileName) {
    return findFile(fileName);
  },
  async deleteFile(fileName) {
    findFile(fileName)?.delete();
  },
  async deleteTemporaryFile({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    if (directory.exists) directory.delete();
  },
};

export async function readFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}
