import { findOnlyTruckId } from '@/domain/only-truck';
import type { Payment } from '@/domain/records';
import { CommandError } from '../commands/command-error';
import { deleteRecord } from '../commands/delete-record';
import type { RecordPatch } from '../commands/record-input';
import { saveRecord, type SaveResult } from '../commands/save-record';
import { attachFile, deleteEntry } from '../media/receipts';
import type { UserSession } from '../session/user-session';
import { getMessageStore, type MessageDraft } from './message-store';
import { type DraftKey, type DraftView, readDraft } from './read-draft';
import { resetMessageUpload } from './send-message';

// Every command throws `CommandError` or `StorageWriteError`.

type PaymentFields = Pick<Payment, 'tripId' | 'paymentType'> & RecordPatch<'payment'>;

function requireDraft(session: UserSession, key: DraftKey): DraftView {
  const view = readDraft(session, key);
  if (view && view.state !== 'deleted') return view;
  throw new CommandError('record_deleted', `draft ${key.draftIndex} of message ${key.messageId} was deleted`);
}

function requireAmountCents(amountCents: number | null): number {
  if (amountCents === null) throw new Error('amountCents must be set before a draft is confirmed, received null');
  return amountCents;
}

function storeDraft(session: UserSession, { messageId, draftIndex }: DraftKey, draft: MessageDraft): void {
  const messages = getMessageStore(session);
  const drafts = [...(messages.get(messageId)?.drafts ?? [])];
  drafts[draftIndex] = draft;
  // A message that was entered by hand no longer needs to be sent.
  messages.update(messageId, { drafts, status: 'done', errorCode: null });
}

function closeDraft(session: UserSession, key: DraftKey, draft: MessageDraft, status: MessageDraft['status']): void {
  storeDraft(session, key, { ...draft, status, closedAtMs: session.clock.getDeviceTimeMs() });
}

export function editDraft(session: UserSession, key: DraftKey, edits: Partial<MessageDraft>): void {
  storeDraft(session, key, { ...requireDraft(session, key).draft, ...edits });
}

export function discardDraft(session: UserSession, key: DraftKey): void {
  const { draft, state } = requireDraft(session, key);
  if (state === 'open') closeDraft(session, key, draft, 'discarded');
}

/** Undoes Confirm or Discard, within `DRAFT_UNDO_DURATION_MS`. The draft is open again, with its edits. */
export function reopenDraft(session: UserSession, key: DraftKey): void {
  const { draft, recordId, entry, payment } = requireDraft(session, key);
  const message = getMessageStore(session).get(key.messageId);
  // The server deletes a file with its last attachment.
  if (message && entry) resetMessageUpload(session, message);
  if (entry) deleteEntry(session, recordId);
  if (payment) deleteRecord(session, 'payment', recordId);
  const undoCount = draft.undoCount + (entry || payment ? 1 : 0);
  storeDraft(session, key, { ...draft, status: 'open', closedAtMs: null, undoCount });
}

/** Saves the draft, with `edits` over it, as an entry whose receipt is the message's file. A repeat saves no second one. */
export function confirmDraft(
  session: UserSession,
  key: DraftKey,
  edits: RecordPatch<'entry'> = {},
  { keepsReceipt = true } = {},
): SaveResult<'entry'> {
  const { draft, recordId, source, receipt } = requireDraft(session, key);
  const { kind, categoryId, occurredAt, placeName, lat, lng, tripId, note, receiptKey = null } = draft;
  const { liters, odometerKm = null, fullTank = false, paidByDriverId = null } = draft;
  const truckId = draft.truckId ?? findOnlyTruckId(session.records.listRecords('truck'));
  const isFuel = (edits.categoryId ?? categoryId) === 'fuel';
  const fields = {
    ...{ kind, categoryId, occurredAt, placeName, lat, lng, tripId, note, receiptKey },
    ...(isFuel && { liters, odometerKm, fullTank, truckId: tripId === null ? truckId : null }),
    ...(kind === 'expense' && { paidByDriverId }),
    ...edits,
    amountCents: requireAmountCents(edits.amountCents ?? draft.amountCents),
  };

  // Queued first: it waits for its entry, so a kill between the two writes cannot leave an entry without it.
  if (receipt && keepsReceipt) attachFile(session, recordId, receipt.fileId, `${recordId}-receipt`);
  const { record } = saveRecord(session, 'entry', { ...fields, id: recordId, source });
  closeDraft(session, key, { ...draft, ...fields, odometerKm: fields.odometerKm ?? undefined }, 'confirmed');
  return { record, undo: () => reopenDraft(session, key) };
}

/** Saves the draft as a payment of a trip's freight, which adds no revenue. */
export function confirmDraftAsPayment(
  session: UserSession,
  key: DraftKey,
  edits: PaymentFields,
): SaveResult<'payment'> {
  const { draft, recordId } = requireDraft(session, key);
  const { occurredAt: paidAt, note, receiptKey = null } = draft;
  const amountCents = requireAmountCents(edits.amountCents ?? draft.amountCents);
  const { record } = saveRecord(session, 'payment', { paidAt, note, receiptKey, ...edits, amountCents, id: recordId });
  const { tripId: paymentTripId, paymentType } = record;
  const savedFields = { amountCents, occurredAt: record.paidAt, note: record.note, paymentTripId, paymentType };
  closeDraft(session, key, { ...draft, ...savedFields }, 'confirmed');
  return { record, undo: () => reopenDraft(session, key) };
}
