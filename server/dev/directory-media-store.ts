import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from '../src/media/media-store.ts';

/** Stands in for the S3 store: one file per storage key in `directory`. */
export function createDirectoryMediaStore(directory: string): MediaStore {
  return {
    async putObject(storageKey, content) {
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, storageKey), content);
    },

    async getObject(storageKey) {
      try {
        return await readFile(join(directory, storageKey));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteObject(storageKey) {
      await rm(join(directory, storageKey), { force: true });
    },
  };
}
