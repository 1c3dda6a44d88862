import { z } from 'zod';
import type { Actor } from '../auth/actor.ts';
import type { Transaction } from '../database/client.ts';
import type { MediaFile } from './media-access.ts';
import { mediaFiles } from './tables.ts';

/**
 * A file that was uploaded after a backup is in the media store, but has no row in the restored database. Keys are
 * random, so only a phone that held the file's attachment can name it. A key that has a row keeps that row.
 */
export async function registerRestoredFile(
  transaction: Transaction,
  { ownerId, userId }: Actor,
  { storageKey, mime, sizeBytes }: Pick<MediaFile, 'storageKey' | 'mime' | 'sizeBytes'>,
): Promise<void> {
  if (!z.uuidv4().safeParse(storageKey).success) return;
  await transaction
    .insert(mediaFiles)
    .values({ storageKey, ownerId, uploadedBy: userId, mime, sizeBytes })
    .onConflictDoNothing();
}
