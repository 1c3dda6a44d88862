import { hasApiErrorCode } from '@/api/api-error';
import type { UserSession } from '../session/user-session';
import { getRemainingHoldMs, UNDO_HOLD_MS } from '../sync/undo-hold';
import { getFileName } from './media-files';
import { getMediaStore, type MediaFile } from './media-store';

/** For files that can be downloaded again: about 100 photos. */
export const MAX_CACHE_BYTES = 100 * 1024 * 1024;
/** An unknown entry may only be missing while the records are pulled again, so its receipt is not dropped at once. */
const ORPHAN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

function dropOrphanedReceipts(session: UserSession): void {
  const { records, clock } = session;
  const { queuedReceipts } = getMediaStore(session);
  for (const { id, entryId, queuedAtMs } of queuedReceipts.list()) {
    const isExpired = !records.getRecord('entry', entryId) && clock.getDeviceTimeMs() - queuedAtMs > ORPHAN_LIFETIME_MS;
    if (isExpired || records.isDeleted('entry', entryId)) queuedReceipts.remove(id);
  }
}

/** The files that no holder, queued receipt, upload or Undo needs. The most recently used comes first. */
function listIdleFiles(session: UserSession): MediaFile[] {
  const { files, queuedReceipts, uploads } = getMediaStore(session);
  const queuedFileIds = new Set(queuedReceipts.list().map(({ fileId }) => fileId));
  return files
    .list()
    .filter(({ id, isHeld }) => !isHeld && !queuedFileIds.has(id) && !uploads.has(id))
    .filter(({ usedAtMs }) => Math.abs(session.clock.getDeviceTimeMs() - usedAtMs) >= UNDO_HOLD_MS)
    .sort((first, second) => second.usedAtMs - first.usedAtMs);
}

async function deleteLocalFile(session: UserSession, file: MediaFile): Promise<void> {
  await session.fileStorage.deleteFile(getFileName(session, file));
  getMediaStore(session).files.remove(file.id);
}

async function deleteRemoteFile({ api }: UserSession, storageKey: string): Promise<void> {
  try {
    await api.deleteMedia(storageKey);
  } catch (error) {
    if (!hasApiErrorCode(error, 'not_found')) throw error;
  }
}

/** Deletes the files that nothing uses, here and on the server, and trims the cache to `MAX_CACHE_BYTES`. */
export async function cleanUpMedia(session: UserSession): Promise<void> {
  const { records, clock } = session;
  // A delete that can be undone still needs its files. The sync runs again when the last hold ends.
  if (records.outbox.list().some((change) => getRemainingHoldMs(change, clock.getDeviceTimeMs()) > 0)) return;
  dropOrphanedReceipts(session);

  const idleFiles = listIdleFiles(session);
  if (idleFiles.length === 0) return;
  const attachedKeys = new Set(records.listRecords('attachment').map(({ storageKey }) => storageKey));
  let cacheBytes = 0;
  for (const file of idleFiles) {
    const isAttached = file.storageKey !== null && attachedKeys.has(file.storageKey);
    if (isAttached) cacheBytes += file.sizeBytes;
    else if (file.storageKey !== null) await deleteRemoteFile(session, file.storageKey);
    if (!isAttached || cacheBytes > MAX_CACHE_BYTES) await deleteLocalFile(session, file);
  }
}
