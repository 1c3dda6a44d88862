import type { ApiErrorCode } from '@/api/api-error';
import type { EntryLocation } from '@/domain/places';
import type { Draft, Entry, Language } from '@/domain/records';
import type { UserSession } from '../session/user-session';
import { StoredCollection } from '../storage/stored-collection';

/** `source` becomes the source of the entry. */
export type MessageContent =
  | { source: 'text'; text: string }
  | { source: 'photo'; fileId: string }
  | { source: 'pdf'; fileId: string; fileName: string }
  | { source: 'voice'; fileId: string; durationMs: number; levels: number[] };

/** `truckId` and `paidByDriverId` come from the entry form, and are kept for a Confirm that follows an Undo. */
export interface MessageDraft extends Draft, Partial<Pick<Entry, 'truckId' | 'paidByDriverId'>> {
  status: 'open' | 'confirmed' | 'discarded';
  /** When it was confirmed or discarded, by the phone's clock. */
  closedAtMs: number | null;
  /** Confirmations that were undone. Each left a tombstone, so the next one needs another record id. */
  undoCount: number;
  /** The trip that the user says this pays; null for new revenue; absent until the user chooses. */
  paymentTripId?: string | null;
}

/** What the user sent, with the assistant's reply. */
export interface AssistantMessage {
  id: string;
  /** The order of the conversation, which holds when the phone's clock is corrected. */
  sequenceNumber: number;
  content: MessageContent;
  language: Language;
  sentAt: string;
  location: EntryLocation | null;
  status: 'queued' | 'processing' | 'done' | 'failed';
  /** Why it failed, or why it is queued again. */
  errorCode: ApiErrorCode | null;
  transcript: string | null;
  isTranscriptSimulated: boolean;
  drafts: MessageDraft[];
}

function createMessageStore(session: UserSession): StoredCollection<AssistantMessage> {
  return new StoredCollection(session.openStore('messages'), 'message/');
}

export function getMessageStore(session: UserSession): StoredCollection<AssistantMessage> {
  return session.getResource(createMessageStore);
}

export function getMessageFileId({ content }: AssistantMessage): string | null {
  return content.source === 'text' ? null : content.fileId;
}

export function sortMessagesOldestFirst(messages: Iterable<AssistantMessage>): AssistantMessage[] {
  return [...messages].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function createOpenDraft(draft: Draft): MessageDraft {
  return { ...draft, status: 'open', closedAtMs: null, undoCount: 0 };
}
