import type { TemporaryFile } from '@/services/file-storage';
import type { UserSession } from '../session/user-session';
import { copyFile, releaseFile } from './media-files';
import { attachFile, removeReceipt } from './receipts';

/** What a form did to an entry's receipts. */
export interface ReceiptChanges {
  addedFiles: TemporaryFile[];
  removedIds: string[];
}

interface Undoable {
  undo(): unknown;
}

/**
 * Copies the added files, then calls `saveEntry` and changes the receipts, so that a full disk fails before anything is
 * saved. One Undo reverts all of it.
 */
export async function saveWithReceipts(
  session: UserSession,
  entryId: string,
  { addedFiles, removedIds }: ReceiptChanges,
  saveEntry: () => Undoable,
): Promise<Undoable> {
  const fileIds: string[] = [];
  try {
    for (const file of addedFiles) fileIds.push(await copyFile(session, file));
    const save = saveEntry();
    const removals = removedIds.map((receiptId) => removeReceipt(session, receiptId));
    const addedIds = fileIds.map((fileId) => attachFile(session, entryId, fileId));
    return {
      undo() {
        for (const receiptId of addedIds) removeReceipt(session, receiptId);
        for (const removal of removals) removal.undo();
        save.undo();
      },
    };
  } finally {
    for (const fileId of fileIds) releaseFile(session, fileId);
  }
}
