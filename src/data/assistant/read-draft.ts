import { LIMITS } from '@/api/generated/limits';
import type { Entry, Payment } from '@/domain/records';
import type { UserSession } from '../session/user-session';
import { type AssistantMessage, createOpenDraft, getMessageStore, type MessageDraft } from './message-store';

export interface DraftKey {
  messageId: string;
  draftIndex: number;
}

export interface DraftView {
  draft: MessageDraft;
  /** The id of the entry or payment that Confirm saves. */
  recordId: string;
  /** `deleted`: its record was saved and is gone, so it cannot be confirmed again. */
  state: 'open' | 'saved' | 'deleted' | 'discarded';
  entry: Entry | undefined;
  payment: Payment | undefined;
  source: Entry['source'];
  /** The photo or PDF that becomes the entry's receipt. */
  receipt: { fileId: string; mime: 'image/jpeg' | 'application/pdf' } | null;
}

/** What manual entry starts from, for a message that has no draft. */
function createBlankDraft(session: UserSession, { content, sentAt, transcript }: AssistantMessage): MessageDraft {
  const { driverId } = session.getAccount().user;
  const trip = session.records
    .listRecords('trip')
    .filter((item) => item.driverId === driverId && item.status !== 'cancelled')
    .find(({ startedAt, finishedAt }) => startedAt !== null && startedAt <= sentAt && (finishedAt ?? sentAt) >= sentAt);
  const text = content.source === 'text' ? content.text : (transcript ?? '');
  return createOpenDraft({
    kind: 'expense',
    categoryId: 'other',
    amountCents: null,
    occurredAt: sentAt,
    placeName: null,
    lat: null,
    lng: null,
    tripId: trip?.id ?? null,
    liters: null,
    note: text.slice(0, LIMITS.maxNoteLength),
  });
}

function getReceipt({ content }: AssistantMessage): DraftView['receipt'] {
  if (content.source === 'photo') return { fileId: content.fileId, mime: 'image/jpeg' };
  return content.source === 'pdf' ? { fileId: content.fileId, mime: 'application/pdf' } : null;
}

function getDraftState({ records }: UserSession, draft: MessageDraft, recordId: string): DraftView['state'] {
  if (records.getRecord('entry', recordId) ?? records.getRecord('payment', recordId)) return 'saved';
  const isDeleted = records.isDeleted('entry', recordId) || records.isDeleted('payment', recordId);
  return isDeleted || draft.status === 'confirmed' ? 'deleted' : draft.status;
}

/** Index 0 of a message without drafts is a blank draft. undefined when the message or the draft does not exist. */
export function readDraft(session: UserSession, { messageId, draftIndex }: DraftKey): DraftView | undefined {
  const message = getMessageStore(session).get(messageId);
  if (!message) return undefined;
  const storedDraft = message.drafts[draftIndex] ?? (draftIndex === 0 ? createBlankDraft(session, message) : undefined);
  if (!storedDraft) return undefined;

  const { lat, placeName, tripId, undoCount } = storedDraft;
  const draft = {
    ...storedDraft,
    ...(lat === null && placeName === null && message.location),
    tripId: tripId !== null && session.records.isDeleted('trip', tripId) ? null : tripId,
  };
  const recordId = undoCount === 0 ? `${messageId}-${draftIndex}` : `${messageId}-${draftIndex}.${undoCount}`;
  return {
    draft,
    recordId,
    state: getDraftState(session, draft, recordId),
    entry: session.records.getRecord('entry', recordId),
    payment: session.records.getRecord('payment', recordId),
    source: message.content.source,
    receipt: getReceipt(message),
  };
}

/** Without the blank draft of a message that has none. */
export function listDrafts(session: UserSession, messageId: string): DraftView[] {
  const drafts = getMessageStore(session).get(messageId)?.drafts ?? [];
  return drafts.flatMap((_, draftIndex) => readDraft(session, { messageId, draftIndex }) ?? []);
}
