import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from './json-values';

/** Raising it requires a migration here and a second fixture in storage-format.test.ts. */
const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export class StorageFormatError extends Error {
  override readonly name = 'StorageFormatError';
}

/** Marks new stores with the format version, and refuses those of a later release rather than damage them. */
export function checkStorageFormat(settings: KeyValueStore): void {
  const storedVersion = readJson<number>(settings, FORMAT_VERSION_KEY);
  if (storedVersion === undefined) writeJson(settings, FORMAT_VERSION_KEY, FORMAT_VERSION);
  else if (storedVersion > FORMAT_VERSION) {
    throw new StorageFormatError(`formatVersion must be at most ${FORMAT_VERSION}, found ${storedVersion}`);
  }
}
