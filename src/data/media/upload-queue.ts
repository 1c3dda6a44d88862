import { ApiError, type ApiErrorCode } from '@/api/api-error';
import type { UserSession } from '../session/user-session';
import { StorageWriteError } from '../storage/user-stores';
import { waitAtMost } from '../sync/wait-at-most';
import { cleanUpMedia } from './clean-up-media';
import { getMediaStore, type QueuedReceipt } from './media-store';
import { writeAttachment } from './receipts';
import { requeueExpiredUploads } from './requeue-expired-uploads';
import { uploadFile } from './upload-file';

export const UPLOAD_RETRY_DELAY_MS = 25_000;
/** A cycle waits this long for uploads, so that a quick one is pushed with it. A slower one continues beside the sync. */
const STEP_TIMEOUT_MS = 2_000;
/** The same bytes would fail again, so these wait for the user's Retry. */
const PERMANENT_ERROR_CODES: ApiErrorCode[] = ['payload_too_large', 'unsupported_media', 'empty_file', 'not_found'];

function isReceiptUploadable(session: UserSession, { entryId, fileId }: QueuedReceipt): boolean {
  const file = getMediaStore(session).files.get(fileId);
  if (!file || !session.records.getRecord('entry', entryId)) return false;
  return file.errorCode === null || !PERMANENT_ERROR_CODES.includes(file.errorCode);
}

function isReceiptDue(session: UserSession, receipt: QueuedReceipt): boolean {
  const file = getMediaStore(session).files.get(receipt.fileId);
  if (!file || !isReceiptUploadable(session, receipt)) return false;
  return file.errorCode === null || Math.abs(session.clock.getDeviceTimeMs() - file.usedAtMs) >= UPLOAD_RETRY_DELAY_MS;
}

/** Uploads one file at a time, each at most once per run, including those that are queued meanwhile. */
async function uploadReceipts(session: UserSession): Promise<void> {
  const attemptedIds = new Set<string>();
  const findNextReceipt = (): QueuedReceipt | undefined =>
    getMediaStore(session)
      .queuedReceipts.list()
      .find((receipt) => !attemptedIds.has(receipt.id) && isReceiptDue(session, receipt));

  for (let receipt = findNextReceipt(); receipt; receipt = findNextReceipt()) {
    attemptedIds.add(receipt.id);
    try {
      await uploadFile(session, receipt.fileId);
      writeAttachment(session, receipt.id);
    } catch (error) {
      // No connection, a full disk or a closed session: the receipts stay queued for a later cycle.
      if (error instanceof StorageWriteError) return;
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'offline') return;
    }
  }
}

/** Call once, when the session opens. */
export function addMediaStep(session: UserSession): void {
  const { queuedReceipts } = getMediaStore(session);
  session.sync.deferRevocationWhile(() => queuedReceipts.list().some((item) => isReceiptUploadable(session, item)));
  const requeuedFileIds = new Set<string>();
  let isUploading = false;
  session.sync.addStep('media', async () => {
    requeueExpiredUploads(session, requeuedFileIds);
    if (!isUploading) {
      isUploading = true;
      await waitAtMost(
        uploadReceipts(session).finally(() => (isUploading = false)),
        STEP_TIMEOUT_MS,
      );
    }
    await cleanUpMedia(session);
  });
}
