import { randomUUID } from 'node:crypto';
import type { Actor } from '../auth/actor.ts';
import { ApiError } from '../http/api-error.ts';
import { deleteUnusedMedia, type MediaDependencies } from './delete-unused-media.ts';
import { getAccessibleFile, matchAccessibleFile } from './media-access.ts';
import { releaseHold } from './media-holds.ts';
import { detectMediaMime, type MediaMime } from './media-type.ts';
import { mediaFiles } from './tables.ts';

export interface MediaContent {
  content: Buffer;
  mime: MediaMime;
}

function throwStoreUnavailable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The media store is unavailable', { cause });
}

/** Returns the new storage key. */
export async function storeFile(dependencies: MediaDependencies, actor: Actor, content: Buffer): Promise<string> {
  const { database, mediaStore } = dependencies;
  const mime = await detectMediaMime(content);
  const storageKey = randomUUID();
  await database
    .insert(mediaFiles)
    .values({ storageKey, ownerId: actor.ownerId, uploadedBy: actor.userId, mime, sizeBytes: content.length });
  try {
    await mediaStore.putObject(storageKey, content, mime);
  } catch (error) {
    // A write that timed out may have stored the object, so the row stays for the sweep.
    await releaseHold(database, actor, storageKey);
    throwStoreUnavailable(error);
  }
  if ((await database.$count(mediaFiles, matchAccessibleFile(database, actor, storageKey))) === 0) {
    // The account's deletion ran during the write, and may have missed the object.
    await mediaStore.deleteObject(storageKey);
    throw new ApiError('account_deleted', 'The account was deleted');
  }
  return storageKey;
}

export async function loadFile(
  dependencies: MediaDependencies,
  actor: Actor,
  storageKey: string,
): Promise<MediaContent> {
  const { mime } = await getAccessibleFile(dependencies.database, actor, storageKey);
  const content = await dependencies.mediaStore.getObject(storageKey).catch(throwStoreUnavailable);
  if (!content) throw new ApiError('not_found', `The media store has no object for the storage key ${storageKey}`);
  return { content, mime };
}

/** Deletes the file unless an attachment or another hold keeps it. */
export async function releaseFile(dependencies: MediaDependencies, actor: Actor, storageKey: string): Promise<void> {
  await releaseHold(dependencies.database, actor, storageKey);
  await deleteUnusedMedia(dependencies, actor.ownerId);
}
