import type { EntryLocation } from '@/domain/places';
import type { Language } from '@/domain/records';
import { fillEntryLocation } from '../commands/fill-entry-location';
import { getMediaStore } from '../media/media-store';
import type { UserSession } from '../session/user-session';
import { StorageWriteError } from '../storage/user-stores';
import { getMessageQueue } from './message-queue';
import {
  type AssistantMessage,
  getMessageFileId,
  getMessageStore,
  type MessageContent,
  sortMessagesOldestFirst,
} from './message-store';
import { listDrafts } from './read-draft';

interface SendOptions {
  language: Language;
  /** Starts now and never rejects. The message is stored without waiting for it. */
  readLocation(): Promise<EntryLocation | null>;
}

/** Offline, the sync that follows the reconnection starts the delivery. */
function requestDelivery(session: UserSession): void {
  if (session.sync.statusStore.getState().isOnline) getMessageQueue(session).startDelivery();
}

async function storeLocation(session: UserSession, messageId: string, options: SendOptions): Promise<void> {
  try {
    const location = await options.readLocation();
    getMessageStore(session).update(messageId, { location });
    for (const { recordId } of listDrafts(session, messageId)) fillEntryLocation(session, recordId, location);
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
  } finally {
    getMessageQueue(session).locationReads.delete(messageId);
  }
}

/** Stores the message and gives its id. A `fileId` comes from `keepFile`. Throws `StorageWriteError`. */
export function sendMessage(session: UserSession, content: MessageContent, options: SendOptions): string {
  const messages = getMessageStore(session);
  const message: AssistantMessage = {
    id: session.createId(),
    sequenceNumber: (sortMessagesOldestFirst(messages.list()).at(-1)?.sequenceNumber ?? 0) + 1,
    content,
    language: options.language,
    sentAt: session.clock.getTimestamp(),
    location: null,
    status: 'queued',
    errorCode: null,
    transcript: null,
    isTranscriptSimulated: false,
    drafts: [],
  };
  messages.put(message);
  getMessageQueue(session).locationReads.set(message.id, storeLocation(session, message.id, options));
  requestDelivery(session);
  return message.id;
}

/** Makes the next use of the message's file upload it again, for when the server no longer has it. */
export function resetMessageUpload(session: UserSession, message: AssistantMessage): void {
  const fileId = getMessageFileId(message);
  if (fileId !== null) getMediaStore(session).files.update(fileId, { storageKey: null });
}

export function retryMessage(session: UserSession, message: AssistantMessage): void {
  if (message.errorCode === 'not_found') resetMessageUpload(session, message);
  getMessageStore(session).update(message.id, { status: 'queued', errorCode: null });
  requestDelivery(session);
}
