import { releaseFile } from '../media/media-files';
import { getMediaStore } from '../media/media-store';
import type { UserSession } from '../session/user-session';
import { type AssistantMessage, getMessageFileId, getMessageStore, sortMessagesOldestFirst } from './message-store';
import { listDrafts } from './read-draft';

/** Unsent messages and open drafts are kept beyond this count. */
export const MAX_MESSAGE_COUNT = 200;
/** How long a card offers Undo after Confirm or Discard. */
export const DRAFT_UNDO_DURATION_MS = 30_000;
/** Longer than the offer, so that a tap at its last moment still finds the file. */
const FILE_HOLD_MS = DRAFT_UNDO_DURATION_MS + 2_000;

function isClosed({ clock }: UserSession, { status, drafts }: AssistantMessage): boolean {
  const isUndoExpired = (closedAtMs: number): boolean => Math.abs(clock.getDeviceTimeMs() - closedAtMs) > FILE_HOLD_MS;
  return status === 'done' && drafts.every(({ closedAtMs }) => closedAtMs !== null && isUndoExpired(closedAtMs));
}

/** A file without drafts can still be entered by hand. A voice note and a payment's proof have no other copy. */
function needsFile(session: UserSession, { id, content }: AssistantMessage): boolean {
  const views = listDrafts(session, id);
  return views.length === 0 || views.some(({ entry, payment }) => payment ?? (content.source === 'voice' && entry));
}

function releaseMessageFile(session: UserSession, message: AssistantMessage): void {
  const fileId = getMessageFileId(message);
  if (fileId !== null && getMediaStore(session).files.get(fileId)?.isHeld) releaseFile(session, fileId);
}

/** Entries that were confirmed from the message stay, with their receipts. */
export function deleteMessage(session: UserSession, message: AssistantMessage): void {
  releaseMessageFile(session, message);
  getMessageStore(session).remove(message.id);
}

/** Releases the files that no draft needs, and trims the history to `MAX_MESSAGE_COUNT`. */
export function cleanUpMessages(session: UserSession): void {
  const messages = sortMessagesOldestFirst(getMessageStore(session).list());
  for (const [index, message] of messages.entries()) {
    if (!isClosed(session, message)) continue;
    if (index < messages.length - MAX_MESSAGE_COUNT) deleteMessage(session, message);
    else if (!needsFile(session, message)) releaseMessageFile(session, message);
  }
}
