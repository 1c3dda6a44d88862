import { and, eq, isNotNull, isNull, lt, notExists, or, sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';
import type { Database } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { LIMITS } from '../limits.ts';
import { attachments } from '../sync/tables.ts';
import { mediaFiles } from './tables.ts';

export type MediaDependencies = Pick<Dependencies, 'database' | 'mediaStore' | 'logger'>;

/** Bounds how long a request waits for the media store; the deletion continues after it. */
const REQUEST_WAIT_TIMEOUT_MS = 5_000;

async function markUnusedFiles(database: Database, ownerId?: string): Promise<void> {
  const isUnused = and(
    ownerId ? eq(mediaFiles.ownerId, ownerId) : isNotNull(mediaFiles.ownerId),
    or(
      eq(mediaFiles.holdCount, 0),
      isNull(mediaFiles.uploadedBy),
      lt(mediaFiles.createdAt, sql`now() - make_interval(days => ${LIMITS.mediaRetentionDays})`),
    ),
    notExists(database.select().from(attachments).where(eq(attachments.storageKey, mediaFiles.storageKey))),
  );

  await database.transaction(async (transaction) => {
    const lockedFiles = await transaction
      .select({ storageKey: mediaFiles.storageKey })
      .from(mediaFiles)
      .where(isUnused)
      .for('update', { skipLocked: true });
    if (lockedFiles.length === 0) return;
    // A second statement has a new snapshot, which shows an attachment that committed just before the lock was taken.
    const lockedKeys = sql.param(lockedFiles.map((file) => file.storageKey));
    await transaction
      .update(mediaFiles)
      .set({ ownerId: null, uploadedBy: null })
      .where(and(sql`${mediaFiles.storageKey} = any(${lockedKeys})`, isUnused));
  });
}

async function deleteMarkedFiles({ database, mediaStore }: MediaDependencies): Promise<void> {
  const markedFiles = await database
    .select({ storageKey: mediaFiles.storageKey })
    .from(mediaFiles)
    .where(isNull(mediaFiles.ownerId));
  for (const { storageKey } of markedFiles) {
    await mediaStore.deleteObject(storageKey);
    await database.delete(mediaFiles).where(eq(mediaFiles.storageKey, storageKey));
  }
}

/**
 * Call after the commit that deleted a reference, a driver or the whole fleet of `ownerId`.
 * Never rejects: what fails here is left to `sweepMedia`.
 */
export async function deleteUnusedMedia(dependencies: MediaDependencies, ownerId: string): Promise<void> {
  try {
    await markUnusedFiles(dependencies.database, ownerId);
    await withTimeout(() => deleteMarkedFiles(dependencies), REQUEST_WAIT_TIMEOUT_MS);
  } catch (error) {
    dependencies.logger.warn({ err: error }, 'Media deletion deferred to the next sweep');
  }
}

/** Deletes the unused and expired files of every fleet, and retries pending deletions. */
export async function sweepMedia(dependencies: MediaDependencies): Promise<void> {
  await markUnusedFiles(dependencies.database);
  await deleteMarkedFiles(dependencies);
}
