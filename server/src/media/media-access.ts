import { and, eq, exists, or, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { QueryExecutor } from '../database/client.ts';
import { ApiError } from '../http/api-error.ts';
import { attachments, entries, trips } from '../sync/tables.ts';
import { mediaFiles } from './tables.ts';

export type MediaFile = typeof mediaFiles.$inferSelect;

/** Matches the file of `storageKey` if `actor` uploaded it or sees an entry that it is attached to. */
export function matchAccessibleFile(executor: QueryExecutor, actor: Actor, storageKey: string): SQL | undefined {
  const isEntryVisible =
    actor.role === 'owner'
      ? undefined
      : or(
          eq(entries.createdBy, actor.userId),
          eq(entries.paidByDriverId, actor.driverId),
          eq(trips.driverId, actor.driverId),
        );
  const visibleAttachments = executor
    .select({ id: attachments.id })
    .from(attachments)
    .innerJoin(entries, and(eq(entries.ownerId, attachments.ownerId), eq(entries.id, attachments.entryId)))
    .leftJoin(trips, and(eq(trips.ownerId, entries.ownerId), eq(trips.id, entries.tripId)))
    .where(and(eq(attachments.ownerId, actor.ownerId), eq(attachments.storageKey, storageKey), isEntryVisible));

  return and(
    eq(mediaFiles.storageKey, storageKey),
    eq(mediaFiles.ownerId, actor.ownerId),
    or(eq(mediaFiles.uploadedBy, actor.userId), exists(visibleAttachments)),
  );
}

/** An inaccessible key is `not_found` like an unknown one, so the answer does not reveal that it exists. */
export async function getAccessibleFile(executor: QueryExecutor, actor: Actor, storageKey: string): Promise<MediaFile> {
  const [file] = await executor
    .select()
    .from(mediaFiles)
    .where(matchAccessibleFile(executor, actor, storageKey));
  if (!file) throw new ApiError('not_found', `No file has the storage key ${storageKey}`);
  return file;
}
