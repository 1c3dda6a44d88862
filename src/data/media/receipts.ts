import type { ApiErrorCode } from '@/api/api-error';
import { LIMITS } from '@/api/generated/limits';
import type { Attachment } from '@/domain/records';
import { CommandError } from '../commands/command-error';
import { deleteRecord, type DeleteResult } from '../commands/delete-record';
import { retryChange } from '../commands/rejected-changes';
import { saveRecord } from '../commands/save-record';
import type { UserSession } from '../session/user-session';
import { type RemoteFile, trackRemoteFile } from './media-files';
import { getMediaStore, type MediaFile, type QueuedReceipt } from './media-store';

/** An entry's photo or PDF: an attachment record, or a file that is still queued. */
export interface Receipt {
  id: string;
  mime: Attachment['mime'];
  /** For `useFileUri`. */
  source: string | RemoteFile;
  uploadState: 'pending' | 'uploaded' | 'failed';
  /** Set when `uploadState` is `failed`. */
  errorCode: ApiErrorCode | null;
}

function getReceiptMime(file: MediaFile | undefined): Attachment['mime'] {
  return file?.mime === 'application/pdf' ? file.mime : 'image/jpeg';
}

function describeAttachment({ records }: UserSession, attachment: Attachment): Receipt {
  const { id, mime, storageKey, sizeBytes, syncState } = attachment;
  const receipt = { id, mime, source: { storageKey, mime, sizeBytes } };
  if (records.outbox.get({ type: 'attachment', id })?.rejection) {
    return { ...receipt, uploadState: 'failed', errorCode: 'invalid_request' };
  }
  return { ...receipt, uploadState: syncState === 'synced' ? 'uploaded' : 'pending', errorCode: null };
}

function describeQueuedReceipt(session: UserSession, { id, fileId }: QueuedReceipt): Receipt {
  const file = getMediaStore(session).files.get(fileId);
  const errorCode = file?.errorCode ?? null;
  return { id, mime: getReceiptMime(file), source: fileId, uploadState: errorCode ? 'failed' : 'pending', errorCode };
}

/** Oldest first, the queued ones last. */
export function listEntryReceipts(session: UserSession, entryId: string): Receipt[] {
  const { records } = session;
  const queuedReceipts = getMediaStore(session)
    .queuedReceipts.list()
    .filter((receipt) => receipt.entryId === entryId && !records.getRecord('attachment', receipt.id))
    .sort((first, second) => first.queuedAtMs - second.queuedAtMs);
  return [
    ...records.listEntryAttachments(entryId).map((attachment) => describeAttachment(session, attachment)),
    ...queuedReceipts.map((receipt) => describeQueuedReceipt(session, receipt)),
  ];
}

/** Turns a queued receipt into its attachment record, if its file is uploaded and its entry exists. */
export function writeAttachment(session: UserSession, receiptId: string): void {
  const { files, queuedReceipts } = getMediaStore(session);
  const receipt = queuedReceipts.get(receiptId);
  const file = receipt && files.get(receipt.fileId);
  if (!receipt || !file?.storageKey || !session.records.getRecord('entry', receipt.entryId)) return;

  const { id, entryId } = receipt;
  const { storageKey, sizeBytes } = file;
  if (!session.records.isDeleted('attachment', id)) {
    saveRecord(session, 'attachment', { id, entryId, storageKey, sizeBytes, mime: getReceiptMime(file) });
  }
  queuedReceipts.remove(id);
}

/**
 * Makes a kept JPEG or PDF a receipt of a saved entry, and gives the receipt's id. One file can serve several entries.
 * A repeat with the same `receiptId` changes nothing. Throws `CommandError` or `StorageWriteError`.
 */
export function attachFile(
  session: UserSession,
  entryId: string,
  fileId: string,
  receiptId = session.createId(),
): string {
  const receipts = listEntryReceipts(session, entryId);
  if (receipts.some(({ id }) => id === receiptId)) return receiptId;
  if (receipts.length >= LIMITS.maxAttachmentsPerEntry) {
    throw new CommandError('too_many_receipts', `entry ${entryId} already has ${receipts.length} receipts`);
  }
  const queuedAtMs = session.clock.getDeviceTimeMs();
  getMediaStore(session).queuedReceipts.put({ id: receiptId, entryId, fileId, queuedAtMs });
  writeAttachment(session, receiptId);
  session.sync.requestSync();
  return receiptId;
}

/** Its file is deleted, here and on the server, once Undo has expired and nothing else uses it. */
export function removeReceipt(session: UserSession, receiptId: string): DeleteResult {
  const { files, queuedReceipts } = getMediaStore(session);
  const queuedReceipt = queuedReceipts.get(receiptId);
  const attachment = session.records.getRecord('attachment', receiptId);
  if (attachment) trackRemoteFile(session, attachment);
  if (attachment || !queuedReceipt) return deleteRecord(session, 'attachment', receiptId);

  files.update(queuedReceipt.fileId, { usedAtMs: session.clock.getDeviceTimeMs() });
  queuedReceipts.remove(receiptId);
  return {
    undo() {
      if (!files.get(queuedReceipt.fileId)) return false;
      attachFile(session, queuedReceipt.entryId, queuedReceipt.fileId, receiptId);
      return true;
    },
  };
}

/** As `deleteRecord`, and afterwards the server is told of each file, including those that were never downloaded. */
export function deleteEntry(session: UserSession, entryId: string): DeleteResult {
  for (const attachment of session.records.listEntryAttachments(entryId)) trackRemoteFile(session, attachment);
  return deleteRecord(session, 'entry', entryId);
}

export function retryReceipt(session: UserSession, receiptId: string): void {
  const { files, queuedReceipts } = getMediaStore(session);
  const queuedReceipt = queuedReceipts.get(receiptId);
  if (queuedReceipt) files.update(queuedReceipt.fileId, { errorCode: null });
  retryChange(session, { type: 'attachment', id: receiptId });
  session.sync.requestSync();
}

/** The receipts that exist only on this phone, beside the outbox's `pendingCount`. */
export function countUnsentReceipts(session: UserSession): number {
  const queuedReceipts = getMediaStore(session).queuedReceipts.list();
  return queuedReceipts.filter(({ entryId }) => session.records.getRecord('entry', entryId)).length;
}
