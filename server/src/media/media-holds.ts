import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { QueryExecutor, Transaction } from '../database/client.ts';
import { matchAccessibleFile, type MediaFile } from './media-access.ts';
import { mediaFiles } from './tables.ts';

// A hold keeps a file from its upload until the attachment that refers to it arrives.

/**
 * Call once when an attachment starts to refer to `storageKey`. Gives undefined unless that is a JPEG or PDF that
 * `actor` may use. The row stays locked until `transaction` ends, so the file cannot be deleted in between.
 */
export async function claimFileForAttachment(
  transaction: Transaction,
  actor: Actor,
  storageKey: string,
): Promise<MediaFile | undefined> {
  const [file] = await transaction
    .update(mediaFiles)
    .set({ holdCount: sql`greatest(${mediaFiles.holdCount} - 1, 0)` })
    .where(
      and(
        matchAccessibleFile(transaction, actor, storageKey),
        inArray(mediaFiles.mime, ['image/jpeg', 'application/pdf']),
      ),
    )
    .returning();
  return file;
}

export async function holdFileForDrafts(
  executor: QueryExecutor,
  storageKey: string,
  draftCount: number,
): Promise<void> {
  await executor
    .update(mediaFiles)
    .set({ draftCount, holdCount: Math.max(draftCount, 1) })
    .where(eq(mediaFiles.storageKey, storageKey));
}

/**
 * Only the uploader has a hold to release. A receipt with several drafts keeps its holds until they are claimed or
 * expire: the release may concern one entry while another's attachment is still queued on the phone.
 */
export async function releaseHold(executor: QueryExecutor, actor: Actor, storageKey: string): Promise<void> {
  await executor
    .update(mediaFiles)
    .set({ holdCount: 0 })
    .where(
      and(
        eq(mediaFiles.storageKey, storageKey),
        eq(mediaFiles.uploadedBy, actor.userId),
        lte(mediaFiles.draftCount, 1),
      ),
    );
}
